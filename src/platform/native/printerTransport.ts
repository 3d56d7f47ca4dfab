import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import type {PermissionsAndroid} from 'react-native';
import type BluetoothClassic from 'react-native-bluetooth-classic';
import {
  PrinterError,
  type PairedPrinter,
  type PrinterConnection,
  type PrinterErrorCode,
  type PrinterTransport,
} from '../printer';

type Bluetooth = Pick<
  typeof BluetoothClassic,
  | 'connectToDevice'
  | 'disconnectFromDevice'
  | 'getBondedDevices'
  | 'isBluetoothEnabled'
  | 'readFromDevice'
  | 'writeToDevice'
>;

interface AndroidPrinterOptions {
  bluetooth: Bluetooth;
  permissions: Pick<typeof PermissionsAndroid, 'request'>;
  apiLevel: number;
}

const ANDROID_12_API_LEVEL = 31;

async function assertBluetoothEnabled(bluetooth: Bluetooth): Promise<void> {
  if (!(await bluetooth.isBluetoothEnabled())) {
    throw new PrinterError('bluetooth_off', 'the Bluetooth adapter is disabled or missing');
  }
}

/** Rethrows a failure of `operation` as `errorCode`, or as `bluetooth_off` if that is its cause. */
async function mapFailure<Result>(
  bluetooth: Bluetooth,
  errorCode: PrinterErrorCode,
  operation: Promise<Result>,
): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    await assertBluetoothEnabled(bluetooth);
    throw new PrinterError(errorCode, String(error));
  }
}

function createConnection(bluetooth: Bluetooth, address: string): PrinterConnection {
  return {
    async writeBytes(bytes) {
      const write = bluetooth.writeToDevice(address, toBase64(bytes), 'base64');
      await mapFailure(bluetooth, 'disconnected', write);
    },
    // `onDeviceRead` is no alternative: subscribing after the socket has closed ends the app.
    async readBytes() {
      const base64 = await mapFailure(bluetooth, 'disconnected', bluetooth.readFromDevice(address));
      // Android's encoder ends each line of its output with a line feed.
      return fromBase64(base64.replace(/\s/g, ''));
    },
    async closeConnection() {
      // The library rejects only when the socket is already closed.
      await bluetooth.disconnectFromDevice(address).catch(() => undefined);
    },
  };
}

export function createAndroidPrinterTransport({
  bluetooth,
  permissions,
  apiLevel,
}: AndroidPrinterOptions): PrinterTransport {
  /** Without this permission the library throws a SecurityException that ends the app. */
  async function requestConnectPermission(): Promise<void> {
    if (apiLevel < ANDROID_12_API_LEVEL) {
      return;
    }
    const status = await permissions.request('android.permission.BLUETOOTH_CONNECT');
    if (status !== 'granted') {
      throw new PrinterError('permission_denied', `BLUETOOTH_CONNECT status is ${status}`);
    }
  }

  /** Lists every paired device, because many thermal printers report no printer device class. */
  async function listPairedPrinters(): Promise<PairedPrinter[]> {
    await requestConnectPermission();
    const devices = await mapFailure(bluetooth, 'unreachable', bluetooth.getBondedDevices());
    return devices.map(({address, name}) => ({address, name: name || address}));
  }

  async function connectPrinter(address: string): Promise<PrinterConnection> {
    const pairedPrinters = await listPairedPrinters();
    if (!pairedPrinters.some(printer => printer.address === address)) {
      throw new PrinterError('not_paired', `address ${address} is not paired`);
    }
    // The default connection type decodes replies as text and holds them until a line feed.
    const connecting = bluetooth.connectToDevice(address, {connectionType: 'binary'});
    await mapFailure(bluetooth, 'unreachable', connecting);
    return createConnection(bluetooth, address);
  }

  return {supportsGenericPrinters: true, listPairedPrinters, connectPrinter};
}

/** react-native.config.js leaves the Bluetooth library out of the iOS build. */
export const iosPrinterTransport: PrinterTransport = {
  supportsGenericPrinters: false,
  listPairedPrinters: async () => [],
  async connectPrinter(address) {
    throw new PrinterError('no_printer', `iOS cannot connect to address ${address}`);
  },
};
