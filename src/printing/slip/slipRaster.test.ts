import {countPrintedBlocks, renderWholeRaster} from '../../../__tests__/support/printing';
import * as nodeGraphics from '../../../dev/devices/nodeGraphics';
import {convertRasterToRgba} from '../../../dev/fakes/rasterPixels';
import {buildTestSlip} from '../documents/testSlip';
import {createTextBlock, type SlipBlock} from './slip';
import {packPixels, renderSlipRasters} from './slipRaster';

const BENGALI_LINE = createTextBlock('শ্রীকৃষ্ণ ট্রেডার্স, মোহন, নির্ভর, কুঁড়ি');

async function countBlackDots(...blocks: SlipBlock[]) {
  const raster = await renderWholeRaster({blocks, paperWidth: '58mm'});
  return convertRasterToRgba(raster).filter(value => value === 0).length / 3;
}

test('packs the leftmost pixel into the highest bit', () => {
  const pixels = [...'1000001101000000'].flatMap(bit => [0, 0, 0, 255 * Number(bit)]);

  expect([...packPixels(Uint8Array.from(pixels))]).toEqual([0b10000011, 0b01000000]);
});

test.each([
  [104, 0x00],
  [105, 0xff],
])('packs pixels of alpha %i into the byte %i', (alpha, expectedByte) => {
  expect([...packPixels(new Uint8Array(32).fill(alpha))]).toEqual([expectedByte]);
});

test.each([
  ['58mm', 384],
  ['80mm', 576],
] as const)('renders %s paper at %i dots', async (paperWidth, widthDots) => {
  expect((await renderWholeRaster({blocks: [BENGALI_LINE], paperWidth})).widthDots).toBe(widthDots);
});

test('previews exactly the dots of the raster', async () => {
  const slip = {blocks: buildTestSlip('শ্রীকৃষ্ণ ট্রেডার্স'), paperWidth: '58mm'} as const;

  const [{imageUri, ...raster}] = await renderSlipRasters(nodeGraphics, slip);

  const skia = await nodeGraphics.loadSkia();
  const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBase64(imageUri.split(',')[1]));
  expect([image.width(), image.height()]).toEqual([384, raster.heightDots]);
  expect(Buffer.from(image.readPixels()).equals(Buffer.from(convertRasterToRgba(raster)))).toBe(
    true,
  );
});

test('renders a slip once for the preview and the printer', async () => {
  const loadSkia = jest.fn(nodeGraphics.loadSkia);
  const renderSlip = () =>
    renderSlipRasters(
      {...nodeGraphics, loadSkia},
      {blocks: [createTextBlock('Once')], paperWidth: '58mm'},
    );

  await Promise.all([renderSlip(), renderSlip()]);

  expect(loadSkia).toHaveBeenCalledTimes(1);
});

test('splits a long slip into strips of at most 512 rows', async () => {
  const blocks = new Array(40).fill(BENGALI_LINE);

  const rasters = await renderSlipRasters(nodeGraphics, {blocks, paperWidth: '58mm'});

  expect(rasters.map(raster => raster.heightDots)).toEqual([512, 512, 232]);
});

test('draws a line across a strip boundary like any other', async () => {
  const raster = await renderWholeRaster({
    blocks: new Array(100).fill(BENGALI_LINE),
    paperWidth: '58mm',
  });

  expect(await countPrintedBlocks(raster, BENGALI_LINE)).toBe(100);
});

test.each<[string, (text: string) => SlipBlock]>([
  ['text', text => createTextBlock(text)],
  ['a label', text => ({type: 'row', label: text, value: '', style: 'body'})],
  ['a value', text => ({type: 'row', label: '', value: text, style: 'body'})],
])('draws all 120 characters of %s that has no spaces', async (_name, buildBlock) => {
  const tenCharacterDotCount = await countBlackDots(buildBlock('W'.repeat(10)));

  const dotCount = await countBlackDots(buildBlock('W'.repeat(120)));

  expect(dotCount / tenCharacterDotCount).toBeCloseTo(12, 0);
});

test('shapes a conjunct into one glyph', async () => {
  // Unshaped, the 36 consonants would need a second line.
  const blocks = [createTextBlock('ক্ত'.repeat(18))];

  expect((await renderWholeRaster({blocks, paperWidth: '58mm'})).heightDots).toBe(47);
});
