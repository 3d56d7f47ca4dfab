import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, FormTextField, Notice, ScanButton} from '../../../components';
import type {deviceFormSchema, SchemaForm} from '../claimForms';

export function OutsideDeviceCard({form}: {form: SchemaForm<typeof deviceFormSchema>}): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <Notice tone="warning" message={t('warranty.outside.notice')} />
      <Card>
        <FormTextField
          form={form}
          name="deviceName"
          nextName="deviceSerial"
          label={t('warranty.outside.deviceName')}
          hint={t('warranty.outside.deviceNameHint')}
        />
        <FormTextField
          isOptional
          form={form}
          name="deviceSerial"
          nextName="customerName"
          inputType="code"
          label={t('warranty.intake.serial')}
          trailing={
            <ScanButton
              label={t('common.camera.scan')}
              onScan={code =>
                form.setValue('deviceSerial', code, {shouldDirty: true, shouldValidate: true})
              }
            />
          }
        />
        <FormTextField
          form={form}
          name="customerName"
          nextName="customerPhone"
          label={t('warranty.outside.customerName')}
        />
        <FormTextField
          form={form}
          name="customerPhone"
          inputType="phone"
          autoComplete="off"
          label={t('warranty.outside.customerPhone')}
        />
      </Card>
    </>
  );
}
