import {findUnsyncedDevices} from './unsyncedDevices';

test.each([
  ['2026-12', null, 1],
  ['2026-12', '2026-12-31T17:59:59.999Z', 1],
  ['2026-12', '2026-12-31T18:00:00.000Z', 0],
  ['2027-01', '2027-01-07T05:00:00.000Z', 1],
])('for %s and lastSyncedAt %s, finds %d', (month, lastSyncedAt, expectedCount) => {
  expect(findUnsyncedDevices([{lastSyncedAt}], month)).toHaveLength(expectedCount);
});
