import type {TenantKey} from '../database/databaseFiles';
import type {Platform} from '../platform';
import type {PinVerifier} from './pin';

const STORAGE_KEY = 'sessionCredentials';

/** A staff member who is signed in on this device. */
export interface StaffAccount {
  staffId: string;
  token: string;
  /** Every account of a shared device has one. */
  pinVerifier: PinVerifier | null;
  /** The wrong PINs since the last correct one. */
  pinFailureCount: number;
}

export interface SessionCredentials extends TenantKey {
  /** The branch that this device is in. */
  branchId: string;
  /** Never empty. */
  accounts: StaffAccount[];
  /**
   * Whether the device asks for PINs. It stays true until the last remaining account is unlocked,
   * so that signing out gives no access to that account.
   */
  isShared: boolean;
}

/** Also the shape that a build with payload version 1 stored. */
type SingleAccountCredentials = Omit<SessionCredentials, 'accounts' | 'isShared'> &
  Pick<StaffAccount, 'staffId' | 'token'>;

export function createCredentials({
  staffId,
  token,
  ...deviceFields
}: SingleAccountCredentials): SessionCredentials {
  const account = {staffId, token, pinVerifier: null, pinFailureCount: 0};
  return {...deviceFields, accounts: [account], isShared: false};
}

export async function loadCredentials({
  secureStorage,
}: Platform): Promise<SessionCredentials | null> {
  const storedJson = await secureStorage.getItem(STORAGE_KEY);
  if (storedJson === null) {
    return null;
  }
  const credentials: SessionCredentials | SingleAccountCredentials = JSON.parse(storedJson);
  return 'accounts' in credentials ? credentials : createCredentials(credentials);
}

export function saveCredentials(
  {secureStorage}: Platform,
  credentials: SessionCredentials,
): Promise<void> {
  return secureStorage.setItem(STORAGE_KEY, JSON.stringify(credentials));
}

export function deleteCredentials({secureStorage}: Platform): Promise<void> {
  return secureStorage.removeItem(STORAGE_KEY);
}
