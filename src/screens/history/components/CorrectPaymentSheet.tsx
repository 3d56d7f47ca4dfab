import {
  normalizeCode,
  TENDER_METHODS,
  tenderSchema,
  type Payment,
  type TenderMethod,
} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, FormSheet, SubmitButton} from '../../../components';
import {MethodSelector} from '../../../components/payments/MethodSelector';
import {TenderFields} from '../../../components/payments/TenderFields';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useTenderValidation} from '../../../hooks/useTenderValidation';
import {useSaveCorrection} from '../useSaveCorrection';

export interface CorrectPaymentSheetProps {
  target: {saleId: string; paymentIndex: number} | {collectionId: string};
  /** Its method is a `TenderMethod`. */
  payment: Pick<Payment, 'method' | 'trxId' | 'amountMinor'>;
  onClose(): void;
}

export function CorrectPaymentSheet({
  target,
  payment,
  onClose,
}: CorrectPaymentSheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const saveCorrection = useSaveCorrection(onClose);
  const previousTender = tenderSchema.parse(payment);
  const previousText = payment.trxId ?? '';
  const [method, setMethod] = useState<TenderMethod>(previousTender.method);
  const [trxIdText, setTrxIdText] = useState(previousText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const {tender, issue} = useTenderValidation({method, trxIdText});
  const isChanged =
    method !== payment.method || (method !== 'cash' && normalizeCode(trxIdText) !== previousText);

  const saveAction = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (tender) {
      const change = {previousTender, tender};
      await saveCorrection(
        'collectionId' in target
          ? {operationType: 'collection.correct', payload: {id: target.collectionId, ...change}}
          : {operationType: 'sale.correctPayment', payload: {...target, ...change}},
      );
    }
  });

  return (
    <FormSheet
      title={t('history.correct.payment')}
      subtitle={formatMoney(payment.amountMinor)}
      hasUnsavedInput={trxIdText !== previousText}
      onClose={onClose}
      footer={
        <SubmitButton label={t('common.save')} isDisabled={!isChanged} action={saveAction} />
      }>
      <AppText>{t('history.correct.paymentHint')}</AppText>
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
