import {
  deviceChangesSchema,
  deviceStatusRequestSchema,
  erasureReportSchema,
  type DeviceStatusResponse,
} from '@torit/domain';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';
import {getBusinessId} from '../auth/requestCredentials';
import type {RouteScope, ServerContext} from '../serverContext';
import {runWithBusinessLock} from './businessLock';
import {isErasureRequired, listDevices, recordErasure, updateDevice} from './deviceAdministration';

export function registerDeviceRoutes(app: RouteScope, {store}: ServerContext): void {
  const config = {requiredRole: 'owner'} as const;
  const params = z.object({deviceNumber: z.coerce.number().int()});

  app.get('/devices', {config}, async ({session}) => ({
    devices: await store.readSnapshot(session.businessId, listDevices),
  }));

  app.patch(
    '/devices/:deviceNumber',
    {config, schema: {params, body: deviceChangesSchema}},
    async (request, reply) => {
      await runWithBusinessLock(store, request.session.businessId, transaction =>
        updateDevice(transaction, request.params.deviceNumber, request.body),
      );
      return reply.status(204).send();
    },
  );
}

/**
 * The routes that `deviceId` alone authorizes, because a device without a valid token still holds a
 * copy of the shop. An unknown id gets the replies of an active device.
 */
export function registerErasureRoutes(app: RouteScope, {store}: ServerContext): void {
  function checkErasureRequired(request: FastifyRequest, deviceId: string): Promise<boolean> {
    return store.readSnapshot(getBusinessId(request), transaction =>
      isErasureRequired(transaction, deviceId),
    );
  }

  app.post(
    '/devices/status',
    {schema: {body: deviceStatusRequestSchema}},
    async (request): Promise<DeviceStatusResponse> => ({
      isErasureRequired: await checkErasureRequired(request, request.body.deviceId),
    }),
  );

  app.post('/devices/erasure', {schema: {body: erasureReportSchema}}, async (request, reply) => {
    // Checked without the lock first, so that a stranger cannot delay the shop's writes.
    if (await checkErasureRequired(request, request.body.deviceId)) {
      await runWithBusinessLock(store, getBusinessId(request), transaction =>
        recordErasure(transaction, request.body),
      );
    }
    return reply.status(204).send();
  });
}
