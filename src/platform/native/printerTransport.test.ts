import {createAndroidPrinterTransport} from './printerTransport';

const ADDRESS = '66:22:B3:10:4C:01';

function setUpTransport({apiLevel = 34, permissionStatus = 'granted'} = {}) {
  const bluetooth = {
    isBluetoothEnabled: jest.fn().mockResolvedValue(true),
    getBondedDevices: jest.fn().mockResolvedValue([{address: ADDRESS, name: 'RPP02N'}]),
    connectToDevice: jest.fn().mockResolvedValue({}),
    readFromDevice: jest.fn().mockResolvedValue(''),
    writeToDevice: jest.fn().mockResolvedValue(true),
    disconnectFromDevice: jest.fn().mockResolvedValue(true),
  };
  const permissions = {request: jest.fn().mockResolvedValue(permissionStatus)};
  return {bluetooth, transport: createAndroidPrinterTransport({bluetooth, permissions, apiLevel})};
}

describe('listPairedPrinters', () => {
  test('needs no runtime permission before Android 12', async () => {
    const {transport} = setUpTransport({apiLevel: 30, permissionStatus: 'denied'});

    expect(await transport.listPairedPrinters()).toEqual([{address: ADDRESS, name: 'RPP02N'}]);
  });

  test('uses the address of a device without a name', async () => {
    const {transport, bluetooth} = setUpTransport();
    bluetooth.getBondedDevices.mockResolvedValue([{address: ADDRESS, name: null}]);

    expect(await transport.listPairedPrinters()).toEqual([{address: ADDRESS, name: ADDRESS}]);
  });

  test('reports bluetooth_off for a disabled adapter', async () => {
    const {transport, bluetooth} = setUpTransport();
    bluetooth.isBluetoothEnabled.mockResolvedValue(false);
    bluetooth.getBondedDevices.mockRejectedValue(new Error('Bluetooth is not enabled'));

    await expect(transport.listPairedPrinters()).rejects.toMatchObject({code: 'bluetooth_off'});
  });
});

describe('connectPrinter', () => {
  test.each(['denied', 'never_ask_again'])(
    'stops before the library on status %s',
    async permissionStatus => {
      const {transport, bluetooth} = setUpTransport({permissionStatus});

      await expect(transport.connectPrinter(ADDRESS)).rejects.toMatchObject({
        code: 'permission_denied',
      });
      expect(bluetooth.getBondedDevices).not.toHaveBeenCalled();
    },
  );

  test('reports not_paired for an address that is not paired', async () => {
    const {transport} = setUpTransport();

    await expect(transport.connectPrinter('00:11:22:33:44:55')).rejects.toMatchObject({
      code: 'not_paired',
    });
  });

  test('opens a binary connection', async () => {
    const {transport, bluetooth} = setUpTransport();

    await transport.connectPrinter(ADDRESS);

    expect(bluetooth.connectToDevice).toHaveBeenCalledWith(ADDRESS, {connectionType: 'binary'});
  });

  test('reports unreachable when the socket does not open', async () => {
    const {transport, bluetooth} = setUpTransport();
    bluetooth.connectToDevice.mockRejectedValue(new Error('read failed'));

    await expect(transport.connectPrinter(ADDRESS)).rejects.toMatchObject({code: 'unreachable'});
  });
});

describe('connection', () => {
  test('writes bytes as base64', async () => {
    const {transport, bluetooth} = setUpTransport();
    const connection = await transport.connectPrinter(ADDRESS);

    await connection.writeBytes(Uint8Array.of(0x1b, 0x40, 0xff));

    expect(bluetooth.writeToDevice).toHaveBeenCalledWith(ADDRESS, 'G0D/', 'base64');
  });

  test.each([
    ['', []],
    ['cg==\n', [0x72]],
  ])('reads %j as the bytes %j', async (base64, expectedBytes) => {
    const {transport, bluetooth} = setUpTransport();
    const connection = await transport.connectPrinter(ADDRESS);
    bluetooth.readFromDevice.mockResolvedValue(base64);

    expect([...(await connection.readBytes())]).toEqual(expectedBytes);
  });

  test('reports disconnected when a write fails', async () => {
    const {transport, bluetooth} = setUpTransport();
    const connection = await transport.connectPrinter(ADDRESS);
    bluetooth.writeToDevice.mockRejectedValue(new Error('Broken pipe'));

    await expect(connection.writeBytes(Uint8Array.of(0))).rejects.toMatchObject({
      code: 'disconnected',
    });
  });

  test('closes without an error after the printer has disconnected', async () => {
    const {transport, bluetooth} = setUpTransport();
    const connection = await transport.connectPrinter(ADDRESS);
    bluetooth.disconnectFromDevice.mockRejectedValue(new Error('Not connected'));

    await expect(connection.closeConnection()).resolves.toBeUndefined();
  });
});
