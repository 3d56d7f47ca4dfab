import {getProgress} from '../support/firstDownload';
import {openReleasedDevice} from '../support/releasedDevice';

test('an updated phone waits for no download before its first sync', async () => {
  expect(await getProgress(await openReleasedDevice('ownerDevice'), 'all')).toBeNull();
});
