import {zodResolver} from '@hookform/resolvers/zod';
import {noteSchema} from '@torit/domain';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {FormSheet, FormTextField, Notice, SubmitButton} from '../../../components';
import {useShowToast} from '../../../context/ToastContext';
import {useCommitOperationMutation} from '../../../features/operationApi';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import type {CollectionSummary} from '../../../services/collection.service';

const reversalFormSchema = z.object({reason: noteSchema});

interface ReverseCollectionSheetProps {
  collection: CollectionSummary;
  onClose(): void;
}

export function ReverseCollectionSheet({
  collection,
  onClose,
}: ReverseCollectionSheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime, formatMoney} = useFormatters();
  const showToast = useShowToast();
  const [commitOperation] = useCommitOperationMutation();
  const form = useForm({resolver: zodResolver(reversalFormSchema), defaultValues: {reason: ''}});
  const reverseAction = useAsyncAction(
    form.handleSubmit(async ({reason}) => {
      await commitOperation({
        operationType: 'collection.reverse',
        payload: {id: collection.id, reason},
      }).unwrap();
      showToast(t('emi.reverse.done'));
      onClose();
    }),
  );

  return (
    <FormSheet
      title={t('emi.reverse.title', {amount: formatMoney(collection.totalMinor)})}
      subtitle={formatDateTime(collection.createdAt)}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton action={reverseAction} variant="danger" label={t('emi.reverse.confirm')} />
      }>
      <Notice tone="warning" message={t('emi.reverse.effect')} />
      <FormTextField
        form={form}
        name="reason"
        label={t('history.reason')}
        autoCapitalize="sentences"
      />
    </FormSheet>
  );
}
