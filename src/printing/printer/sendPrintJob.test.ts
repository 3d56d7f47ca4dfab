import {createFakePrinter} from '../../../dev/fakes/fakePrinter';
import {waitForDuration} from '../../platform/timers';
import {COMPLETION_REQUEST, PAPER_STATUS_REQUEST} from './printerStatus';
import {sendPrintJob} from './sendPrintJob';

const OPTIONS = {address: '00:11:22:33:44:55', isSlowModeEnabled: false};

/** Answers every status request at once, and records only the writes of the job's own bytes. */
function createRecordingTransport({connectDurationMs = 0, firstWriteDurationMs = 0} = {}) {
  const events: string[] = [];
  const writes: {timeMs: number; byteCount: number}[] = [];
  const connection = {
    async writeBytes(bytes: Uint8Array) {
      if (bytes === PAPER_STATUS_REQUEST.bytes || bytes === COMPLETION_REQUEST.bytes) {
        return;
      }
      writes.push({timeMs: performance.now(), byteCount: bytes.length});
      if (writes.length === 1 && firstWriteDurationMs > 0) {
        await waitForDuration(firstWriteDurationMs);
      }
    },
    readBytes: async () => Uint8Array.of(0x12, 0x00),
    async closeConnection() {
      events.push('close');
    },
  };
  async function connectPrinter() {
    events.push('connect');
    await waitForDuration(connectDurationMs);
    return connection;
  }
  return {...createFakePrinter(), connectPrinter, events, writes};
}

/** Returns the error code of `job`, or undefined if it succeeds. */
async function runToCompletion(job: Promise<unknown>) {
  const errorCode = job.then(
    () => undefined,
    error => error.code,
  );
  await jest.runAllTimersAsync();
  return errorCode;
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test('writes at most 1,024 bytes at a time', async () => {
  const transport = createRecordingTransport();

  await runToCompletion(sendPrintJob(transport, new Uint8Array(2500), OPTIONS));

  expect(transport.writes.map(write => write.byteCount)).toEqual([1024, 1024, 452]);
});

test.each([
  [false, [0, 64, 128, 192]],
  [true, [0, 128, 256, 384]],
])('paces writes when isSlowModeEnabled is %s', async (isSlowModeEnabled, expectedTimesMs) => {
  const transport = createRecordingTransport();

  await runToCompletion(
    sendPrintJob(transport, new Uint8Array(4096), {...OPTIONS, isSlowModeEnabled}),
  );

  expect(transport.writes.map(write => write.timeMs)).toEqual(expectedTimesMs);
});

test.each([
  ['recovers a delay of less than one frame', 74, 128],
  ['sends no burst after a stall', 1000, 1047],
])('%s', async (_name, firstWriteDurationMs, expectedThirdWriteTimeMs) => {
  const transport = createRecordingTransport({firstWriteDurationMs});

  await runToCompletion(sendPrintJob(transport, new Uint8Array(4096), OPTIONS));

  expect(transport.writes[2].timeMs).toBe(expectedThirdWriteTimeMs);
});

test('runs one job at a time', async () => {
  const transport = createRecordingTransport();
  const sendJob = () => sendPrintJob(transport, new Uint8Array(2048), OPTIONS);

  await runToCompletion(Promise.all([sendJob(), sendJob()]));

  expect(transport.events).toEqual(['connect', 'close', 'connect', 'close']);
});

test.each([
  [{connectDurationMs: 30_001}, 'unreachable'],
  [{firstWriteDurationMs: 10_001}, 'stalled'],
])('reports %o as %s', async (durations, expectedCode) => {
  const job = sendPrintJob(createRecordingTransport(durations), new Uint8Array(1), OPTIONS);

  expect(await runToCompletion(job)).toBe(expectedCode);
});

test('closes the connection after a failed write', async () => {
  const transport = createRecordingTransport({firstWriteDurationMs: 10_001});

  await runToCompletion(sendPrintJob(transport, new Uint8Array(1), OPTIONS));

  expect(transport.events).toEqual(['connect', 'close']);
});
