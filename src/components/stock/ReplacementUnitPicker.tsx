import {skipToken} from '@reduxjs/toolkit/query';
import type {SaleLine, StockUnit} from '@torit/domain';
import {Fragment, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Column, Notice, OptionCard, QueryView, ScannerModal, SearchBar} from '..';
import {useListInStockUnitsQuery} from '../../features/stockUnitApi';
import {useFormatters} from '../../hooks/useFormatters';
import {filterUnitsBySerial} from '../../services/stockUnit.service';

const MAX_LISTED_UNIT_COUNT = 8;

interface UnitSelection {
  selectedUnitId: string;
  onSelect(stockUnitId: string): void;
}

interface UnitOptionsProps extends UnitSelection {
  line: SaleLine;
  units: StockUnit[];
  searchText: string;
}

function UnitOptions({
  line,
  units,
  searchText,
  selectedUnitId,
  onSelect,
}: UnitOptionsProps): ReactNode {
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
        <Fragment key={unit.id}>
          <OptionCard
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
          {unit.id === selectedUnitId && <UsedUnitNotice line={line} unit={unit} />}
        </Fragment>
      ))}
      {matchingUnits.length > firstMatches.length && (
        <Notice tone="neutral" message={t('sync.conflict.moreUnits')} />
      )}
    </>
  );
}

/** Warns that the sale keeps its price although `unit` has another price and warranty. */
function UsedUnitNotice({line, unit}: {line: SaleLine; unit: StockUnit}): ReactNode {
  const {t} = useTranslation();
  const {formatPrice} = useFormatters();
  const price = formatPrice(line.unitPriceMinor);
  if (unit.source !== 'trade_in') {
    return (
      line.isUsed && (
        <Notice tone="warning" message={t('history.correct.newUnitWarning', {price})} />
      )
    );
  }
  const message = t('history.correct.usedUnitWarning', {
    price,
    usedPrice: formatPrice(unit.resalePriceMinor ?? line.listPriceMinor),
    warranty: t('common.monthCount', {count: unit.resaleWarrantyMonths ?? 0}),
  });
  return <Notice tone="warning" message={message} />;
}

interface ReplacementUnitPickerProps extends UnitSelection {
  line: SaleLine;
  branchId: string;
  /** The units chosen for other lines. */
  excludedUnitIds?: string[];
}

export function ReplacementUnitPicker({
  line,
  branchId,
  excludedUnitIds = [],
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
        {units => (
          <UnitOptions
            {...selection}
            line={line}
            units={units.filter(unit => !excludedUnitIds.includes(unit.id))}
            searchText={searchText}
          />
        )}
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
