import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, ListCard} from '../../../components';
import {useListBranchesQuery, useListStaffQuery} from '../../../features/shopApi';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {
  formatCashDifference,
  formatConcurrentCloseWarning,
} from '../../../i18n/formatCashDifference';
import {joinDetails} from '../../../i18n/joinDetails';
import type {CloseResult} from '../../../reports/drawer';

interface DayCloseCardProps {
  result: CloseResult;
  isBranchShown: boolean;
}

function ResultBadges({result}: {result: CloseResult}): ReactNode {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {close, differenceMinor, expectedMinor, lateSaleCount, isReplaced} = result;
  const differenceText = formatCashDifference(differenceMinor, t, formatters);
  const warning = formatConcurrentCloseWarning(result.unwithdrawnDifferenceMinor, t, formatters);
  if (isReplaced) {
    return (
      <>
        <Badge tone="neutral" label={differenceText} />
        <Badge tone="neutral" label={t('drawer.replaced')} />
      </>
    );
  }
  return (
    <>
      <Badge tone={differenceMinor === 0 ? 'success' : 'warning'} label={differenceText} />
      {warning !== null && <Badge tone="warning" label={warning} />}
      {lateSaleCount > 0 && (
        <Badge tone="accent" label={t('drawer.lateSales', {count: lateSaleCount})} />
      )}
      {lateSaleCount === 0 && expectedMinor !== close.expectedMinor && (
        <Badge tone="accent" label={t('drawer.changed')} />
      )}
    </>
  );
}

export function DayCloseCard({result, isBranchShown}: DayCloseCardProps): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime, formatPrice} = useFormatters();
  const navigation = useRootNavigation();
  const {id, branchId, staffId, createdAt, countedMinor} = result.close;
  const branch = useListBranchesQuery().data?.find(candidate => candidate.id === branchId);
  const staff = useListStaffQuery().data?.find(candidate => candidate.id === staffId);
  const authorText = joinDetails(staff?.name, isBranchShown ? branch?.name : null);
  return (
    <ListCard
      title={formatDateTime(createdAt)}
      subtitle={`${authorText}\n${t('drawer.counted')} ${formatPrice(countedMinor)}`}
      onPress={() => navigation.navigate('Slip', {documentType: 'dayCloseSlip', documentId: id})}>
      <ResultBadges result={result} />
    </ListCard>
  );
}
