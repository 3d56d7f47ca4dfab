import {zodResolver} from '@hookform/resolvers/zod';
import {
  createMoneyInputSchema,
  generateId,
  noteSchema,
  positiveAmountSchema,
  type CashMovementType,
} from '@torit/domain';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {FormSheet, FormTextField, SubmitButton} from '../../../components';
import {useShopProfile} from '../../../context/ShopProfileContext';
import {useShowToast} from '../../../context/ToastContext';
import {useCommitOperationMutation} from '../../../features/operationApi';
import {useAsyncAction} from '../../../hooks/useAsyncAction';

const movementFormSchema = z.object({
  amountMinor: createMoneyInputSchema(positiveAmountSchema),
  note: noteSchema,
});

interface CashMovementSheetProps {
  paymentType: CashMovementType;
  onClose(): void;
}

export function CashMovementSheet({paymentType, onClose}: CashMovementSheetProps): ReactNode {
  const {t} = useTranslation();
  const {branch} = useShopProfile();
  const showToast = useShowToast();
  const [commitOperation] = useCommitOperationMutation();
  const form = useForm({
    resolver: zodResolver(movementFormSchema),
    defaultValues: {amountMinor: '', note: ''},
  });
  const saveAction = useAsyncAction(
    form.handleSubmit(async fields => {
      await commitOperation({
        operationType: 'drawer.moveCash',
        payload: {...fields, id: generateId(), branchId: branch.id, paymentType},
      }).unwrap();
      showToast(t('common.saved'));
      onClose();
    }),
  );

  return (
    <FormSheet
      title={t(`ledger.row.${paymentType}`)}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton action={saveAction} label={t('common.save')} />}>
      <FormTextField
        form={form}
        name="amountMinor"
        nextName="note"
        inputType="money"
        label={t('drawer.amount')}
      />
      <FormTextField
        form={form}
        name="note"
        autoCapitalize="sentences"
        label={t('drawer.note')}
        hint={t(`drawer.noteHint.${paymentType}`)}
      />
    </FormSheet>
  );
}
