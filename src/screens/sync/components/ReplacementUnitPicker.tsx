import {skipToken} from '@reduxjs/toolkit/query';
import type {SaleLine, StockUnit} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Column,
  Notice,
  OptionCard,
  QueryView,
  ScannerModal,
  SearchBar,
} from '../../../components';
import {useListInStockUnitsQuery} from '../../../features/stockUnitApi';
import {useFormatters} from '../../../hooks/useFormatters';
import {filterUnitsBySerial} from '../../../services/stockUnit.service';

const MAX_LISTED_UNIT_COUNT = 8;

interface UnitSelection {
  selectedUnitId: string;
  onSelect(stockUnitId: string): void;
}

interface UnitOptionsProps extends UnitSelection {
  units: StockUnit[];
  searchText: string;
}

function UnitOptions({units, searchText, selectedUnitId, onSelect}: UnitOptionsProps): ReactNode {
  const {t} = useTranslation();
  const matchingUnits = filterUnitsBySerial(units, searchText);
  const firstMatches = matchingUnits.slice(0, MAX_LISTED_UNIT_COUNT);
  // The selected unit stays listed, so that a search cannot hide what will be saved.
  const listedUnits = units.filter(
    unit => unit.id === selectedUnitId || firstMatches.includes(unit),
  );
  return (
    <>
      {matchingUnits.length === 0 && (
        <Notice
          tone="warning"
          message={t(units.length === 0 ? 'sync.conflict.noUnits' : 'sync.conflict.noMatchingUnit')}
        />
      )}
      {listedUnits.map(unit => (
        <OptionCard
          key={unit.id}
          role="radio"
          label={unit.serial}
          isSelected={unit.id === selectedUnitId}
          onPress={() => onSelect(unit.id)}>
          <AppText>{unit.serial}</AppText>
          {unit.source === 'trade_in' && (
            <AppText size="small" color="warningText">
              {t('labels.used')}
            </AppText>
          )}
        </OptionCard>
      ))}
      {matchingUnits.length > firstMatches.length && (
        <Notice tone="neutral" message={t('sync.conflict.moreUnits')} />
      )}
    </>
  );
}

interface ReplacementUnitPickerProps extends UnitSelection {
  line: SaleLine;
  branchId: string;
}

export function ReplacementUnitPicker({
  line,
  branchId,
  ...selection
}: ReplacementUnitPickerProps): ReactNode {
  const {t} = useTranslation();
  const {formatProductName} = useFormatters();
  const {productId} = line;
  const query = useListInStockUnitsQuery(productId === null ? skipToken : {productId, branchId});
  const [searchText, setSearchText] = useState('');
  const [isScannerOpen, setIsScannerOpen] = useState(false);
  return (
    <Column gap="sm">
      <AppText role="heading" isBold>
        {t('sync.conflict.unitLabel', {
          productName: formatProductName(line),
          serial: line.serial ?? '',
        })}
      </AppText>
      <SearchBar
        placeholder={t('sync.conflict.searchUnits')}
        value={searchText}
        onChangeText={setSearchText}
        onScanPress={() => setIsScannerOpen(true)}
      />
      <QueryView query={query}>
        {units => <UnitOptions {...selection} units={units} searchText={searchText} />}
      </QueryView>
      {isScannerOpen && (
        <ScannerModal
          onClose={() => setIsScannerOpen(false)}
          onScan={code => {
            setSearchText(code);
            setIsScannerOpen(false);
          }}
        />
      )}
    </Column>
  );
}
