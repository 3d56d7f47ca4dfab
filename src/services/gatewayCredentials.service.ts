import type {CredentialStatus, Gateway, GatewayCredentials} from '@torit/domain';
import type {ShopSession} from '../session/shopSession';

export async function fetchCredentialStatuses({
  apiClient,
}: ShopSession): Promise<CredentialStatus[]> {
  const {credentials} = await apiClient.sendRequest<{credentials: CredentialStatus[]}>(
    'GET',
    '/credentials',
  );
  return credentials;
}

/** Call this directly: an RTK Query mutation would put `credentials` in Redux actions. */
export function saveGatewayCredentials(
  {apiClient}: ShopSession,
  gateway: Gateway,
  credentials: GatewayCredentials,
): Promise<void> {
  return apiClient.sendRequest('PUT', `/credentials/${gateway}`, credentials);
}

export function deleteGatewayCredentials(
  {apiClient}: ShopSession,
  gateway: Gateway,
): Promise<void> {
  return apiClient.sendRequest('DELETE', `/credentials/${gateway}`);
}
