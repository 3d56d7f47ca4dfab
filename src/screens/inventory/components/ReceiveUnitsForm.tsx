import {zodResolver} from '@hookform/resolvers/zod';
import type {Product} from '@torit/domain';
import {useRef, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {
  Card,
  DiscardGuard,
  FormTextField,
  IconButton,
  ListCard,
  Screen,
  SubmitButton,
} from '../../../components';
import {useShopProfile} from '../../../context/ShopProfileContext';
import {useShowToast} from '../../../context/ToastContext';
import {useCommitOperationMutation} from '../../../features/operationApi';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {SPACING} from '../../../theme';
import {formatCostInput} from '../../products/productForm';
import {deliverySchema} from '../deliveryForms';
import {removeUnit, type UnitSerials} from '../serialList';
import {useSerialEntry} from '../useSerialEntry';
import {SerialEntryCard} from './SerialEntryCard';

function ListedUnitCard({unit, onRemove}: {unit: UnitSerials; onRemove(): void}): ReactNode {
  const {t} = useTranslation();
  const {serial, secondarySerial} = unit;
  return (
    <ListCard
      icon="checkmark"
      iconTone="success"
      title={serial}
      subtitle={secondarySerial && `${t('inventory.secondarySerial')}: ${secondarySerial}`}
      trailing={
        <IconButton
          icon="trash-outline"
          label={t('inventory.receive.remove', {serial})}
          onPress={onRemove}
        />
      }
    />
  );
}

export function ReceiveUnitsForm({product}: {product: Product}): ReactNode {
  const {t} = useTranslation();
  const {language, formatModelName} = useFormatters();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const {branch} = useShopProfile();
  const [commitOperation] = useCommitOperationMutation();
  const entry = useSerialEntry(product);
  const flatListRef = useRef<FlatList<UnitSerials>>(null);
  const form = useForm({
    resolver: zodResolver(deliverySchema),
    defaultValues: {supplier: '', unitCostMinor: formatCostInput(product.costMinor, language)},
  });
  const {isDirty, isSubmitted} = form.formState;
  const unitCount = entry.list.units.length;
  const hasSerials = unitCount > 0 || entry.text.trim() !== '';
  const isSerialMissing = isSubmitted && !hasSerials && entry.list.refusals.length === 0;

  const saveAction = useAsyncAction(
    form.handleSubmit(async delivery => {
      const list = await entry.submitText(entry.text);
      if (list === null || list.units.length === 0) {
        // The reason is shown beside the serial field.
        flatListRef.current?.scrollToOffset({offset: 0});
        return;
      }
      await commitOperation({
        operationType: 'stock.receiveUnits',
        payload: {...delivery, units: list.units, productId: product.id, branchId: branch.id},
      }).unwrap();
      showToast(t('inventory.receive.done', {receivedCount: list.units.length}));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }),
  );

  return (
    <Screen
      isScrollable={false}
      title={t('common.receiveStock')}
      subtitle={formatModelName(product)}
      footer={
        <SubmitButton
          action={saveAction}
          label={unitCount > 0 ? t('inventory.receive.save', {count: unitCount}) : t('common.save')}
        />
      }>
      <FlatList
        ref={flatListRef}
        data={entry.list.units}
        keyExtractor={unit => unit.serial}
        renderItem={({item}) => (
          <ListedUnitCard
            unit={item}
            onRemove={() => entry.updateList(list => removeUnit(list, item.serial))}
          />
        )}
        ListHeaderComponent={
          <SerialEntryCard
            entry={entry}
            errorMessage={isSerialMissing ? t('inventory.receive.noSerials') : undefined}
          />
        }
        ListFooterComponent={
          <Card>
            <FormTextField
              isOptional
              form={form}
              name="unitCostMinor"
              nextName="supplier"
              inputType="money"
              label={t('inventory.receive.unitCost')}
            />
            <FormTextField isOptional form={form} name="supplier" label={t('inventory.supplier')} />
          </Card>
        }
        // On Android, a focused field that is clipped by the opening keyboard would lose focus.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <DiscardGuard hasUnsavedInput={(hasSerials || isDirty) && !saveAction.isPending} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.xs},
});
