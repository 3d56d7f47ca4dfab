import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, QueryScreen, QueryView, Screen, Skeleton} from '../../components';
import {useListCatalogEntriesQuery, useRefreshCatalogQuery} from '../../features/catalogApi';
import {useIsConnected} from '../../hooks/useIsConnected';
import {CatalogBrowser} from './components/CatalogBrowser';

/** Shows the cached catalog at once. The state of the refresh matters only while there is none. */
export function CatalogScreen(): ReactNode {
  const {t} = useTranslation();
  const isConnected = useIsConnected();
  const cacheQuery = useListCatalogEntriesQuery();
  const refreshQuery = useRefreshCatalogQuery(undefined, {skip: !isConnected});

  const downloadStatus = isConnected ? (
    <QueryView query={refreshQuery}>{() => <Skeleton />}</QueryView>
  ) : (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('common.needsConnection')}
      message={t('catalog.notCached')}
    />
  );

  return (
    <QueryScreen query={cacheQuery} title={t('catalog.title')}>
      {entries =>
        entries.length > 0 ? (
          <CatalogBrowser entries={entries} />
        ) : (
          <Screen title={t('catalog.title')}>{downloadStatus}</Screen>
        )
      }
    </QueryScreen>
  );
}
