import {screen, waitFor} from '@testing-library/react-native';
import {fillField, pressButton, renderApp, runInApp} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {openSettings} from '../../../__tests__/support/settingsDriver';
import {loseNextResponse, runDuringNextRequest} from '../../../__tests__/support/interceptRequests';
import {addDevice} from '../../../dev/devices';

let device;

beforeEach(async () => {
  ({device} = await setUpShop());
});

describe('Data export', () => {
  /** Returns the function that lets the export continue. */
  async function startPausedExport() {
    let resumeExport;
    const pause = new Promise(resolve => {
      resumeExport = resolve;
    });
    runDuringNextRequest(device, 'POST /export', () => pause);
    await openSettings(device, 'Data export', 'Export and share');
    await waitFor(() => expect(device.files.listFilePaths()).not.toEqual([]));
    return resumeExport;
  }

  test('shows progress until the share sheet opens', async () => {
    const resumeExport = await startPausedExport();
    expect(screen.getByRole('progressbar', {name: /^Step \d of 4/})).toBeVisible();

    await runInApp(resumeExport);

    await screen.findByRole('button', {name: 'Export and share', busy: false});
    expect(device.files.sharedFiles).toMatchObject([{mimeType: 'application/zip'}]);
  });

  test('stops and deletes its files when the user leaves', async () => {
    const resumeExport = await startPausedExport();

    await pressButton('Back');
    await runInApp(resumeExport);

    await waitFor(() => expect(device.files.listFilePaths()).toEqual([]));
    expect(device.files.sharedFiles).toEqual([]);
  });

  test('shows a failure', async () => {
    loseNextResponse(device, 'POST /export');

    await openSettings(device, 'Data export', 'Export and share');

    expect(await screen.findByText('Needs connection')).toBeVisible();
  });
});

describe('Delete account', () => {
  const NO_SHOP_DATA = {fileNames: [], databaseKey: null, credentials: null};

  async function readShopData({sqlite, platform, session}) {
    return {
      fileNames: sqlite.listFileNames(),
      databaseKey: await platform.secureStorage.getItem(`databaseKey.${session.businessId}`),
      credentials: await platform.secureStorage.getItem('sessionCredentials'),
    };
  }

  async function typeHandle(handle) {
    await openSettings(device, 'Delete account', 'Delete this shop');
    await fillField('Shop handle', handle);
  }

  async function confirmDeletion() {
    await typeHandle('nodi-gadgets');
    await pressButton('Delete forever');
  }

  function waitForDeletionNotice() {
    return screen.findByText(/^The shop has been deleted/);
  }

  test('offers the export first', async () => {
    await openSettings(device, 'Delete account', 'Export data first');

    expect(await screen.findByRole('button', {name: 'Export and share'})).toBeEnabled();
  });

  test.each(['', 'nodi', 'Nodi Gadgets'])('is disabled for the handle %j', async handle => {
    await typeHandle(handle);

    expect(screen.getByRole('button', {name: 'Delete forever'})).toBeDisabled();
  });

  test('wipes this device', async () => {
    await confirmDeletion();

    await waitForDeletionNotice();
    expect(await readShopData(device)).toEqual(NO_SHOP_DATA);
  });

  test('wipes nothing when the server is unreachable', async () => {
    device.server.setMode('offline');

    await confirmDeletion();

    await screen.findByText('Needs connection');
    expect(await readShopData(device)).toEqual({
      fileNames: [expect.any(String)],
      databaseKey: expect.any(String),
      credentials: expect.any(String),
    });
  });

  test('wipes this device when the response is lost and the retry gets 410', async () => {
    loseNextResponse(device, 'DELETE /account');
    await confirmDeletion();
    await screen.findByText('Needs connection');

    await pressButton('Delete forever');

    await waitForDeletionNotice();
    expect(await readShopData(device)).toEqual(NO_SHOP_DATA);
  });

  test('wipes a second device when it next connects', async () => {
    const secondDevice = await addDevice(device, {roles: ['cashier']});
    await confirmDeletion();
    await waitForDeletionNotice();
    await runInApp(() => screen.unmount());

    await renderApp(secondDevice);

    await waitForDeletionNotice();
    expect(await readShopData(secondDevice)).toEqual(NO_SHOP_DATA);
  });
});
