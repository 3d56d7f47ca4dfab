import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Button, Column, ListRow, Sheet} from '../../../components';
import {useSession} from '../../../context/SessionContext';
import {useAccountsState, useSignedInStaff} from '../../../hooks/useAccounts';
import {joinDetails} from '../../../i18n/joinDetails';
import {AddStaffFlow} from './AddStaffFlow';
import {PinCheck} from './PinCheck';

/** Lists the staff of this device. Choosing one asks for their PIN and switches to them. */
export function StaffChooser({onFinished}: {onFinished?(): void}): ReactNode {
  const {t} = useTranslation();
  const {accounts} = useSession();
  const {activeStaffId, isLocked, isShared} = useAccountsState();
  const staffMembers = useSignedInStaff() ?? [];
  const [selectedStaffId, setSelectedStaffId] = useState<string | null>(null);
  const [signInEmail, setSignInEmail] = useState<string | null>(null);
  const selectedStaff = staffMembers.find(({id}) => id === selectedStaffId);

  function startEmailSignIn(email: string): void {
    setSelectedStaffId(null);
    setSignInEmail(email);
  }

  return (
    <Column>
      {staffMembers.map(({id, name, roles}) => {
        const isWorking = id === activeStaffId && !isLocked;
        return (
          <ListRow
            key={id}
            icon="person-outline"
            title={name}
            subtitle={joinDetails(...roles.map(role => t(`labels.role.${role}`)))}
            trailing={isWorking ? <Badge tone="success" label={t('pin.working')} /> : undefined}
            onPress={isWorking ? onFinished : () => setSelectedStaffId(id)}
          />
        );
      })}
      <ListRow
        icon="person-add-outline"
        iconTone="neutral"
        title={t('pin.addPerson')}
        subtitle={isShared ? null : t('pin.addHint')}
        onPress={() => startEmailSignIn('')}
      />
      {selectedStaff && (
        <Sheet
          icon="person-outline"
          title={selectedStaff.name}
          onClose={() => setSelectedStaffId(null)}>
          <PinCheck
            staffId={selectedStaff.id}
            prompt={t('pin.enter')}
            onSubmit={pin => accounts.unlockAccount(selectedStaff.id, pin)}
          />
          <Button
            variant="text"
            label={t('pin.forgot')}
            onPress={() => startEmailSignIn(selectedStaff.email)}
          />
        </Sheet>
      )}
      {signInEmail !== null && (
        <AddStaffFlow
          initialEmail={signInEmail}
          onAdded={() => onFinished?.()}
          onClose={() => setSignInEmail(null)}
        />
      )}
    </Column>
  );
}
