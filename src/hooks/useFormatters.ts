import {usePreferences} from '../context/PreferencesContext';
import {FORMATTERS_BY_LANGUAGE, type Formatters} from '../i18n/formatters';

export function useFormatters(): Formatters {
  return FORMATTERS_BY_LANGUAGE[usePreferences().language];
}
