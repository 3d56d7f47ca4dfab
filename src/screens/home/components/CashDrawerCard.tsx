import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../../../components';
import {useRootNavigation} from '../../../hooks/useRootNavigation';

export function CashDrawerCard(): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ListCard
      icon="cash-outline"
      title={t('drawer.title')}
      subtitle={t('drawer.homeHint')}
      onPress={() => navigation.navigate('CashDrawer')}
    />
  );
}
