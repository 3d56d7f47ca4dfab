import {createFakePrinter, FAKE_PAIRED_PRINTER} from '../../../dev/fakes/fakePrinter';
import type {PrinterHardware} from '../../../dev/fakes/printerMechanism';
import {encodePrintJob} from './escPos';
import {sendPrintJob} from './sendPrintJob';

/** 115,200 baud with a start and a stop bit. */
const SERIAL_MODULE = {drainBytesPerMs: 11.5};
const ORDINARY_SLIP_HEIGHT_DOTS = 1_100;

function buildJobBytes(heightDots: number) {
  const bytes = new Uint8Array(48 * heightDots).fill(0xaa);
  return encodePrintJob([{widthDots: 384, heightDots, bytes}], '58mm');
}

async function runPrintJob(
  hardware: Partial<PrinterHardware>,
  {heightDots = ORDINARY_SLIP_HEIGHT_DOTS, isSlowModeEnabled = false} = {},
) {
  const printer = createFakePrinter();
  printer.updateHardware({...SERIAL_MODULE, ...hardware});
  const startTimeMs = performance.now();
  const errorCode = sendPrintJob(printer, buildJobBytes(heightDots), {
    address: FAKE_PAIRED_PRINTER.address,
    isSlowModeEnabled,
  }).then(
    () => null,
    error => error.code,
  );
  await jest.runAllTimersAsync();
  return {
    errorCode: await errorCode,
    printedHeightsDots: printer.printedSlips.map(slip => slip.heightDots),
    durationSeconds: (performance.now() - startTimeMs) / 1000,
  };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test('the stand-in loses the bytes that are unprinted when the connection closes', async () => {
  const printer = createFakePrinter();
  printer.updateHardware(SERIAL_MODULE);
  const connection = await printer.connectPrinter(FAKE_PAIRED_PRINTER.address);
  await connection.writeBytes(buildJobBytes(100));
  await jest.advanceTimersByTimeAsync(400);

  await connection.closeConnection();
  await printer.connectPrinter(FAKE_PAIRED_PRINTER.address);
  await jest.advanceTimersByTimeAsync(2_000);

  expect(printer.printedSlips).toEqual([]);
});

describe.each<[string, Partial<PrinterHardware>]>([
  ['answers both requests', {}],
  ['answers only DLE EOT', {answeredRequests: ['DLE EOT']}],
  ['answers only GS r', {answeredRequests: ['GS r']}],
  ['answers nothing', {answeredRequests: []}],
  ['has a 4 KB buffer', {bufferByteCount: 4_096}],
])('a printer at 11.5 kB/s that %s', (_description, hardware) => {
  test.each([ORDINARY_SLIP_HEIGHT_DOTS, 4_000])('prints all of %i rows', async heightDots => {
    expect(await runPrintJob(hardware, {heightDots})).toMatchObject({
      errorCode: null,
      printedHeightsDots: [heightDots],
    });
  });
});

test('ends the job as soon as the printer answers the last request', async () => {
  // The job has 56,433 bytes, which take 4.9 s at 11.5 kB/s.
  expect((await runPrintJob({})).durationSeconds).toBeCloseTo(5, 0);
});

test.each([
  [ORDINARY_SLIP_HEIGHT_DOTS, 9],
  [4_000, 28],
])('ends a job of %i rows on a silent printer after %i s', async (heightDots, expectedSeconds) => {
  const {durationSeconds} = await runPrintJob({answeredRequests: []}, {heightDots});

  expect(durationSeconds).toBeCloseTo(expectedSeconds, 0);
});

test('slow printing does not overflow a 4 KB buffer without flow control', async () => {
  const hardware = {bufferByteCount: 4_096, hasFlowControl: false};

  expect(await runPrintJob(hardware, {isSlowModeEnabled: true})).toMatchObject({
    errorCode: null,
    printedHeightsDots: [ORDINARY_SLIP_HEIGHT_DOTS],
  });
});

test('reports no_paper before it sends the slip', async () => {
  expect(await runPrintJob({paperByteCount: 0})).toMatchObject({
    errorCode: 'no_paper',
    durationSeconds: 0,
  });
});

test.each([
  ['near the end of the slip', 50_000, 'no_paper'],
  ['so early that the buffer fills', 10_000, 'stalled'],
])('fails when the paper runs out %s', async (_position, paperByteCount, expectedCode) => {
  expect((await runPrintJob({paperByteCount})).errorCode).toBe(expectedCode);
});

test('reports stalled when a printer that answered before the slip answers nothing after it', async () => {
  const hardware = {paperByteCount: 10_000, bufferByteCount: 4_096, hasFlowControl: false};

  expect((await runPrintJob(hardware)).errorCode).toBe('stalled');
});
