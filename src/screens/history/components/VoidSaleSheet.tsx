import {zodResolver} from '@hookform/resolvers/zod';
import {getSaleNumber, listHeldAmounts, noteSchema} from '@torit/domain';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {
  AppText,
  FormSheet,
  FormTextField,
  Notice,
  QueryView,
  SubmitButton,
} from '../../../components';
import {useShowToast} from '../../../context/ToastContext';
import {useGetSaleDetailQuery, useVoidSaleMutation} from '../../../features/historyApi';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import type {SaleDetail} from '../../../services/saleHistory.service';

const voidFormSchema = z.object({reason: noteSchema});

function VoidEffects({detail}: {detail: SaleDetail}): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  return (
    <>
      {listHeldAmounts(detail.ledger).map(({method, amountMinor}) => (
        <Notice
          key={method}
          tone="warning"
          icon="cash-outline"
          message={t('history.void.refund', {
            amount: formatMoney(amountMinor),
            method: t(`labels.paymentMethod.${method}`),
          })}
        />
      ))}
      {detail.emiPlan && (
        <Notice
          tone="warning"
          icon="calendar-outline"
          message={t(`history.void.${detail.emiPlan.planType}Cancelled`)}
        />
      )}
      {detail.lines.some(line => line.hasConflict) && (
        <Notice tone="neutral" message={t('history.void.unitNotRestocked')} />
      )}
      <AppText size="small" color="textSecondary">
        {t('history.void.effect')}
      </AppText>
    </>
  );
}

export function VoidSaleSheet({saleId, onClose}: {saleId: string; onClose(): void}): ReactNode {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const query = useGetSaleDetailQuery(saleId);
  const [voidSale] = useVoidSaleMutation();
  const form = useForm({resolver: zodResolver(voidFormSchema), defaultValues: {reason: ''}});
  const voidAction = useAsyncAction(
    form.handleSubmit(async ({reason}) => {
      await voidSale({saleId, reason}).unwrap();
      showToast(t('history.void.done'));
      onClose();
    }),
  );

  return (
    <FormSheet
      title={t('history.void.title')}
      subtitle={query.data && getSaleNumber(query.data.sale)}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton action={voidAction} variant="danger" label={t('history.void.confirm')} />
      }>
      <QueryView query={query}>{detail => <VoidEffects detail={detail} />}</QueryView>
      <FormTextField
        form={form}
        name="reason"
        label={t('history.reason')}
        autoCapitalize="sentences"
      />
    </FormSheet>
  );
}
