import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Card,
  Column,
  EmptyState,
  PagedList,
  SaleRow,
  ScannerModal,
  Screen,
  SearchBar,
} from '../../components';
import {useShopProfile} from '../../context/ShopProfileContext';
import {useDhakaDate} from '../../hooks/useDhakaDate';
import {useFormatters} from '../../hooks/useFormatters';
import type {RootScreenProps} from '../../navigation/types';
import {useSaleSearch} from './useSaleSearch';

export function HistoryScreen({navigation}: RootScreenProps<'History'>): ReactNode {
  const {t} = useTranslation();
  const {formatDateWithWeekday} = useFormatters();
  const {branch} = useShopProfile();
  const currentDate = useDhakaDate();
  const [inputText, setInputText] = useState('');
  const [isScannerOpen, setIsScannerOpen] = useState(false);
  const {searchText, query} = useSaleSearch(inputText.trim());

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
      subtitle={searchText ? t('history.allBranches') : branch.name}
      isScrollable={false}
      toolbar={
        <SearchBar
          placeholder={t('history.search')}
          value={inputText}
          onChangeText={setInputText}
          onScanPress={() => setIsScannerOpen(true)}
        />
      }>
      <PagedList
        key={searchText}
        query={query}
        getKey={sale => sale.id}
        emptyState={emptyState}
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
