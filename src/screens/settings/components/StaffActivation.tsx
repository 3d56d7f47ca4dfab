import type {Staff} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DestructiveButton, Notice, SubmitButton} from '../../../components';
import {useShowToast} from '../../../context/ToastContext';
import {useUpdateStaffMutation} from '../../../features/settingsApi';
import {useListStaffQuery} from '../../../features/shopApi';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useIsConnected} from '../../../hooks/useIsConnected';

function isActiveOwner({active, roles}: Staff): boolean {
  return active && roles.includes('owner');
}

/** Deactivates or reactivates `staff` at once, independently of the form's Save. */
export function StaffActivation({staff}: {staff: Staff}): ReactNode {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const isConnected = useIsConnected();
  const {data: staffMembers = []} = useListStaffQuery();
  const [updateStaff] = useUpdateStaffMutation();

  async function saveActivation(active: boolean): Promise<void> {
    await updateStaff({staffId: staff.id, changes: {active}}).unwrap();
    showToast(t('common.saved'));
  }
  const reactivation = useAsyncAction(() => saveActivation(true));

  if (!staff.active) {
    return (
      <>
        <Notice tone="neutral" message={t('settings.staff.deactivatedHint')} />
        <SubmitButton
          variant="secondary"
          action={reactivation}
          label={t('settings.staff.reactivate')}
          isDisabled={!isConnected}
        />
      </>
    );
  }
  if (isActiveOwner(staff) && staffMembers.filter(isActiveOwner).length === 1) {
    return <Notice tone="neutral" message={t('settings.staff.lastOwner')} />;
  }
  return (
    <DestructiveButton
      label={t('settings.staff.deactivate')}
      confirmTitle={t('settings.staff.deactivateTitle', {name: staff.name})}
      confirmMessage={t('settings.staff.deactivateMessage')}
      confirmLabel={t('settings.staff.deactivateConfirm')}
      isDisabled={!isConnected}
      onConfirm={() => saveActivation(false)}
    />
  );
}
