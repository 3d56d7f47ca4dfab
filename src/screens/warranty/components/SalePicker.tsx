import {LIMITS} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Notice, QueryView, TextField} from '../../../components';
import {SaleRow} from '../../../components/SaleRow';
import {useListSalesInfiniteQuery} from '../../../features/historyApi';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';

const SEARCH_DELAY_MS = 250;
const MAX_SALE_COUNT = 10;

interface SalePickerProps {
  searchText: string;
  onSearchTextChange(text: string): void;
  onSelect(saleId: string): void;
}

function MatchingSales({
  searchText,
  onSelect,
}: Omit<SalePickerProps, 'onSearchTextChange'>): ReactNode {
  const {t} = useTranslation();
  const query = useListSalesInfiniteQuery({branchId: null, searchText});
  return (
    <QueryView query={query}>
      {({pages: [sales]}) => (
        <>
          {sales.length === 0 && <Notice tone="warning" message={t('warranty.receipt.noMatch')} />}
          {sales.slice(0, MAX_SALE_COUNT).map(sale => (
            <Card key={sale.id} isList>
              <SaleRow isDateShown sale={sale} onPress={() => onSelect(sale.id)} />
            </Card>
          ))}
          {sales.length > MAX_SALE_COUNT && (
            <Notice tone="neutral" message={t('warranty.receipt.moreMatches')} />
          )}
        </>
      )}
    </QueryView>
  );
}

/** Finds a sale as History does, which the service desk cannot open. */
export function SalePicker({searchText, onSearchTextChange, onSelect}: SalePickerProps): ReactNode {
  const {t} = useTranslation();
  const debouncedText = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  return (
    <>
      <TextField
        inputType="literal"
        label={t('warranty.receipt.search')}
        hint={t('warranty.receipt.searchHint')}
        maxLength={LIMITS.nameLength}
        value={searchText}
        onChangeText={onSearchTextChange}
      />
      {debouncedText !== '' && <MatchingSales searchText={debouncedText} onSelect={onSelect} />}
    </>
  );
}
