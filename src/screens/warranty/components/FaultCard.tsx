import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card, FormTextField} from '../../../components';
import {FormPhotoField} from '../../../components/photos';
import type {faultFormSchema, SchemaForm} from '../claimForms';

interface FaultCardProps {
  form: SchemaForm<typeof faultFormSchema>;
  isPaidRepair: boolean;
}

export function FaultCard({form, isPaidRepair}: FaultCardProps): ReactNode {
  const {t} = useTranslation();
  // A charge that was typed for other goods is still saved, so it stays visible.
  const hasCharge = useWatch({control: form.control, name: 'chargeMinor'}) !== '';
  return (
    <Card>
      <FormTextField
        form={form}
        name="fault"
        inputType="note"
        label={t('warranty.fault')}
        hint={t('warranty.intake.faultHint')}
      />
      {(isPaidRepair || hasCharge) && (
        <FormTextField
          isOptional
          form={form}
          name="chargeMinor"
          inputType="money"
          label={t('warranty.charge.title')}
          hint={t('warranty.charge.intakeHint')}
        />
      )}
      <FormPhotoField form={form} name="photos" label={t('photos.title')} isOptional />
    </Card>
  );
}
