import {requiresSerialConfirmation} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card, FormTextField, Notice, ScanButton} from '../../../components';
import {useCheckTradeInSerialsQuery} from '../../../features/tradeInApi';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {SerialConfirmationSheet} from '../../../components/stock/SerialConfirmationSheet';
import type {StepForm} from '../intakeSchemas';
import {ModelCard} from './ModelCard';
import {StepFrame} from './StepFrame';

const SERIAL_FIELD_NAMES = ['serial', 'secondarySerial'] as const;

interface DeviceStepProps {
  form: StepForm<'device'>;
  onComplete(): void;
}

export function DeviceStep({form, onComplete}: DeviceStepProps): ReactNode {
  const {t} = useTranslation();
  const {formatModelName} = useFormatters();
  const [serial, secondarySerial] = useWatch({control: form.control, name: SERIAL_FIELD_NAMES});
  const {data: serialCheck, refetch} = useCheckTradeInSerialsQuery({serial, secondarySerial});
  const [serialsToConfirm, setSerialsToConfirm] = useState<string[]>([]);

  const submission = useAsyncAction(
    form.handleSubmit(async values => {
      // The check on screen can lag behind the last keystroke.
      const {conflicts} = await refetch().unwrap();
      const conflictingName = SERIAL_FIELD_NAMES.find(name => conflicts[name]);
      const unconfirmedSerials = [values.serial, values.secondarySerial ?? ''].filter(
        requiresSerialConfirmation,
      );
      if (conflictingName) {
        form.setFocus(conflictingName);
      } else if (unconfirmedSerials.length > 0) {
        setSerialsToConfirm(unconfirmedSerials);
      } else {
        onComplete();
      }
    }),
  );

  return (
    <StepFrame stepName="device" form={form} submission={submission}>
      <ModelCard form={form} />
      <Card>
        {SERIAL_FIELD_NAMES.map(name => {
          const label = t(`tradeIn.device.${name}`);
          const conflict = serialCheck?.conflicts[name];
          return (
            <FormTextField
              key={name}
              form={form}
              name={name}
              inputType="code"
              label={label}
              isOptional={name === 'secondarySerial'}
              hint={name === 'serial' ? t('tradeIn.device.serialHint') : undefined}
              errorMessage={conflict ? t(`tradeIn.device.conflicts.${conflict}`) : undefined}
              trailing={
                <ScanButton
                  label={t('tradeIn.device.scan', {label})}
                  onScan={code =>
                    form.setValue(name, code, {shouldDirty: true, shouldValidate: true})
                  }
                />
              }
            />
          );
        })}
        {serialCheck?.knownProduct && (
          <Notice
            tone="accent"
            message={t('tradeIn.device.knownUnit', {
              modelName: formatModelName(serialCheck.knownProduct),
            })}
          />
        )}
        {serialCheck?.openClaims.map(({id, fault, status}) => (
          <Notice
            key={id}
            tone="warning"
            icon="construct-outline"
            message={t('warranty.closedByTradeIn', {
              fault,
              status: t(`labels.claimStatus.${status}`),
            })}
          />
        ))}
      </Card>
      {serialsToConfirm.length > 0 && (
        <SerialConfirmationSheet
          serials={serialsToConfirm}
          onConfirm={onComplete}
          onCancel={() => setSerialsToConfirm([])}
        />
      )}
    </StepFrame>
  );
}
