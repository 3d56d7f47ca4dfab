import {zodResolver} from '@hookform/resolvers/zod';
import {sellerCodeVerificationSchema} from '@torit/domain';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField, SubmitButton} from '../../../components';
import {useVerifySellerCodeMutation} from '../../../features/tradeInApi';
import {useAsyncAction} from '../../../hooks/useAsyncAction';

const formSchema = sellerCodeVerificationSchema.pick({code: true});

interface SellerCodeFormProps {
  tradeInId: string;
  phone: string;
  onVerified(): void;
}

export function SellerCodeForm({tradeInId, phone, onVerified}: SellerCodeFormProps): ReactNode {
  const {t} = useTranslation();
  const [verifySellerCode] = useVerifySellerCodeMutation();
  const form = useForm({resolver: zodResolver(formSchema), defaultValues: {code: ''}});
  const submission = useAsyncAction(
    form.handleSubmit(async ({code}) => {
      await verifySellerCode({tradeInId, phone, code}).unwrap();
      onVerified();
    }),
  );
  return (
    <>
      <FormTextField
        form={form}
        name="code"
        inputType="digits"
        label={t('tradeIn.verification.code')}
        hint={t('tradeIn.verification.codeHint')}
        autoFocus
        onSubmitEditing={() => submission.runAction()}
      />
      <SubmitButton
        variant="secondary"
        label={t('tradeIn.verification.verify')}
        action={submission}
      />
    </>
  );
}
