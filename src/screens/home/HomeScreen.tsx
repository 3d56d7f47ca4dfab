import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl} from 'react-native';
import {IconButton, Screen} from '../../components';
import {DownloadGate} from '../../components/download/DownloadGate';
import {useHasRole, useShopProfile} from '../../context/ShopProfileContext';
import {useSyncNowMutation} from '../../features/syncApi';
import {useDhakaDate} from '../../hooks/useDhakaDate';
import {useDownloadProgress} from '../../hooks/useDownloadProgress';
import {useFormatters} from '../../hooks/useFormatters';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {useTheme} from '../../theme';
import {ClockWarning} from '../clock/ClockWarning';
import {SyncBadge} from '../sync/components/SyncBadge';
import {DaySummary} from './components/DaySummary';
import {RoleSummary} from './components/RoleSummary';
import {Shortcuts} from './components/Shortcuts';

export function HomeScreen(): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDateWithWeekday} = useFormatters();
  const navigation = useRootNavigation();
  const {business, branch} = useShopProfile();
  const canSell = useHasRole('cashier');
  const date = useDhakaDate();
  const downloadProgress = useDownloadProgress('history');
  const [syncNow, {isLoading: isRefreshing}] = useSyncNowMutation();

  // The sync badge reports a failure.
  function startSync(): void {
    void syncNow();
  }

  return (
    <Screen
      title={business.name}
      subtitle={`${branch.name} · ${formatDateWithWeekday(date)}`}
      headerActions={
        <>
          <SyncBadge />
          <IconButton
            icon="settings-outline"
            label={t('home.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={startSync}
          tintColor={colors.accentText}
          colors={[colors.accentText]}
          progressBackgroundColor={colors.surface}
        />
      }>
      <ClockWarning />
      <DownloadGate requiredData={canSell ? 'history' : 'all'}>
        {canSell ? <DaySummary date={date} /> : <RoleSummary date={date} />}
      </DownloadGate>
      {canSell && downloadProgress?.stage === 'history' && <Shortcuts />}
    </Screen>
  );
}
