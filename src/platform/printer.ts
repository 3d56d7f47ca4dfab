export type PrinterErrorCode =
  | 'bluetooth_off'
  | 'permission_denied'
  | 'no_printer'
  | 'not_paired'
  | 'unreachable'
  | 'no_paper'
  | 'stalled'
  | 'disconnected';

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
  /** Returns at once with the bytes that the printer has sent since the last call, if any. */
  readBytes(): Promise<Uint8Array>;
  /** Discards whatever the printer has not yet received. */
  closeConnection(): Promise<void>;
}

/** Each method reports a failure as a `PrinterError`. The caller applies timeouts. */
export interface PrinterTransport {
  /** False on iOS, which reaches only MFi printers. PDF is then the default output. */
  supportsGenericPrinters: boolean;
  listPairedPrinters(): Promise<PairedPrinter[]>;
  connectPrinter(address: string): Promise<PrinterConnection>;
}
