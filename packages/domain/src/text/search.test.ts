import {normalizeSearchText, parseSearchInput} from './search';

test.each([
  ['3 cable', 3, 'cable'],
  ['৩ cable', 3, 'cable'],
  ['  999   কেবল ', 999, 'কেবল'],
  ['2 15 pro max', 2, '15 pro max'],
  ['3x cable', 3, 'cable'],
  ['3 pcs cable', 3, 'cable'],
  ['৩টা কেবল', 3, 'কেবল'],
  ['3 x200', 3, 'x200'],
  ['3 ', 3, ''],
  ['3', null, '3'],
  ['65w anker', null, '65w anker'],
  ['0 cable', null, '0 cable'],
  ['1000 cable', null, '1000 cable'],
  ['20000 mah', null, '20000 mah'],
  ['', null, ''],
])('parseSearchInput splits %j into %p and %j', (input, quantity, query) => {
  expect(parseSearchInput(input)).toEqual({quantity, query});
});

test.each([
  ['lowers the case', 'Anker 65W', 'anker 65w'],
  ['converts Bengali digits', '৬৫w', '65w'],
  ['collapses whitespace', ' usb \t\n cable ', 'usb cable'],
  ['removes zero-width characters', 'র\u200D্যাম', 'র্যাম'],
  ['composes a two-part vowel sign', 'ফ\u09C7\u09BEন', 'ফ\u09CBন'],
  ['keeps combining marks', 'চার্জার', 'চার্জার'],
])('normalizeSearchText %s', (_description, text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});
