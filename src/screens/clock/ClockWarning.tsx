import {CLOCK_TOLERANCE_MINUTES} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {useSession} from '../../context/SessionContext';
import {useClockState} from '../../hooks/useClockState';
import {estimateTrueTime, requiresAnswer} from '../../sync/clockState';

/** Shows while the device's clock is wrong, and lets the user give or change the answer. */
export function ClockWarning(): ReactNode {
  const {t} = useTranslation();
  const {clock} = useSession();
  const state = useClockState();
  if (state.clockStatus === 'trusted' && !requiresAnswer(state)) {
    return null;
  }
  const isCorrected = state.clockStatus === 'corrected';
  const warning = estimateTrueTime(state)
    ? t('clock.warning', {minuteCount: CLOCK_TOLERANCE_MINUTES})
    : t('clock.unverifiedWarning');
  return (
    <Notice
      tone={isCorrected ? 'neutral' : 'warning'}
      icon="time-outline"
      message={isCorrected ? t('clock.correctedNotice') : warning}
      action={{label: t('clock.setTime'), onPress: () => clock.openPrompt()}}
    />
  );
}
