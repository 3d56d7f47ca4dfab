import {calculateScanRectangle, findCentralCode, limitSize} from './geometry';

test.each([
  ['barcode', 1080, 1920, {x: 65, y: 865, width: 950, height: 190}],
  ['barcode', 1920, 1080, {x: 485, y: 445, width: 950, height: 190}],
  ['qr', 720, 1280, {x: 108, y: 388, width: 504, height: 504}],
] as const)('centres the %s region in a %i × %i view', (scanMode, width, height, expected) => {
  expect(calculateScanRectangle({width, height}, scanMode)).toEqual(expected);
});

test.each([
  [1440, 1920, {width: 960, height: 1280}],
  [4032, 3024, {width: 1280, height: 960}],
  [480, 640, {width: 480, height: 640}],
])('limits %i × %i to 1280 pixels', (width, height, expected) => {
  expect(limitSize({width, height}, 1280)).toEqual(expected);
});

describe('findCentralCode', () => {
  const REGION = {x: 20, y: 300, width: 320, height: 64};

  function buildCode(value: string, x: number, y: number) {
    return {value, boundingBox: {x, y, width: 200, height: 2}};
  }

  test('picks the middle one of stacked codes', () => {
    const codes = [
      buildCode('top', 80, 302),
      buildCode('middle', 40, 335),
      buildCode('bottom', 80, 360),
    ];

    expect(findCentralCode(codes, REGION)?.value).toBe('middle');
  });

  test.each([
    buildCode('above', 80, 290),
    buildCode('below', 80, 370),
    buildCode('beside', 260, 330),
  ])('ignores a code $value the region', code => {
    expect(findCentralCode([code], REGION)).toBeUndefined();
  });
});
