import {formatVariant} from './catalog';

test.each([
  [{cpu: 'Core i5', ramGB: 16, storageGB: 512}, 'Core i5 · 16/512 GB'],
  [{ramGB: 8, storageGB: 256}, '8/256 GB'],
  [{ramGB: 16, storageGB: 1024}, '16 GB/1 TB'],
  [{storageGB: 1024}, '1 TB'],
  [{storageGB: 128, color: 'Black'}, '128 GB · Black'],
  [{ramGB: 8}, '8 GB RAM'],
  [{}, ''],
])('formatVariant writes %j as %j', (variant, expectedText) => {
  expect(formatVariant(variant)).toBe(expectedText);
});
