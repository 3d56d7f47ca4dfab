import {LANGUAGES, type Language} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {usePreferences} from '../context/PreferencesContext';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {ErrorNotice} from './Notice';
import {SegmentedControl} from './SegmentedControl';

/** Switches the language of the whole app. */
export function LanguageSwitch(): ReactNode {
  const {t} = useTranslation();
  const {language, updatePreferences} = usePreferences();
  const languageChange = useAsyncAction((value: Language) => updatePreferences({language: value}));
  return (
    <>
      <SegmentedControl
        label={t('auth.language')}
        options={LANGUAGES.map(value => ({value, label: t(`labels.language.${value}`)}))}
        value={language}
        onChange={languageChange.runAction}
      />
      <ErrorNotice error={languageChange.error} />
    </>
  );
}
