import {Mutex} from 'async-mutex';
import {PrinterError, type PrinterConnection, type PrinterTransport} from '../../platform/printer';
import {runWithTimeout, waitForDuration} from '../../platform/timers';

const MAX_WRITE_BYTES = 1_024;
const NORMAL_BYTES_PER_MS = 16;
const SLOW_BYTES_PER_MS = 8;
/** React Native fires timers once per frame. */
const TIMER_GRANULARITY_MS = 17;
/** Closing the socket discards whatever the Bluetooth stack has not sent yet. */
const FLUSH_DELAY_MS = 400;
/** Includes the time that the user takes to answer the permission prompt. */
const CONNECT_TIMEOUT_MS = 30_000;
const WRITE_TIMEOUT_MS = 10_000;

/** A printer accepts one connection at a time. */
const printerMutex = new Mutex();

interface PrintJobOptions {
  address: string;
  isSlowModeEnabled: boolean;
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
    const write = connection.writeBytes(bytes.subarray(offset, offset + MAX_WRITE_BYTES));
    await runWithTimeout(write, WRITE_TIMEOUT_MS, () => {
      throw new PrinterError(
        'disconnected',
        `the write at offset ${offset} exceeded ${WRITE_TIMEOUT_MS} ms`,
      );
    });
    await waitForDuration(Math.max(nextWriteTimeMs - performance.now(), 0));
    // A late timer shortens the next interval. Compensating for a longer stall would send a burst.
    latenessMs = Math.min(performance.now() - nextWriteTimeMs, TIMER_GRANULARITY_MS);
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
      await writePacedBytes(
        connection,
        bytes,
        isSlowModeEnabled ? SLOW_BYTES_PER_MS : NORMAL_BYTES_PER_MS,
      );
      await waitForDuration(FLUSH_DELAY_MS);
    } finally {
      await connection.closeConnection();
    }
  });
}
