import {zodResolver} from '@hookform/resolvers/zod';
import {newBusinessSchema, NO_VAT_IDENTITY, type Membership} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {FormProvider, useForm, useWatch} from 'react-hook-form';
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
import {VatIdentityCard, vatIdentityInputSchema} from '../../components/VatIdentityCard';
import {usePlatform} from '../../context/PlatformContext';
import {usePreferences} from '../../context/PreferencesContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import type {AuthScreenProps} from '../../navigation/types';
import {createBusiness} from '../../session/signIn';
import {useEnterShop} from './useEnterShop';

const formSchema = newBusinessSchema
  .omit({language: true, bin: true, tin: true})
  .extend({vatIdentity: vatIdentityInputSchema});

const DEFAULT_VALUES = {
  name: '',
  slug: '',
  ownerName: '',
  vatIdentity: {isUnregistered: false, bin: '', tin: ''},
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
  const isUnregistered = useWatch({control: form.control, name: 'vatIdentity.isUnregistered'});
  // Set while the business exists but this device's registration has not succeeded.
  const [earlierMembership, setEarlierMembership] = useState<Membership>();

  const submission = useAsyncAction(
    form.handleSubmit(async ({vatIdentity, ...values}) => {
      const newBusiness = {...values, ...(vatIdentity ?? NO_VAT_IDENTITY), language};
      const membership = await createBusiness(platform, token, newBusiness, earlierMembership);
      setEarlierMembership(membership);
      await enterShop(token, membership);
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
          hint={t(earlierMembership ? 'auth.slugFixedHint' : 'auth.slugHint')}
          readOnly={earlierMembership !== undefined}
          submitErrorMessage={slugErrorMessage}
        />
        <FormTextField
          form={form}
          name="ownerName"
          nextName={isUnregistered ? 'branchName' : 'vatIdentity.bin'}
          inputType="personName"
          label={t('auth.ownerName')}
        />
        <Field label={t('auth.language')}>
          <LanguageSwitch />
        </Field>
      </Card>
      <FormProvider {...form}>
        <VatIdentityCard nextName="branchName" />
      </FormProvider>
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
