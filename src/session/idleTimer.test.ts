import {createFakeClock, DEFAULT_TIMESTAMP} from '../../dev/fakes/fakeClock';
import {createIdleTimer} from './idleTimer';

let clock;
let timer;

beforeEach(() => {
  clock = createFakeClock();
  timer = createIdleTimer(clock);
});

test.each([
  [299_999, false],
  [300_000, true],
])('after %i ms, hasExpired is %s', (elapsedMs, expected) => {
  clock.advanceTime(elapsedMs);

  expect(timer.hasExpired()).toBe(expected);
});

test('starts again at each activity', () => {
  clock.advanceTime(200_000);
  timer.recordActivity();
  clock.advanceTime(200_000);

  expect(timer.hasExpired()).toBe(false);
});

test('counts sleep, in which the monotonic clock pauses', () => {
  clock.setTime('2027-01-07T06:05:00.000Z');

  expect(timer.hasExpired()).toBe(true);
});

test('expires although the clock is set back to the last activity', () => {
  clock.advanceTime(300_000);
  clock.setTime(DEFAULT_TIMESTAMP);

  expect(timer.hasExpired()).toBe(true);
});
