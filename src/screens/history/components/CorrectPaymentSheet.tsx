import {
  normalizeCode,
  payoutTenderSchema,
  TENDER_METHODS,
  tenderSchema,
  type Operation,
  type Payment,
  type PaymentKey,
  type TenderMethod,
} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  validateTenderInput,
  type TenderInput,
  type TenderIssue,
} from '../../../checkout/tenderInput';
import {AppText, FormSheet, SubmitButton} from '../../../components';
import {MethodSelector} from '../../../components/payments/MethodSelector';
import {TenderFields} from '../../../components/payments/TenderFields';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useTenderValidation} from '../../../hooks/useTenderValidation';
import {useSaveCorrection} from '../useSaveCorrection';

type CorrectionTarget =
  | {saleId: string; paymentIndex: number; isVoided?: boolean}
  | {collectionId: string}
  | {payout: Payment};

export interface CorrectPaymentSheetProps {
  target: CorrectionTarget;
  /** Its method is a `TenderMethod`. */
  payment: Pick<Payment, 'method' | 'trxId' | 'amountMinor'>;
  onClose(): void;
}

/** A payout's transaction ID is optional and need not be unique. */
function validatePayoutInput(input: TenderInput): {
  tender: PaymentKey | null;
  issue: TenderIssue | null;
} {
  const validation = validateTenderInput(input, []);
  return validation.issue === 'missing_trx_id'
    ? {tender: {method: input.method, trxId: null}, issue: null}
    : validation;
}

function buildOperation(
  target: CorrectionTarget,
  previousTender: PaymentKey,
  tender: PaymentKey,
): Operation {
  if ('payout' in target) {
    return {
      operationType: 'sale.correctPayment',
      payload: {
        ...target,
        previousTender: payoutTenderSchema.parse(previousTender),
        tender: payoutTenderSchema.parse(tender),
      },
    };
  }
  const change = {
    previousTender: tenderSchema.parse(previousTender),
    tender: tenderSchema.parse(tender),
  };
  return 'collectionId' in target
    ? {operationType: 'collection.correct', payload: {id: target.collectionId, ...change}}
    : {operationType: 'sale.correctPayment', payload: {...target, ...change}};
}

export function CorrectPaymentSheet({
  target,
  payment,
  onClose,
}: CorrectPaymentSheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const saveCorrection = useSaveCorrection(onClose);
  const isPayout = 'payout' in target;
  const previousText = payment.trxId ?? '';
  const [method, setMethod] = useState<TenderMethod>(payoutTenderSchema.parse(payment).method);
  const [trxIdText, setTrxIdText] = useState(previousText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const input = {method, trxIdText};
  const paymentValidation = useTenderValidation(isPayout ? null : input, []);
  const {tender, issue} = paymentValidation ?? validatePayoutInput(input);
  const isChanged =
    method !== payment.method || (method !== 'cash' && normalizeCode(trxIdText) !== previousText);

  const saveAction = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (tender) {
      await saveCorrection(buildOperation(target, payment, tender));
    }
  });

  return (
    <FormSheet
      title={t(isPayout ? 'history.correct.payout' : 'history.correct.payment')}
      subtitle={formatMoney(Math.abs(payment.amountMinor))}
      hasUnsavedInput={trxIdText !== previousText}
      onClose={onClose}
      footer={
        <SubmitButton label={t('common.save')} isDisabled={!isChanged} action={saveAction} />
      }>
      <AppText>
        {t(isPayout ? 'history.correct.payoutHint' : 'history.correct.paymentHint')}
      </AppText>
      <MethodSelector<TenderMethod> methods={TENDER_METHODS} value={method} onChange={setMethod} />
      <TenderFields
        method={method}
        trxIdText={trxIdText}
        issue={isChanged ? issue : null}
        isSubmitted={isSubmitted}
        isQrShown={false}
        onChangeTrxIdText={setTrxIdText}
      />
    </FormSheet>
  );
}
