import {LIMITS, recoveryRequestSchema, type RecoveryStep} from '@torit/domain';
import type {FastifyRequest} from 'fastify';
import {getBusinessId} from '../auth/requestCredentials';
import {authenticateRequest} from '../auth/sessions';
import type {RouteScope, ServerContext} from '../serverContext';
import {runWithBusinessLock} from '../shop/businessLock';
import {assertCurrentPayloadVersion, getPayloadVersion} from '../sync/payloadVersion';
import {advanceRecovery, startReplay} from './advanceRecovery';
import {isRecoveryRequired, readCheckpoint, readJournalState} from './checkpoints';
import {getJournalHead} from './journal';
import type {Reporter} from './reports';
import {restoreBusiness} from './restoreBusiness';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on `POST /sync/recovery`. */
    reporter: Reporter;
  }
}

/** A checkpoint is enough, because the restore may have lost the device's token or its business. */
async function identifyReporter(
  context: ServerContext,
  request: FastifyRequest,
): Promise<Reporter> {
  const checkpoint = readCheckpoint(context.cipher, request);
  return checkpoint
    ? {businessId: getBusinessId(request), deviceId: checkpoint.deviceId, checkpoint}
    : authenticateRequest(context, request);
}

/** `scope` must be this route's own. */
export function registerReportRoute(scope: RouteScope, context: ServerContext): void {
  const {store, cipher} = context;

  scope.decorateRequest('reporter');
  scope.addHook('onRequest', async request => {
    request.reporter = await identifyReporter(context, request);
    assertCurrentPayloadVersion(getPayloadVersion(request));
  });

  scope.post(
    '/sync/recovery',
    {
      bodyLimit: LIMITS.pushBytes,
      config: {worksInRecovery: true, allowsSignedOutDevice: true},
      schema: {body: recoveryRequestSchema},
    },
    async ({reporter, body, log}): Promise<RecoveryStep> => {
      const {businessId, checkpoint} = reporter;
      // Checked without the lock, so that a signed-out device cannot delay the shop's writes.
      const isRequired = await store.readSnapshot(businessId, async transaction =>
        isRecoveryRequired(transaction, await readJournalState(transaction), checkpoint),
      );
      if (!isRequired) {
        return {stepType: 'resume'};
      }
      return store.runQueuedTransaction(businessId, async transaction =>
        (await transaction.lockBusiness())
          ? advanceRecovery(context, transaction, reporter, body, log)
          : restoreBusiness(cipher, transaction, body),
      );
    },
  );
}

export function registerEndRecoveryRoute(app: RouteScope, {store}: ServerContext): void {
  const config = {requiredRole: 'owner', worksInRecovery: true} as const;

  app.post('/sync/recovery/end', {config}, async ({session}, reply) => {
    await runWithBusinessLock(store, session.businessId, async transaction => {
      if ((await getJournalHead(transaction)).recoveryStage === 'collecting') {
        await startReplay(transaction);
      }
    });
    return reply.status(204).send();
  });
}
