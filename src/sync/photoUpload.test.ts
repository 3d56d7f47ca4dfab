import {setUpShop} from '../../__tests__/support/fakeShop';
import {listStoredPhotos, savePhoto} from '../../__tests__/support/storedPhotos';
import {sellUnit, stockSerializedProduct, type SignedInDevice} from '../../dev/devices';
import {ConnectionError} from './apiClient';

const refuseRequest = async () => new Response(null, {status: 413});

/** Answers the requests for `photoId` with `handleRequest`, and returns its mock. */
function interceptUpload(
  device: SignedInDevice,
  photoId: string,
  handleRequest: () => Promise<Response>,
) {
  const handler = jest.fn(handleRequest);
  const {sendHttpRequest} = device.server;
  device.server.sendHttpRequest = (url, init) =>
    url.endsWith(photoId) ? handler() : sendHttpRequest(url, init);
  return handler;
}

async function syncAndWaitForUploads(device: SignedInDevice) {
  await device.syncNow();
  await device.session.photoUploader.waitUntilIdle();
}

test('uploads a photo after a successful sync', async () => {
  const {device} = await setUpShop();
  const id = await savePhoto(device);

  await syncAndWaitForUploads(device);

  expect(await listStoredPhotos(device)).toEqual([{id, isUploaded: true}]);
});

test('deletes an NID photo from the device once it is uploaded', async () => {
  const {device} = await setUpShop();
  await savePhoto(device, 'nid');

  await syncAndWaitForUploads(device);

  expect(await listStoredPhotos(device)).toEqual([]);
});

test('keeps a refused photo and uploads the next one', async () => {
  const {device} = await setUpShop();
  const refusedId = await savePhoto(device, 'nid');
  const nextId = await savePhoto(device);
  interceptUpload(device, refusedId, refuseRequest);

  await syncAndWaitForUploads(device);

  expect(await listStoredPhotos(device)).toEqual([
    {id: refusedId, isUploaded: false},
    {id: nextId, isUploaded: true},
  ]);
});

test('sends the other photos first after one has lost the connection', async () => {
  const {device} = await setUpShop();
  interceptUpload(device, await savePhoto(device), () => Promise.reject(new TypeError('reset')));
  const nextId = await savePhoto(device);

  await syncAndWaitForUploads(device);
  device.clock.advanceTime(30_000);
  await syncAndWaitForUploads(device);

  expect(await listStoredPhotos(device)).toContainEqual({id: nextId, isUploaded: true});
});

test.each([
  [1_999, 1],
  [2_000, 2],
])('%i ms after a refusal, the photo has been sent %i times', async (delayMs, expectedCount) => {
  const {device} = await setUpShop();
  const handler = interceptUpload(device, await savePhoto(device), refuseRequest);

  await syncAndWaitForUploads(device);
  device.clock.advanceTime(delayMs);
  await syncAndWaitForUploads(device);

  expect(handler).toHaveBeenCalledTimes(expectedCount);
});

test('syncs a sale while an upload is in progress', async () => {
  const {device} = await setUpShop();
  const product = await stockSerializedProduct(device, ['A1']);
  interceptUpload(device, await savePhoto(device), async () => {
    await sellUnit(device, product, 'A1');
    await device.syncNow();
    return new Response(null, {status: 204});
  });

  await syncAndWaitForUploads(device);

  expect(await device.listRows('sales')).toMatchObject([{receiptNo: 'BR1-2026-27-000001'}]);
});

describe('uploadAllPhotos', () => {
  test('counts a refused photo that is waiting for its backoff', async () => {
    const {device} = await setUpShop();
    interceptUpload(device, await savePhoto(device), refuseRequest);
    await syncAndWaitForUploads(device);

    expect(await device.session.photoUploader.uploadAllPhotos()).toEqual({refusedCount: 1});
  });

  test('throws ConnectionError offline', async () => {
    const {device} = await setUpShop();
    await savePhoto(device);
    device.setConnected(false);

    await expect(device.session.photoUploader.uploadAllPhotos()).rejects.toThrow(ConnectionError);
  });
});
