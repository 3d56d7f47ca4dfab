import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, EmptyState, PagedList, Screen, SearchBar, Statistic} from '../../components';
import {useGetTotalOwedQuery, useListEmiPlansInfiniteQuery} from '../../features/emiApi';
import {useFormatters} from '../../hooks/useFormatters';
import type {RootScreenProps} from '../../navigation/types';
import {PlanCard} from './components/PlanCard';

function TotalOwedCard(): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {data: totalMinor = 0} = useGetTotalOwedQuery();
  return (
    totalMinor > 0 && (
      <Card>
        <Statistic label={t('emi.totalOwed')} value={formatMoney(totalMinor)} valueSize="title" />
      </Card>
    )
  );
}

export function EmiPlansScreen({navigation}: RootScreenProps<'EmiPlans'>): ReactNode {
  const {t} = useTranslation();
  const [inputText, setInputText] = useState('');
  const searchText = inputText.trim();
  const query = useListEmiPlansInfiniteQuery(searchText);

  const openSell = (): void => navigation.popTo('Tabs', {screen: 'Sell'});
  const emptyState = searchText ? (
    <EmptyState icon="search-outline" title={t('emi.noMatch')} message={t('emi.noMatchHint')} />
  ) : (
    <EmptyState
      icon="calendar-outline"
      title={t('emi.noPlans')}
      message={t('emi.noPlansHint')}
      action={{label: t('history.startSale'), onPress: openSell}}
    />
  );

  return (
    <Screen
      title={t('emi.title')}
      isScrollable={false}
      toolbar={
        <SearchBar placeholder={t('emi.search')} value={inputText} onChangeText={setInputText} />
      }>
      <PagedList
        key={searchText}
        query={query}
        getKey={plan => plan.id}
        header={searchText ? undefined : <TotalOwedCard />}
        emptyState={emptyState}
        renderItem={plan => <PlanCard plan={plan} />}
      />
    </Screen>
  );
}
