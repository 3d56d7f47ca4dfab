import {idSchema, newStaffSchema, staffChangesSchema} from '@torit/domain';
import {z} from 'zod';
import type {RouteScope, ServerContext} from '../serverContext';
import {runWithBusinessLock} from './businessLock';
import {addStaff, updateStaff} from './staffAdministration';

export function registerStaffRoutes(app: RouteScope, {store}: ServerContext): void {
  const config = {requiredRole: 'owner'} as const;

  app.post('/staff', {config, schema: {body: newStaffSchema}}, ({session, body}) =>
    runWithBusinessLock(store, session.businessId, transaction => addStaff(transaction, body)),
  );

  app.patch(
    '/staff/:staffId',
    {config, schema: {params: z.object({staffId: idSchema}), body: staffChangesSchema}},
    ({session, params, body}) =>
      runWithBusinessLock(store, session.businessId, transaction =>
        updateStaff(transaction, params.staffId, body),
      ),
  );
}
