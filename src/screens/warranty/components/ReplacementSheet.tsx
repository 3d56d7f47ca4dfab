import type {StockUnit} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  ErrorNotice,
  Notice,
  QueryView,
  Sheet,
} from '../../../components';
import {useShopProfile} from '../../../context/ShopProfileContext';
import {useListInStockUnitsQuery} from '../../../features/stockUnitApi';
import type {ClaimRecord} from '../../../services/rmaClaim.service';
import {filterUnitsBySerial} from '../../../services/stockUnit.service';
import {SPACING} from '../../../theme';
import {ScanSearchBar} from '../../../components/stock/ScanSearchBar';
import {SerialOption} from '../../../components/stock/SerialOption';
import {useExpiryWarning} from '../useExpiryWarning';

interface ReplacementSheetProps {
  record: ClaimRecord;
  productId: string;
  isBusy: boolean;
  error: unknown;
  onConfirm(replacement: StockUnit): void;
  onClose(): void;
}

/** Picks one of the branch's in-stock units of the claimed product. */
export function ReplacementSheet({
  record,
  productId,
  isBusy,
  error,
  onConfirm,
  onClose,
}: ReplacementSheetProps): ReactNode {
  const {t} = useTranslation();
  const {branch} = useShopProfile();
  const query = useListInStockUnitsQuery({productId, branchId: branch.id});
  const [searchText, setSearchText] = useState('');
  const [selectedUnitId, setSelectedUnitId] = useState<string>();
  const matchingUnits = filterUnitsBySerial(query.data ?? [], searchText);
  const selectedUnit = matchingUnits.find(unit => unit.id === selectedUnitId);
  const expiryWarning = useExpiryWarning(record, selectedUnit?.resalePriceMinor);
  const [isConfirmingExpiry, setIsConfirmingExpiry] = useState(false);

  function selectByCode(code: string): void {
    const units = filterUnitsBySerial(query.data ?? [], code);
    setSearchText(code);
    setSelectedUnitId(units.length === 1 ? units[0].id : undefined);
  }

  function confirmReplacement(): void {
    setIsConfirmingExpiry(false);
    if (selectedUnit) {
      onConfirm(selectedUnit);
    }
  }

  const unitList = (
    <>
      <ScanSearchBar
        placeholder={t('warranty.replacement.search')}
        value={searchText}
        onChangeText={setSearchText}
        onSubmit={selectByCode}
      />
      <FlatList
        data={matchingUnits}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.listContent}
        ListEmptyComponent={<Notice tone="warning" message={t('warranty.replacement.noMatch')} />}
        renderItem={({item: unit}) => (
          <SerialOption
            role="radio"
            unit={unit}
            isSelected={unit === selectedUnit}
            onPress={() => setSelectedUnitId(unit.id)}
          />
        )}
      />
    </>
  );
  const emptyState = (
    <EmptyState
      icon="cube-outline"
      title={t('common.outOfStock')}
      message={t('warranty.replacement.emptyMessage')}
    />
  );

  return (
    <Sheet
      isScrollable={false}
      title={t('warranty.replacement.title')}
      subtitle={t('warranty.replacement.subtitle')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('warranty.replacement.confirm')}
            isDisabled={!selectedUnit}
            isBusy={isBusy}
            onPress={expiryWarning ? () => setIsConfirmingExpiry(true) : confirmReplacement}
          />
        </>
      }>
      <QueryView query={query}>{units => (units.length > 0 ? unitList : emptyState)}</QueryView>
      {isConfirmingExpiry && expiryWarning && (
        <ConfirmSheet
          isDestructive
          title={t('warranty.expiry.title')}
          message={expiryWarning}
          confirmLabel={t('warranty.expiry.confirm')}
          onConfirm={confirmReplacement}
          onCancel={() => setIsConfirmingExpiry(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  listContent: {gap: SPACING.sm},
});
