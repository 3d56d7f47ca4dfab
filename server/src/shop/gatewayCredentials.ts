import {
  deriveId,
  gatewayCredentialsSchema,
  type Gateway,
  type GatewayCredentials,
} from '@torit/domain';
import {getTimestamp, type ServerContext} from '../serverContext';
import type {TenantTransaction} from '../store/store';

function deriveCredentialsId({businessId}: TenantTransaction, gateway: Gateway): string {
  return deriveId(businessId, `gateway/${gateway}`);
}

export function saveCredentials(
  {cipher, clock}: ServerContext,
  transaction: TenantTransaction,
  gateway: Gateway,
  credentials: GatewayCredentials,
): Promise<void> {
  const plaintext = Buffer.from(JSON.stringify(credentials));
  return transaction.upsertRow('gatewayCredentials', {
    id: deriveCredentialsId(transaction, gateway),
    gateway,
    encryptedCredentials: cipher.encryptBytes(transaction.businessId, plaintext),
    updatedAt: getTimestamp(clock),
  });
}

export async function findCredentials(
  {cipher}: ServerContext,
  transaction: TenantTransaction,
  gateway: Gateway,
): Promise<GatewayCredentials | null> {
  const row = await transaction.getRow(
    'gatewayCredentials',
    deriveCredentialsId(transaction, gateway),
  );
  if (!row) {
    return null;
  }
  const plaintext = cipher.decryptBytes(transaction.businessId, row.encryptedCredentials);
  return gatewayCredentialsSchema.parse(JSON.parse(plaintext.toString()));
}

export function deleteCredentials(transaction: TenantTransaction, gateway: Gateway): Promise<void> {
  return transaction.deleteRow('gatewayCredentials', deriveCredentialsId(transaction, gateway));
}
