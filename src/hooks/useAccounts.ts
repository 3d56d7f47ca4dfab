import type {Staff} from '@torit/domain';
import {useSyncExternalStore} from 'react';
import {useSession} from '../context/SessionContext';
import {useListStaffQuery} from '../features/shopApi';
import type {AccountsState} from '../session/staffAccounts';

export function useAccountsState(): AccountsState {
  const {accounts} = useSession();
  return useSyncExternalStore(accounts.subscribeToState, accounts.getState);
}

/** Returns the staff members who are signed in on this device, or undefined while they load. */
export function useSignedInStaff(): Staff[] | undefined {
  const {staffIds} = useAccountsState();
  return useListStaffQuery().data?.filter(staff => staffIds.includes(staff.id));
}
