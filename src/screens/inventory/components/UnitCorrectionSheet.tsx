import {zodResolver} from '@hookform/resolvers/zod';
import {noteSchema, type StockUnit} from '@torit/domain';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {FormSheet, FormTextField, SubmitButton} from '../../../components';
import {useShowToast} from '../../../context/ToastContext';
import {useCommitOperationMutation} from '../../../features/operationApi';
import {useAsyncAction} from '../../../hooks/useAsyncAction';

export type UnitCorrection = 'writeOffUnit' | 'restockUnit';

const correctionSchema = z.object({reason: noteSchema});

interface UnitCorrectionSheetProps {
  unit: StockUnit;
  correction: UnitCorrection;
  onClose(): void;
}

export function UnitCorrectionSheet({
  unit,
  correction,
  onClose,
}: UnitCorrectionSheetProps): ReactNode {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const [commitOperation] = useCommitOperationMutation();
  const form = useForm({resolver: zodResolver(correctionSchema), defaultValues: {reason: ''}});
  const saveAction = useAsyncAction(
    form.handleSubmit(async ({reason}) => {
      await commitOperation({
        operationType: `stock.${correction}`,
        payload: {stockUnitId: unit.id, reason},
      }).unwrap();
      showToast(t('common.saved'));
      onClose();
    }),
  );

  return (
    <FormSheet
      title={t(`inventory.${correction}.title`)}
      subtitle={unit.serial}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          action={saveAction}
          variant={correction === 'writeOffUnit' ? 'danger' : 'primary'}
          label={t(`inventory.${correction}.confirm`)}
        />
      }>
      <FormTextField
        form={form}
        name="reason"
        autoCapitalize="sentences"
        label={t('inventory.reason')}
        hint={t(`inventory.${correction}.reasonHint`)}
      />
    </FormSheet>
  );
}
