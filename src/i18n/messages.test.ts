import {LANGUAGES} from '@torit/domain';
import {collectMessages, getTranslator, i18n} from '.';

function flattenMessages(messages: object, keyPrefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : flattenMessages(value, `${keyPrefix}${key}.`),
  );
}

function listPlaceholdersByKey(messages: object) {
  return Object.fromEntries(
    flattenMessages(messages)
      // A singular form may spell its count out.
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, message]) => [key, new Set(message.match(/{{.*?}}/g))]),
  );
}

test('both languages use the same placeholders', () => {
  expect(listPlaceholdersByKey(collectMessages('bn'))).toEqual(
    listPlaceholdersByKey(collectMessages('en')),
  );
});

test.each(LANGUAGES)('every count in %s has the number format', language => {
  const unformattedMessages = flattenMessages(collectMessages(language)).filter(([, message]) =>
    /count}}/i.test(message),
  );

  expect(unformattedMessages).toEqual([]);
});

test.each([
  ['en', 1, '1 pc'],
  ['en', 123456, '1,23,456 pcs'],
  ['bn', 123456, '১,২৩,৪৫৬ পিস'],
] as const)('formats a count in %s: %d', (language, count, expectedText) => {
  expect(getTranslator(language)('common.pieceCount', {count})).toBe(expectedText);
});

test('selects plural forms without Intl.PluralRules, as on Hermes', () => {
  const {PluralRules} = Intl;
  Object.assign(Intl, {PluralRules: undefined});
  i18n.services.pluralResolver.clearCache();

  const texts = [1, 2].map(count => getTranslator('en')('common.packCount', {count}));

  Object.assign(Intl, {PluralRules});
  expect(texts).toEqual(['1 pack', '2 packs']);
});

test.each(['<b>Rafi</b> & Sons', '$t(common.save)', '{{label}}', '$&'])(
  'interpolates %s as text',
  label => {
    expect(getTranslator('en')('common.increase', {label})).toBe(`Increase ${label}`);
  },
);
