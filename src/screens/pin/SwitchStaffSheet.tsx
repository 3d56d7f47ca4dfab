import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Row, Sheet} from '../../components';
import {useSession} from '../../context/SessionContext';
import {useAccountsState} from '../../hooks/useAccounts';
import {ChangePinFlow} from './components/ChangePinFlow';
import {StaffChooser} from './components/StaffChooser';

export function SwitchStaffSheet({onClose}: {onClose(): void}): ReactNode {
  const {t} = useTranslation();
  const {accounts} = useSession();
  const {isShared} = useAccountsState();
  const [isChangingPin, setIsChangingPin] = useState(false);

  function lockDevice(): void {
    onClose();
    accounts.lockDevice();
  }

  return (
    <Sheet
      title={t('pin.whoIsWorking')}
      onClose={onClose}
      footer={
        isShared && (
          <Row gap="sm">
            <Button
              isFlexible
              variant="secondary"
              label={t('pin.change')}
              onPress={() => setIsChangingPin(true)}
            />
            <Button
              isFlexible
              variant="secondary"
              icon="lock-closed-outline"
              label={t('pin.lock')}
              onPress={lockDevice}
            />
          </Row>
        )
      }>
      <StaffChooser onFinished={onClose} />
      {isChangingPin && (
        <ChangePinFlow onChanged={onClose} onClose={() => setIsChangingPin(false)} />
      )}
    </Sheet>
  );
}
