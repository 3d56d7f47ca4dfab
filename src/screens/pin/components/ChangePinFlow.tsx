import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet} from '../../../components';
import {useSession} from '../../../context/SessionContext';
import {useShopProfile} from '../../../context/ShopProfileContext';
import {useShowToast} from '../../../context/ToastContext';
import {NewPinSheet} from './NewPinSheet';
import {PinCheck} from './PinCheck';

export function ChangePinFlow({
  onChanged,
  onClose,
}: {
  onChanged(): void;
  onClose(): void;
}): ReactNode {
  const {t} = useTranslation();
  const {accounts} = useSession();
  const {staff} = useShopProfile();
  const showToast = useShowToast();
  const [isVerified, setIsVerified] = useState(false);

  async function verifyPin(pin: string): Promise<boolean> {
    const isAccepted = await accounts.verifyPin(staff.id, pin);
    setIsVerified(isAccepted);
    return isAccepted;
  }

  async function savePin(pin: string): Promise<void> {
    await accounts.setPin(pin);
    showToast(t('common.saved'));
    onChanged();
  }

  return isVerified ? (
    <NewPinSheet
      staffName={staff.name}
      prompt={t('pin.newHint')}
      onSubmit={savePin}
      onClose={onClose}
    />
  ) : (
    <Sheet title={t('pin.change')} onClose={onClose}>
      <PinCheck staffId={staff.id} prompt={t('pin.enterCurrent')} onSubmit={verifyPin} />
    </Sheet>
  );
}
