import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  MonthSelector,
  Notice,
  OfflineNotice,
  ProgressBar,
  Screen,
  SubmitButton,
} from '../../components';
import {useDhakaMonth} from '../../hooks/useDhakaMonth';
import {useIsConnected} from '../../hooks/useIsConnected';
import type {RootScreenProps} from '../../navigation/types';
import {ConflictCheck} from './components/ConflictCheck';
import {DeviceCheck} from './components/DeviceCheck';
import {ExportContentsCard} from './components/ExportContentsCard';
import {useNbrExport} from './useNbrExport';

export function NbrExportScreen({route}: RootScreenProps<'NbrExport'>): ReactNode {
  const {t} = useTranslation();
  const isConnected = useIsConnected();
  const currentMonth = useDhakaMonth();
  const [month, setMonth] = useState(route.params.month);
  const {exportAction, completedFraction} = useNbrExport(month);
  const progressLabel = t(
    completedFraction === null ? 'reports.nbr.syncing' : 'reports.nbr.writing',
  );

  return (
    <Screen
      title={t('reports.nbr.title')}
      toolbar={<MonthSelector month={month} onChange={setMonth} />}
      footer={
        <>
          <OfflineNotice />
          {exportAction.isPending && (
            <>
              <AppText size="small" color="textSecondary">
                {progressLabel}
              </AppText>
              <ProgressBar label={progressLabel} fraction={completedFraction ?? 0} />
            </>
          )}
          <SubmitButton
            action={exportAction}
            label={t('reports.nbr.export')}
            icon="share-social-outline"
            isDisabled={!isConnected}
          />
        </>
      }>
      {month === currentMonth && <Notice tone="accent" message={t('reports.nbr.monthNotEnded')} />}
      <ConflictCheck month={month} />
      {isConnected && <DeviceCheck month={month} />}
      <ExportContentsCard />
    </Screen>
  );
}
