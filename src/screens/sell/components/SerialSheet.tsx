import {normalizeSerial} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, Keyboard, StyleSheet} from 'react-native';
import {
  CATEGORY_ICONS,
  Notice,
  QueryView,
  ScannerModal,
  SearchBar,
  Sheet,
} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {joinDetails} from '../../../i18n/joinDetails';
import {filterUnitsBySerial} from '../../../services/stockUnit.service';
import {SPACING} from '../../../theme';
import {usePriceInput} from '../usePriceInput';
import {useUnitSelection} from '../useUnitSelection';
import {PriceRow} from './PriceRow';
import type {QuantitySheetProps} from './QuantitySheet';
import {SaveLinesButton} from './SaveLinesButton';
import {SerialOption} from '../../../components/stock/SerialOption';

export function SerialSheet({
  hasKeyboardScanner,
  onSaved,
  onClose,
  ...target
}: QuantitySheetProps): ReactNode {
  const {product, stockCount, editedLine} = target;
  const {t} = useTranslation();
  const {formatProductName} = useFormatters();
  const {query, availableUnits, selectedLines, isSelected, setSelected} = useUnitSelection(target);
  const [filterText, setFilterText] = useState('');
  const [isFilterFocused, setIsFilterFocused] = useState(false);
  const isTypingFilter = useIsKeyboardVisible() && isFilterFocused;
  const [isScanning, setIsScanning] = useState(false);
  const [unlistedSerial, setUnlistedSerial] = useState<string | null>(null);
  const priceInput = usePriceInput(selectedLines[0]?.unitPriceMinor ?? product.priceMinor);

  const hasMixedPrices = new Set(selectedLines.map(line => line.unitPriceMinor)).size > 1;
  const lines = hasMixedPrices
    ? selectedLines
    : selectedLines.map(line => ({...line, unitPriceMinor: priceInput.priceMinor ?? 0}));
  const isPriceMissing = !hasMixedPrices && priceInput.priceMinor === undefined;
  const priceLabel = isPriceMissing ? t('sell.sheet.enterPrice') : undefined;
  const quantity = target.prefillQuantity ?? 1;
  const {warrantyMonths} = lines.length === 1 ? lines[0] : product;
  const warranty = warrantyMonths > 0 && t('common.warrantyMonths', {count: warrantyMonths});
  const noUnitsMessage = t(stockCount > 0 ? 'sell.stockCap.allInCart' : 'sell.receiveStockFirst');
  const unlistedNotice = unlistedSerial !== null && (
    <Notice tone="error" message={t('sell.sheet.serialNotListed', {serial: unlistedSerial})} />
  );

  function changeFilter(text: string): void {
    setFilterText(text);
    setUnlistedSerial(null);
  }

  function selectSerial(code: string): void {
    const serial = normalizeSerial(code);
    const unit = availableUnits.find(candidate =>
      [candidate.serial, candidate.secondarySerial].includes(serial),
    );
    changeFilter('');
    if (unit) {
      setSelected(unit, true);
      setIsScanning(false);
    } else {
      setUnlistedSerial(serial);
    }
  }

  function submitFilter(text: string): void {
    const matches = filterUnitsBySerial(availableUnits, text);
    const isFullSerial = matches.some(unit => unit.serial === normalizeSerial(text));
    if (text.trim() === '' || (matches.length > 1 && !isFullSerial)) {
      Keyboard.dismiss();
    } else {
      selectSerial(matches.length === 1 ? matches[0].serial : text);
    }
  }

  return (
    <Sheet
      title={formatProductName(product)}
      subtitle={joinDetails(product.variant, warranty)}
      icon={CATEGORY_ICONS[product.category]}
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
        onChangeText={changeFilter}
        onSubmitEditing={event => submitFilter(event.nativeEvent.text)}
        onFocus={() => setIsFilterFocused(true)}
        onBlur={() => setIsFilterFocused(false)}
        onScanPress={() => setIsScanning(true)}
      />
      {!isScanning && unlistedNotice}
      {quantity > 1 && !isTypingFilter && (
        <Notice tone="accent" message={t('sell.sheet.chooseSerials', {quantity})} />
      )}
      <FlatList
        data={filterUnitsBySerial(availableUnits, filterText)}
        keyExtractor={unit => unit.id}
        renderItem={({item: unit}) => (
          <SerialOption
            unit={unit}
            role={editedLine ? 'radio' : 'checkbox'}
            isSelected={isSelected(unit)}
            onPress={() => {
              Keyboard.dismiss();
              setSelected(unit, !isSelected(unit));
            }}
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
      {hasMixedPrices && <Notice tone="neutral" message={t('sell.sheet.mixedPrices')} />}
      {/* Above a small phone's keyboard there is room for the list or the price, not both. */}
      {!hasMixedPrices && !isTypingFilter && <PriceRow priceInput={priceInput} />}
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
