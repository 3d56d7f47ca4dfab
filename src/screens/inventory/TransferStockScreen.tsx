import type {Branch} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  DiscardGuard,
  EmptyState,
  Notice,
  PagedList,
  QueryScreen,
  ScannerModal,
  Screen,
  SearchBar,
  SubmitButton,
} from '../../components';
import {useShopProfile} from '../../context/ShopProfileContext';
import {useShowToast} from '../../context/ToastContext';
import {useCommitOperationMutation} from '../../features/operationApi';
import {useSearchProductsInfiniteQuery} from '../../features/productSearchApi';
import {useListBranchesQuery} from '../../features/shopApi';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {useScannerField} from '../../hooks/useScannerField';
import type {ProductSearchResult} from '../../services/productSearch.service';
import {ProductCard} from './components/ProductCard';
import {TransferFields} from './components/TransferFields';
import {useTransferForm} from './useTransferForm';

function TransferStockView({branches}: {branches: Branch[]}): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const {branch} = useShopProfile();
  const [commitOperation] = useCommitOperationMutation();
  const [searchText, searchField] = useScannerField();
  const [isScanning, setIsScanning] = useState(false);
  const otherBranches = branches.filter(({id}) => id !== branch.id);
  const transfer = useTransferForm(otherBranches.length === 1 ? otherBranches[0].id : '');
  const {form, feedback} = transfer;
  const isSearching = searchText !== '';
  const searchQuery = useSearchProductsInfiniteQuery(
    {query: searchText, branchId: branch.id, excludesServices: true},
    {skip: !isSearching},
  );

  async function submitSearch(nativeText: string): Promise<void> {
    const code = searchField.readSubmittedCode(nativeText);
    // Enter after a product's name keeps its results.
    if (await transfer.addCode(code, {isSearchText: true})) {
      searchField.resolveSubmittedText('');
    }
  }

  function selectResult(result: ProductSearchResult): void {
    searchField.setText('');
    if (result.matchedUnits.length === 1) {
      void transfer.addCode(result.matchedUnits[0].serial);
    } else {
      transfer.addProduct(result);
    }
  }

  const saveAction = useAsyncAction(
    form.handleSubmit(async ({targetBranchId, items}) => {
      await commitOperation({
        operationType: 'stock.transfer',
        payload: {
          sourceBranchId: branch.id,
          targetBranchId,
          units: items.flatMap(({unit}) =>
            unit ? {stockUnitId: unit.id, serial: unit.serial} : [],
          ),
          quantities: items.flatMap(({unit, product, pieceCount}) =>
            unit ? [] : {productId: product.id, pieceCount},
          ),
        },
      }).unwrap();
      showToast(t('inventory.transfer.done'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }),
  );

  return (
    <Screen
      isScrollable={!isSearching}
      title={t('inventory.transfer.title')}
      toolbar={
        <>
          <SearchBar
            placeholder={t('inventory.transfer.searchPlaceholder')}
            value={searchText}
            submitBehavior="submit"
            onChangeText={searchField.handleChangeText}
            onSubmitEditing={event => submitSearch(event.nativeEvent.text)}
            onScanPress={() => {
              searchField.setText('');
              setIsScanning(true);
            }}
          />
          {!isScanning && feedback?.tone === 'error' && <Notice {...feedback} />}
          {isScanning && (
            <ScannerModal onScan={transfer.addCode} onClose={() => setIsScanning(false)}>
              {feedback && <Notice {...feedback} />}
              <Button
                label={t('inventory.transfer.finishScanning', {itemCount: transfer.items.length})}
                onPress={() => setIsScanning(false)}
              />
            </ScannerModal>
          )}
          <DiscardGuard hasUnsavedInput={transfer.items.length > 0 && !saveAction.isPending} />
        </>
      }
      footer={
        !isSearching && (
          <SubmitButton
            action={saveAction}
            label={t('inventory.transfer.confirm')}
            isDisabled={transfer.items.length === 0}
          />
        )
      }>
      {isSearching ? (
        <PagedList
          query={searchQuery}
          getKey={({product}) => product.id}
          renderItem={result => <ProductCard {...result} onPress={() => selectResult(result)} />}
          emptyState={
            <EmptyState
              icon="search-outline"
              title={t('inventory.noMatchTitle')}
              message={t('inventory.transfer.hint')}
            />
          }
        />
      ) : (
        <TransferFields transfer={transfer} targetBranches={otherBranches} />
      )}
    </Screen>
  );
}

export function TransferStockScreen(): ReactNode {
  const {t} = useTranslation();
  const query = useListBranchesQuery();
  return (
    <QueryScreen query={query} title={t('inventory.transfer.title')}>
      {branches => <TransferStockView branches={branches} />}
    </QueryScreen>
  );
}
