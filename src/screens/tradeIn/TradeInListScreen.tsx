import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Badge, Card, EmptyState, PagedList} from '../../components';
import {useShopProfile} from '../../context/ShopProfileContext';
import {useListTradeInsInfiniteQuery} from '../../features/tradeInApi';
import {useFormatters} from '../../hooks/useFormatters';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import type {TradeInSummary} from '../../services/tradeIn.service';
import {UnitRow} from '../../components/stock/UnitRow';
import {useIsTabHidden} from '../../hooks/useIsTabHidden';
import {ServiceListFrame, type ServiceListProps} from '../service/components/ServiceListFrame';

function TradeInCard({tradeIn, unit, product}: TradeInSummary): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {formatDate, formatMoney} = useFormatters();
  return (
    <Card isList>
      <UnitRow
        unit={unit}
        product={product}
        onPress={() => navigation.navigate('TradeInDetail', {tradeInId: tradeIn.id})}>
        <Badge tone="accent" label={t(`tradeIn.grades.${tradeIn.grade}.title`)} />
        <Badge tone="neutral" label={formatMoney(tradeIn.priceMinor)} />
        <AppText size="caption" color="textSecondary">
          {`${tradeIn.sellerName} · ${formatDate(tradeIn.tradeInDate)}`}
        </AppText>
      </UnitRow>
    </Card>
  );
}

export function TradeInListScreen({sectionSwitch}: ServiceListProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {branch} = useShopProfile();
  const [searchText, setSearchText] = useState('');
  const query = useListTradeInsInfiniteQuery(
    {branchId: branch.id, searchText},
    {skip: useIsTabHidden()},
  );
  const emptyState =
    searchText === '' ? (
      <EmptyState
        icon="swap-horizontal-outline"
        title={t('tradeIn.list.emptyTitle')}
        message={t('tradeIn.list.emptyMessage')}
      />
    ) : (
      <EmptyState
        icon="search-outline"
        title={t('tradeIn.list.noMatch')}
        message={t('tradeIn.list.noMatchHint')}
      />
    );

  return (
    <ServiceListFrame
      sectionSwitch={sectionSwitch}
      title={t('tradeIn.title')}
      searchPlaceholder={t('tradeIn.list.search')}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      createAction={{
        label: t('tradeIn.newTradeIn'),
        onPress: () => navigation.navigate('TradeInIntake'),
      }}>
      <PagedList
        query={query}
        getKey={({tradeIn}) => tradeIn.id}
        renderItem={summary => <TradeInCard {...summary} />}
        emptyState={emptyState}
      />
    </ServiceListFrame>
  );
}
