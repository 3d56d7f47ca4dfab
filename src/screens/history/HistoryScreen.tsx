import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Card,
  Column,
  EmptyState,
  IconButton,
  Notice,
  PagedList,
  SaleRow,
  ScannerModal,
  Screen,
  SearchBar,
} from '../../components';
import {useShopProfile} from '../../context/ShopProfileContext';
import {useListBranchesQuery} from '../../features/shopApi';
import {useDhakaDate} from '../../hooks/useDhakaDate';
import {useFormatters} from '../../hooks/useFormatters';
import type {RootScreenProps} from '../../navigation/types';
import {DateFilterSheet} from './components/DateFilterSheet';
import {useSaleSearch} from './useSaleSearch';

export function HistoryScreen({navigation, route}: RootScreenProps<'History'>): ReactNode {
  const {t} = useTranslation();
  const {formatDate, formatDateWithWeekday} = useFormatters();
  const {branch} = useShopProfile();
  const currentDate = useDhakaDate();
  const [inputText, setInputText] = useState('');
  const [isScannerOpen, setIsScannerOpen] = useState(false);
  const [date, setDate] = useState(route.params?.date);
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const branchId = route.params ? route.params.branchId : branch.id;
  const {searchText, query} = useSaleSearch(inputText.trim(), {branchId, date});
  const {data: branches = [branch]} = useListBranchesQuery();
  const listedBranch = searchText ? undefined : branches.find(({id}) => id === branchId);

  const emptyState = searchText ? (
    <EmptyState
      icon="search-outline"
      title={t('history.noMatch')}
      message={t('history.searchHint')}
    />
  ) : (
    <EmptyState
      icon="receipt-outline"
      title={t('history.noSales')}
      message={t('history.noSalesHint')}
      action={{
        label: t('history.startSale'),
        onPress: () => navigation.popTo('Tabs', {screen: 'Sell'}),
      }}
    />
  );

  return (
    <Screen
      title={t('history.title')}
      subtitle={listedBranch?.name ?? t('history.allBranches')}
      headerActions={
        <IconButton
          icon="calendar-outline"
          label={t('history.chooseDate')}
          onPress={() => setIsDateSheetOpen(true)}
        />
      }
      isScrollable={false}
      toolbar={
        <>
          <SearchBar
            placeholder={t('history.search')}
            value={inputText}
            onChangeText={setInputText}
            onScanPress={() => setIsScannerOpen(true)}
          />
          {date !== undefined && (
            <Notice
              tone="accent"
              icon="calendar-outline"
              message={formatDate(date)}
              action={{label: t('history.allDates'), onPress: () => setDate(undefined)}}
            />
          )}
        </>
      }>
      <PagedList
        key={`${date} ${searchText}`}
        query={query}
        getKey={sale => sale.id}
        emptyState={
          date === undefined ? (
            emptyState
          ) : (
            <EmptyState
              icon="calendar-outline"
              title={t('history.noMatch')}
              message={t('history.noSalesOnDateHint')}
            />
          )
        }
        renderItem={(sale, previousSale) => (
          <Column gap="sm">
            {sale.saleDate !== previousSale?.saleDate && (
              <AppText role="heading" size="small" isBold color="textSecondary">
                {sale.saleDate === currentDate
                  ? t('history.today')
                  : formatDateWithWeekday(sale.saleDate)}
              </AppText>
            )}
            <Card isList>
              <SaleRow sale={sale} />
            </Card>
          </Column>
        )}
      />
      {isDateSheetOpen && (
        <DateFilterSheet date={date} onSelect={setDate} onClose={() => setIsDateSheetOpen(false)} />
      )}
      {isScannerOpen && (
        <ScannerModal
          onClose={() => setIsScannerOpen(false)}
          onScan={code => {
            setInputText(code);
            setIsScannerOpen(false);
          }}
        />
      )}
    </Screen>
  );
}
