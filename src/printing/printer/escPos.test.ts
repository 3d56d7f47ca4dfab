import {renderWholeRaster} from '../../../__tests__/support/printing';
import {createEscPosDecoder} from '../../../dev/fakes/escPosDecoder';
import {createTextBlock} from '../slip/slip';
import type {Raster} from '../slip/slipRaster';
import {encodePrintJob} from './escPos';

/** Its bytes take every value, those of commands included. */
function buildRaster(widthDots: number, heightDots: number): Raster {
  return {
    widthDots,
    heightDots,
    bytes: Uint8Array.from({length: (widthDots / 8) * heightDots}, (_value, index) => index),
  };
}

function decodeJobs(...jobs: Uint8Array[]) {
  const output = {
    slips: [] as Raster[],
    bandSizes: [] as number[],
    unrecognizedBytes: [] as number[],
  };
  jobs.forEach(
    createEscPosDecoder({
      onSlip: slip => output.slips.push(slip),
      onBand: byteCount => output.bandSizes.push(byteCount),
      onUnrecognizedByte: byte => output.unrecognizedBytes.push(byte),
    }),
  );
  return output;
}

test.each([
  ['58mm', '1b40 1d763000 0200 0100 0001 1b6405'],
  ['80mm', '1b40 1d763000 0200 0100 0001 1b6405 1d5601'],
] as const)('follows the NUL prefix of a %s job with %s', (paperWidth, expectedHex) => {
  const bytes = encodePrintJob([buildRaster(16, 1)], paperWidth);

  expect(
    Buffer.from(bytes)
      .toString('hex')
      .replace(/^(00)+/, ''),
  ).toBe(expectedHex.replace(/ /g, ''));
});

test.each([
  ['58mm', 384, [3464, 1352]],
  ['80mm', 576, [3464, 3464, 296]],
] as const)('keeps each %s band within 3,500 bytes', (paperWidth, widthDots, expectedSizes) => {
  const bytes = encodePrintJob([buildRaster(widthDots, 100)], paperWidth);

  expect(decodeJobs(bytes).bandSizes).toEqual(expectedSizes);
});

test.each([
  ['inside the initialize command', 3501],
  ['after the prefix of a band', 3503],
  ['before the row count of a band', 3508],
  ['inside the row count of a band', 3509],
  ['after the header of a band', 3510],
  ['inside the data of a band', 8000],
])('prints a whole slip after a job that stopped %s', (_position, sentByteCount) => {
  const raster = buildRaster(384, 100);
  const bytes = encodePrintJob([raster], '58mm');

  const output = decodeJobs(bytes.subarray(0, sentByteCount), bytes);

  expect(output).toMatchObject({slips: [raster], unrecognizedBytes: []});
});

test('prints a name that holds control bytes as an image', async () => {
  const blocks = [createTextBlock('Rafi \u001b@\u001bd\u0005\u001dV\u0001 Traders')];
  const raster = await renderWholeRaster({blocks, paperWidth: '58mm'});

  expect(decodeJobs(encodePrintJob([raster], '58mm'))).toMatchObject({
    slips: [raster],
    unrecognizedBytes: [],
  });
});
