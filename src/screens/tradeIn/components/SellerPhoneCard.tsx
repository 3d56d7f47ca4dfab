import {parsePhone, type PhoneVerificationMethod} from '@torit/domain';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card, TextField} from '../../../components';
import {useErrorMessages} from '../../../hooks/useErrorMessages';
import type {StepForm} from '../intakeSchemas';
import {PhoneVerification} from './PhoneVerification';
import {VerificationBadge} from './VerificationBadge';

interface SellerPhoneCardProps {
  form: StepForm<'seller'>;
  tradeInId: string;
}

export function SellerPhoneCard({form, tradeInId}: SellerPhoneCardProps): ReactNode {
  const {t} = useTranslation();
  const {getValidationMessage} = useErrorMessages();
  const {field, fieldState} = useController({control: form.control, name: 'sellerPhone'});
  const verification = useController({control: form.control, name: 'phoneVerified'});
  const codeRecipient = useController({control: form.control, name: 'codeRecipient'}).field;
  const phone = parsePhone(field.value);
  const unverifiedMessage = verification.fieldState.error && t('tradeIn.verification.required');

  function changePhone(text: string): void {
    if (verification.field.value && parsePhone(text) !== phone) {
      verification.field.onChange(null);
    }
    field.onChange(text);
  }

  function recordVerification(method: PhoneVerificationMethod): void {
    // The number can be edited while the server is checking the code for `phone`.
    if (parsePhone(form.getValues('sellerPhone')) === phone) {
      verification.field.onChange(method);
    }
  }

  return (
    <Card>
      <TextField
        ref={field.ref}
        inputType="phone"
        // Autofill would offer the staff member's own number.
        autoComplete="off"
        label={t('tradeIn.seller.phone')}
        value={field.value}
        onChangeText={changePhone}
        errorMessage={getValidationMessage(fieldState.error) ?? unverifiedMessage}
      />
      {verification.field.value !== null && <VerificationBadge method={verification.field.value} />}
      {verification.field.value === null && phone !== null && (
        <PhoneVerification
          key={phone}
          tradeInId={tradeInId}
          phone={phone}
          isCodeSent={codeRecipient.value === phone}
          onCodeSent={() => codeRecipient.onChange(phone)}
          onVerified={recordVerification}
        />
      )}
    </Card>
  );
}
