import {CLAIM_STATUSES} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup, EmptyState, PagedList, type ChoiceOption} from '../../components';
import {useShopProfile} from '../../context/ShopProfileContext';
import {useListClaimsInfiniteQuery} from '../../features/warrantyApi';
import {useIsTabHidden} from '../../hooks/useIsTabHidden';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import type {ClaimStatusFilter} from '../../services/rmaClaim.service';
import {ServiceListFrame, type ServiceListProps} from '../service/components/ServiceListFrame';
import {ClaimCard} from './components/ClaimCard';

export function ClaimListScreen({sectionSwitch}: ServiceListProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {branch} = useShopProfile();
  const [searchText, setSearchText] = useState('');
  const [chosenFilter, setChosenFilter] = useState<ClaimStatusFilter>();
  const statusFilter = chosenFilter ?? (searchText.trim() === '' ? 'open' : 'all');
  const query = useListClaimsInfiniteQuery(
    {branchId: branch.id, statusFilter, searchText},
    {skip: useIsTabHidden()},
  );

  const filterOptions: ChoiceOption<ClaimStatusFilter>[] = [
    {value: 'open', label: t('warranty.list.open')},
    {value: 'all', label: t('common.all')},
    ...CLAIM_STATUSES.map(value => ({value, label: t(`labels.claimStatus.${value}`)})),
  ];
  const showAllAction = {label: t('warranty.list.showAll'), onPress: () => setChosenFilter('all')};
  const emptyState =
    searchText === '' && (statusFilter === 'open' || statusFilter === 'all') ? (
      <EmptyState
        icon="shield-checkmark-outline"
        title={t(`warranty.list.emptyTitle.${statusFilter}`)}
        message={t('warranty.list.emptyMessage')}
      />
    ) : (
      <EmptyState
        icon="search-outline"
        title={t('warranty.list.noMatch')}
        action={statusFilter === 'all' ? undefined : showAllAction}
      />
    );

  return (
    <ServiceListFrame
      sectionSwitch={sectionSwitch}
      title={t('warranty.title')}
      searchPlaceholder={t('warranty.list.search')}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      filters={
        <ChipGroup
          isScrollable
          label={t('warranty.list.status')}
          options={filterOptions}
          value={statusFilter}
          onChange={setChosenFilter}
        />
      }
      createAction={{
        label: t('warranty.newClaim'),
        onPress: () => navigation.navigate('ClaimIntake'),
      }}>
      <PagedList
        query={query}
        getKey={({claim}) => claim.id}
        renderItem={summary => (
          <ClaimCard
            summary={summary}
            onPress={() => navigation.navigate('ClaimDetail', {claimId: summary.claim.id})}
          />
        )}
        emptyState={emptyState}
      />
    </ServiceListFrame>
  );
}
