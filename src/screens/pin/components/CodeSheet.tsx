import {zodResolver} from '@hookform/resolvers/zod';
import {codeVerificationSchema} from '@torit/domain';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText, Button, FormTextField, Sheet, SubmitButton} from '../../../components';
import {useAsyncAction} from '../../../hooks/useAsyncAction';

const formSchema = codeVerificationSchema.pick({code: true});

interface CodeSheetProps {
  email: string;
  onSubmit(code: string): Promise<void>;
  onResend(): void;
  onClose(): void;
}

export function CodeSheet({email, onSubmit, onResend, onClose}: CodeSheetProps): ReactNode {
  const {t} = useTranslation();
  const form = useForm({resolver: zodResolver(formSchema), defaultValues: {code: ''}});
  const submission = useAsyncAction(form.handleSubmit(({code}) => onSubmit(code)));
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
      <Button variant="text" label={t('auth.resendCode')} onPress={onResend} />
    </Sheet>
  );
}
