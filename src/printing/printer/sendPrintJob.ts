import {Mutex} from 'async-mutex';
import {PrinterError, type PrinterConnection, type PrinterTransport} from '../../platform/printer';
import {runWithTimeout, waitForDuration} from '../../platform/timers';
import {
  COMPLETION_REQUEST,
  PAPER_STATUS_REQUEST,
  waitForStatusReply,
  type StatusRequest,
} from './printerStatus';

const MAX_WRITE_BYTES = 1_024;
const NORMAL_BYTES_PER_MS = 16;
const SLOW_BYTES_PER_MS = 8;
/** React Native fires timers once per frame. */
const TIMER_GRANULARITY_MS = 17;
/** Includes the time that the user takes to answer the permission prompt. */
const CONNECT_TIMEOUT_MS = 30_000;
/** Delays each job on a printer that answers nothing. */
const PAPER_STATUS_TIMEOUT_MS = 500;
const BASE_COMPLETION_TIMEOUT_MS = 1_000;
/** How long a printer may accept no bytes. */
const STALL_TIMEOUT_MS = 10_000;

/** A printer accepts one connection at a time. */
const printerMutex = new Mutex();

interface PrintJobOptions {
  address: string;
  isSlowModeEnabled: boolean;
}

function writeWithTimeout(connection: PrinterConnection, bytes: Uint8Array): Promise<void> {
  return runWithTimeout(connection.writeBytes(bytes), STALL_TIMEOUT_MS, () => {
    throw new PrinterError(
      'stalled',
      `a write of ${bytes.length} bytes exceeded ${STALL_TIMEOUT_MS} ms`,
    );
  });
}

async function writePacedBytes(
  connection: PrinterConnection,
  bytes: Uint8Array,
  bytesPerMs: number,
): Promise<void> {
  const writeIntervalMs = MAX_WRITE_BYTES / bytesPerMs;
  let latenessMs = 0;
  for (let offset = 0; offset < bytes.length; offset += MAX_WRITE_BYTES) {
    const nextWriteTimeMs = performance.now() + writeIntervalMs - latenessMs;
    await writeWithTimeout(connection, bytes.subarray(offset, offset + MAX_WRITE_BYTES));
    await waitForDuration(Math.max(nextWriteTimeMs - performance.now(), 0));
    // A late timer shortens the next interval. Compensating for a longer stall would send a burst.
    latenessMs = Math.min(performance.now() - nextWriteTimeMs, TIMER_GRANULARITY_MS);
  }
}

/** Resolves to whether the printer answered. */
async function requestStatus(
  connection: PrinterConnection,
  request: StatusRequest,
  timeoutMs: number,
): Promise<boolean> {
  await writeWithTimeout(connection, request.bytes);
  return waitForStatusReply(connection, request, timeoutMs);
}

/** Resolves when closing the connection can no longer cut off the end of the slip. */
async function printBytes(
  connection: PrinterConnection,
  bytes: Uint8Array,
  bytesPerMs: number,
): Promise<void> {
  const reportsPaperStatus = await requestStatus(
    connection,
    PAPER_STATUS_REQUEST,
    PAPER_STATUS_TIMEOUT_MS,
  );
  await writePacedBytes(connection, bytes, bytesPerMs);

  // Waiting as long as sending took suffices for a printer that prints at half of `bytesPerMs`.
  const completionTimeoutMs = BASE_COMPLETION_TIMEOUT_MS + bytes.length / bytesPerMs;
  const isComplete = await requestStatus(connection, COMPLETION_REQUEST, completionTimeoutMs);
  if (isComplete || !reportsPaperStatus) {
    return;
  }
  // Either the paper ran out, or the printer lacks `GS r`. A reply shows that every byte arrived.
  if (!(await requestStatus(connection, PAPER_STATUS_REQUEST, STALL_TIMEOUT_MS))) {
    throw new PrinterError('stalled', `no status reply followed a job of ${bytes.length} bytes`);
  }
}

/** Sends `bytes` no faster than a printer without flow control prints them. Jobs run in order. */
export function sendPrintJob(
  transport: PrinterTransport,
  bytes: Uint8Array,
  {address, isSlowModeEnabled}: PrintJobOptions,
): Promise<void> {
  return printerMutex.runExclusive(async () => {
    const connection = await runWithTimeout(
      transport.connectPrinter(address),
      CONNECT_TIMEOUT_MS,
      () => {
        throw new PrinterError(
          'unreachable',
          `connecting to address ${address} exceeded ${CONNECT_TIMEOUT_MS} ms`,
        );
      },
    );
    try {
      await printBytes(
        connection,
        bytes,
        isSlowModeEnabled ? SLOW_BYTES_PER_MS : NORMAL_BYTES_PER_MS,
      );
    } finally {
      await connection.closeConnection();
    }
  });
}
