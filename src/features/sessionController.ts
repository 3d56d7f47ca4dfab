import type {Store} from '@reduxjs/toolkit';
import {Mutex} from 'async-mutex';
import {deleteShopData} from '../database/databaseFiles';
import type {Platform, Unsubscribe} from '../platform';
import {copyDeviceId} from '../session/deviceKeys';
import {updateFieldAccess} from '../session/fieldAccess';
import {listInvalidStaffIds, openStoredSession, type ShopSession} from '../session/shopSession';
import {deleteSignedOutTokens} from '../session/signedOutTokens';
import {registerDevice, type ShopSelection} from '../session/signIn';
import {reportError} from './api';
import {ClosedShopSync} from './closedShopSync';
import {createSessionStore, type RootState} from './store';

export type SignOutReason =
  'user_request' | 'unauthorized' | 'device_signed_out' | 'business_deleted';

type SessionState =
  | {status: 'loading'}
  | {status: 'failed'}
  | {status: 'signedOut'; reason: SignOutReason | null}
  | {status: 'signedIn'; session: ShopSession; store: Store<RootState>};

/**
 * Opens and closes sessions, one transition at a time. The UI and the background task share the
 * session, which stays open while either uses it.
 */
export class SessionController {
  private readonly platform: Platform;
  private readonly closedShopSync: ClosedShopSync;
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<() => void>();
  private state: SessionState = {status: 'loading'};
  private isUiMounted = false;
  private runningTaskCount = 0;

  constructor(platform: Platform) {
    this.platform = platform;
    this.closedShopSync = new ClosedShopSync(platform);
  }

  readonly getState = (): SessionState => this.state;

  readonly subscribeToState = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Opens the stored session for the UI. A storage error deletes nothing and gives `failed`. */
  async restoreSession(): Promise<void> {
    this.isUiMounted = true;
    await this.openSessionIfClosed();
    if (this.isUiMounted && this.state.status !== 'failed') {
      this.closedShopSync.startAutomaticSync();
    }
  }

  /** Keeps the session open during `task`, with or without the UI. Returns null if none opens. */
  async runWithSession<Result>(
    task: (session: ShopSession) => Promise<Result>,
  ): Promise<Result | null> {
    this.runningTaskCount += 1;
    try {
      await this.openSessionIfClosed();
      return this.state.status === 'signedIn' ? await task(this.state.session) : null;
    } finally {
      this.runningTaskCount -= 1;
      await this.closeSessionIfUnused();
    }
  }

  /** Syncs the shops that nobody is signed in to, with or without the UI. */
  syncClosedShops(): Promise<{needsRetry: boolean}> {
    return this.closedShopSync.syncNow();
  }

  /** Throws if the registration fails, and then leaves the state unchanged. */
  signIn(selection: ShopSelection): Promise<void> {
    // One lock covers both steps, so that no sign-out deletes the new credentials between them.
    return this.mutex.runExclusive(() =>
      this.closedShopSync.runWithoutSync(async () => {
        await registerDevice(this.platform, selection);
        await this.applyTransition(() => this.reopenSession());
      }),
    );
  }

  /** Signs everyone out. Keeps the database with its outbox, unless `reason` is `business_deleted`. */
  signOut(reason: SignOutReason): Promise<void> {
    return this.runTransition(async () =>
      this.state.status === 'signedIn' ? this.endSession(this.state.session, reason) : this.state,
    );
  }

  /** Signs `staffId` out, and ends the session if nobody else is signed in. */
  signOutStaff(staffId: string): Promise<void> {
    const session = this.state.status === 'signedIn' ? this.state.session : null;
    return this.signOutAccounts(session, 'user_request', candidateId => candidateId === staffId);
  }

  /** Ends the UI's use of the session and leaves the user signed in. */
  releaseResources(): Promise<void> {
    this.isUiMounted = false;
    this.closedShopSync.stopAutomaticSync();
    // A task keeps the session open, and the next launch must still ask for a PIN.
    if (this.state.status === 'signedIn' && this.runningTaskCount > 0) {
      this.state.session.accounts.lockDevice();
    }
    return this.closeSessionIfUnused();
  }

