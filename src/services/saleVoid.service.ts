import {buildVoidPayload, type OperationPayload} from '@torit/domain';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import type {ShopSession} from '../session/shopSession';
import {commitPreparedOperation} from './operation.service';

export type VoidRequest = Pick<OperationPayload<'sale.void'>, 'saleId' | 'reason'>;

/** Pays the money back and takes the goods at this device's branch. */
export function voidSale(session: ShopSession, request: VoidRequest): Promise<void> {
  return commitPreparedOperation(session, async orm => ({
    operationType: 'sale.void',
    payload: await buildVoidPayload(createSqliteTenantStore(orm), {
      ...request,
      branchId: session.branchId,
    }),
  }));
}
