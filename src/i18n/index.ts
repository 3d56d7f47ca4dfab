import {formatNumber, type Language} from '@torit/domain';
import {createInstance, type TFunction} from 'i18next';
import {initReactI18next} from 'react-i18next';
import * as messagesByArea from './messages';

type Messages = {[Area in keyof typeof messagesByArea]: (typeof messagesByArea)[Area]['en']};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Messages};
  }
}

export function collectMessages(language: Language): Messages {
  return Object.fromEntries(
    Object.entries(messagesByArea).map(([area, messages]) => [area, messages[language]]),
  ) as Messages;
}

// Hermes has no Intl.PluralRules. i18next then uses `_one` for 1 and `_other` for the rest, which
// suits both languages.
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'bn',
  initAsync: false,
  resources: {bn: {translation: collectMessages('bn')}, en: {translation: collectMessages('en')}},
  // React renders text as text, and HTML documents escape each finished string themselves.
  interpolation: {escapeValue: false},
});

// `{{count, number}}` uses lakh grouping and the language's digits on every device.
i18n.services.formatter?.add('number', (value: number, language) =>
  formatNumber(value, language as Language),
);

/** Returns a translator for a document, whose language can differ from the app's. */
export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}
