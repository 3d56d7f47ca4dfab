import {zodResolver} from '@hookform/resolvers/zod';
import {
  createNumberInputSchema,
  emiTenureFieldsSchema,
  parseNumber,
  type EmiTenure,
} from '@torit/domain';
import type {ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {DestructiveButton, FormSheet, FormTextField, SubmitButton} from '../../../components';
import {useShowToast} from '../../../context/ToastContext';
import {useCommitOperationMutation} from '../../../features/operationApi';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';

const formSchema = z.object({
  months: createNumberInputSchema(emiTenureFieldsSchema.shape.months),
  markupPct: createNumberInputSchema(emiTenureFieldsSchema.shape.markupPct),
});

interface TenureSheetProps {
  /** Null for a new tenure. The months identify a tenure, so an edit changes only its markup. */
  tenure: EmiTenure | null;
  existingTenures: EmiTenure[];
  onClose(): void;
}

export function TenureSheet({tenure, existingTenures, onClose}: TenureSheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatDigits} = useFormatters();
  const showToast = useShowToast();
  const [commitOperation] = useCommitOperationMutation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      months: formatDigits(tenure?.months ?? ''),
      markupPct: formatDigits(tenure?.markupPct ?? 0),
    },
  });
  const typedMonths = parseNumber(useWatch({control: form.control, name: 'months'}));
  const isReplacement = existingTenures.some(({months}) => months === typedMonths);

  const saveAction = useAsyncAction(
    form.handleSubmit(async payload => {
      await commitOperation({operationType: 'emiTenure.save', payload}).unwrap();
      showToast(t('common.saved'));
      onClose();
    }),
  );

  async function archiveTenure(id: string): Promise<void> {
    await commitOperation({operationType: 'emiTenure.archive', payload: {id}}).unwrap();
    onClose();
  }

  return (
    <FormSheet
      title={tenure ? t('common.monthCount', {count: tenure.months}) : t('settings.tenures.add')}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton action={saveAction} label={t('common.save')} />}>
      {!tenure && (
        <FormTextField
          form={form}
          name="months"
          nextName="markupPct"
          inputType="digits"
          label={t('settings.tenures.months')}
          hint={isReplacement ? t('settings.tenures.replacementHint') : undefined}
        />
      )}
      <FormTextField
        form={form}
        name="markupPct"
        inputType="decimal"
        label={t('settings.tenures.markup')}
        hint={t('settings.tenures.markupHint')}
      />
      {tenure && (
        <DestructiveButton
          label={t('common.remove')}
          confirmTitle={t('settings.tenures.removeTitle')}
          confirmMessage={t('settings.tenures.existingPlansHint')}
          confirmLabel={t('settings.confirmRemoval')}
          onConfirm={() => archiveTenure(tenure.id)}
        />
      )}
    </FormSheet>
  );
}
