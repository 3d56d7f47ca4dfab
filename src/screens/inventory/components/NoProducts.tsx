import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components';

export function NoProducts({isFiltered}: {isFiltered: boolean}): ReactNode {
  const {t} = useTranslation();
  return isFiltered ? (
    <EmptyState
      icon="search-outline"
      title={t('inventory.noMatchTitle')}
      message={t('inventory.noMatchMessage')}
    />
  ) : (
    <EmptyState
      icon="cube-outline"
      title={t('inventory.emptyTitle')}
      message={t('inventory.emptyMessage')}
    />
  );
}
