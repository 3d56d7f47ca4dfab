export type PrinterErrorCode =
  'bluetooth_off' | 'permission_denied' | 'no_printer' | 'unreachable' | 'disconnected';

export class PrinterError extends Error {
  readonly code: PrinterErrorCode;

  constructor(code: PrinterErrorCode, message: string) {
    super(`${code}: ${message}`);
    this.name = 'PrinterError';
    this.code = code;
  }
}

export interface PairedPrinter {
  address: string;
  name: string;
}

export interface PrinterConnection {
  /** Sends `bytes` in one write. The caller limits their size and rate. */
  writeBytes(bytes: Uint8Array): Promise<void>;
  closeConnection(): Promise<void>;
}

/** Each method reports a failure as a `PrinterError`. The caller applies timeouts. */
export interface PrinterTransport {
  /** False on iOS, which reaches only MFi printers. PDF is then the default output. */
  supportsGenericPrinters: boolean;
  listPairedPrinters(): Promise<PairedPrinter[]>;
  connectPrinter(address: string): Promise<PrinterConnection>;
}
