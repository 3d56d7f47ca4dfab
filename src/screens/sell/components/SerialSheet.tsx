import {normalizeSerial, type StockUnit} from '@torit/domain';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, Keyboard, StyleSheet} from 'react-native';
import {
  getCategoryIcon,
  Notice,
  QueryView,
  ScannerModal,
  SearchBar,
  Sheet,
} from '../../../components';
import {SerialOption} from '../../../components/stock/SerialOption';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {useScannerField} from '../../../hooks/useScannerField';
import {joinDetails} from '../../../i18n/joinDetails';
import {filterUnitsBySerial} from '../../../services/stockUnit.service';
import {SPACING} from '../../../theme';
import {usePriceInput} from '../usePriceInput';
import {useUnitSelection} from '../useUnitSelection';
import {PriceRow} from './PriceRow';
import type {QuantitySheetProps} from './QuantitySheet';
import {SaveLinesButton} from './SaveLinesButton';
import {abbreviateSerial, SelectedSerials} from './SelectedSerials';

export function SerialSheet({
  hasKeyboardScanner,
  onSaved,
  onClose,
  ...target
}: QuantitySheetProps): ReactNode {
  const {product, stockCount, editedLine} = target;
  const {t} = useTranslation();
  const {formatProductName} = useFormatters();
  const {query, availableUnits, selectedLines, firstLine, isSelected, pinUnit, setSelected} =
    useUnitSelection(target);
  const [filterText, filterField] = useScannerField();
  const [isFilterFocused, setIsFilterFocused] = useState(false);
  const isTypingFilter = useIsKeyboardVisible() && isFilterFocused;
  const [isScanning, setIsScanning] = useState(false);
  const [unlistedSerial, setUnlistedSerial] = useState<string | null>(null);
  const listRef = useRef<FlatList<StockUnit>>(null);

  // The field prices the first selected unit and those that cost the same. Others keep their price.
  const unitPriceMinor = firstLine?.unitPriceMinor ?? product.priceMinor;
  const listPriceMinor = firstLine?.listPriceMinor ?? product.priceMinor;
  const priceInput = usePriceInput({sellUnit: 'piece', unitPriceMinor, listPriceMinor});
  const pricedLines = selectedLines.filter(line => line.unitPriceMinor === unitPriceMinor);
  const lines = selectedLines.map(line =>
    pricedLines.includes(line) ? {...line, unitPriceMinor: priceInput.priceMinor ?? 0} : line,
  );
  const hasMixedPrices = pricedLines.length < lines.length;
  const priceFieldLabel = hasMixedPrices
    ? t('sell.sheet.priceOf', {serials: pricedLines.map(abbreviateSerial).join(', ')})
    : t('sell.sheet.price');
  const priceLabel = priceInput.priceMinor === undefined ? t('sell.sheet.enterPrice') : undefined;
  const {warrantyMonths} = lines.length === 1 ? lines[0] : product;
  const warranty = warrantyMonths > 0 && t('common.warrantyMonths', {count: warrantyMonths});
  const noUnitsMessage = t(stockCount > 0 ? 'sell.stockCap.allInCart' : 'sell.receiveStockFirst');
  const unlistedNotice = unlistedSerial !== null && (
    <Notice tone="error" message={t('sell.sheet.serialNotListed', {serial: unlistedSerial})} />
  );

  function toggleUnit(unit: StockUnit): void {
    Keyboard.dismiss();
    // The price that was typed for this unit must not pass to the units that remain.
    if (hasMixedPrices && pricedLines.every(line => line.stockUnitId === unit.id)) {
      priceInput.resetText();
    }
    setSelected(unit, !isSelected(unit));
  }

  function selectSerial(code: string): void {
    const serial = normalizeSerial(code);
    const unit = availableUnits.find(candidate =>
      [candidate.serial, candidate.secondarySerial].includes(serial),
    );
    filterField.setText('');
    setUnlistedSerial(unit ? null : serial);
    if (unit) {
      setSelected(unit, true);
      pinUnit(unit);
      listRef.current?.scrollToOffset({offset: 0, animated: false});
      setIsScanning(false);
    }
  }

  function submitFilter(nativeText: string): void {
    const text = filterField.readSubmittedCode(nativeText);
    const matches = filterUnitsBySerial(availableUnits, text);
    const isFullSerial = matches.some(unit => unit.serial === normalizeSerial(text));
    if (text.trim() === '' || (matches.length > 1 && !isFullSerial)) {
      filterField.setText(text);
      Keyboard.dismiss();
    } else {
      selectSerial(matches.length === 1 ? matches[0].serial : text);
    }
  }

  return (
    <Sheet
      title={formatProductName(product)}
      subtitle={joinDetails(product.variant, warranty)}
      icon={getCategoryIcon(product.category)}
      isScrollable={false}
      onClose={onClose}
      footer={
        <SaveLinesButton
          lines={lines}
          isEditing={editedLine !== undefined}
          disabledLabel={lines.length === 0 ? t('sell.sheet.chooseSerial') : priceLabel}
          onSaved={onSaved}
        />
      }>
      <SearchBar
        autoFocus={hasKeyboardScanner}
        placeholder={t('sell.sheet.serialFilter')}
        value={filterText}
        submitBehavior="submit"
        onChangeText={nativeText => {
          filterField.handleChangeText(nativeText);
          setUnlistedSerial(null);
        }}
        onSubmitEditing={event => submitFilter(event.nativeEvent.text)}
        onFocus={() => setIsFilterFocused(true)}
        onBlur={() => setIsFilterFocused(false)}
        onScanPress={() => setIsScanning(true)}
      />
      {!isScanning && unlistedNotice}
      <FlatList
        ref={listRef}
        data={filterUnitsBySerial(availableUnits, filterText)}
        keyExtractor={unit => unit.id}
        renderItem={({item: unit}) => (
          <SerialOption
            unit={unit}
            role={editedLine ? 'radio' : 'checkbox'}
            isSelected={isSelected(unit)}
            onPress={() => toggleUnit(unit)}
          />
        )}
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <Notice
                tone="neutral"
                message={availableUnits.length > 0 ? t('sell.sheet.noSerialMatch') : noUnitsMessage}
              />
            )}
          </QueryView>
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      <SelectedSerials
        lines={lines}
        requestedCount={target.prefillQuantity ?? 1}
        showsPrices={hasMixedPrices}
      />
      {/* Above a small phone's keyboard there is room for the list or the price, not both. */}
      {!isTypingFilter && <PriceRow label={priceFieldLabel} priceInput={priceInput} />}
      {isScanning && (
        <ScannerModal onScan={selectSerial} onClose={() => setIsScanning(false)}>
          {unlistedNotice}
        </ScannerModal>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: {gap: SPACING.sm},
});
