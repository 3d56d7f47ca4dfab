import {zodResolver} from '@hookform/resolvers/zod';
import {codeVerificationSchema} from '@torit/domain';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText, FormTextField, Sheet, SubmitButton} from '../../../components';
import {useShowToast} from '../../../context/ToastContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';

const formSchema = codeVerificationSchema.pick({code: true});

interface CodeSheetProps {
  email: string;
  onSubmit(code: string): Promise<void>;
  onResend(): Promise<void>;
  onClose(): void;
}

export function CodeSheet({email, onSubmit, onResend, onClose}: CodeSheetProps): ReactNode {
  const {t} = useTranslation();
  const form = useForm({resolver: zodResolver(formSchema), defaultValues: {code: ''}});
  const submission = useAsyncAction(form.handleSubmit(({code}) => onSubmit(code)));
  const showToast = useShowToast();
  const codeRequest = useAsyncAction(async () => {
    await onResend();
    showToast(t('auth.codeResent'));
  });
  return (
    <Sheet
      title={t('auth.verifyTitle')}
      onClose={onClose}
      footer={<SubmitButton label={t('auth.signIn')} action={submission} />}>
      <AppText color="textSecondary">{t('auth.codeSent', {email})}</AppText>
      <FormTextField
        form={form}
        name="code"
        inputType="oneTimeCode"
        label={t('auth.code')}
        onSubmitEditing={() => submission.runAction()}
      />
      <SubmitButton variant="text" label={t('auth.resendCode')} action={codeRequest} />
    </Sheet>
  );
}
