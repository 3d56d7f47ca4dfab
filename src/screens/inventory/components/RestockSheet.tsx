import {zodResolver} from '@hookform/resolvers/zod';
import {noteSchema} from '@torit/domain';
import type {ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {
  ConfirmSheet,
  FormSheet,
  FormTextField,
  Notice,
  SubmitButton,
  SwitchRow,
} from '../../../components';
import {useShowToast} from '../../../context/ToastContext';
import {useCommitOperationMutation} from '../../../features/operationApi';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useResalePriceConfirmation} from '../../../hooks/useResalePriceConfirmation';
import type {UnitDetail} from '../../../services/unitDetail.service';
import {unitFormSchema} from '../unitForm';

/** The hidden resale fields of a new unit keep their text and are not validated. */
const formSchema = z.discriminatedUnion('isUsed', [
  z.object({
    isUsed: z.literal(true),
    reason: noteSchema,
    resaleTerms: unitFormSchema.pick({resalePriceMinor: true, resaleWarrantyMonths: true}),
  }),
  z.object({isUsed: z.literal(false), reason: noteSchema}),
]);

interface RestockSheetProps {
  detail: UnitDetail;
  onClose(): void;
}

export function RestockSheet({detail: {unit, events}, onClose}: RestockSheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatDigits, formatMoneyInput} = useFormatters();
  const showToast = useShowToast();
  const [commitOperation] = useCommitOperationMutation();
  const [priceConfirmation, confirmPrice] = useResalePriceConfirmation();
  // Any other faulty return may be an unopened box that was marked by mistake.
  const isKnownUsed =
    unit.source === 'trade_in' || events.some(({eventType}) => eventType === 'claim_opened');
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      isUsed: isKnownUsed || unit.status === 'returned',
      reason: '',
      resaleTerms: {
        resalePriceMinor:
          unit.resalePriceMinor === null ? '' : formatMoneyInput(unit.resalePriceMinor),
        resaleWarrantyMonths: formatDigits(unit.resaleWarrantyMonths ?? 0),
      },
    },
  });
  const {field: usedField} = useController({control: form.control, name: 'isUsed'});
  const saveAction = useAsyncAction(
    form.handleSubmit(async values => {
      const resaleTerms = values.isUsed ? values.resaleTerms : undefined;
      if (resaleTerms && !(await confirmPrice({...resaleTerms, costMinor: unit.costMinor}))) {
        return;
      }
      await commitOperation({
        operationType: 'stock.restockUnit',
        payload: {stockUnitId: unit.id, serial: unit.serial, reason: values.reason, resaleTerms},
      }).unwrap();
      showToast(t('common.saved'));
      onClose();
    }),
  );

  return (
    <FormSheet
      title={t('inventory.restockUnit.title')}
      subtitle={unit.serial}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton action={saveAction} label={t('inventory.restockUnit.confirm')} />}>
      <FormTextField
        form={form}
        name="reason"
        autoCapitalize="sentences"
        label={t('inventory.reason')}
        hint={t('inventory.restockUnit.reasonHint')}
      />
      {isKnownUsed ? (
        <Notice tone="accent" message={t('inventory.restockUnit.knownUsed')} />
      ) : (
        <SwitchRow
          label={t('inventory.restockUnit.sellAsUsed')}
          value={usedField.value}
          onChange={usedField.onChange}
        />
      )}
      {usedField.value && (
        <>
          <FormTextField
            form={form}
            name="resaleTerms.resalePriceMinor"
            nextName="resaleTerms.resaleWarrantyMonths"
            inputType="money"
            label={t('tradeIn.price.resalePrice')}
            hint={t('tradeIn.price.resalePriceHint')}
          />
          <FormTextField
            selectTextOnFocus
            form={form}
            name="resaleTerms.resaleWarrantyMonths"
            inputType="integer"
            label={t('tradeIn.price.warrantyMonths')}
            hint={t('tradeIn.price.warrantyMonthsHint')}
          />
        </>
      )}
      {priceConfirmation && <ConfirmSheet {...priceConfirmation} />}
    </FormSheet>
  );
}
