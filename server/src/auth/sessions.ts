import {ApiError, BUSINESS_SLUG_HEADER, hasRole, type Role, type Staff} from '@torit/domain';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {assertNoRecovery, readCheckpoint, readJournalState} from '../recovery/checkpoints';
import type {Checkpoint} from '../recovery/envelopes';
import {getTimestamp, type ServerContext} from '../serverContext';
import type {JournalHead} from '../store/recoveryRows';
import type {SessionRow} from '../store/rows';
import type {SessionRecord, TenantTransaction} from '../store/store';
import {assertCurrentPayloadVersion, getPayloadVersion} from '../sync/payloadVersion';
import {
  assertBusinessNotDeleted,
  createDeviceSignedOutError,
  createUnauthorizedError,
  getBusinessId,
  getTokenHash,
  listStaffTokenHashes,
} from './requestCredentials';

const IDLE_TIMEOUT_MS = 90 * 24 * 60 * 60 * 1000;
/** `lastUsedAt` is written at most this often, so that most requests only read the session. */
const LAST_USE_RESOLUTION_MS = 60 * 60 * 1000;

export interface Session extends SessionRow {
  businessId: string;
  /** The holder of the bearer token, whose roles decide which routes the request may call. */
  staff: Staff;
  /** `staff`, and each holder of a token in `STAFF_TOKENS_HEADER` that is valid on the same device. */
  provenStaff: Staff[];
  /** Whether an owner has signed the device out or retired it. */
  isDeviceSignedOut: boolean;
  /** The business version when the request was authenticated. */
  latestVersion: number;
  journalHead: JournalHead | null;
  checkpoint: Checkpoint | null;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes of a scope that was passed to `requireSessions`. */
    session: Session;
  }
  interface FastifyContextConfig {
    /** Without it, any active staff member may call the route. */
    requiredRole?: Role;
    /** Authentication also sets `lastSyncedAt` of the device, in the same statement. */
    recordsSync?: boolean;
    /** Without it, the route answers `recovery_required` from a restore until its recovery ends. */
    worksInRecovery?: boolean;
    /** Without it, the route answers `device_signed_out` to a device that is not active. */
    allowsSignedOutDevice?: boolean;
  }
}

function isValidSession(
  {clock}: ServerContext,
  request: FastifyRequest,
  {session, staff, businessSlug}: SessionRecord,
): boolean {
  return (
    businessSlug === request.headers[BUSINESS_SLUG_HEADER] &&
    session.lastUsedAt > getTimestamp(clock, -IDLE_TIMEOUT_MS) &&
    staff.active
  );
}

async function renewSessions(
  {clock}: ServerContext,
  transaction: TenantTransaction,
  records: SessionRecord[],
): Promise<void> {
  const renewalThreshold = getTimestamp(clock, -LAST_USE_RESOLUTION_MS);
  if (records.some(({session}) => session.lastUsedAt <= renewalThreshold)) {
    const sessionIds = records.map(({session}) => session.id);
    await transaction.recordSessionUse(sessionIds, getTimestamp(clock));
  }
}

/**
 * Returns the request's session and records its use, or throws `business_deleted`,
 * `recovery_required`, `device_signed_out` or `unauthorized`.
 */
export function authenticateRequest(
  context: ServerContext,
  request: FastifyRequest,
): Promise<Session> {
  const {store, clock} = context;
  const businessId = getBusinessId(request);
  const bearerTokenHash = getTokenHash(context, request);
  const tokenHashes = [bearerTokenHash, ...listStaffTokenHashes(context, request)];
  const checkpoint = readCheckpoint(context.cipher, request);
  return store.runTransaction(businessId, async transaction => {
    const records = request.routeOptions.config.recordsSync
      ? await transaction.findSessionsAndRecordSync(tokenHashes, getTimestamp(clock))
      : await transaction.findSessions(tokenHashes);
    const validRecords = records.filter(record => isValidSession(context, request, record));
    const bearerRecord = validRecords.find(record => record.session.tokenHash === bearerTokenHash);
    if (!bearerRecord) {
      await assertBusinessNotDeleted(transaction);
      // A 401 would sign the device out, although the recovery may bring its token back.
      await assertNoRecovery(transaction, await readJournalState(transaction), checkpoint);
      throw createUnauthorizedError();
    }
    if (!request.routeOptions.config.worksInRecovery) {
      await assertNoRecovery(transaction, bearerRecord, checkpoint);
    }
    const {session, staff, deviceStatus, latestVersion, journalHead} = bearerRecord;
    const isDeviceSignedOut = deviceStatus !== 'active';
    if (isDeviceSignedOut && !request.routeOptions.config.allowsSignedOutDevice) {
      throw createDeviceSignedOutError();
    }
    const deviceRecords = validRecords.filter(
      record => record.session.deviceId === session.deviceId,
    );
    if (!isDeviceSignedOut) {
      await renewSessions(context, transaction, deviceRecords);
    }
    const provenStaff = deviceRecords.map(record => record.staff);
    return {
      ...session,
      businessId,
      staff,
      provenStaff,
      isDeviceSignedOut,
      latestVersion,
      journalHead,
      checkpoint,
    };
  });
}

export function assertRole({staff}: Session, requiredRole: Role): void {
  if (!hasRole(staff.roles, requiredRole)) {
    throw new ApiError('forbidden', `staff ${staff.id} lacks role ${requiredRole}`);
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
    // After authentication, so that the token of a device that awaits an update does not expire.
    assertCurrentPayloadVersion(getPayloadVersion(request));
  });
}
