import {zodResolver} from '@hookform/resolvers/zod';
import {getSaleNumber, listHeldAmounts, noteSchema, sumPaymentsByMethod} from '@torit/domain';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {
  AppText,
  Button,
  ErrorNotice,
  FormSheet,
  FormTextField,
  Notice,
  QueryView,
} from '../../../components';
import {useShowToast} from '../../../context/ToastContext';
import {
  switchToSaleCopy,
  useGetSaleDetailQuery,
  useVoidSaleMutation,
} from '../../../features/historyApi';
import {useAppDispatch} from '../../../hooks/useAppStore';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import type {SaleDetail} from '../../../services/saleHistory.service';
import {LineClaimNotices, OpenClaimNotices} from './OpenClaimNotices';

const voidFormSchema = z.object({reason: noteSchema});

function VoidEffects({detail}: {detail: SaleDetail}): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const creditMinor = sumPaymentsByMethod(detail.payments, 'credit');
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
      {creditMinor > 0 && (
        <Notice
          tone="warning"
          icon="repeat-outline"
          message={t('history.void.creditRestored', {amount: formatMoney(creditMinor)})}
        />
      )}
      {detail.emiPlan && (
        <Notice
          tone="warning"
          icon="calendar-outline"
          message={t(`history.void.${detail.emiPlan.planType}Cancelled`)}
        />
      )}
      <OpenClaimNotices units={detail.heldUnits} openClaims={detail.openClaims} />
      {detail.lines.map(line => (
        <LineClaimNotices
          key={line.id}
          line={line}
          refundedQty={line.qty}
          openClaims={detail.openClaims}
        />
      ))}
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
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const query = useGetSaleDetailQuery(saleId);
  const [voidSale] = useVoidSaleMutation();
  const form = useForm({resolver: zodResolver(voidFormSchema), defaultValues: {reason: ''}});
  const {error, isPending, runAction} = useAsyncAction(({isCopied}: {isCopied: boolean}) =>
    form.handleSubmit(async ({reason}) => {
      await voidSale({saleId, reason}).unwrap();
      showToast(t('history.void.done'));
      if (isCopied) {
        await dispatch(switchToSaleCopy(saleId));
        navigation.popTo('Tabs', {screen: 'Sell'});
        navigation.navigate('Cart');
      }
      onClose();
    })(),
  );

  return (
    <FormSheet
      title={t('history.void.title')}
      subtitle={query.data && getSaleNumber(query.data.sale)}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            variant="secondaryDanger"
            icon="cart-outline"
            label={t('history.void.confirmAndCopy')}
            isDisabled={isPending}
            onPress={() => runAction({isCopied: true})}
          />
          <Button
            variant="danger"
            label={t('history.void.confirm')}
            isBusy={isPending}
            onPress={() => runAction({isCopied: false})}
          />
        </>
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
