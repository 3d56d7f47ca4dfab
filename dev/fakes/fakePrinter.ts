import {
  PrinterError,
  type PairedPrinter,
  type PrinterConnection,
  type PrinterErrorCode,
  type PrinterTransport,
} from '../../src/platform/printer';
import {waitForDuration} from '../../src/platform/timers';
import type {Raster} from '../../src/printing/slip/slipRaster';
import {createPrinterMechanism, type PrinterHardware} from './printerMechanism';

export const FAKE_PAIRED_PRINTER: PairedPrinter = {address: '00:11:22:33:44:55', name: 'RPP02N'};

/** Falls inside the second band of a job. */
const DISCONNECT_OFFSET_BYTES = 8_000;
const DRAIN_INTERVAL_MS = 10;

/** A printer that keeps up with the app even when a busy test process delays its timer. */
const DEFAULT_HARDWARE: PrinterHardware = {
  bufferByteCount: 32_768,
  drainBytesPerMs: 1_000,
  hasFlowControl: true,
  answeredRequests: ['DLE EOT', 'GS r'],
  paperByteCount: Infinity,
};

export type PrinterFault = Exclude<PrinterErrorCode, 'no_printer' | 'stalled'>;

export interface FakePrinter extends PrinterTransport {
  /** The complete slips, decoded from the received bytes, oldest first. */
  printedSlips: Raster[];
  /** The bytes that a real printer would have printed as characters. */
  unrecognizedBytes: number[];
  hasOpenConnection(): boolean;
  /** `disconnected` drops each connection in mid-band, and `no_paper` removes the roll. */
  setFault(fault: PrinterFault | null): void;
  updateHardware(changes: Partial<PrinterHardware>): void;
}

export function createFakePrinter(onPrint?: (slip: Raster) => void): FakePrinter {
  const printedSlips: Raster[] = [];
  const unrecognizedBytes: number[] = [];
  const hardware = {...DEFAULT_HARDWARE};
  let fault: PrinterFault | null = null;
  let isConnected = false;

  const mechanism = createPrinterMechanism({
    hardware,
    isRollRemoved: () => fault === 'no_paper',
    onSlip(slip) {
      printedSlips.push(slip);
      onPrint?.(slip);
    },
    onUnrecognizedByte: byte => unrecognizedBytes.push(byte),
  });

  function throwOnFault(...faults: PrinterFault[]): void {
    if (fault && faults.includes(fault)) {
      throw new PrinterError(fault, 'the fake printer has this fault set');
    }
  }

  function openConnection(): PrinterConnection {
    const drainIntervalId = setInterval(
      () => mechanism.drainBuffer(DRAIN_INTERVAL_MS),
      DRAIN_INTERVAL_MS,
    );
    let isOpen = true;
    let sentByteCount = 0;
    isConnected = true;
    return {
      async writeBytes(bytes) {
        sentByteCount += bytes.length;
        if (sentByteCount > DISCONNECT_OFFSET_BYTES) {
          throwOnFault('disconnected');
        }
        let offset = mechanism.receiveBytes(bytes);
        while (hardware.hasFlowControl && offset < bytes.length) {
          await waitForDuration(DRAIN_INTERVAL_MS);
          if (!isOpen) {
            throw new PrinterError('disconnected', `the connection closed at offset ${offset}`);
          }
          offset += mechanism.receiveBytes(bytes.subarray(offset));
        }
      },
      readBytes: async () => mechanism.takeReplyBytes(),
      async closeConnection() {
        clearInterval(drainIntervalId);
        mechanism.clearBuffers();
        isOpen = false;
        isConnected = false;
      },
    };
  }

  return {
    printedSlips,
    unrecognizedBytes,
    supportsGenericPrinters: true,
    hasOpenConnection: () => isConnected,
    setFault(nextFault) {
      fault = nextFault;
    },
    updateHardware(changes) {
      Object.assign(hardware, changes);
    },
    async listPairedPrinters() {
      throwOnFault('permission_denied', 'bluetooth_off');
      return fault === 'not_paired' ? [] : [FAKE_PAIRED_PRINTER];
    },
    async connectPrinter(address) {
      throwOnFault('permission_denied', 'bluetooth_off', 'not_paired', 'unreachable');
      if (isConnected) {
        throw new PrinterError('unreachable', `address ${address} already has a connection`);
      }
      return openConnection();
    },
  };
}
