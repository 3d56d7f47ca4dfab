import type {DeviceClock} from '../../src/platform/clock';

export interface FakeClock extends DeviceClock {
  /** Leaves the monotonic time unchanged, as a sleep or a change in the phone's settings does. */
  setTime(timestamp: string): void;
  advanceTime(durationMs: number): void;
}

/** Noon in Dhaka on Thursday 7 January 2027, in the fiscal year 2026-27. */
export const DEFAULT_TIMESTAMP = '2027-01-07T06:00:00.000Z';

/** Returns a clock that moves only when it is set or advanced. */
export function createFakeClock(initialTimestamp: string = DEFAULT_TIMESTAMP): FakeClock {
  let epochMs = Date.parse(initialTimestamp);
  let monotonicTimeMs = 0;
  return {
    getCurrentTime: () => new Date(epochMs),
    getMonotonicTimeMs: () => monotonicTimeMs,
    setTime(timestamp) {
      epochMs = Date.parse(timestamp);
    },
    advanceTime(durationMs) {
      epochMs += durationMs;
      monotonicTimeMs += Math.max(durationMs, 0);
    },
  };
}
