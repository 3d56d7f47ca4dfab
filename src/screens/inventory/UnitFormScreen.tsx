import {zodResolver} from '@hookform/resolvers/zod';
import {
  hasFieldChanges,
  normalizeSerial,
  requiresSerialConfirmation,
  type StockUnit,
} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  ConfirmSheet,
  DiscardGuard,
  ErrorNotice,
  FormTextField,
  QueryScreen,
  ScanButton,
  Screen,
} from '../../components';
import {SerialConfirmationSheet} from '../../components/stock/SerialConfirmationSheet';
import {useShowToast} from '../../context/ToastContext';
import {useGetUnitDetailQuery} from '../../features/inventoryApi';
import {useCommitOperationMutation} from '../../features/operationApi';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useFormatters} from '../../hooks/useFormatters';
import {useResalePriceConfirmation} from '../../hooks/useResalePriceConfirmation';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import type {RootScreenProps} from '../../navigation/types';
import {UnitProductField} from './components/UnitProductField';
import {convertToUnitInput, pickUnitChanges, unitFormSchema, type UnitChanges} from './unitForm';

const SERIAL_FIELD_NAMES = ['serial', 'secondarySerial'] as const;

function UnitForm({initialUnit}: {initialUnit: StockUnit}): ReactNode {
  const {t} = useTranslation();
  const {language} = useFormatters();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const [commitOperation] = useCommitOperationMutation();
  const [serialConfirmation, confirmSerials] = useConfirmation<{serials: string[]}>();
  const [priceConfirmation, confirmPrice] = useResalePriceConfirmation();
  // Comparing with a later version would send back the old values of fields that a pull changed.
  const [unit] = useState(initialUnit);
  const form = useForm({
    resolver: zodResolver(unitFormSchema),
    defaultValues: convertToUnitInput(unit, language),
  });
  const {field: productField} = useController({control: form.control, name: 'productId'});

  async function confirmChanges(changes: UnitChanges): Promise<boolean> {
    const serials = SERIAL_FIELD_NAMES.flatMap(name => changes[name] ?? []).filter(
      requiresSerialConfirmation,
    );
    if (serials.length > 0 && !(await confirmSerials({serials}))) {
      return false;
    }
    const {costMinor = unit.costMinor, resalePriceMinor} = changes;
    return resalePriceMinor === undefined || confirmPrice({resalePriceMinor, costMinor});
  }

  const {error, isPending, runAction} = useAsyncAction(
    form.handleSubmit(async values => {
      const changes = pickUnitChanges(unit, values);
      if (!(await confirmChanges(changes))) {
        return;
      }
      if (hasFieldChanges(changes)) {
        await commitOperation({
          operationType: 'stock.correctUnit',
          payload: {stockUnitId: unit.id, previousUnit: unit, changes},
        }).unwrap();
        showToast(t('common.saved'));
      }
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }),
  );
  const takenSerial = error?.code === 'serial_already_exists' ? error.detail : null;

  return (
    <Screen
      title={t('inventory.correctUnit.title')}
      footer={
        <>
          {!takenSerial && <ErrorNotice error={error} />}
          <Button label={t('common.save')} isBusy={isPending} onPress={runAction} />
        </>
      }>
      <UnitProductField productId={productField.value} onChange={productField.onChange} />
      <Card>
        {SERIAL_FIELD_NAMES.map(name => (
          <FormTextField
            key={name}
            isOptional={name === 'secondarySerial'}
            form={form}
            name={name}
            inputType="code"
            label={t(`inventory.${name}`)}
            errorMessage={
              takenSerial === normalizeSerial(form.watch(name))
                ? t('errors.serial_already_exists')
                : undefined
            }
            trailing={
              <ScanButton
                label={`${t('common.camera.scan')}: ${t(`inventory.${name}`)}`}
                onScan={code => form.setValue(name, code, {shouldDirty: true})}
              />
            }
          />
        ))}
        <FormTextField
          isOptional
          form={form}
          name="costMinor"
          inputType="money"
          label={t('inventory.product.cost')}
        />
        {unit.source === 'trade_in' && (
          <>
            <FormTextField
              form={form}
              name="resalePriceMinor"
              nextName="resaleWarrantyMonths"
              inputType="money"
              label={t('inventory.product.price')}
            />
            <FormTextField
              form={form}
              name="resaleWarrantyMonths"
              inputType="integer"
              label={t('inventory.form.warrantyMonths')}
            />
          </>
        )}
      </Card>
      {serialConfirmation && <SerialConfirmationSheet {...serialConfirmation} />}
      {priceConfirmation && <ConfirmSheet {...priceConfirmation} />}
      <DiscardGuard hasUnsavedInput={form.formState.isDirty && !isPending} />
    </Screen>
  );
}

export function UnitFormScreen({route}: RootScreenProps<'UnitForm'>): ReactNode {
  const {t} = useTranslation();
  const query = useGetUnitDetailQuery(route.params.stockUnitId);
  return (
    <QueryScreen query={query} title={t('inventory.correctUnit.title')}>
      {({unit}) => <UnitForm initialUnit={unit} />}
    </QueryScreen>
  );
}
