import {generateId, LIMITS} from '@torit/domain';
import {setUpShop} from '../../__tests__/support/fakeShop';
import {listStoredPhotos, savePhoto} from '../../__tests__/support/storedPhotos';
import {addDevice, stockBulkProduct} from '../../dev/devices';
import {SAMPLE_JPEG_BASE64} from '../../dev/fixtures';
import {commitOperationWithPhotos, loadPhoto} from './photo.service';

test('saves no photo when its operation is rejected', async () => {
  const {device} = await setUpShop();
  const existingProduct = await stockBulkProduct(device, 0);

  const commit = commitOperationWithPhotos(device.session, {
    operation: {operationType: 'product.create', payload: existingProduct},
    photosByType: {product: [{id: generateId(), jpegBase64: SAMPLE_JPEG_BASE64}]},
  });

  await expect(commit).rejects.toMatchObject({reason: 'already_exists'});
  expect(await listStoredPhotos(device)).toEqual([]);
});

test('refuses a photo over 5 MB', async () => {
  const {device} = await setUpShop();
  const jpeg = Buffer.alloc(LIMITS.photoBytes + 3, Buffer.from([0xff, 0xd8, 0xff]));

  await expect(savePhoto(device, 'product', jpeg.toString('base64'))).rejects.toThrow(
    'is not a JPEG of at most 5242880 bytes',
  );
});

test('loads a downloaded photo again offline', async () => {
  const {device} = await setUpShop();
  const photoId = await savePhoto(device);
  await device.session.photoUploader.uploadAllPhotos();
  const secondDevice = await addDevice(device);

  await loadPhoto(secondDevice.session, photoId);
  secondDevice.setConnected(false);

  expect(await loadPhoto(secondDevice.session, photoId)).toBe(SAMPLE_JPEG_BASE64);
});

test('does not cache a downloaded NID photo', async () => {
  const {device} = await setUpShop();
  const photoId = await savePhoto(device, 'nid');
  await device.session.photoUploader.uploadAllPhotos();
  const secondDevice = await addDevice(device);

  await loadPhoto(secondDevice.session, photoId);

  expect(await listStoredPhotos(secondDevice)).toEqual([]);
});
