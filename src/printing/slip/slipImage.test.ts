import {PNG} from 'pngjs';
import * as nodeGraphics from '../../../dev/devices/nodeGraphics';
import {createTextBlock} from './slip';
import {renderSlipImages} from './slipImage';

/** Each line is 31 dots high. */
async function renderLines(lineCount: number) {
  const blocks = new Array(lineCount).fill(createTextBlock('শ্রীকৃষ্ণ ট্রেডার্স'));
  const images = await renderSlipImages(nodeGraphics, {blocks, paperWidth: '58mm'});
  return images.map(base64 => PNG.sync.read(Buffer.from(base64, 'base64')));
}

test('has an opaque white background', async () => {
  const [{data}] = await renderLines(1);

  expect([...data.subarray(0, 4)]).toEqual([255, 255, 255, 255]);
});

test('draws black text', async () => {
  const [{data}] = await renderLines(1);

  expect(data.includes(Buffer.of(0, 0, 0, 255))).toBe(true);
});

test.each([
  [30, ['856 × 1956']],
  [70, ['856 × 4064', '856 × 468']],
])('renders %i lines as images of %j', async (lineCount, expectedSizes) => {
  const images = await renderLines(lineCount);

  expect(images.map(({width, height}) => `${width} × ${height}`)).toEqual(expectedSizes);
});
