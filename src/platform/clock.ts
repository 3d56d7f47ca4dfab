import type {Clock} from '@torit/domain';

/** The device's own clock, which can be wrong. Anything dated reads `ShopSession.clock` instead. */
export interface DeviceClock extends Clock {
  /** Is unaffected by setting the clock. It pauses in sleep and has no meaning across restarts. */
  getMonotonicTimeMs(): number;
}

export const systemClock: DeviceClock = {
  getCurrentTime: () => new Date(),
  getMonotonicTimeMs: () => performance.now(),
};
