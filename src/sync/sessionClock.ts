import type {Clock} from '@torit/domain';
import {Mutex} from 'async-mutex';
import {updateDeviceState} from '../database/deviceState';
import type {Orm} from '../database/shopDatabase';
import type {Unsubscribe} from '../platform';
import type {DeviceClock} from '../platform/clock';
import {runWithTimeout} from '../platform/timers';
import {
  applyAnswer,
  applyDeviceTime,
  applyServerTime,
  CLOCK_JITTER_MS,
  getCorrectedTime,
  isValidRoundTrip,
  requiresAnswer,
  type ClockAnswer,
  type ClockState,
} from './clockState';

/** How long a save waits for the server's time after a launch, a sleep or a change of the clock. */
const SERVER_TIME_TIMEOUT_MS = 2_000;

export class ClockUnconfirmedError extends Error {
  constructor() {
    super('the prompt for the current time was closed without an answer');
  }
}

/** The device's clock, checked against the server's and corrected by the user's answer. */
export class SessionClock implements Clock {
  private readonly deviceClock: DeviceClock;
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<() => void>();
  private state: ClockState;
  private lastMonotonicTimeMs: number;
  /** `fresh` once a server time has arrived since the launch or the last jump of the clock. */
  private serverTimeStatus: 'stale' | 'requested' | 'fresh' = 'stale';
  private resolvePrompt: (() => void) | null = null;

  constructor(
    deviceClock: DeviceClock,
    {clockStatus, clockOffsetMs, lastServerTimeMs, lastDeviceTimeMs}: ClockState,
  ) {
    this.deviceClock = deviceClock;
    this.state = {clockStatus, clockOffsetMs, lastServerTimeMs, lastDeviceTimeMs};
    this.lastMonotonicTimeMs = deviceClock.getMonotonicTimeMs();
  }

  readonly subscribeToChanges = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly isPromptOpen = (): boolean => this.resolvePrompt !== null;

  hasFreshServerTime(): boolean {
    return this.serverTimeStatus === 'fresh';
  }

  getCurrentTime(): Date {
    return getCorrectedTime(this.readState());
  }

  /** Reads the device's clock, which ends an answer if that clock has changed. */
  readState(): ClockState {
    const deviceTimeMs = this.deviceClock.getCurrentTime().getTime();
    const monotonicTimeMs = this.deviceClock.getMonotonicTimeMs();
    const jumpMs =
      deviceTimeMs - this.state.lastDeviceTimeMs - (monotonicTimeMs - this.lastMonotonicTimeMs);
    if (Math.abs(jumpMs) > CLOCK_JITTER_MS) {
      this.serverTimeStatus = 'stale';
    }
    this.lastMonotonicTimeMs = monotonicTimeMs;
    this.state = applyDeviceTime(this.state, deviceTimeMs, jumpMs);
    return this.state;
  }

  /** Returns whether the status differs from `storedState`, or the offset by more than jitter. */
  hasChangedSince(storedState: ClockState): boolean {
    return (
      this.state.clockStatus !== storedState.clockStatus ||
      Math.abs(this.state.clockOffsetMs - storedState.clockOffsetMs) > CLOCK_JITTER_MS
    );
  }

  saveState(orm: Orm): Promise<void> {
    return updateDeviceState(orm, this.state);
  }

  /** Sends a request and compares the device's clock with the `serverTime` of its response. */
  async measureRequest<Result extends {serverTime: string}>(
    sendRequest: () => Promise<Result>,
  ): Promise<Result> {
    const sentAtMs = this.readState().lastDeviceTimeMs;
    const result = await sendRequest();
    const state = this.readState();
    const roundTripMs = state.lastDeviceTimeMs - sentAtMs;
    this.state = applyServerTime(state, Date.parse(result.serverTime), roundTripMs);
    if (isValidRoundTrip(roundTripMs)) {
      this.serverTimeStatus = 'fresh';
    }
    this.notifyListeners();
    return result;
  }

  /**
   * Resolves to a state whose time may date an operation. If the clock is in doubt, this opens the
   * prompt and waits, and throws `ClockUnconfirmedError` if it is closed without an answer.
   */
  confirmState(requestServerTime: () => Promise<void>): Promise<ClockState> {
    return this.mutex.runExclusive(async () => {
      this.readState();
      if (this.serverTimeStatus === 'stale') {
        this.serverTimeStatus = 'requested';
        await runWithTimeout(requestServerTime(), SERVER_TIME_TIMEOUT_MS, () => undefined);
      }
      if (requiresAnswer(this.readState())) {
        await this.promptWhileInDoubt();
      }
      if (requiresAnswer(this.readState())) {
        throw new ClockUnconfirmedError();
      }
      return this.state;
    });
  }

  /** Resolves when the prompt closes. */
  openPrompt(): Promise<void> {
    return new Promise(resolve => {
      this.resolvePrompt = resolve;
      this.notifyListeners();
    });
  }

  closePrompt(): void {
    if (this.resolvePrompt) {
      this.resolvePrompt();
      this.resolvePrompt = null;
      this.notifyListeners();
    }
  }

  answerPrompt(answer: ClockAnswer): void {
    this.state = applyAnswer(this.readState(), answer);
    this.closePrompt();
  }

  /** Has the listeners read the clock again, for example after a return from the phone's settings. */
  notifyListeners(): void {
    this.listeners.forEach(listener => listener());
  }

  /** Correcting the device's clock also closes this prompt. */
  private async promptWhileInDoubt(): Promise<void> {
    const unsubscribe = this.subscribeToChanges(() => {
      if (this.isPromptOpen() && !requiresAnswer(this.readState())) {
        this.closePrompt();
      }
    });
    await this.openPrompt();
    unsubscribe();
  }
}
