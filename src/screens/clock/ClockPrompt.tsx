import {useSyncExternalStore, type ReactNode} from 'react';
import {TopmostModalScope} from '../../components/AppModal';
import {useSession} from '../../context/SessionContext';
import {reportError} from '../../features/api';
import {useClockState} from '../../hooks/useClockState';
import {useIsConnected} from '../../hooks/useIsConnected';
import {saveClockAnswer} from '../../services/clock.service';
import {estimateTrueTime, type ClockAnswer} from '../../sync/clockState';
import {ManualTimeSheet} from './components/ManualTimeSheet';
import {ServerTimeSheet} from './components/ServerTimeSheet';

function ClockSheet(): ReactNode {
  const session = useSession();
  const state = useClockState();
  const isOnline = useIsConnected() && session.clock.hasFreshServerTime();
  const trueTime = estimateTrueTime(state);
  const sheetProps = {
    deviceTime: new Date(state.lastDeviceTimeMs),
    onAnswer(answer: ClockAnswer): void {
      saveClockAnswer(session, answer).catch(reportError);
    },
    onClose: () => session.clock.closePrompt(),
  };
  return isOnline && trueTime ? (
    <ServerTimeSheet {...sheetProps} serverTime={trueTime} />
  ) : (
    <ManualTimeSheet
      {...sheetProps}
      estimatedTime={trueTime}
      lastServerTime={new Date(state.lastServerTimeMs)}
    />
  );
}

/** Asks for the current time, above any screen or sheet, while the session's clock requests it. */
export function ClockPrompt(): ReactNode {
  const {clock} = useSession();
  const isOpen = useSyncExternalStore(clock.subscribeToChanges, clock.isPromptOpen);
  return (
    isOpen && (
      <TopmostModalScope>
        <ClockSheet />
      </TopmostModalScope>
    )
  );
}
