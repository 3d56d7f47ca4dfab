import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, ErrorNotice, Field, LanguageSwitch, SegmentedControl} from '../../../components';
import {usePreferences} from '../../../context/PreferencesContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {THEME_MODES} from '../../../services/preferences.service';

export function DisplayCard(): ReactNode {
  const {t} = useTranslation();
  const {themeMode, updatePreferences} = usePreferences();
  const saveAction = useAsyncAction(updatePreferences);
  return (
    <Card>
      <Field label={t('auth.language')}>
        <LanguageSwitch />
      </Field>
      <Field label={t('settings.theme')}>
        <SegmentedControl
          label={t('settings.theme')}
          options={THEME_MODES.map(value => ({value, label: t(`settings.themeModes.${value}`)}))}
          value={themeMode}
          onChange={value => saveAction.runAction({themeMode: value})}
        />
        <ErrorNotice error={saveAction.error} />
      </Field>
    </Card>
  );
}
