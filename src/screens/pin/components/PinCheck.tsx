import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../../context/SessionContext';
import {PinPad} from './PinPad';

const SECOND_MS = 1_000;

interface PinCheckProps {
  staffId: string;
  prompt: string;
  /** Resolves to whether the PIN was accepted. */
  onSubmit(pin: string): Promise<boolean>;
}

/** Takes the existing PIN of `staffId`, and shows the remaining attempts or the delay. */
export function PinCheck({staffId, prompt, onSubmit}: PinCheckProps): ReactNode {
  const {t} = useTranslation();
  const {accounts} = useSession();
  const [status, setStatus] = useState(() => accounts.getPinStatus(staffId));
  const [wasRefused, setWasRefused] = useState(false);
  const isBlocked = status.remainingAttemptCount === 0;
  const isDelayed = status.remainingDelayMs > 0;

  useEffect(() => {
    if (!isDelayed) {
      return undefined;
    }
    const intervalId = setInterval(() => setStatus(accounts.getPinStatus(staffId)), SECOND_MS);
    return () => clearInterval(intervalId);
  }, [isDelayed, accounts, staffId]);

  async function submitPin(pin: string): Promise<void> {
    setWasRefused(!(await onSubmit(pin)));
    setStatus(accounts.getPinStatus(staffId));
  }

  function getErrorMessage(): string | undefined {
    if (isBlocked) {
      return t('pin.blocked');
    }
    if (isDelayed) {
      return t('pin.delayed', {secondCount: Math.ceil(status.remainingDelayMs / SECOND_MS)});
    }
    return wasRefused ? t('pin.wrong', {attemptCount: status.remainingAttemptCount}) : undefined;
  }

  return (
    <PinPad
      prompt={prompt}
      errorMessage={getErrorMessage()}
      isDisabled={isBlocked || isDelayed}
      onSubmit={submitPin}
    />
  );
}
