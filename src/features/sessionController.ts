import type {Store} from '@reduxjs/toolkit';
import type {ApiError} from '@torit/domain';
import {Mutex} from 'async-mutex';
import {deleteShopData} from '../database/databaseFiles';
import type {Platform, Unsubscribe} from '../platform';
import {deleteCredentials} from '../session/credentials';
import {openStoredSession, type ShopSession} from '../session/shopSession';
import {registerDevice, requestTokenRevocation, type ShopSelection} from '../session/signIn';
import {reportError} from './api';
import {createSessionStore, type RootState} from './store';

export type SignOutReason = 'user_request' | 'unauthorized' | 'business_deleted';

export type SessionState =
  | {status: 'loading'}
  | {status: 'failed'}
  | {status: 'signedOut'; reason: SignOutReason | null}
  | {status: 'signedIn'; session: ShopSession; store: Store<RootState>};

/** Opens and closes sessions, one transition at a time. */
export class SessionController {
  private readonly platform: Platform;
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<() => void>();
  private state: SessionState = {status: 'loading'};

  constructor(platform: Platform) {
    this.platform = platform;
  }

  readonly getState = (): SessionState => this.state;

  readonly subscribeToState = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Opens the stored session. A storage error deletes nothing and gives the `failed` state. */
  restoreSession(): Promise<void> {
    return this.runTransition(async () => {
      await this.closeCurrentSession();
      const session = await openStoredSession(this.platform, error => this.handleApiError(error));
      if (!session) {
        return {status: 'signedOut', reason: null};
      }
      try {
        const store = await createSessionStore(session);
        session.syncEngine.startAutomaticSync();
        return {status: 'signedIn', session, store};
      } catch (error) {
        await session.closeSession();
        throw error;
      }
    });
  }

  async signIn(selection: ShopSelection): Promise<void> {
    await this.mutex.runExclusive(() => registerDevice(this.platform, selection));
    await this.restoreSession();
  }

  /** Keeps the database with its outbox, unless `reason` is `business_deleted`. */
  signOut(reason: SignOutReason): Promise<void> {
    return this.runTransition(async () => {
      if (this.state.status !== 'signedIn') {
        return this.state;
      }
      const {session} = this.state;
      await this.closeCurrentSession();
      if (reason === 'business_deleted') {
        await deleteShopData(this.platform, session);
      } else if (reason === 'user_request') {
        await requestTokenRevocation(this.platform);
      }
      await deleteCredentials(this.platform);
      await this.platform.temporaryFiles.deleteAllDirectories();
      return {status: 'signedOut', reason};
    });
  }

  /** Closes the session and leaves the user signed in. */
  releaseResources(): Promise<void> {
    return this.mutex.runExclusive(() => this.closeCurrentSession());
  }

  private handleApiError({code}: ApiError): void {
    if (code === 'unauthorized' || code === 'business_deleted') {
      void this.signOut(code);
    }
  }

  private async closeCurrentSession(): Promise<void> {
    const previousState = this.state;
    this.setState({status: 'loading'});
    if (previousState.status === 'signedIn') {
      await previousState.session.closeSession();
    }
  }

  private runTransition(computeNextState: () => Promise<SessionState>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        this.setState(await computeNextState());
      } catch (error) {
        reportError(error);
        this.setState({status: 'failed'});
      }
    });
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.listeners.forEach(listener => listener());
  }
}
