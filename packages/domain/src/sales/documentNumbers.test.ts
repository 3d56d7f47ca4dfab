import {formatDocumentNumber, formatProvisionalNumber} from './documentNumbers';

const SERIES = {branchCode: 'BR1', fiscalYear: '2026-27'};

test.each([
  ['receipt', 1, 'BR1-2026-27-000001'],
  ['receipt', 1_000_000, 'BR1-2026-27-1000000'],
  ['creditNote', 1, 'BR1-2026-27-CN000001'],
])('the final number of %s %i is %s', (documentType, seq, expectedNumber) => {
  expect(formatDocumentNumber({...SERIES, documentType}, seq)).toBe(expectedNumber);
});

test.each([
  ['receipt', 'BR1-2026-27-P2-48'],
  ['creditNote', 'BR1-2026-27-CNP2-48'],
])('the provisional number of %s 48 on device 2 is %s', (documentType, expectedNumber) => {
  expect(formatProvisionalNumber({...SERIES, documentType}, 2, 48)).toBe(expectedNumber);
});
