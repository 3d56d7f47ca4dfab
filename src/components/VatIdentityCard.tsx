import {binInputSchema, tinSchema} from '@torit/domain';
import type {ReactNode} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Card} from './Card';
import {FormTextField} from './FormTextField';
import {SwitchRow} from './SwitchRow';

/** Gives null for an unregistered shop, whatever its hidden fields hold. */
export const vatIdentityInputSchema = z
  .object({isUnregistered: z.boolean(), bin: z.string(), tin: z.string()})
  .transform(({isUnregistered, bin, tin}) => (isUnregistered ? null : {bin, tin}))
  .pipe(z.object({bin: binInputSchema, tin: tinSchema}).nullable());

interface VatIdentityCardProps {
  /** The field that follows the TIN. */
  nextName?: string;
}

/** Edits `vatIdentity` of the enclosing `FormProvider`, a field of `vatIdentityInputSchema`. */
export function VatIdentityCard({nextName}: VatIdentityCardProps): ReactNode {
  const {t} = useTranslation();
  const form = useFormContext();
  const {value: isUnregistered, onChange} = useController({
    name: 'vatIdentity.isUnregistered',
  }).field;
  return (
    <Card title={t('auth.vatSection')}>
      <SwitchRow
        label={t('auth.unregistered')}
        hint={isUnregistered ? t('auth.unregisteredHint') : undefined}
        value={isUnregistered}
        onChange={onChange}
      />
      {!isUnregistered && (
        <>
          <FormTextField
            form={form}
            name="vatIdentity.bin"
            nextName="vatIdentity.tin"
            inputType="digits"
            label={t('auth.bin')}
            hint={t('auth.binHint')}
          />
          <FormTextField
            form={form}
            name="vatIdentity.tin"
            nextName={nextName}
            inputType="digits"
            label={t('auth.tin')}
            hint={t('auth.tinHint')}
          />
        </>
      )}
    </Card>
  );
}
