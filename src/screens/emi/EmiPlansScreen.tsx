import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, PagedList, Screen, SearchBar} from '../../components';
import {useListEmiPlansInfiniteQuery} from '../../features/emiApi';
import type {RootScreenProps} from '../../navigation/types';
import {PlanCard} from './components/PlanCard';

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
        emptyState={emptyState}
        renderItem={plan => <PlanCard plan={plan} />}
      />
    </Screen>
  );
}
