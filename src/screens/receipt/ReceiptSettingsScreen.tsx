import {zodResolver} from '@hookform/resolvers/zod';
import {contactPhoneSchema, createOptionalInputSchema, receiptFooterSchema} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useForm, useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Card, Field, FormTextField} from '../../components';
import {usePreferences} from '../../context/PreferencesContext';
import {useShopProfile} from '../../context/ShopProfileContext';
import {useCommitOperationMutation} from '../../features/operationApi';
import {useGetPrinterSettingsQuery} from '../../features/printerApi';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {buildReceiptOutline} from '../../printing/documents/receiptOutline';
import {getShopDetails} from '../../printing/documents/slipBlocks';
import {DEFAULT_PRINTER_SETTINGS} from '../../printing/printerSettings';
import {SettingsForm} from '../settings/components/SettingsForm';
import {SlipPreview} from './components/SlipPreview';

/** Rendering a slip on each keystroke would slow typing. */
const PREVIEW_DELAY_MS = 300;

const formSchema = z.object({
  phone: createOptionalInputSchema(contactPhoneSchema),
  receiptFooter: createOptionalInputSchema(receiptFooterSchema),
});

/** The preview omits a value that cannot be saved. */
const previewSchema = z.object({
  phone: formSchema.shape.phone.catch(null),
  receiptFooter: formSchema.shape.receiptFooter.catch(null),
});

type ReceiptFields = z.output<typeof formSchema>;
type ReceiptForm = UseFormReturn<z.input<typeof formSchema>, unknown, ReceiptFields>;

function OutlinePreview({form}: {form: ReceiptForm}): ReactNode {
  const {business, branch} = useShopProfile();
  const {language} = usePreferences();
  const {data: {paperWidth} = DEFAULT_PRINTER_SETTINGS} = useGetPrinterSettingsQuery();
  const values = useDebouncedValue(useWatch({control: form.control}), PREVIEW_DELAY_MS);
  const {phone, receiptFooter} = previewSchema.parse(values);
  const shop = getShopDetails({...business, receiptFooter}, {...branch, phone});
  return (
    <SlipPreview
      slip={{blocks: buildReceiptOutline(shop, language), paperWidth}}
      isScrollable={false}
    />
  );
}

export function ReceiptSettingsScreen(): ReactNode {
  const {t} = useTranslation();
  const [commitOperation] = useCommitOperationMutation();
  // Fixed at mount, so that a save does not revert a field that a pull has changed since.
  const [{business, branch}] = useState(useShopProfile());
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {phone: branch.phone ?? '', receiptFooter: business.receiptFooter ?? ''},
  });

  async function saveFields({phone, receiptFooter}: ReceiptFields): Promise<void> {
    if (phone !== branch.phone) {
      const payload = {id: branch.id, changes: {phone}};
      await commitOperation({operationType: 'branch.update', payload}).unwrap();
    }
    if (receiptFooter !== business.receiptFooter) {
      const payload = {changes: {receiptFooter}};
      await commitOperation({operationType: 'business.update', payload}).unwrap();
    }
  }

  return (
    <SettingsForm title={t('receipt.settings.title')} form={form} onSave={saveFields}>
      <Card>
        <FormTextField
          form={form}
          name="phone"
          nextName="receiptFooter"
          inputType="phone"
          isOptional
          label={t('receipt.settings.phone')}
          hint={t('receipt.settings.phoneHint', {branch: branch.name})}
        />
        <FormTextField
          form={form}
          name="receiptFooter"
          inputType="note"
          isOptional
          label={t('receipt.settings.footer')}
          hint={t('receipt.settings.footerHint')}
        />
      </Card>
      <Field label={t('receipt.settings.preview')} hint={t('receipt.settings.previewHint')}>
        <OutlinePreview form={form} />
      </Field>
    </SettingsForm>
  );
}
