import {LANGUAGES, type Language} from '@torit/domain';
import * as nodeGraphics from '../../../dev/devices/nodeGraphics';
import {createSampleCopy, SAMPLE_NAMES, type SampleName} from '../../../dev/sampleDocuments';
import {collectMessages} from '../../i18n';
import {getSlipText} from '../slip/slip';
import {formatAmountInWords} from './amountInWords';
import {buildA4Page, buildA4PageHeader, buildSlipBlocks} from './documentLayout';
import {renderDocumentPdf} from './documentPdf';

async function listSlipLines(sampleName: SampleName, language: Language = 'en') {
  return getSlipText(buildSlipBlocks(await createSampleCopy(sampleName), language)).split('\n');
}

async function listA4Rows(sampleName: SampleName, language: Language = 'en') {
  return buildA4Page(await createSampleCopy(sampleName), language)
    .flatMap(section => section.rows)
    .map(cells =>
      cells
        .map(cell => cell.text)
        .filter(Boolean)
        .join(' | '),
    );
}

describe('slip', () => {
  test('lists a discounted sale with two VAT rates and a split payment', async () => {
    expect(await listSlipLines('splitPayment')).toEqual([
      'শ্রীকৃষ্ণ ট্রেডার্স',
      'নির্ভর প্লাজা, মিরপুর ১০, ঢাকা',
      'Phone 01700-000011',
      'BIN 000123456-0101',
      'TIN 123456789012',
      'Tax Invoice · Mushak-6.3',
      'Invoice no. BR1-2026-27-000001',
      'Date and time 07/01/2027 12:00',
      'Cashier মোহন দাস',
      'Samsung Galaxy A55 8/256 GB',
      'IMEI 356938000000019',
      'Warranty until 07/01/2028 [1]',
      '1 pc × 43,500.00 43,500.00',
      'Incl. VAT 7.5%: 2,973.34',
      'Type-C cable',
      '3 pcs × 50.00 150.00',
      'Incl. VAT 15%: 19.17',
      'AA battery',
      '2 packs × 120.00 240.00',
      'Incl. VAT 15%: 30.67',
      'Subtotal 43,890.00',
      'Discount -890.00',
      'VAT 15% (included) 49.84',
      'VAT 7.5% (included) 2,973.34',
      'Total ৳43,000.00',
      'You saved ৳890.00',
      'bKash BK7A2C9D1E 20,000.00',
      'Card 10,500.00',
      'Cash 12,500.00',
      'Cash received 13,000.00',
      'Change 500.00',
      'Warranty terms',
      '[1] Official warranty. Physical and water damage are not covered.',
      '★ রসিদসহ ৭ দিনের মধ্যে পণ্য বদলানো যাবে।',
      'আবার আসবেন',
    ]);
  });

  test.each<[SampleName, string[]]>([
    ['provisional', ['Provisional number', 'Invoice no. BR1-2026-27-P1-1']],
    ['due', ['Cash 20,000.00', 'Due by 14/01/2027 4,500.00']],
    ['dueCreditNote', ['Taken off the due 300.00']],
    [
      'collectionSlip',
      ['Received ৳2,000.00', 'Paid by Nagad · 7A2C9D1E', 'Balance left ৳2,500.00'],
    ],
    ['void', ['Void', 'Duplicate', 'Reason for void Wrong model']],
    [
      'emi',
      [
        'Down payment 10,000.00',
        'Markup 10% 4,000.00',
        '1) 07/02/2027 7,333.00',
        '6) 07/07/2027 7,335.00',
        'Total of instalments 44,000.00',
      ],
    ],
    [
      'reductions',
      [
        'List price 34,990.00',
        '1 pc × 33,500.00 33,500.00',
        'List price 50.00',
        '1 pc Free',
        'You saved ৳1,940.00',
      ],
    ],
    [
      'replacementSlip',
      [
        'Invoice no. BR1-2026-27-000001',
        'IMEI 356938000000019',
        'IMEI 356938000000027',
        'Warranty until 07/01/2028',
      ],
    ],
    ['longNames', [expect.stringMatching(/\(Used\)$/), 'IMEI 356938000000027']],
    [
      'creditNote',
      [
        'Credit Note · Mushak-6.7',
        'Credit note no. BR1-2026-27-CN000001',
        'Original invoice no. BR1-2026-27-000001',
        '1 pc 48.99',
        'Total ৳42,666.90',
        'Customer changed their mind',
      ],
    ],
    [
      'claimSlip',
      ['Under warranty', 'IMEI 356938000000019', 'The display flickers after ten minutes of use'],
    ],
  ])('has the details of the %s sample', async (sampleName, expectedLines) => {
    expect(await listSlipLines(sampleName)).toEqual(expect.arrayContaining(expectedLines));
  });

  test('names Nagad in both scripts in Bengali', async () => {
    expect(await listSlipLines('reductions', 'bn')).toContain('নগদ (Nagad) 7A2C9D1E ৩৪,০০০.০০');
  });

  test('prints warranty terms that 20 lines share once', async () => {
    const lines = await listSlipLines('sixtyLines');

    expect(lines.filter(line => line.includes('Official warranty'))).toHaveLength(1);
  });

  test('keeps ASCII digits in Bengali only in codes and product names', async () => {
    const lines = await listSlipLines('emi', 'bn');

    expect(lines.join(' ').match(/\S*\d\S*/g)).toEqual([
      'BR1-2026-27-000001',
      'A55',
      '8/256',
      '356938000000019',
    ]);
  });
});

