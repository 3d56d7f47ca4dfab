import {zodResolver} from '@hookform/resolvers/zod';
import {createNumberInputSchema, ratePctSchema} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {FormSheet, FormTextField, ListRow, SubmitButton, SwitchRow} from '../../../components';
import {useShopProfile} from '../../../context/ShopProfileContext';
import {useShowToast} from '../../../context/ToastContext';
import {useCommitOperationMutation} from '../../../features/operationApi';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';

const formSchema = z.object({
  reductionLimitPct: createNumberInputSchema(ratePctSchema),
  requiresReductionApproval: z.boolean(),
});

function ReductionLimitSheet({onClose}: {onClose(): void}): ReactNode {
  const {t} = useTranslation();
  const {formatDigits} = useFormatters();
  const {business} = useShopProfile();
  const showToast = useShowToast();
  const [commitOperation] = useCommitOperationMutation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      reductionLimitPct: formatDigits(business.reductionLimitPct),
      requiresReductionApproval: business.requiresReductionApproval,
    },
  });
  const saveAction = useAsyncAction(
    form.handleSubmit(async changes => {
      await commitOperation({operationType: 'business.update', payload: {changes}}).unwrap();
      showToast(t('common.saved'));
      onClose();
    }),
  );

  return (
    <FormSheet
      title={t('settings.reductionLimit.title')}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton action={saveAction} label={t('common.save')} />}>
      <FormTextField
        form={form}
        name="reductionLimitPct"
        inputType="decimal"
        label={t('settings.reductionLimit.label')}
        hint={t('settings.reductionLimit.hint')}
      />
      <Controller
        control={form.control}
        name="requiresReductionApproval"
        render={({field}) => (
          <SwitchRow
            label={t('pin.approval.requireForReductions')}
            hint={t('pin.approval.requireForReductionsHint')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </FormSheet>
  );
}

export function ReductionLimitRow(): ReactNode {
  const {t} = useTranslation();
  const rate = useFormatters().formatPercent(useShopProfile().business.reductionLimitPct);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="pricetag-outline"
        title={t('settings.reductionLimit.title')}
        subtitle={t('settings.reductionLimit.summary', {rate})}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ReductionLimitSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
