import {Mutex} from 'async-mutex';
import type {Platform, Unsubscribe} from '../platform';
import {
  deleteCredentials,
  saveCredentials,
  type SessionCredentials,
  type StaffAccount,
} from './credentials';
import {calculatePinDelayMs, createPinVerifier, isPinCorrect, MAX_PIN_FAILURE_COUNT} from './pin';
import {addSignedOutTokens} from './signedOutTokens';

export interface AccountsState {
  /** Everyone who is signed in on this device. */
  staffIds: string[];
  activeStaffId: string;
  isShared: boolean;
  /** While true, the UI accepts only a PIN. Syncing and work that has begun continue. */
  isLocked: boolean;
}

export interface PinStatus {
  /** At 0, the account needs an email code. */
  remainingAttemptCount: number;
  remainingDelayMs: number;
}

/** The staff members who are signed in on this device, their PINs, and which of them is active. */
export class StaffAccounts {
  private readonly platform: Platform;
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<() => void>();
  /** Monotonic times, which a change of the clock does not affect. */
  private readonly failureTimesMs = new Map<string, number>();
  private readonly launchTimeMs: number;
  private credentials: SessionCredentials;
  private state: AccountsState;

  constructor(platform: Platform, credentials: SessionCredentials) {
    const staffIds = credentials.accounts.map(account => account.staffId);
    const {isShared} = credentials;
    this.platform = platform;
    this.credentials = credentials;
    this.launchTimeMs = platform.clock.getMonotonicTimeMs();
    this.state = {staffIds, activeStaffId: staffIds[0], isShared, isLocked: isShared};
  }

  readonly getState = (): AccountsState => this.state;

  readonly subscribeToState = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Returns the token of every account, the active one's first. */
  listTokens(): string[] {
    const {activeStaffId} = this.state;
    return [this.getAccount(activeStaffId), ...this.listOtherAccounts(activeStaffId)].map(
      account => account.token,
    );
  }

  findStaffId(token: string): string | undefined {
    return this.credentials.accounts.find(account => account.token === token)?.staffId;
  }

  /** A restart begins the whole delay again, because no clock can be trusted across it. */
  getPinStatus(staffId: string): PinStatus {
    const {pinFailureCount} = this.getAccount(staffId);
    const failureTimeMs = this.failureTimesMs.get(staffId) ?? this.launchTimeMs;
    const elapsedMs = this.platform.clock.getMonotonicTimeMs() - failureTimeMs;
    return {
      remainingAttemptCount: MAX_PIN_FAILURE_COUNT - pinFailureCount,
      remainingDelayMs: Math.max(0, calculatePinDelayMs(pinFailureCount) - elapsedMs),
    };
  }

  /** Returns false for a wrong `pin`, and for any `pin` while `getPinStatus` allows no attempt. */
  verifyPin(staffId: string, pin: string): Promise<boolean> {
    return this.mutex.runExclusive(() => this.attemptPin(staffId, pin));
  }

