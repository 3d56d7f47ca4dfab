import {waitFor} from '@testing-library/react-native';
import {interceptRequests, runDuringNextRequest} from '../../__tests__/support/interceptRequests';
import {countQueuedOperations, setUpStockedShop} from '../../__tests__/support/stockedShop';
import {addDevice, FIRST_STAFF_PIN, openDeviceSession, shareDevice} from '../../dev/devices';
import {buildNewBusiness} from '../../dev/fixtures';
import {createBusiness, requestSignInCode, verifySignInCode} from '../session/signIn';
import {SessionController} from './sessionController';

let shop;
let device;
let controller;

beforeEach(async () => {
  shop = await setUpStockedShop();
  device = shop.device;
  controller = new SessionController(device.platform);
});

afterEach(() => controller.releaseResources());

function waitForStatus(status) {
  return new Promise(resolve =>
    controller.subscribeToState(
      () => controller.getState().status === status && resolve(controller.getState()),
    ),
  );
}

async function restoreSyncedSession() {
  await controller.restoreSession();
  const {session} = controller.getState();
  await session.syncEngine.syncNow();
  return session;
}

/** Creates the shop Padma Mobile, and returns the argument of `signIn` for it. */
async function createOtherShop() {
  const {platform, server} = device;
  const email = 'padma@example.com';
  await requestSignInCode(platform, {email, language: 'en'});
  const {token} = await verifySignInCode(platform, {email, code: server.getSignInCode(email)});
  const membership = await createBusiness(
    platform,
    token,
    buildNewBusiness({slug: 'padma-mobile'}),
  );
  return {token, membership, branchId: membership.branches[0].id};
}

test('a shared device that is closed and launched during a background task is locked', async () => {
  const ownerId = device.session.staffId;
  await shareDevice(device, ['cashier']);
  const {accounts} = await restoreSyncedSession();
  await accounts.unlockAccount(ownerId, FIRST_STAFF_PIN);

  await controller.runWithSession(async () => {
    await controller.releaseResources();
    await controller.restoreSession();
  });

  expect(controller.getState().session.accounts.getState().isLocked).toBe(true);
});

test('nothing of a pull in flight during a change of shop reaches the new shop', async () => {
  const session = await restoreSyncedSession();
  const selection = await createOtherShop();
  const otherDevice = await addDevice(device);
  await shop.sellCable(otherDevice);
  await otherDevice.syncNow();
  let signInPromise;
  runDuringNextRequest(device, 'GET /sync/changes', () => {
    signInPromise = controller.signIn(selection);
    return waitForStatus('loading');
  });

  await session.syncEngine.syncNow();
  await signInPromise;
  await controller.releaseResources();

  const newShopDevice = await openDeviceSession(device);
  expect(await newShopDevice.listRows('businesses')).toMatchObject([{slug: 'padma-mobile'}]);
  expect(await newShopDevice.listRows('sales')).toEqual([]);
});

test.each([
  [401, 'unauthorized'],
  [410, 'business_deleted'],
])('a late %i of the previous session leaves the next one open', async (status, code) => {
  const session = await restoreSyncedSession();
  const selection = await createOtherShop();
  const respondDuringSignIn = async () => {
    void controller.signIn(selection);
    return Response.json({code}, {status});
  };
  interceptRequests(device, 'GET /sync/changes', respondDuringSignIn, 1);

  await expect(session.syncEngine.syncNow()).rejects.toMatchObject({code});
  await controller.restoreSession();

  expect(controller.getState().session?.slug).toBe('padma-mobile');
});

test("a proxy's 410 deletes nothing", async () => {
  const session = await restoreSyncedSession();
  interceptRequests(
    device,
    'GET /sync/changes',
    async () => new Response('Gone', {status: 410}),
    1,
  );

  await expect(session.syncEngine.syncNow()).rejects.toThrow('HTTP status 410');
  await controller.releaseResources();

  expect(device.sqlite.listFileNames()).toHaveLength(1);
});

test.each([
  ['branches', 'branchId'],
  ['staff', 'staffId'],
])("a tombstone for the session's own row in %s leads to sign-in", async (tableName, idName) => {
  const changes = [{tableName, rows: [], deletedIds: [device.session[idName]]}];
  interceptRequests(device, 'GET /sync/changes', async sendRequest =>
    Response.json({...(await (await sendRequest()).json()), changes}),
  );

  void controller.restoreSession();

  expect(await waitForStatus('signedOut')).toEqual({status: 'signedOut', reason: 'unauthorized'});
});

test('signing out offline keeps the outbox', async () => {
  device.setConnected(false);
  await shop.sellCable();
  await controller.restoreSession();

  await controller.signOut('user_request');

  expect(await countQueuedOperations(device)).toBe(1);
});

test('credentials that outlived their database lead to sign-in', async () => {
  await device.sqlite.deleteDatabase(device.sqlite.listFileNames()[0]);

  await controller.restoreSession();

  expect(controller.getState()).toEqual({status: 'signedOut', reason: null});
});

describe('the database of a business without an open session', () => {
  test.each([
    ['signed out', () => controller.signOut('user_request')],
    ['signed in to another shop', async () => controller.signIn(await createOtherShop())],
  ])('is deleted at launch after the business is, while %s', async (_state, leaveShop) => {
    const otherDevice = await addDevice(device);
    const [fileName] = device.sqlite.listFileNames();
    await controller.restoreSession();
    await leaveShop();
    await otherDevice.session.apiClient.sendRequest('DELETE', '/account');

    await controller.restoreSession();

    await waitFor(() => expect(device.sqlite.listFileNames()).not.toContain(fileName));
  });

  test.each([
    ['the business exists', sendRequest => sendRequest()],
    ['the request fails', () => Promise.reject(new TypeError('Network request failed'))],
    ['a proxy answers 410', async () => new Response('Gone', {status: 410})],
  ])('is kept if %s', async (_condition, handleRequest) => {
    interceptRequests(device, 'GET /devices', handleRequest);
    await controller.restoreSession();
    await controller.signOut('user_request');

    await controller.syncClosedShops();

    expect(device.sqlite.listFileNames()).toHaveLength(1);
  });
});
