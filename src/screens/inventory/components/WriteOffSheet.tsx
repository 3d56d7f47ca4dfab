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

const formSchema = z.object({reason: noteSchema});

interface WriteOffSheetProps {
  unit: StockUnit;
  onClose(): void;
}

export function WriteOffSheet({unit, onClose}: WriteOffSheetProps): ReactNode {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const [commitOperation] = useCommitOperationMutation();
  const form = useForm({resolver: zodResolver(formSchema), defaultValues: {reason: ''}});
  const saveAction = useAsyncAction(
    form.handleSubmit(async ({reason}) => {
      await commitOperation({
        operationType: 'stock.writeOffUnit',
        payload: {stockUnitId: unit.id, serial: unit.serial, reason},
      }).unwrap();
      showToast(t('common.saved'));
      onClose();
    }),
  );

  return (
    <FormSheet
      title={t('inventory.writeOffUnit.title')}
      subtitle={unit.serial}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          action={saveAction}
          variant="danger"
          label={t('inventory.writeOffUnit.confirm')}
        />
      }>
      <FormTextField
        form={form}
        name="reason"
        autoCapitalize="sentences"
        label={t('inventory.reason')}
        hint={t('inventory.writeOffUnit.reasonHint')}
      />
    </FormSheet>
  );
}
