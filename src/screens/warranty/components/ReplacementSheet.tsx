import {getDhakaDate, normalizeSerial} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {
  AppText,
  Badge,
  Button,
  EmptyState,
  ErrorNotice,
  Notice,
  OptionCard,
  QueryView,
  Row,
  Sheet,
} from '../../../components';
import {useShopProfile} from '../../../context/ShopProfileContext';
import {useListInStockUnitsQuery} from '../../../features/stockUnitApi';
import {useFormatters} from '../../../hooks/useFormatters';
import {SPACING} from '../../../theme';
import {SerialSearchBar} from '../../service/components/SerialSearchBar';

interface ReplacementSheetProps {
  productId: string;
  isBusy: boolean;
  error: unknown;
  onConfirm(replacementUnitId: string): void;
  onClose(): void;
}

/** Picks one of the branch's in-stock units of the claimed product. */
export function ReplacementSheet({
  productId,
  isBusy,
  error,
  onConfirm,
  onClose,
}: ReplacementSheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {branch} = useShopProfile();
  const query = useListInStockUnitsQuery({productId, branchId: branch.id});
  const [searchText, setSearchText] = useState('');
  const [selectedUnitId, setSelectedUnitId] = useState<string>();
  const substring = normalizeSerial(searchText);
  const matchingUnits = (query.data ?? []).filter(
    unit => unit.serial.includes(substring) || unit.secondarySerial?.includes(substring),
  );
  const selectedUnit = matchingUnits.find(unit => unit.id === selectedUnitId);

  const unitList = (
    <>
      <SerialSearchBar
        placeholder={t('warranty.replacement.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlatList
        data={matchingUnits}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.listContent}
        ListEmptyComponent={<Notice tone="warning" message={t('warranty.replacement.noMatch')} />}
        renderItem={({item: unit}) => (
          <OptionCard
            role="radio"
            label={unit.serial}
            isSelected={unit === selectedUnit}
            onPress={() => setSelectedUnitId(unit.id)}>
            <AppText isBold>{unit.serial}</AppText>
            <Row gap="sm" isWrapping>
              <AppText size="small" color="textSecondary">
                {t('warranty.replacement.receivedOn', {
                  date: formatDate(getDhakaDate(unit.receivedAt)),
                })}
              </AppText>
              {unit.source === 'trade_in' && <Badge tone="warning" label={t('labels.used')} />}
            </Row>
          </OptionCard>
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
            onPress={() => selectedUnit && onConfirm(selectedUnit.id)}
          />
        </>
      }>
      <QueryView query={query}>{units => (units.length > 0 ? unitList : emptyState)}</QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  listContent: {gap: SPACING.sm},
});
