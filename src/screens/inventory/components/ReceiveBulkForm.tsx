import {zodResolver} from '@hookform/resolvers/zod';
import type {Product, SellUnit} from '@torit/domain';
import {useMemo, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Card,
  DetailRow,
  DiscardGuard,
  FormTextField,
  Screen,
  SegmentedControl,
  SubmitButton,
} from '../../../components';
import {useShopProfile} from '../../../context/ShopProfileContext';
import {useShowToast} from '../../../context/ToastContext';
import {useCommitOperationMutation} from '../../../features/operationApi';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {formatCostInput} from '../../products/productForm';
import {calculateUnitCost, createBulkDeliverySchema} from '../deliveryForms';

export function ReceiveBulkForm({product}: {product: Product}): ReactNode {
  const {t} = useTranslation();
  const {language, formatModelName, formatMoney} = useFormatters();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const {branch} = useShopProfile();
  const [commitOperation] = useCommitOperationMutation();
  const schema = useMemo(() => createBulkDeliverySchema(product), [product]);
  const formatDefaultCost = (sellUnit: SellUnit): string =>
    formatCostInput(calculateUnitCost(product, sellUnit), language);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      sellUnit: product.sellUnit,
      quantity: '',
      supplier: '',
      unitCostMinor: formatDefaultCost(product.sellUnit),
    },
  });
  const input = form.watch();
  const preview = schema.safeParse(input).data;

  function selectSellUnit(sellUnit: SellUnit): void {
    // A cost that the user typed stays.
    if (input.unitCostMinor === formatDefaultCost(input.sellUnit)) {
      form.setValue('unitCostMinor', formatDefaultCost(sellUnit));
    }
    form.setValue('sellUnit', sellUnit);
  }

  const saveAction = useAsyncAction(
    form.handleSubmit(async delivery => {
      await commitOperation({
        operationType: 'stock.receiveBulk',
        payload: {...delivery, productId: product.id, branchId: branch.id},
      }).unwrap();
      showToast(t('inventory.receive.done', {receivedCount: delivery.pieceCount}));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }),
  );

  return (
    <Screen
      title={t('common.receiveStock')}
      subtitle={formatModelName(product)}
      footer={<SubmitButton action={saveAction} label={t('common.save')} />}>
      <Card>
        {product.packSize > 1 && (
          <SegmentedControl<SellUnit>
            label={t('inventory.receive.countedIn')}
            options={[
              {value: 'piece', label: t('labels.sellUnit.piece')},
              {value: 'pack', label: t('common.packOf', {packSize: product.packSize})},
            ]}
            value={input.sellUnit}
            onChange={selectSellUnit}
          />
        )}
        <FormTextField
          form={form}
          name="quantity"
          nextName="unitCostMinor"
          inputType="integer"
          label={t('common.quantity')}
        />
        <FormTextField
          isOptional
          form={form}
          name="unitCostMinor"
          nextName="supplier"
          inputType="money"
          label={t(`inventory.product.costPer.${input.sellUnit}`)}
        />
        <FormTextField isOptional form={form} name="supplier" label={t('inventory.supplier')} />
      </Card>
      {preview && (
        <Card>
          <DetailRow
            label={t('inventory.receive.addedStock')}
            value={t('common.pieceCount', {count: preview.pieceCount})}
          />
          <DetailRow
            label={t('inventory.receive.totalCost')}
            value={formatMoney(preview.totalCostMinor)}
          />
        </Card>
      )}
      <DiscardGuard hasUnsavedInput={form.formState.isDirty && !saveAction.isPending} />
    </Screen>
  );
}
