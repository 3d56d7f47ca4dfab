import {generateId, LIMITS} from '@torit/domain';
import {sql} from 'drizzle-orm';
import {setUpShop} from '../../__tests__/support/fakeShop';
import {listStoredPhotos, savePhoto} from '../../__tests__/support/storedPhotos';
import {addDevice} from '../../dev/devices';
import {SAMPLE_JPEG_BASE64} from '../../dev/fixtures';
import {photos} from '../database/schema';
import {loadPhoto} from './photo.service';

let device;
let serverPhotoId;

beforeEach(async () => {
  const {device: ownerDevice} = await setUpShop();
  serverPhotoId = await savePhoto(ownerDevice);
  await ownerDevice.session.photoUploader.uploadAllPhotos();
  device = await addDevice(ownerDevice);
});

/** Stores `photoCount` photos of 5 MiB and returns their ids, oldest first. */
async function storeLargePhotos(photoCount, isUploaded) {
  const ids = Array.from({length: photoCount}, () => generateId());
  const jpeg = sql`zeroblob(${LIMITS.photoBytes})`;
  await device.session.database.orm
    .insert(photos)
    .values(ids.map(id => ({id, photoType: 'product', isUploaded, jpeg})));
  return ids;
}

async function getStoredIds() {
  return new Set((await listStoredPhotos(device)).map(photo => photo.id));
}

test('a download past 100 MiB evicts the oldest photo', async () => {
  const [, ...newerIds] = await storeLargePhotos(20, true);

  await loadPhoto(device.session, serverPhotoId);

  expect(await getStoredIds()).toEqual(new Set([...newerIds, serverPhotoId]));
});

test('evicts no photo that waits for its upload', async () => {
  const pendingIds = await storeLargePhotos(21, false);

  await loadPhoto(device.session, serverPhotoId);

  expect(await getStoredIds()).toEqual(new Set([...pendingIds, serverPhotoId]));
});

test('shows a downloaded photo that a full disk cannot cache', async () => {
  device.sqlite.failStatements(/^insert/i);

  expect(await loadPhoto(device.session, serverPhotoId)).toBe(SAMPLE_JPEG_BASE64);
});
