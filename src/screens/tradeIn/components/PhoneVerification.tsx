import type {PhoneVerificationMethod} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ConfirmSheet, Notice, OfflineNotice} from '../../../components';
import {useHasRole} from '../../../context/ShopProfileContext';
import {useShowToast} from '../../../context/ToastContext';
import {useRequestSellerCodeMutation} from '../../../features/tradeInApi';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useErrorMessages} from '../../../hooks/useErrorMessages';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsConnected} from '../../../hooks/useIsConnected';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {SellerCodeForm} from './SellerCodeForm';

interface PhoneVerificationProps {
  tradeInId: string;
  phone: string;
  isCodeSent: boolean;
  onCodeSent(): void;
  onVerified(method: PhoneVerificationMethod): void;
}

/** Offers an SMS code, and manual confirmation only offline or once an SMS has been tried. */
export function PhoneVerification({
  tradeInId,
  phone,
  isCodeSent,
  onCodeSent,
  onVerified,
}: PhoneVerificationProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const {language, formatPhone} = useFormatters();
  const {getErrorMessage} = useErrorMessages();
  const isConnected = useIsConnected();
  const isOwner = useHasRole('owner');
  const [requestSellerCode, {error: requestError, reset: clearRequestError}] =
    useRequestSellerCodeMutation();
  const [isConfirmingManually, setIsConfirmingManually] = useState(false);

  const codeRequest = useAsyncAction(async () => {
    await requestSellerCode({tradeInId, phone, language}).unwrap();
    onCodeSent();
    showToast(t('tradeIn.verification.codeSent'));
  });
  const canConfirmManually = !isConnected || isCodeSent || codeRequest.error !== null;
  const canSetUpSms = isOwner && requestError?.code === 'sms_not_configured';
  const setUpAction = {
    label: t('tradeIn.verification.setUpSms'),
    onPress(): void {
      clearRequestError();
      navigation.navigate('GatewayCredentials');
    },
  };

  return (
    <>
      <OfflineNotice message={t('tradeIn.verification.offline')} />
      {isConnected && (
        <>
          {isCodeSent && (
            <SellerCodeForm
              tradeInId={tradeInId}
              phone={phone}
              onVerified={() => onVerified('otp')}
            />
          )}
          {requestError && (
            <Notice
              tone="warning"
              message={getErrorMessage(requestError)}
              action={canSetUpSms ? setUpAction : undefined}
            />
          )}
          <Button
            variant={isCodeSent ? 'text' : 'secondary'}
            label={t(
              isCodeSent ? 'tradeIn.verification.resendCode' : 'tradeIn.verification.sendCode',
            )}
            isBusy={codeRequest.isPending}
            onPress={codeRequest.runAction}
          />
        </>
      )}
      {canConfirmManually && (
        <Button
          variant={isConnected && isCodeSent ? 'text' : 'secondary'}
          label={t('tradeIn.verification.confirmManually')}
          onPress={() => setIsConfirmingManually(true)}
        />
      )}
      {isConfirmingManually && (
        <ConfirmSheet
          title={t('tradeIn.verification.manualTitle')}
          message={t('tradeIn.verification.manualMessage', {phone: formatPhone(phone)})}
          confirmLabel={t('tradeIn.verification.manualConfirm')}
          onConfirm={() => onVerified('manual')}
          onCancel={() => setIsConfirmingManually(false)}
        />
      )}
    </>
  );
}
