import {zodResolver} from '@hookform/resolvers/zod';
import {
  businessFieldsSchema,
  hasFieldChanges,
  isVatRegistered,
  pickChangedFields,
  type Business,
} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {FormProvider, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {Card, DetailRow, FormTextField, Notice} from '../../components';
import {VatIdentityCard, vatIdentityInputSchema} from '../../components/VatIdentityCard';
import {useShopProfile} from '../../context/ShopProfileContext';
import {useCommitOperationMutation} from '../../features/operationApi';
import {useFormatters} from '../../hooks/useFormatters';
import {SettingsForm} from './components/SettingsForm';

const formSchema = businessFieldsSchema
  .pick({name: true})
  .extend({vatIdentity: vatIdentityInputSchema});

export function ShopIdentityScreen(): ReactNode {
  const {t} = useTranslation();
  const {formatBin, formatDigits} = useFormatters();
  const [commitOperation] = useCommitOperationMutation();
  // Fixed at mount, so that a save does not revert a field that a pull has changed since.
  const [business] = useState(useShopProfile().business);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: business.name,
      vatIdentity: {
        isUnregistered: !isVatRegistered(business),
        bin: business.bin ? formatBin(business.bin) : '',
        tin: formatDigits(business.tin ?? ''),
      },
    },
  });
  const isUnregistered = useWatch({control: form.control, name: 'vatIdentity.isUnregistered'});

  async function saveIdentity({name, vatIdentity}: z.output<typeof formSchema>): Promise<void> {
    // An unregistered shop can have a TIN, so that is kept.
    const changes = pickChangedFields<Partial<Business>>(business, {
      name,
      ...(vatIdentity ?? {bin: null}),
    });
    if (hasFieldChanges(changes)) {
      await commitOperation({operationType: 'business.update', payload: {changes}}).unwrap();
    }
  }

  return (
    <SettingsForm title={t('settings.identity.title')} form={form} onSave={saveIdentity}>
      <Card>
        <FormTextField
          form={form}
          name="name"
          nextName={isUnregistered ? undefined : 'vatIdentity.bin'}
          label={t('auth.businessName')}
        />
        <DetailRow label={t('auth.slug')} value={business.slug} />
      </Card>
      <FormProvider {...form}>
        <VatIdentityCard />
      </FormProvider>
      {!isUnregistered && !isVatRegistered(business) && (
        <Notice tone="accent" message={t('settings.identity.registrationHint')} />
      )}
      <Notice tone="neutral" message={t('settings.identity.hint')} />
    </SettingsForm>
  );
}
