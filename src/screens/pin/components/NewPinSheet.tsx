import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet} from '../../../components';
import {PinPad} from './PinPad';

interface NewPinSheetProps {
  staffName: string;
  prompt: string;
  /** Called once the same PIN has been entered twice. */
  onSubmit(pin: string): Promise<void>;
  onClose(): void;
}

export function NewPinSheet({staffName, prompt, onSubmit, onClose}: NewPinSheetProps): ReactNode {
  const {t} = useTranslation();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  async function submitPin(pin: string): Promise<void> {
    if (firstPin === null) {
      setFirstPin(pin);
      setHasMismatch(false);
    } else if (pin === firstPin) {
      await onSubmit(pin);
    } else {
      setFirstPin(null);
      setHasMismatch(true);
    }
  }

  return (
    <Sheet title={t('pin.newTitle', {name: staffName})} onClose={onClose}>
      <PinPad
        prompt={firstPin === null ? prompt : t('pin.repeat')}
        errorMessage={hasMismatch ? t('pin.mismatch') : undefined}
        onSubmit={submitPin}
      />
    </Sheet>
  );
}
