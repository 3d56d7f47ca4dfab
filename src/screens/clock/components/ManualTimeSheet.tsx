import {zodResolver} from '@hookform/resolvers/zod';
import {getDhakaDate} from '@torit/domain';
import {useEffect, type ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Button,
  Column,
  FormSheet,
  FormTextField,
  Notice,
  Row,
  SegmentedControl,
} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import type {ClockAnswer} from '../../../sync/clockState';
import {DAY_PERIODS, findTimeRangeError, MAX_OFFLINE_DAYS, timeFormSchema} from '../timeForm';

const FIELD_ROWS = [
  ['day', 'month', 'year'],
  ['hour', 'minute'],
] as const;
const FIELD_NAMES = FIELD_ROWS.flat();

interface ManualTimeSheetProps {
  deviceTime: Date;
  lastServerTime: Date;
  estimatedTime: Date | null;
  onAnswer(answer: ClockAnswer): void;
  onClose(): void;
}

export function ManualTimeSheet({
  deviceTime,
  lastServerTime,
  estimatedTime,
  onAnswer,
  onClose,
}: ManualTimeSheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime, formatDigits} = useFormatters();
  const [year, month, day] = getDhakaDate(estimatedTime ?? lastServerTime)
    .split('-')
    .map(text => formatDigits(Number(text)));
  const form = useForm({
    resolver: zodResolver(timeFormSchema),
    // The last sync can be days ago, and a prefilled day would be accepted unread.
    defaultValues: {year, month, day: estimatedTime ? day : '', hour: '', minute: ''},
  });
  const {field: periodField} = useController({control: form.control, name: 'period'});
  const {errors, isDirty} = form.formState;
  const errorMessage = errors.period ? t('clock.choosePeriod') : errors.root?.message;

  useEffect(() => form.watch(() => form.clearErrors('root')).unsubscribe, [form]);

  const submitTime = form.handleSubmit(time => {
    const rangeError = findTimeRangeError(time, lastServerTime.getTime());
    if (rangeError) {
      const lastSync = formatDateTime(lastServerTime.toISOString());
      form.setError('root', {
        message: t(`clock.${rangeError}`, {lastSync, dayCount: MAX_OFFLINE_DAYS}),
      });
    } else {
      onAnswer({source: 'manual', time});
    }
  });

  return (
    <FormSheet
      title={t('clock.manualTitle')}
      subtitle={t('clock.deviceShows', {time: formatDateTime(deviceTime.toISOString())})}
      icon="time-outline"
      hasUnsavedInput={isDirty}
      onClose={onClose}
      footer={
        <>
          {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
          <Button label={t('clock.useManualTime')} onPress={submitTime} />
        </>
      }>
      <AppText color="textSecondary">{t('clock.manualMessage')}</AppText>
      {FIELD_ROWS.map(fieldNames => (
        <Row key={fieldNames[0]} gap="sm" style={styles.fieldRow}>
          {fieldNames.map(name => (
            <Column key={name} isFlexible>
              <FormTextField
                form={form}
                name={name}
                nextName={FIELD_NAMES[FIELD_NAMES.indexOf(name) + 1]}
                inputType="digits"
                selectTextOnFocus
                maxLength={name === 'year' ? 4 : 2}
                label={t(`clock.fields.${name}`)}
              />
            </Column>
          ))}
        </Row>
      ))}
      <SegmentedControl
        label={t('clock.fields.period')}
        options={DAY_PERIODS.map(value => ({value, label: t(`clock.periods.${value}`)}))}
        value={periodField.value}
        onChange={periodField.onChange}
      />
      <Button
        variant="text"
        label={t('clock.useDeviceTime')}
        onPress={() => onAnswer({source: 'device'})}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  fieldRow: {alignItems: 'flex-start'},
});
