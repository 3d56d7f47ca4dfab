import type {DeviceClock} from '../platform/clock';

const IDLE_TIMEOUT_MS = 5 * 60_000;

export interface IdleTimer {
  recordActivity(): void;
  hasExpired(): boolean;
}

/** Reads both clocks, because the monotonic one pauses in sleep and the other one can be set. */
export function createIdleTimer(clock: DeviceClock): IdleTimer {
  let monotonicTimeMs = clock.getMonotonicTimeMs();
  let deviceTimeMs = clock.getCurrentTime().getTime();
  return {
    recordActivity() {
      monotonicTimeMs = clock.getMonotonicTimeMs();
      deviceTimeMs = clock.getCurrentTime().getTime();
    },
    hasExpired: () =>
      clock.getMonotonicTimeMs() - monotonicTimeMs >= IDLE_TIMEOUT_MS ||
      Math.abs(clock.getCurrentTime().getTime() - deviceTimeMs) >= IDLE_TIMEOUT_MS,
  };
}
