import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetDownloadStateQuery} from '../../features/syncApi';
import {useDownloadProgress} from '../../hooks/useDownloadProgress';
import type {RequiredData} from '../../sync/downloadState';
import {QueryView} from '../QueryView';
import {Screen} from '../Screen';
import {DownloadProgressCard} from './DownloadProgressCard';

interface DownloadGateProps extends PropsWithChildren {
  requiredData: RequiredData;
}

function DownloadPlaceholder(): ReactNode {
  const query = useGetDownloadStateQuery();
  return <QueryView query={query}>{() => <DownloadProgressCard />}</QueryView>;
}

/** Shows the download's progress instead of `children` until `requiredData` is complete. */
export function DownloadGate({requiredData, children}: DownloadGateProps): ReactNode {
  return useDownloadProgress(requiredData) ? <DownloadPlaceholder /> : children;
}

/** Like `DownloadGate`, for `children` that render their own `Screen`. */
export function ScreenDownloadGate({requiredData, children}: DownloadGateProps): ReactNode {
  const {t} = useTranslation();
  return useDownloadProgress(requiredData) ? (
    <Screen title={t('download.screenTitle')}>
      <DownloadPlaceholder />
    </Screen>
  ) : (
    children
  );
}
