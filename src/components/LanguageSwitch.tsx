import {LANGUAGES} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {usePreferences} from '../context/PreferencesContext';
import {SegmentedControl} from './SegmentedControl';

/** Switches the language of the whole app. */
export function LanguageSwitch(): ReactNode {
  const {t} = useTranslation();
  const {language, updatePreferences} = usePreferences();
  return (
    <SegmentedControl
      label={t('auth.language')}
      options={LANGUAGES.map(value => ({value, label: t(`labels.language.${value}`)}))}
      value={language}
      onChange={value => updatePreferences({language: value})}
    />
  );
}
