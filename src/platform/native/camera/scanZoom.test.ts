import {applyScanZoom} from './scanZoom';

test.each([
  {scanMode: 'barcode', maxZoom: 8, expectedZoom: 2},
  {scanMode: 'barcode', maxZoom: 1.5, expectedZoom: 1.5},
  {scanMode: 'qr', maxZoom: 8, expectedZoom: 1},
] as const)(
  'scans a $scanMode at zoom $expectedZoom when maxZoom is $maxZoom',
  ({scanMode, maxZoom, expectedZoom}) => {
    const setZoom = jest.fn().mockResolvedValue(undefined);

    applyScanZoom({maxZoom, setZoom}, scanMode);

    expect(setZoom.mock.calls).toEqual([[expectedZoom]]);
  },
);