  /** Makes `staffId` the active account if `verifyPin` accepts `pin`. */
  unlockAccount(staffId: string, pin: string): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      const isAccepted = await this.attemptPin(staffId, pin);
      if (isAccepted) {
        await this.activateAccount(staffId);
      }
      return isAccepted;
    });
  }

  /** Does nothing unless the device is shared. */
  lockDevice(): void {
    this.publishState({isLocked: this.credentials.isShared});
  }

  /** Sets the PIN of the active account. */
  setPin(pin: string): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.updateAccount(this.state.activeStaffId, {
        pinVerifier: createPinVerifier(this.platform, pin),
        pinFailureCount: 0,
      }),
    );
  }

  /**
   * Adds and activates an account, or replaces the one that `staffId` has. `pin` may be null only
   * if there is no other account.
   */
  addAccount(staffId: string, token: string, pin: string | null): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const pinVerifier = pin === null ? null : createPinVerifier(this.platform, pin);
      const account = {staffId, token, pinVerifier, pinFailureCount: 0};
      const accounts = [...this.listOtherAccounts(staffId), account];
      const isShared = accounts.length > 1;
      if (isShared && accounts.some(candidate => candidate.pinVerifier === null)) {
        throw new Error(`staffId ${staffId} cannot be added while an account has no PIN`);
      }
      if (this.state.staffIds.includes(staffId)) {
        await this.saveSignedOutTokens([this.getAccount(staffId)]);
      }
      await this.updateCredentials({accounts, isShared});
      await this.activateAccount(staffId);
    });
  }

  /** Signs out one of several accounts, and locks the device if it was the active one. */
  removeAccount(staffId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const accounts = this.listOtherAccounts(staffId);
      if (accounts.length === 0) {
        throw new Error(`staffId ${staffId} has the only account`);
      }
      await this.saveSignedOutTokens([this.getAccount(staffId)]);
      if (staffId === this.state.activeStaffId) {
        this.publishState({activeStaffId: accounts[0].staffId, isLocked: true});
      }
      await this.updateCredentials({
        accounts,
        isShared: accounts.length > 1 || this.state.isLocked,
      });
      this.publishState({});
    });
  }

  /** Signs everyone out. The session must be closed. */
  removeAllAccounts(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.saveSignedOutTokens(this.credentials.accounts);
      await deleteCredentials(this.platform);
    });
  }

  private getAccount(staffId: string): StaffAccount {
    const account = this.credentials.accounts.find(candidate => candidate.staffId === staffId);
    if (!account) {
      throw new Error(`staffId ${staffId} has no account on this device`);
    }
    return account;
  }

  private listOtherAccounts(staffId: string): StaffAccount[] {
    return this.credentials.accounts.filter(account => account.staffId !== staffId);
  }

  private async attemptPin(staffId: string, pin: string): Promise<boolean> {
    const {remainingAttemptCount, remainingDelayMs} = this.getPinStatus(staffId);
    if (remainingAttemptCount <= 0 || remainingDelayMs > 0) {
      return false;
    }
    const {pinVerifier, pinFailureCount} = this.getAccount(staffId);
    const isCorrect = isPinCorrect(pinVerifier, pin);
    // Either result is saved before it is revealed, so ending the process gives no free attempt.
    await this.updateAccount(staffId, {pinFailureCount: isCorrect ? 0 : pinFailureCount + 1});
    if (!isCorrect) {
      this.failureTimesMs.set(staffId, this.platform.clock.getMonotonicTimeMs());
    }
    return isCorrect;
  }

  private async activateAccount(staffId: string): Promise<void> {
    if (this.credentials.isShared && this.credentials.accounts.length === 1) {
      await this.updateCredentials({isShared: false});
    }
    this.publishState({activeStaffId: staffId, isLocked: false});
  }

  private saveSignedOutTokens(accounts: StaffAccount[]): Promise<void> {
    const {businessId, slug} = this.credentials;
    return addSignedOutTokens(
      this.platform,
      accounts.map(({staffId, token}) => ({businessId, slug, staffId, token})),
    );
  }

  private updateAccount(staffId: string, changes: Partial<StaffAccount>): Promise<void> {
    return this.updateCredentials({
      accounts: this.credentials.accounts.map(account =>
        account.staffId === staffId ? {...account, ...changes} : account,
      ),
    });
  }

  private async updateCredentials(changes: Partial<SessionCredentials>): Promise<void> {
    const credentials = {...this.credentials, ...changes};
    await saveCredentials(this.platform, credentials);
    this.credentials = credentials;
  }

  private publishState(changes: Partial<Pick<AccountsState, 'activeStaffId' | 'isLocked'>>): void {
    const {accounts, isShared} = this.credentials;
    const staffIds = accounts.map(account => account.staffId);
    this.state = {...this.state, ...changes, staffIds, isShared};
    this.listeners.forEach(listener => listener());
  }
}
