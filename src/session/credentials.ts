import type {TenantKey} from '../database/databaseFiles';
import type {Platform} from '../platform';

const STORAGE_KEY = 'sessionCredentials';

export interface SessionCredentials extends TenantKey {
  token: string;
  staffId: string;
  /** The branch that this device is in. */
  branchId: string;
}

export async function loadCredentials({
  secureStorage,
}: Platform): Promise<SessionCredentials | null> {
  const storedJson = await secureStorage.getItem(STORAGE_KEY);
  return storedJson === null ? null : JSON.parse(storedJson);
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