  private openSessionIfClosed(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.state.status === 'loading' || this.state.status === 'failed') {
        await this.applyTransition(() => this.reopenSession());
      }
    });
  }

  private closeSessionIfUnused(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.state.status === 'signedIn' && !this.isUiMounted && this.runningTaskCount === 0) {
        await this.closeCurrentSession();
      }
    });
  }

  private async reopenSession(): Promise<SessionState> {
    await this.closeCurrentSession();
    const session = await openStoredSession(this.platform, ({code}, bearerToken) => {
      if (code === 'business_deleted' || code === 'device_signed_out') {
        void this.signOutAccounts(session, code, () => true);
      } else if (code === 'unauthorized') {
        void this.signOutAccounts(
          session,
          code,
          staffId => staffId === session?.accounts.findStaffId(bearerToken),
        );
      }
    });
    if (!session) {
      return {status: 'signedOut', reason: null};
    }
    try {
      return await this.startSession(session);
    } catch (error) {
      await session.closeSession();
      throw error;
    }
  }

  private async startSession(session: ShopSession): Promise<SessionState> {
    await copyDeviceId(this.platform, session.businessId, session.database).catch(reportError);
    const store = await createSessionStore(session);
    session.database.subscribeToChanges(tableNames => {
      if (tableNames.includes('branches') || tableNames.includes('staff')) {
        this.signOutInvalidStaff(session).catch(reportError);
      }
    });
    this.signOutInvalidStaff(session).catch(reportError);
    session.accounts.subscribeToState(() => {
      updateFieldAccess(session, session.accounts.getState().staffIds).catch(reportError);
    });
    session.syncEngine.startAutomaticSync();
    return {status: 'signedIn', session, store};
  }

  private async signOutInvalidStaff(session: ShopSession): Promise<void> {
    const staffIds = await listInvalidStaffIds(session);
    if (staffIds.length > 0) {
      await this.signOutAccounts(session, 'unauthorized', staffId => staffIds.includes(staffId));
    }
  }

  /** A transition queued earlier may replace `session`, whose errors must not end its successor. */
  private signOutAccounts(
    session: ShopSession | null,
    reason: SignOutReason,
    isSelected: (staffId: string) => boolean,
  ): Promise<void> {
    return this.runTransition(async () => {
      if (this.state.status !== 'signedIn' || this.state.session !== session) {
        return this.state;
      }
      const {staffIds} = session.accounts.getState();
      if (staffIds.every(isSelected)) {
        return this.endSession(session, reason);
      }
      for (const staffId of staffIds.filter(isSelected)) {
        await session.accounts.removeAccount(staffId);
      }
      session.syncEngine.requestSync();
      return this.state;
    });
  }

  private async endSession(session: ShopSession, reason: SignOutReason): Promise<SessionState> {
    const {platform} = this;
    const {businessId, accounts} = session;
    // A full disk must not prevent a sign-out. The next pull erases the fields in that case.
    await updateFieldAccess(session, []).catch(reportError);
    await this.closeCurrentSession();
    await accounts.removeAllAccounts();
    if (reason === 'business_deleted') {
      await deleteShopData(platform, businessId);
      await deleteSignedOutTokens(platform, businessId);
    } else {
      this.closedShopSync.requestSync();
    }
    await platform.temporaryFiles.deleteAllDirectories();
    return {status: 'signedOut', reason};
  }

  private async closeCurrentSession(): Promise<void> {
    const previousState = this.state;
    this.setState({status: 'loading'});
    if (previousState.status === 'signedIn') {
      await previousState.session.closeSession();
    }
  }

  private runTransition(computeNextState: () => Promise<SessionState>): Promise<void> {
    return this.mutex.runExclusive(() => this.applyTransition(computeNextState));
  }

  private async applyTransition(computeNextState: () => Promise<SessionState>): Promise<void> {
    try {
      this.setState(await computeNextState());
    } catch (error) {
      reportError(error);
      await this.closeCurrentSession().catch(reportError);
      this.setState({status: 'failed'});
    }
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.listeners.forEach(listener => listener());
  }
}
