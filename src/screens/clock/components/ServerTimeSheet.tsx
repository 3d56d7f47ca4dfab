import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button, DetailRow, Sheet} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import type {ClockAnswer} from '../../../sync/clockState';

interface ServerTimeSheetProps {
  serverTime: Date;
  deviceTime: Date;
  onAnswer(answer: ClockAnswer): void;
  onClose(): void;
}

export function ServerTimeSheet({
  serverTime,
  deviceTime,
  onAnswer,
  onClose,
}: ServerTimeSheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  return (
    <Sheet
      title={t('clock.title')}
      icon="time-outline"
      onClose={onClose}
      footer={
        <>
          <Button
            variant="text"
            label={t('clock.useDeviceTime')}
            onPress={() => onAnswer({source: 'device'})}
          />
          {/* Last, so that a hurried second press at the position of Save selects it. */}
          <Button label={t('clock.useServerTime')} onPress={() => onAnswer({source: 'server'})} />
        </>
      }>
      <DetailRow
        label={t('clock.serverTime')}
        value={formatDateTime(serverTime.toISOString())}
        valueColor="successText"
      />
      <DetailRow
        label={t('clock.deviceTime')}
        value={formatDateTime(deviceTime.toISOString())}
        valueColor="errorText"
      />
      <AppText color="textSecondary">{t('clock.choiceMessage')}</AppText>
    </Sheet>
  );
}
