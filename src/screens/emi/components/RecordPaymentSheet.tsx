import {generateId, TENDER_METHODS, type Instalment, type TenderMethod} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, FormSheet, SubmitButton} from '../../../components';
import {useShopProfile} from '../../../context/ShopProfileContext';
import {useShowToast} from '../../../context/ToastContext';
import {useCommitOperationMutation} from '../../../features/operationApi';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {MethodSelector} from '../../../components/payments/MethodSelector';
import {TenderFields} from '../../../components/payments/TenderFields';
import {useTenderValidation} from '../../../hooks/useTenderValidation';

interface RecordPaymentSheetProps {
  instalment: Instalment;
  customerName: string | null;
  onClose(): void;
}

export function RecordPaymentSheet({
  instalment,
  customerName,
  onClose,
}: RecordPaymentSheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {branch} = useShopProfile();
  const showToast = useShowToast();
  const [commitOperation] = useCommitOperationMutation();
  const [method, setMethod] = useState<TenderMethod>('cash');
  const [trxIdText, setTrxIdText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const {tender, issue} = useTenderValidation({method, trxIdText});

  const saveAction = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (!tender) {
      return;
    }
    await commitOperation({
      operationType: 'instalment.collect',
      payload: {
        id: generateId(),
        instalmentId: instalment.id,
        branchId: branch.id,
        tender,
        amountMinor: instalment.amountMinor,
      },
    }).unwrap();
    showToast(t('emi.paymentRecorded'));
    onClose();
  });

  return (
    <FormSheet
      icon="calendar-outline"
      title={t('emi.instalment', {instalmentNumber: instalment.instalmentIndex + 1})}
      subtitle={customerName ?? undefined}
      hasUnsavedInput={method !== 'cash' && trxIdText !== ''}
      onClose={onClose}
      footer={
        <>
          <SubmitButton
            variant="confirm"
            label={t('emi.confirmPayment', {amount: formatMoney(instalment.amountMinor)})}
            action={saveAction}
          />
          {/* A double tap on Record payment presses the bottom button, and a payment cannot be undone. */}
          {method === 'cash' && (
            <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
          )}
        </>
      }>
      <MethodSelector<TenderMethod> methods={TENDER_METHODS} value={method} onChange={setMethod} />
      <TenderFields
        method={method}
        trxIdText={trxIdText}
        issue={issue}
        isSubmitted={isSubmitted}
        onChangeTrxIdText={setTrxIdText}
      />
    </FormSheet>
  );
}
