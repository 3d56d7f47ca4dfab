import {zodResolver} from '@hookform/resolvers/zod';
import {newBusinessSchema, type Membership} from '@torit/domain';
import {useRef, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Card,
  DiscardGuard,
  Field,
  FormTextField,
  LanguageSwitch,
  Screen,
  SubmitButton,
} from '../../components';
import {usePlatform} from '../../context/PlatformContext';
import {usePreferences} from '../../context/PreferencesContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import type {AuthScreenProps} from '../../navigation/types';
import {createBusiness} from '../../session/signIn';
import {useEnterShop} from './useEnterShop';

const formSchema = newBusinessSchema.omit({language: true});

const DEFAULT_VALUES = {
  name: '',
  slug: '',
  ownerName: '',
  bin: '',
  tin: '',
  branchName: '',
  branchAddress: '',
};

export function CreateBusinessScreen({route}: AuthScreenProps<'CreateBusiness'>): ReactNode {
  const {token} = route.params;
  const {t} = useTranslation();
  const platform = usePlatform();
  const {language} = usePreferences();
  const enterShop = useEnterShop();
  const form = useForm({resolver: zodResolver(formSchema), defaultValues: DEFAULT_VALUES});
  // Kept so that a retry after a failed device registration does not create the business again.
  const membership = useRef<Membership | null>(null);

  const submission = useAsyncAction(
    form.handleSubmit(async values => {
      membership.current ??= await createBusiness(platform, token, {...values, language});
      await enterShop(token, membership.current);
    }),
  );
  const slugErrorMessage =
    submission.error?.code === 'slug_taken' ? t('errors.slug_taken') : undefined;

  return (
    <Screen
      title={t('auth.createTitle')}
      footer={<SubmitButton label={t('auth.createShop')} action={submission} />}>
      <Card title={t('auth.shopSection')}>
        <FormTextField form={form} name="name" nextName="slug" label={t('auth.businessName')} />
        <FormTextField
          form={form}
          name="slug"
          nextName="ownerName"
          inputType="literal"
          label={t('auth.slug')}
          hint={t('auth.slugHint')}
          errorMessage={slugErrorMessage}
        />
        <FormTextField
          form={form}
          name="ownerName"
          nextName="bin"
          inputType="personName"
          label={t('auth.ownerName')}
        />
        <Field label={t('auth.language')}>
          <LanguageSwitch />
        </Field>
      </Card>
      <Card title={t('auth.vatSection')}>
        <FormTextField
          form={form}
          name="bin"
          nextName="tin"
          inputType="digits"
          label={t('auth.bin')}
          hint={t('auth.binHint')}
        />
        <FormTextField
          form={form}
          name="tin"
          nextName="branchName"
          inputType="digits"
          label={t('auth.tin')}
          hint={t('auth.tinHint')}
        />
      </Card>
      <Card title={t('auth.branchSection')}>
        <FormTextField
          form={form}
          name="branchName"
          nextName="branchAddress"
          label={t('auth.branchName')}
        />
        <FormTextField
          form={form}
          name="branchAddress"
          inputType="address"
          label={t('auth.branchAddress')}
          hint={t('auth.branchAddressHint')}
        />
      </Card>
      <DiscardGuard hasUnsavedInput={form.formState.isDirty && !submission.isPending} />
    </Screen>
  );
}
