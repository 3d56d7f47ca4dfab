import fc from 'fast-check';
import {renderWholeRaster} from '../../../__tests__/support/printing';
import * as nodeGraphics from '../../../dev/devices/nodeGraphics';
import {createTextBlock, type SlipTextStyle} from './slip';
import {loadSlipGraphics} from './slipGraphics';

/** Asks CanvasKit, below the API that the phone has, which code points it draws as boxes. */
async function listUnresolvedCodePoints(text: string, style: SlipTextStyle = 'body') {
  const paragraph = (await loadSlipGraphics(nodeGraphics)).createParagraph(text, style, 'left');
  paragraph.layout(384);
  return paragraph.ref.unresolvedCodepoints();
}

test.each([
  'Walton 43″ TV',
  '8 Ω speaker, 4.7 kΩ ±5%, 470 µF',
  '★★★★☆ ✓ ☎ → ● ½ m² ℃ № ≥',
  'শ্রীকৃষ্ণ র\u200D্যাম ৳৫০',
  'بسم الله',
])('keeps every character of "%s"', async text => {
  expect((await loadSlipGraphics(nodeGraphics)).replaceMissingGlyphs(text)).toBe(text);
});

test.each([
  ['3.5㎜ jack', '3.5mm jack'],
  ['𝐑𝐚𝐟𝐢 Ｔｅｌｅｃｏｍ', 'Rafi Telecom'],
  ['Thanks 🙏🏽🇧🇩', 'Thanks '],
  ['A\tB', 'A B'],
  ['★\u09be', '★'],
  ['小米 14', '?? 14'],
])('prints "%s" as "%s"', async (text, expectedText) => {
  expect((await loadSlipGraphics(nodeGraphics)).replaceMissingGlyphs(text)).toBe(expectedText);
});

test.each(['body', 'strong'] as const)('has glyphs for ″, Ω and ★ in %s text', async style => {
  expect(await listUnresolvedCodePoints('43″ 8Ω ★', style)).toEqual([]);
});

test('draws no character of any text as a box', async () => {
  const textArbitrary = fc.oneof(fc.string({unit: 'binary'}), fc.string({unit: 'grapheme'}));

  await fc.assert(
    fc.asyncProperty(textArbitrary, async text => {
      expect(await listUnresolvedCodePoints(`A${text}`)).toEqual([]);
    }),
    {seed: 1, numRuns: 300},
  );
});

test('gives a line with symbols the height of any other', async () => {
  const blocks = [createTextBlock('43″ 8Ω ★')];

  expect((await renderWholeRaster({blocks, paperWidth: '58mm'})).heightDots).toBe(47);
});
