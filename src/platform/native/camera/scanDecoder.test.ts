import {renderScanRegion} from '../../../../dev/scanImages/renderScanRegion';
import {decodeScanRegion} from './scanDecoder';
import {SCAN_ZOOM_FACTORS} from './scanZoom';

const IMEI = '356938035643809';
const MERCHANT_PAYLOAD =
  '00020101021126430009com.bkash0111017123456780211MERCHANT0015204573253030505802BD' +
  '5916Rafi Electronics6005Dhaka62150311Counter-00163041D3A';

const DISTORTIONS = [
  {name: 'sharp'},
  {name: 'blurred', blurSigmaPixels: 1.5},
  {name: 'rotated', rotationDegrees: 6},
  {name: 'blurred and rotated', blurSigmaPixels: 1.2, rotationDegrees: -5},
  {name: 'upside-down', rotationDegrees: 180},
];

// Hermes has no TextDecoder, and ZXing takes another code path without it.
const {TextDecoder} = globalThis;

function decodeWithoutTextDecoder(...parameters: Parameters<typeof decodeScanRegion>) {
  Object.assign(globalThis, {TextDecoder: undefined});
  try {
    return decodeScanRegion(...parameters);
  } finally {
    Object.assign(globalThis, {TextDecoder});
  }
}

describe.each(DISTORTIONS)('$name image', distortion => {
  test.each([
    ['code128', IMEI],
    ['code128', 'SN-R58W30ABc'],
    ['code39', 'PF3K9X2A'],
    ['ean13', '8806094967197'],
    ['ean8', '96385074'],
    ['upca', '194253401179'],
  ])('reads %s %s', async (symbology, text) => {
    const image = await renderScanRegion('barcode', [{symbology, text}], distortion);

    expect(decodeWithoutTextDecoder(image, 'barcode')).toBe(text);
  });

  test.each([
    ['a merchant', MERCHANT_PAYLOAD],
    ['a UTF-8', 'শ্রীকৃষ্ণ ট্রেডার্স ৳১২৩'],
  ])('reads %s QR payload', async (_name, text) => {
    const image = await renderScanRegion('qr', [{symbology: 'qrcode', text}], distortion);

    expect(decodeWithoutTextDecoder(image, 'qr')).toBe(text);
  });
});

describe('a blurred IMEI barcode on a 720p screen', () => {
  async function scanAtZoom(zoomFactor: number) {
    const image = await renderScanRegion('barcode', [{symbology: 'code128', text: IMEI}], {
      viewSize: {width: 720, height: 1280},
      moduleWidthPixels: 2 * zoomFactor,
      blurSigmaPixels: 1.5,
      rotationDegrees: 3,
    });
    return decodeScanRegion(image, 'barcode');
  }

  test('is unreadable without zoom', async () => {
    expect(await scanAtZoom(1)).toBeNull();
  });

  test('is read at the zoom that the scanner starts with', async () => {
    expect(await scanAtZoom(SCAN_ZOOM_FACTORS.barcode)).toBe(IMEI);
  });
});

test('reads only the centre one of stacked barcodes', async () => {
  const codes = ['490154203237518', IMEI, '352099001761481'].map(text => ({
    symbology: 'code128',
    text,
  }));
  const image = await renderScanRegion('barcode', codes);

  expect(decodeScanRegion(image, 'barcode')).toBe(IMEI);
});

test('does not fall back to a neighbour of an unreadable centre barcode', async () => {
  const image = await renderScanRegion('barcode', [
    {symbology: 'code128', text: '490154203237518'},
    {symbology: 'code11', text: '0123456789'},
    {symbology: 'code128', text: '352099001761481'},
  ]);

  expect(decodeScanRegion(image, 'barcode')).toBeNull();
});

test('keeps the leading zero of a Code 128 serial', async () => {
  const image = await renderScanRegion('barcode', [{symbology: 'code128', text: '0194253401179'}]);

  expect(decodeScanRegion(image, 'barcode')).toBe('0194253401179');
});

test.each(['barcode', 'qr'] as const)('returns null for an empty %s region', async scanMode => {
  const image = await renderScanRegion(scanMode, []);

  expect(decodeScanRegion(image, scanMode)).toBeNull();
});
