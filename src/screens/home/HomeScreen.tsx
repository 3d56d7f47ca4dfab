import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components';

export function HomeScreen(): ReactNode {
  const {t} = useTranslation();
  return <Screen title={t('common.tabs.Home')} />;
}
