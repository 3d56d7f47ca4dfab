import {zodResolver} from '@hookform/resolvers/zod';
import type {RmaClaim} from '@torit/domain';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {FormSheet, FormTextField, SubmitButton} from '../../../components';
import {useCommitOperationMutation} from '../../../features/operationApi';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {chargeInputSchema} from '../claimForms';

const formSchema = z.object({chargeMinor: chargeInputSchema});

interface ChargeSheetProps {
  claim: RmaClaim;
  title: string;
  submitLabel: string;
  onSaved(): Promise<void> | void;
  onClose(): void;
}

export function ChargeSheet({
  claim,
  title,
  submitLabel,
  onSaved,
  onClose,
}: ChargeSheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatMoneyInput} = useFormatters();
  const [commitOperation] = useCommitOperationMutation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      chargeMinor: claim.chargeMinor === null ? '' : formatMoneyInput(claim.chargeMinor),
    },
  });
  const submission = useAsyncAction(
    form.handleSubmit(async ({chargeMinor}) => {
      if (chargeMinor !== claim.chargeMinor) {
        const payload = {id: claim.id, chargeMinor};
        await commitOperation({operationType: 'rma.setCharge', payload}).unwrap();
      }
      await onSaved();
    }),
  );
  return (
    <FormSheet
      title={title}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton label={submitLabel} action={submission} />}>
      <FormTextField
        form={form}
        name="chargeMinor"
        inputType="money"
        label={t('warranty.charge.amount')}
        hint={t('warranty.charge.hint')}
      />
    </FormSheet>
  );
}