describe('A4 page', () => {
  test.each([
    [
      'prices without VAT after the discount',
      '2 | Type-C cable | Piece | 3 | 42.60 | 127.79 | 0% | 0.00 | 15% | 19.17 | 146.96',
    ],
    ['the column totals', 'Grand total | 39,976.82 | 0.00 | 3,023.18 | 43,000.00'],
    ['the total in words', 'In words: Forty-three thousand taka only'],
  ])('shows %s', async (_name, expectedRow) => {
    expect(await listA4Rows('splitPayment')).toContain(expectedRow);
  });

  test.each([
    ['the phone', /Phone: 01700-000011$/],
    ['a list price', /Walton 43″ TV\nList price 34,990.00/],
    ['a gift', /Piece \| 1 \| Free \| 0.00/],
    ['the saving', /^You saved \| ৳1,940.00$/],
    ['the footer', /^আবার আসবেন$/],
  ])('shows %s', async (_name, expectedPattern) => {
    expect(await listA4Rows('reductions')).toContainEqual(expect.stringMatching(expectedPattern));
  });

  test.each([
    [1_01, 'en', 'One taka and one poisha'],
    [1_00_000_50, 'en', 'One lakh taka and fifty poisha'],
    [0, 'en', 'Zero taka'],
    [1_23_000_00, 'bn', 'এক লাখ তেইশ হাজার টাকা'],
  ] as const)('writes %i poisha in %s as "%s"', (amountMinor, language, expectedWords) => {
    expect(formatAmountInWords(amountMinor, language)).toBe(expectedWords);
  });
});

test.each(['58mm', '80mm', 'a4'] as const)('escapes a name in the %s PDF', async format => {
  const renderPdf = jest.fn();

  await renderDocumentPdf(
    {...nodeGraphics, renderPdf},
    await createSampleCopy('longNames'),
    {format, language: 'en'},
    'receipt.pdf',
  );

  expect(renderPdf.mock.calls[0][0].html.split('<body>')[1]).toContain(
    '&lt;b&gt;Rafi&lt;/b&gt; &amp; Sons',
  );
});

test('heads each A4 page with the number and the marks', async () => {
  expect(buildA4PageHeader(await createSampleCopy('void'), 'en')).toEqual({
    text: 'Invoice no.: BR1-2026-27-000001 · Void · Duplicate · Page',
    digits: '0123456789',
  });
});

async function collectDocumentText(language: Language) {
  const {documents, labels} = collectMessages(language);
  const texts = [JSON.stringify({documents, labels})];
  for (const sampleName of SAMPLE_NAMES) {
    texts.push(...(await listSlipLines(sampleName, language)));
  }
  for (let taka = 0; taka < 100; taka += 1) {
    texts.push(formatAmountInWords(100 * taka, language));
  }
  return [...texts, ...(await listA4Rows('longNames', language))].join('').replace(/\n/g, '');
}

test.each(['regular', 'bold'] as const)(
  'the %s font leaves only the samples’ symbols to the fallback font',
  async fontWeight => {
    const skia = await nodeGraphics.loadSkia();
    const fontData = skia.Data.fromBase64(await nodeGraphics.readFontBase64(fontWeight));
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(fontData);
    const texts = await Promise.all(LANGUAGES.map(collectDocumentText));

    const characters = [...new Set(texts.join(''))];

    expect(characters.filter(character => !typeface?.getGlyphIDs(character)[0])).toEqual([
      '★',
      '″',
      'Ω',
    ]);
  },
);
