import {qrPayloadSchema, type WalletMethod} from '@torit/domain';
import type {ReactNode} from 'react';
import {useController, useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card, FormTextField, ScanButton, SwitchRow} from '../../../components';
import {WalletQrImage} from '../../../components/payments/WalletQr';
import type {BranchFields, BranchFormValues} from '../branchForm';

const FIELD_NAMES = {walletA: 'walletQrPayload', walletB: 'walletBQrPayload'} as const;

interface WalletQrCardProps {
  form: UseFormReturn<BranchFormValues, unknown, BranchFields>;
  method: WalletMethod;
}

function QrField({form, method}: WalletQrCardProps): ReactNode {
  const {t} = useTranslation();
  const name = FIELD_NAMES[method];
  const wallet = t(`labels.paymentMethod.${method}`);
  const parsedPayload = qrPayloadSchema.safeParse(useWatch({control: form.control, name}));

  return (
    <>
      <FormTextField
        isOptional
        form={form}
        name={name}
        inputType="literal"
        label={t('settings.branches.qr', {wallet})}
        hint={t(`settings.branches.qrHints.${method}`)}
        trailing={
          <ScanButton
            scanMode="qr"
            label={t('settings.branches.scanQr', {wallet})}
            onScan={code => form.setValue(name, code, {shouldDirty: true, shouldValidate: true})}
          />
        }
      />
      {parsedPayload.success && <WalletQrImage method={method} payload={parsedPayload.data} />}
    </>
  );
}

/** A scanned or pasted QR payload, with the image that Checkout will show. */
export function WalletQrCard({form, method}: WalletQrCardProps): ReactNode {
  const {t} = useTranslation();
  const {control} = form;
  const {field: isQrShared} = useController({control, name: 'isQrShared'});
  const [walletAText, walletBText] = useWatch({
    control,
    name: [FIELD_NAMES.walletA, FIELD_NAMES.walletB],
  });
  const usesSharedQr = method === 'walletB' && isQrShared.value;
  const canShareQr = method === 'walletB' && walletAText !== '' && walletBText === '';
  return (
    <Card>
      {!usesSharedQr && <QrField form={form} method={method} />}
      {(usesSharedQr || canShareQr) && (
        <SwitchRow
          label={t('settings.branches.sharedQr')}
          hint={t('settings.branches.sharedQrHint')}
          value={isQrShared.value}
          onChange={isQrShared.onChange}
        />
      )}
    </Card>
  );
}
