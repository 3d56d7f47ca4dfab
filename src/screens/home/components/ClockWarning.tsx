import {millisecondsInMinute} from 'date-fns/constants';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components';

const MAX_OFFSET_MINUTES = 10;

export function ClockWarning({clockOffsetMs}: {clockOffsetMs: number}): ReactNode {
  const {t} = useTranslation();
  return (
    Math.abs(clockOffsetMs) > MAX_OFFSET_MINUTES * millisecondsInMinute && (
      <Notice
        tone="warning"
        icon="time-outline"
        message={t('home.clockWarning', {minuteCount: MAX_OFFSET_MINUTES})}
      />
    )
  );
}
