import {
  PrinterError,
  type PairedPrinter,
  type PrinterConnection,
  type PrinterErrorCode,
  type PrinterTransport,
} from '../../src/platform/printer';
import type {Raster} from '../../src/printing/slip/slipRaster';
import {createEscPosDecoder} from './escPosDecoder';

export const FAKE_PAIRED_PRINTER: PairedPrinter = {address: '00:11:22:33:44:55', name: 'RPP02N'};

/** Falls inside the second band of a job. */
const DISCONNECT_OFFSET_BYTES = 8_000;

export interface FakePrinter extends PrinterTransport {
  /** The complete slips, decoded from the received bytes, oldest first. */
  printedSlips: Raster[];
  /** The bytes that a real printer would have printed as characters. */
  strayBytes: number[];
  hasOpenConnection(): boolean;
  /** `no_printer` unpairs the printer, and `disconnected` drops each connection in mid-band. */
  setFault(fault: PrinterErrorCode | null): void;
}

export function createFakePrinter(onPrint?: (slip: Raster) => void): FakePrinter {
  const printedSlips: Raster[] = [];
  const strayBytes: number[] = [];
  let fault: PrinterErrorCode | null = null;
  let isConnected = false;

  const decodeBytes = createEscPosDecoder({
    onSlip(slip) {
      printedSlips.push(slip);
      onPrint?.(slip);
    },
    onStrayByte: byte => strayBytes.push(byte),
  });

  function throwOnFault(...errorCodes: PrinterErrorCode[]): void {
    if (fault && errorCodes.includes(fault)) {
      throw new PrinterError(fault, 'the fake printer has this fault set');
    }
  }

  function openConnection(): PrinterConnection {
    let receivedByteCount = 0;
    isConnected = true;
    return {
      async writeBytes(bytes) {
        const acceptedBytes =
          fault === 'disconnected'
            ? bytes.subarray(0, Math.max(DISCONNECT_OFFSET_BYTES - receivedByteCount, 0))
            : bytes;
        decodeBytes(acceptedBytes);
        receivedByteCount += acceptedBytes.length;
        if (acceptedBytes.length < bytes.length) {
          throwOnFault('disconnected');
        }
      },
      async closeConnection() {
        isConnected = false;
      },
    };
  }

  return {
    printedSlips,
    strayBytes,
    supportsGenericPrinters: true,
    hasOpenConnection: () => isConnected,
    setFault(nextFault) {
      fault = nextFault;
    },
    async listPairedPrinters() {
      throwOnFault('permission_denied', 'bluetooth_off');
      return fault === 'no_printer' ? [] : [FAKE_PAIRED_PRINTER];
    },
    async connectPrinter(address) {
      throwOnFault('permission_denied', 'bluetooth_off', 'no_printer', 'unreachable');
      if (isConnected) {
        throw new PrinterError('unreachable', `address ${address} already has a connection`);
      }
      return openConnection();
    },
  };
}
