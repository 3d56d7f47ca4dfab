import type {EmiTenure} from '@torit/domain';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup, EmptyState, QueryView} from '../../../components';
import {useHasRole} from '../../../context/ShopProfileContext';
import {useListEmiTenuresQuery} from '../../../features/shopApi';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {EmiScheduleCard} from './EmiScheduleCard';

/** `children` appear above the tenures, if the shop has any. */
interface EmiPanelProps extends PropsWithChildren {
  totalMinor: number;
  downMinor: number;
  /** Null when the shop has no tenure. */
  tenure: EmiTenure | null;
  onSelectTenure(tenureId: string): void;
}

function NoTenuresState(): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const isOwner = useHasRole('owner');
  const setUpAction = {
    label: t('checkout.emi.setUpTenures'),
    onPress: () => navigation.navigate('EmiTenures'),
  };
  return (
    <EmptyState
      icon="calendar-outline"
      title={t('checkout.emi.noTenures')}
      message={t('checkout.emi.noTenuresMessage')}
      action={isOwner ? setUpAction : undefined}
    />
  );
}

export function EmiPanel({
  totalMinor,
  downMinor,
  tenure,
  onSelectTenure,
  children,
}: EmiPanelProps): ReactNode {
  const {t} = useTranslation();
  const {formatPercent} = useFormatters();
  const query = useListEmiTenuresQuery();
  if (!query.data || !tenure) {
    return <QueryView query={query}>{() => <NoTenuresState />}</QueryView>;
  }
  return (
    <>
      {children}
      <ChipGroup
        isScrollable
        label={t('checkout.emi.tenure')}
        options={query.data.map(({id, months, markupPct}) => ({
          value: id,
          label: `${t('common.monthCount', {count: months})} · ${formatPercent(markupPct)}`,
        }))}
        value={tenure.id}
        onChange={onSelectTenure}
      />
      <EmiScheduleCard
        totalMinor={totalMinor}
        downMinor={downMinor}
        months={tenure.months}
        markupPct={tenure.markupPct}
      />
    </>
  );
}
