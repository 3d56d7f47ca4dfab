// The token of a staff member who has signed out stays in the Keychain as the proof of their queued
// operations. It is sent only to deliver queued work, and is revoked after that.
import {ApiError} from '@torit/domain';
import {Mutex} from 'async-mutex';
import type {TenantKey} from '../database/databaseFiles';
import type {Platform} from '../platform';
import {createApiClient} from '../sync/apiClient';

const STORAGE_KEY = 'signedOutTokens';

export interface SignedOutToken extends TenantKey {
  staffId: string;
  token: string;
}

const storageMutex = new Mutex();

async function loadTokens({secureStorage}: Platform): Promise<SignedOutToken[]> {
  return JSON.parse((await secureStorage.getItem(STORAGE_KEY)) ?? '[]');
}

function updateTokens(
  platform: Platform,
  computeTokens: (tokens: SignedOutToken[]) => SignedOutToken[],
): Promise<void> {
  return storageMutex.runExclusive(async () => {
    const tokens = computeTokens(await loadTokens(platform));
    if (tokens.length === 0) {
      await platform.secureStorage.removeItem(STORAGE_KEY);
    } else {
      await platform.secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
    }
  });
}

export async function listSignedOutTokens(
  platform: Platform,
  businessId: string,
): Promise<SignedOutToken[]> {
  return (await loadTokens(platform)).filter(token => token.businessId === businessId);
}

export function addSignedOutTokens(platform: Platform, newTokens: SignedOutToken[]): Promise<void> {
  return updateTokens(platform, tokens => [...tokens, ...newTokens]);
}

export function deleteSignedOutTokens(platform: Platform, businessId: string): Promise<void> {
  return updateTokens(platform, tokens => tokens.filter(token => token.businessId !== businessId));
}

/** Returns whether the server has confirmed that the token is no longer valid. */
async function requestRevocation(
  platform: Platform,
  {token, ...tenantKey}: SignedOutToken,
  signal?: AbortSignal,
): Promise<boolean> {
  try {
    await createApiClient(platform, {token, tenantKey, signal}).sendRequest(
      'POST',
      '/auth/sign-out',
    );
    return true;
  } catch (error) {
    return error instanceof ApiError && ['unauthorized', 'business_deleted'].includes(error.code);
  }
}

/**
 * Revokes and deletes the tokens of `businessId`, except those for which `hasQueuedOperations` is
 * true. A token whose request fails stays for the next call.
 */
export async function revokeSignedOutTokens(
  platform: Platform,
  businessId: string,
  hasQueuedOperations: (staffId: string) => boolean | Promise<boolean>,
  signal?: AbortSignal,
): Promise<void> {
  for (const signedOutToken of await listSignedOutTokens(platform, businessId)) {
    const isNeeded = await hasQueuedOperations(signedOutToken.staffId);
    if (!isNeeded && (await requestRevocation(platform, signedOutToken, signal))) {
      await updateTokens(platform, tokens =>
        tokens.filter(({token}) => token !== signedOutToken.token),
      );
    }
  }
}
