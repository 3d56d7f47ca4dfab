import type {StockTransfer} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Column, EmptyState, ListCard, PagedList, Screen} from '../../components';
import {StockItemRow} from '../../components/stock/StockItemRow';
import {useSession} from '../../context/SessionContext';
import {useListStockTransfersInfiniteQuery} from '../../features/inventoryApi';
import {useListBranchesQuery} from '../../features/shopApi';
import {useAuthorshipFormatter} from '../../hooks/useAuthorshipFormatter';
import type {RootScreenProps} from '../../navigation/types';

function TransferCard({transfer}: {transfer: StockTransfer}): ReactNode {
  const {t} = useTranslation();
  const formatAuthorship = useAuthorshipFormatter();
  const {data: branches} = useListBranchesQuery();
  const isOutgoing = transfer.sourceBranchId === useSession().branchId;
  const otherBranchId = isOutgoing ? transfer.targetBranchId : transfer.sourceBranchId;
  const branchName = branches?.find(({id}) => id === otherBranchId)?.name ?? '';
  return (
    <ListCard
      icon={isOutgoing ? 'arrow-up-outline' : 'arrow-down-outline'}
      iconTone={isOutgoing ? 'accent' : 'success'}
      title={t(isOutgoing ? 'inventory.transfer.sentTo' : 'inventory.transfer.cameFrom', {
        branchName,
      })}
      subtitle={formatAuthorship(transfer)}>
      <Column isFlexible gap="sm">
        {transfer.items.map((item, index) => (
          <StockItemRow key={index} item={item} />
        ))}
      </Column>
    </ListCard>
  );
}

export function StockTransfersScreen({navigation}: RootScreenProps<'StockTransfers'>): ReactNode {
  const {t} = useTranslation();
  const query = useListStockTransfersInfiniteQuery();
  return (
    <Screen
      isScrollable={false}
      title={t('inventory.transfer.listTitle')}
      footer={
        <Button
          icon="swap-horizontal-outline"
          label={t('inventory.transfer.title')}
          onPress={() => navigation.navigate('TransferStock')}
        />
      }>
      <PagedList
        query={query}
        getKey={transfer => transfer.id}
        renderItem={transfer => <TransferCard transfer={transfer} />}
        emptyState={
          <EmptyState
            icon="swap-horizontal-outline"
            title={t('inventory.transfer.emptyTitle')}
            message={t('inventory.transfer.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
