import {generateId, isTenderMethod, LIMITS, TENDER_METHODS, type TenderMethod} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {PartialPayment} from '../../../cart/cart';
import {
  AMOUNT_EXCEEDS_REMAINDER,
  CASH_BELOW_AMOUNT,
  createPartialAmountsSchema,
  MAX_PARTIAL_PAYMENT_COUNT,
} from '../../../checkout/partialAmounts';
import {Button, DetailRow, FormSheet, Notice, TextField} from '../../../components';
import {useErrorMessages} from '../../../hooks/useErrorMessages';
import {useFormatters} from '../../../hooks/useFormatters';
import type {CheckoutState} from '../useCheckoutState';
import {useTenderValidation} from '../../../hooks/useTenderValidation';
import {MethodSelector} from '../../../components/payments/MethodSelector';
import {TenderFields} from '../../../components/payments/TenderFields';

interface PartialPaymentSheetProps {
  /** The sheet starts from the method and the transaction IDs entered in Checkout. */
  state: CheckoutState;
  onAdd(payment: PartialPayment): void;
  onClose(): void;
}

interface PartialPaymentValues {
  method: TenderMethod;
  amount: string;
  cashReceived: string;
}

/** Takes one part of a split payment or of an EMI down payment. */
export function PartialPaymentSheet({
  state: {
    cart,
    input,
    totals: {remainderMinor},
  },
  onAdd,
  onClose,
}: PartialPaymentSheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {getValidationMessage} = useErrorMessages();
  const [values, setValues] = useState<PartialPaymentValues>({
    method: isTenderMethod(input.method) ? input.method : 'cash',
    amount: '',
    cashReceived: '',
  });
  const [trxIdTextByMethod, setTrxIdTextByMethod] = useState(input.trxIdTextByMethod);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const trxIdText = trxIdTextByMethod[values.method] ?? '';
  const isCash = values.method === 'cash';
  const {tender, issue: tenderIssue} = useTenderValidation(
    {method: values.method, trxIdText},
    cart.partialPayments,
  );
  const amounts = createPartialAmountsSchema(remainderMinor).safeParse({
    amount: values.amount,
    cashReceived: isCash ? values.cashReceived : '',
  });
  const isAtLimit = cart.partialPayments.length >= MAX_PARTIAL_PAYMENT_COUNT;
  const hasInput = values.amount !== '' || trxIdTextByMethod !== input.trxIdTextByMethod;
  const remainder = formatMoney(remainderMinor);

  function getErrorMessage(fieldName: 'amount' | 'cashReceived'): string | undefined {
    const issue = amounts.error?.issues.find(({path}) => path[0] === fieldName);
    if (issue?.message === AMOUNT_EXCEEDS_REMAINDER) {
      return t('checkout.split.exceedsRemainder', {amount: remainder});
    }
    if (!isSubmitted) {
      return undefined;
    }
    return issue?.message === CASH_BELOW_AMOUNT
      ? t('checkout.split.cashBelowAmount')
      : getValidationMessage(issue);
  }

  function submitPayment(): void {
    setIsSubmitted(true);
    if (tender && amounts.success) {
      onAdd({id: generateId(), tender, ...amounts.data});
    }
  }

  return (
    <FormSheet
      title={t(input.method === 'emi' ? 'checkout.emi.downPayment' : 'checkout.split.title')}
      subtitle={t('checkout.split.remainderOf', {amount: remainder})}
      hasUnsavedInput={hasInput}
      onClose={onClose}
      footer={
        <>
          {isAtLimit && (
            <Notice tone="warning" message={t('checkout.split.limitReached', LIMITS)} />
          )}
          {/* On a small phone the field and its error can be scrolled out of view. */}
          {isSubmitted && tenderIssue && (
            <Notice tone="warning" message={t(`checkout.blockers.${tenderIssue}`)} />
          )}
          <Button label={t('checkout.split.add')} isDisabled={isAtLimit} onPress={submitPayment} />
        </>
      }>
      <MethodSelector
        methods={TENDER_METHODS}
        value={values.method}
        onChange={method => setValues({...values, method})}
      />
      <TextField
        inputType="money"
        label={t('checkout.split.amount')}
        errorMessage={getErrorMessage('amount')}
        value={values.amount}
        onChangeText={amount => setValues({...values, amount})}
      />
      {isCash && (
        <TextField
          isOptional
          inputType="money"
          label={t('checkout.cashReceived')}
          errorMessage={getErrorMessage('cashReceived')}
          value={values.cashReceived}
          onChangeText={cashReceived => setValues({...values, cashReceived})}
        />
      )}
      {amounts.success && amounts.data.changeMinor > 0 && (
        <DetailRow label={t('checkout.change')} value={formatMoney(amounts.data.changeMinor)} />
      )}
      <TenderFields
        method={values.method}
        trxIdText={trxIdText}
        issue={tenderIssue}
        isSubmitted={isSubmitted}
        onChangeTrxIdText={text =>
          setTrxIdTextByMethod({...trxIdTextByMethod, [values.method]: text})
        }
      />
    </FormSheet>
  );
}
