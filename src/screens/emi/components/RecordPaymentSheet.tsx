import {
  generateId,
  LIMITS,
  parseMoney,
  sumBy,
  TENDER_METHODS,
  type TenderMethod,
} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormSheet, SubmitButton, TextField} from '../../../components';
import {useShopProfile} from '../../../context/ShopProfileContext';
import {useShowToast} from '../../../context/ToastContext';
import {useCommitOperationMutation} from '../../../features/operationApi';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {MethodSelector} from '../../../components/payments/MethodSelector';
import {TenderFields} from '../../../components/payments/TenderFields';
import {useTenderValidation} from '../../../hooks/useTenderValidation';
import type {EmiPlanSummary} from '../../../services/emiPlan.service';

interface RecordPaymentSheetProps {
  /** At least one open plan of one customer, oldest first. */
  plans: EmiPlanSummary[];
  onClose(): void;
}

export function RecordPaymentSheet({plans, onClose}: RecordPaymentSheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatMoney, formatMoneyInput} = useFormatters();
  const {branch} = useShopProfile();
  const showToast = useShowToast();
  const [commitOperation] = useCommitOperationMutation();
  const [method, setMethod] = useState<TenderMethod>('cash');
  const [trxIdTexts, setTrxIdTexts] = useState<Partial<Record<TenderMethod, string>>>({});
  const trxIdText = trxIdTexts[method] ?? '';
  const [isSubmitted, setIsSubmitted] = useState(false);
  const {tender, issue} = useTenderValidation({method, trxIdText});
  const [suggestedText] = useState(formatMoneyInput(sumBy(plans, plan => plan.nextAmountMinor)));
  const [amountText, setAmountText] = useState(suggestedText);
  const amountMinor = parseMoney(amountText) ?? 0;
  const payablePlans = plans.slice(0, LIMITS.collectionPlanCount);
  const balanceMinor = sumBy(payablePlans, plan => plan.balanceMinor);

  function getAmountError(): string | undefined {
    if (amountMinor > balanceMinor) {
      return t('emi.amountTooLarge', {amount: formatMoney(balanceMinor)});
    }
    return isSubmitted && amountMinor === 0 ? t('validation.invalid_amount') : undefined;
  }

  const saveAction = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (!tender || amountMinor === 0 || amountMinor > balanceMinor) {
      return;
    }
    await commitOperation({
      operationType: 'collection.create',
      payload: {
        id: generateId(),
        emiPlanIds: payablePlans.map(plan => plan.id),
        branchId: branch.id,
        tender,
        amountMinor,
      },
    }).unwrap();
    showToast(t('emi.paymentRecorded'));
    onClose();
  });

  return (
    <FormSheet
      icon="cash-outline"
      title={t('emi.recordPayment')}
      subtitle={plans[0].customerName ?? undefined}
      hasUnsavedInput={amountText !== suggestedText || (method !== 'cash' && trxIdText !== '')}
      onClose={onClose}
      footer={
        <SubmitButton
          variant="confirm"
          label={t('emi.confirmPayment', {amount: formatMoney(amountMinor)})}
          action={saveAction}
        />
      }>
      <TextField
        inputType="money"
        selectTextOnFocus
        label={t('emi.amount')}
        hint={t('emi.balanceHint', {amount: formatMoney(balanceMinor)})}
        errorMessage={getAmountError()}
        value={amountText}
        onChangeText={setAmountText}
      />
      <MethodSelector<TenderMethod> methods={TENDER_METHODS} value={method} onChange={setMethod} />
      <TenderFields
        method={method}
        trxIdText={trxIdText}
        issue={issue}
        isSubmitted={isSubmitted}
        onChangeTrxIdText={text => setTrxIdTexts({...trxIdTexts, [method]: text})}
      />
    </FormSheet>
  );
}
