import {PrinterError, type PrinterConnection} from '../../platform/printer';
import {waitForDuration} from '../../platform/timers';

const POLL_INTERVAL_MS = 50;

/** A command that a printer answers with one byte. Many cheap printers answer none. */
export interface StatusRequest {
  bytes: Uint8Array;
  /** Recognizes the reply by its fixed bits, which differ between the two requests. */
  isReply(byte: number): boolean;
  /** The bits of the reply that are set when the paper has run out. */
  paperEndMask: number;
}

/**
 * `DLE EOT 4` is answered on arrival, even without paper. The NUL bytes keep it from being read as
 * the size of a band whose header an interrupted job left incomplete.
 */
export const PAPER_STATUS_REQUEST: StatusRequest = {
  bytes: Uint8Array.of(0, 0, 0, 0, 0, 0, 0, 0, 0x10, 0x04, 4),
  isReply: byte => (byte & 0b1001_0011) === 0b0001_0010,
  paperEndMask: 0b0110_0000,
};

/** `GS r 1` is answered once every byte before it is processed, and so not while paper is out. */
export const COMPLETION_REQUEST: StatusRequest = {
  bytes: Uint8Array.of(0x1d, 0x72, 1),
  isReply: byte => (byte & 0b1001_0000) === 0,
  paperEndMask: 0b0000_1100,
};

function isPaperEndReply(byte: number): boolean {
  return [PAPER_STATUS_REQUEST, COMPLETION_REQUEST].some(
    ({isReply, paperEndMask}) => isReply(byte) && (byte & paperEndMask) === paperEndMask,
  );
}

/**
 * Resolves to whether the printer answered `request` within `timeoutMs`. Throws `no_paper` if a
 * reply says so, a late reply to an earlier request included.
 */
export async function waitForStatusReply(
  connection: PrinterConnection,
  request: StatusRequest,
  timeoutMs: number,
): Promise<boolean> {
  for (let elapsedMs = 0; elapsedMs < timeoutMs; elapsedMs += POLL_INTERVAL_MS) {
    const replyBytes = await connection.readBytes();
    if (replyBytes.some(isPaperEndReply)) {
      throw new PrinterError('no_paper', `the status bytes are ${replyBytes.join(', ')}`);
    }
    if (replyBytes.some(request.isReply)) {
      return true;
    }
    await waitForDuration(POLL_INTERVAL_MS);
  }
  return false;
}
