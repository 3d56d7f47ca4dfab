import {ApiError} from '@torit/domain';
import assert from 'node:assert/strict';
import {ConnectionError} from '../../src/sync/apiClient';
import {isRecoveryError} from '../../src/sync/recovery';
import {
  addAccountByEmail,
  answerApprovalRequests,
  createFakeDevice,
  FIRST_STAFF_PIN,
  openDeviceSession,
  signInDevice,
  switchStaff,
  type SignedInDevice,
} from '../devices';
import {performRandomAction} from './actions';
import type {SimulationContext} from './context';
import {createFaultyNetwork} from './faultyNetwork';
import {readTables, type Tables} from './tables';

/** 22:00 in Dhaka on 30 June, so that a run crosses midnight and the end of the fiscal year. */
const START_TIME = '2027-06-30T16:00:00.000Z';
const STEP_DURATION_MS = 3 * 60_000;
const MAX_CLOCK_SKEW_MS = 6 * 60 * 60_000;
const SWITCH_PROBABILITY = 0.15;
const WRITE_PROBABILITY = 0.7;
/** Of the steps that are not writes. The rest are device faults. */
const SYNC_PROBABILITY = 0.75;

export interface SimulatedDevice {
  /** Performs one action, sync or fault. */
  runStep(): Promise<void>;
  /** Ends the faults, delivers the delayed requests, and syncs unless a restore prevents that. */
  endFaults(): Promise<void>;
  /** Syncs, and returns the device. */
  syncWithoutFaults(): Promise<SignedInDevice>;
  readTables(): Promise<Tables>;
}

function isInjectedNetworkError(error: unknown): boolean {
  return (
    (error instanceof ConnectionError && error.message.endsWith('Network request failed')) ||
    (error instanceof ApiError && error.message === 'HTTP status 502')
  );
}

/** Rethrows any error other than the one that `failStatements` injects. */
function assertCommitFailure(error: unknown): void {
  if (!(error instanceof Error && error.message === 'database or disk is full')) {
    throw error;
  }
}

/** The owner and the holder of `staffEmail` share the device, and both use `FIRST_STAFF_PIN`. */
export async function createSimulatedDevice(
  context: SimulationContext,
  login: {email: string; staffEmail: string; branchId: string},
): Promise<SimulatedDevice> {
  const {random, events} = context;
  const network = createFaultyNetwork(context, {
    // An earlier request of a recovery can have injected a crash.
    performWrite: () => performWrite().catch(assertCommitFailure),
    failCommits,
  });
  let device = await signInDevice(createFakeDevice(network), login);
  const ownerId = device.session.staffId;
  const staffId = await signInStaff(login.staffEmail);
  answerApprovalRequests(device, ownerId, FIRST_STAFF_PIN);
  device.clock.setTime(START_TIME);

  async function signInStaff(email: string): Promise<string> {
    network.setFaultsEnabled(false);
    const signedInStaffId = await addAccountByEmail(device, email);
    await device.session.accounts.setPin(FIRST_STAFF_PIN);
    network.setFaultsEnabled(true);
    return signedInStaffId;
  }

  function getActiveEmail(): string {
    return device.session.staffId === ownerId ? login.email : login.staffEmail;
  }

  function switchToOtherStaff(previousStaffId: string): Promise<void> {
    events.push('staff switch');
    return switchStaff(device, previousStaffId === ownerId ? staffId : ownerId, FIRST_STAFF_PIN);
  }

  function performWrite(): Promise<void> {
    return performRandomAction({...context, device});
  }

  /** A transaction that never commits is what SQLite keeps of a killed process. */
  function failCommits(): void {
    device.sqlite.failStatements(/^COMMIT/);
  }

  async function restartApp(): Promise<void> {
    events.push('fault: restart');
    device.sqlite.failStatements(null);
    const activeStaffId = device.session.staffId;
    await device.session.closeSession();
    device = await openDeviceSession(device);
    await switchStaff(device, activeStaffId, FIRST_STAFF_PIN);
    answerApprovalRequests(device, ownerId, FIRST_STAFF_PIN);
  }

  async function crashDuringWrite(): Promise<void> {
    failCommits();
    await performWrite().catch(error => {
      assertCommitFailure(error);
      events.push('fault: crash before commit (write)');
    });
    await restartApp();
  }

  /** Rethrows any error that a restore does not explain. */
  async function handleRestoreError(error: unknown): Promise<void> {
    const isUnauthorized = error instanceof ApiError && error.code === 'unauthorized';
    if (context.restores.length === 0 || !(isUnauthorized || isRecoveryError(error))) {
      throw error;
    }
    events.push(isUnauthorized ? 'sign-in after a restore' : 'request refused during a recovery');
    if (isUnauthorized) {
      await signInStaff(getActiveEmail());
    }
  }

  async function syncWithFaults(): Promise<void> {
    try {
      await device
        .syncNow()
        // A recovery's responses cause no write, so an injected crash could outlast the sync.
        .finally(() => device.sqlite.failStatements(null))
        .then(() => events.push('sync completed'), handleRestoreError);
    } catch (error) {
      events.push('sync interrupted');
      if (!isInjectedNetworkError(error)) {
        assertCommitFailure(error);
        await restartApp();
      }
    }
  }

  async function revokeTokenAndSignIn(): Promise<void> {
    events.push('fault: 401');
    network.setFaultsEnabled(false);
    await device.session.apiClient.sendRequest('POST', '/auth/sign-out').then(
      () =>
        assert.rejects(device.syncNow(), {
          code: context.restores.length === 0 ? 'unauthorized' : /unauthorized|recovery_required/,
        }),
      handleRestoreError,
    );
    await signInStaff(getActiveEmail());
  }

  async function signOutBeforeSync(): Promise<void> {
    events.push('fault: sign-out before a sync');
    const email = getActiveEmail();
    const signedOutStaffId = device.session.staffId;
    await device.session.accounts.removeAccount(signedOutStaffId);
    await switchToOtherStaff(signedOutStaffId);
    await syncWithFaults();
    await signInStaff(email);
  }

  async function skewClock(): Promise<void> {
    events.push('fault: clock skew');
    device.clock.advanceTime(random.generateInteger(-MAX_CLOCK_SKEW_MS, MAX_CLOCK_SKEW_MS));
  }

  const faultSteps = [
    restartApp,
    crashDuringWrite,
    revokeTokenAndSignIn,
    signOutBeforeSync,
    skewClock,
    network.deliverDelayedRequests,
  ];

  return {
    async runStep() {
      device.clock.advanceTime(STEP_DURATION_MS);
      if (random.generateBoolean(SWITCH_PROBABILITY)) {
        await switchToOtherStaff(device.session.staffId);
      }
      if (random.generateBoolean(WRITE_PROBABILITY)) {
        return performWrite();
      }
      return random.generateBoolean(SYNC_PROBABILITY)
        ? syncWithFaults()
        : random.pickItem(faultSteps)();
    },
    async endFaults() {
      network.setFaultsEnabled(false);
      await network.deliverDelayedRequests();
      await device.syncNow().catch(handleRestoreError);
    },
    async syncWithoutFaults() {
      network.setFaultsEnabled(false);
      await device.syncNow();
      return device;
    },
    readTables: () => readTables(device),
  };
}
