import {screen} from '@testing-library/react-native';
import {MAX_PHOTO_BASE64_LENGTH} from '@torit/domain';
import {pressButton, runInApp} from '../../../__tests__/support/appDriver';
import {
  fillClaimForm,
  openServiceTab,
  setUpShopWithSoldUnit,
  SOLD_IMEI,
  switchToSecondDevice,
  takePhotos,
} from '../../../__tests__/support/serviceDriver';
import {createFakeCamera} from '../../../dev/fakes/fakeCamera';
import {SAMPLE_JPEG_BASE64} from '../../../dev/fixtures';

async function openPhotoField() {
  const {device} = await setUpShopWithSoldUnit();
  await openServiceTab(device);
  await fillClaimForm();
  return device;
}

/** Returns a second device, which has a claim but not its photo. */
async function setUpRemotePhoto() {
  const device = await openPhotoField();
  await takePhotos('Photos', 1);
  await pressButton('Done');
  await pressButton('Save claim');
  await screen.findByLabelText(/^Received: /);
  return switchToSecondDevice(device, ['service_desk']);
}

describe('FormPhotoField', () => {
  test('removes a photo', async () => {
    await openPhotoField();
    await takePhotos('Photos', 2);
    await pressButton('Done');

    await pressButton('Remove Photo 1');

    expect(screen.getAllByRole('button', {name: /^Photo \d$/})).toHaveLength(1);
  });

  test('offers no further capture at the limit', async () => {
    await openPhotoField();

    await takePhotos('Photos', 8);

    expect(screen.getByText('8 of 8 photos')).toBeVisible();
    expect(screen.queryByRole('button', {name: /^(Add|Take) photo/})).toBeNull();
  });

  test('refuses a photo over 5 MB', async () => {
    const {device} = await setUpShopWithSoldUnit();
    device.platform.camera = createFakeCamera(() => 'A'.repeat(MAX_PHOTO_BASE64_LENGTH + 4));
    await openServiceTab(device);
    await fillClaimForm();

    await takePhotos('Photos', 1);

    expect(screen.getByText('This photo is over 5 MB. Take it again')).toBeVisible();
    expect(screen.getByText('0 of 8 photos')).toBeVisible();
  });

  test('offers the settings in place of the shutter when the camera is denied', async () => {
    const device = await openPhotoField();
    device.camera.setPermissionGranted(false);

    await pressButton('Add photo: Photos');

    expect(await screen.findByRole('button', {name: 'Open settings'})).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Take photo'})).toBeNull();
  });
});

describe('StoredPhoto', () => {
  test('opens the downloaded photo in full screen', async () => {
    await openServiceTab(await setUpRemotePhoto());
    await pressButton(SOLD_IMEI);

    await pressButton('Photo 1');

    expect(screen.getByRole('img', {name: 'Photo 1'})).toHaveProp('source', {
      uri: `data:image/jpeg;base64,${SAMPLE_JPEG_BASE64}`,
    });
  });

  test('shows "Needs connection" until the device reconnects', async () => {
    const device = await setUpRemotePhoto();
    device.setConnected(false);
    await openServiceTab(device);
    await pressButton(SOLD_IMEI);
    expect(await screen.findByRole('button', {name: 'Photo 1: Needs connection'})).toBeVisible();

    await runInApp(() => device.setConnected(true));

    expect(await screen.findByRole('button', {name: 'Photo 1'})).toBeVisible();
  });
});
