import {getDeviceState} from '../../src/database/deviceState';
import {requiresAnswer} from '../../src/sync/clockState';
import {openReleasedDevice} from '../support/releasedDevice';

test.each([
  [-60, true],
  [60, false],
])(
  'at %d minutes from the released app’s last sync, requiresAnswer is %s',
  async (minuteCount, expectedResult) => {
    const {clock, session} = await openReleasedDevice('ownerDevice');
    const {lastSyncedAt} = await getDeviceState(session.database.orm);

    clock.setTime(new Date(Date.parse(lastSyncedAt) + minuteCount * 60_000).toISOString());

    expect(requiresAnswer(session.clock.readState())).toBe(expectedResult);
  },
);
