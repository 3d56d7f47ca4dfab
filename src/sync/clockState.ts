import {CLOCK_TOLERANCE_MS} from '@torit/domain';
import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import type {deviceState} from '../database/schema';

/** Network time adjusts a correct clock by less than this. */
export const CLOCK_JITTER_MS = millisecondsInMinute;
/** A larger forward jump is a change of the clock, not time spent asleep or switched off. */
const MAX_SLEEP_MS = 30 * millisecondsInDay;
/** Above the longest pull timeout. A longer round trip spans a sleep or a change of the clock. */
const MAX_ROUND_TRIP_MS = 5 * millisecondsInMinute;

export type ClockState = Pick<
  typeof deviceState.$inferSelect,
  'clockStatus' | 'clockOffsetMs' | 'lastServerTimeMs' | 'lastDeviceTimeMs'
>;

export type ClockAnswer = {source: 'server' | 'device'} | {source: 'manual'; time: Date};

function exceedsTolerance(durationMs: number): boolean {
  return Math.abs(durationMs) > CLOCK_TOLERANCE_MS;
}

/** A clock that is slow within the tolerance always trails the last server time by its offset. */
function isBeforeLastServerTime(state: ClockState): boolean {
  const earliestTimeMs = state.lastServerTimeMs + Math.min(state.clockOffsetMs, 0);
  return state.lastDeviceTimeMs < earliestTimeMs - CLOCK_JITTER_MS;
}

export function requiresAnswer(state: ClockState): boolean {
  return (
    state.clockStatus === 'suspect' ||
    (state.clockStatus === 'trusted' && isBeforeLastServerTime(state))
  );
}

export function getCorrectedTime(state: ClockState): Date {
  const correctionMs = state.clockStatus === 'corrected' ? state.clockOffsetMs : 0;
  return new Date(state.lastDeviceTimeMs - correctionMs);
}

/** Returns the true time of a device whose clock is wrong by a known amount, and otherwise null. */
export function estimateTrueTime({clockOffsetMs, lastDeviceTimeMs}: ClockState): Date | null {
  return exceedsTolerance(clockOffsetMs) ? new Date(lastDeviceTimeMs - clockOffsetMs) : null;
}

/** Returns whether `jumpMs` can be a correction by `clockOffsetMs` plus a shorter sleep. */
function isPossibleCorrection(clockOffsetMs: number, jumpMs: number): boolean {
  const sleepMs = clockOffsetMs + jumpMs;
  return (
    sleepMs >= -CLOCK_TOLERANCE_MS && sleepMs <= Math.min(Math.abs(clockOffsetMs), MAX_SLEEP_MS)
  );
}

/**
 * Returns the state after a reading of the device's clock. `jumpMs` is how much further that clock
 * has moved than the monotonic one, so it is the sum of any sleep and any change of the clock.
 */
export function applyDeviceTime(
  previousState: ClockState,
  deviceTimeMs: number,
  jumpMs: number,
): ClockState {
  const state = {...previousState, lastDeviceTimeMs: deviceTimeMs};
  const {clockStatus, clockOffsetMs} = state;
  if (clockStatus === 'trusted') {
    return state;
  }
  const isOffsetKnown = exceedsTolerance(clockOffsetMs);
  const mayBeCorrected = isOffsetKnown && isPossibleCorrection(clockOffsetMs, jumpMs);
  const hasClockChanged = jumpMs < -CLOCK_JITTER_MS || jumpMs > MAX_SLEEP_MS;
  if (hasClockChanged) {
    const isStillWrong = isOffsetKnown && !mayBeCorrected;
    return {...state, clockStatus: isStillWrong ? 'suspect' : 'trusted', clockOffsetMs: 0};
  }
  if (clockStatus === 'accepted') {
    const isStillWrong = isOffsetKnown || isBeforeLastServerTime(state);
    return isStillWrong ? state : {...state, clockStatus: 'trusted'};
  }
  // Only the server or the user can tell this jump from a sleep of the same length.
  const isAmbiguous = mayBeCorrected && jumpMs > CLOCK_TOLERANCE_MS;
  return isAmbiguous ? {...state, clockStatus: 'suspect', clockOffsetMs: 0} : state;
}

export function isValidRoundTrip(roundTripMs: number): boolean {
  return roundTripMs >= 0 && roundTripMs <= MAX_ROUND_TRIP_MS;
}

/** Returns the state after `serverTimeMs` arrived, at `previousState.lastDeviceTimeMs`. */
export function applyServerTime(
  previousState: ClockState,
  serverTimeMs: number,
  roundTripMs: number,
): ClockState {
  const state = {...previousState, lastServerTimeMs: serverTimeMs};
  // The server read its clock during the round trip, so this is up to `roundTripMs` too high.
  const clockOffsetMs = state.lastDeviceTimeMs - serverTimeMs;
  const isInconclusive =
    !isValidRoundTrip(roundTripMs) ||
    (exceedsTolerance(clockOffsetMs) && !exceedsTolerance(clockOffsetMs - roundTripMs));
  if (isInconclusive) {
    return state;
  }
  if (!exceedsTolerance(clockOffsetMs)) {
    return {...state, clockStatus: 'trusted', clockOffsetMs};
  }
  const isOffsetUnchanged = !exceedsTolerance(clockOffsetMs - state.clockOffsetMs);
  const isAcceptedOffline =
    state.clockStatus === 'accepted' && !exceedsTolerance(state.clockOffsetMs);
  const keepsStatus = state.clockStatus !== 'trusted' && (isOffsetUnchanged || isAcceptedOffline);
  return {...state, clockStatus: keepsStatus ? state.clockStatus : 'suspect', clockOffsetMs};
}

export function applyAnswer(state: ClockState, answer: ClockAnswer): ClockState {
  switch (answer.source) {
    case 'server':
      // A change of the clock while the prompt was open has discarded the offset.
      return exceedsTolerance(state.clockOffsetMs) ? {...state, clockStatus: 'corrected'} : state;
    case 'device':
      return {...state, clockStatus: 'accepted'};
    case 'manual': {
      const trueTimeMs = Math.max(answer.time.getTime(), state.lastServerTimeMs);
      return {
        ...state,
        clockStatus: 'corrected',
        clockOffsetMs: state.lastDeviceTimeMs - trueTimeMs,
      };
    }
  }
}
