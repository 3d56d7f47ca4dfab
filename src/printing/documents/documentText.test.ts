import {createDocumentLocale, describeProduct, describeSerials} from './documentText';

test.each([
  ['Nano Charger', '', 'en', 'Anker Nano Charger 65W'],
  ['anker Nano 65W Charger', '', 'en', 'anker Nano 65W Charger'],
  ['Nano 165W Charger', '', 'en', 'Anker Nano 165W Charger 65W'],
  ['Anker Nano', 'অ্যাংকার ন্যানো', 'bn', 'অ্যাংকার ন্যানো 65W'],
  ['', 'অ্যাংকার ন্যানো', 'bn', 'অ্যাংকার ন্যানো (Anker) 65W'],
  ['', 'চার্জার', 'bn', 'চার্জার (Anker) 65W'],
  ['', 'Anker চার্জার', 'bn', 'Anker চার্জার 65W'],
] as const)('describes "%s" / "%s" in %s as "%s"', (nameEn, nameBn, language, expected) => {
  const product = {nameEn, nameBn, brand: 'Anker', variant: '65W'};

  expect(describeProduct(product, createDocumentLocale(language))).toBe(expected);
});

test.each([
  ['490154203237518', ['IMEI 490154203237518']],
  ['SN-A1', ['Serial SN-A1']],
  [null, []],
])('labels the serial %s as %j', (serial, expected) => {
  expect(describeSerials({serial, secondarySerial: null}, createDocumentLocale('en'))).toEqual(
    expected,
  );
});
