import {ApiError, hasRole, type Role, type Staff} from '@torit/domain';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {getTimestamp, type ServerContext} from '../serverContext';
import type {SessionRow} from '../store/rows';
import {assertCurrentPayloadVersion, getPayloadVersion} from '../sync/payloadVersion';
import {
  assertTenantKey,
  createUnauthorizedError,
  getBusinessId,
  getTokenHash,
} from './requestCredentials';

const IDLE_TIMEOUT_MS = 90 * 24 * 60 * 60 * 1000;
/** `lastUsedAt` is written at most this often, so that most requests only read the session. */
const LAST_USE_RESOLUTION_MS = 60 * 60 * 1000;

export interface Session extends SessionRow {
  businessId: string;
  staff: Staff;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes of a scope that was passed to `requireSessions`. */
    session: Session;
  }
  interface FastifyContextConfig {
    /** Without it, any active staff member may call the route. */
    requiredRole?: Role;
  }
}

/** Returns the request's session, or throws `business_deleted` or `unauthorized`. */
export function authenticateRequest(
  context: ServerContext,
  request: FastifyRequest,
): Promise<Session> {
  const businessId = getBusinessId(request);
  return context.store.readSnapshot(businessId, async transaction => {
    await assertTenantKey(transaction, request);
    const [session] = await transaction.findRows(
      'sessions',
      'tokenHash',
      getTokenHash(context, request),
    );
    if (!session || session.lastUsedAt <= getTimestamp(context.clock, -IDLE_TIMEOUT_MS)) {
      throw createUnauthorizedError();
    }
    const staff = await transaction.getRow('staff', session.staffId);
    if (!staff?.active) {
      throw createUnauthorizedError();
    }
    return {...session, businessId, staff};
  });
}

export function assertRole({staff}: Session, requiredRole: Role): void {
  if (!hasRole(staff.roles, requiredRole)) {
    throw new ApiError('forbidden', `staff ${staff.id} lacks role ${requiredRole}`);
  }
}

async function recordSessionUse({store, clock}: ServerContext, session: Session): Promise<void> {
  if (session.lastUsedAt <= getTimestamp(clock, -LAST_USE_RESOLUTION_MS)) {
    await store.runTransaction(session.businessId, transaction =>
      transaction.updateRow('sessions', session.id, {lastUsedAt: getTimestamp(clock)}),
    );
  }
}

/** Checks the session, role and payload version on every route of `scope`, before the body is read. */
export function requireSessions(scope: FastifyInstance, context: ServerContext): void {
  scope.decorateRequest('session');
  scope.addHook('onRequest', async request => {
    request.session = await authenticateRequest(context, request);
    const {requiredRole} = request.routeOptions.config;
    if (requiredRole) {
      assertRole(request.session, requiredRole);
    }
    await recordSessionUse(context, request.session);
    // Last, so that the token of a device that awaits an update does not expire.
    assertCurrentPayloadVersion(getPayloadVersion(request));
  });
}
