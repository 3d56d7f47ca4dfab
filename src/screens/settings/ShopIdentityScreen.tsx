import {zodResolver} from '@hookform/resolvers/zod';
import {businessFieldsSchema, hasFieldChanges, pickChangedFields} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {Card, DetailRow, FormTextField, Notice} from '../../components';
import {useShopProfile} from '../../context/ShopProfileContext';
import {useCommitOperationMutation} from '../../features/operationApi';
import {useFormatters} from '../../hooks/useFormatters';
import {SettingsForm} from './components/SettingsForm';

const formSchema = businessFieldsSchema.omit({language: true});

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
      bin: formatBin(business.bin),
      tin: formatDigits(business.tin),
    },
  });

  async function saveIdentity(fields: z.output<typeof formSchema>): Promise<void> {
    const changes = pickChangedFields(business, fields);
    if (hasFieldChanges(changes)) {
      await commitOperation({operationType: 'business.update', payload: {changes}}).unwrap();
    }
  }

  return (
    <SettingsForm title={t('settings.identity.title')} form={form} onSave={saveIdentity}>
      <Card>
        <FormTextField form={form} name="name" nextName="bin" label={t('auth.businessName')} />
        <DetailRow label={t('auth.slug')} value={business.slug} />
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
          inputType="digits"
          label={t('auth.tin')}
          hint={t('auth.tinHint')}
        />
      </Card>
      <Notice tone="neutral" message={t('settings.identity.hint')} />
    </SettingsForm>
  );
}
