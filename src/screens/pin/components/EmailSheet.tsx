import {zodResolver} from '@hookform/resolvers/zod';
import {codeRequestSchema} from '@torit/domain';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormSheet, FormTextField, OfflineNotice, SubmitButton} from '../../../components';
import {useAsyncAction} from '../../../hooks/useAsyncAction';

const formSchema = codeRequestSchema.pick({email: true});

interface EmailSheetProps {
  initialEmail: string;
  onSubmit(email: string): Promise<void>;
  onClose(): void;
}

export function EmailSheet({initialEmail, onSubmit, onClose}: EmailSheetProps): ReactNode {
  const {t} = useTranslation();
  const form = useForm({resolver: zodResolver(formSchema), defaultValues: {email: initialEmail}});
  const submission = useAsyncAction(form.handleSubmit(({email}) => onSubmit(email)));
  return (
    <FormSheet
      title={t('pin.emailTitle')}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton label={t('auth.sendCode')} action={submission} />}>
      <OfflineNotice message={t('common.needsConnection')} />
      <FormTextField
        form={form}
        name="email"
        inputType="email"
        label={t('auth.email')}
        returnKeyType="send"
        onSubmitEditing={() => submission.runAction()}
      />
    </FormSheet>
  );
}
