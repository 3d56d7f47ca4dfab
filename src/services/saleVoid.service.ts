import {buildVoidPayload, type OperationPayload} from '@torit/domain';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import type {ShopSession} from '../session/shopSession';
import {commitPreparedOperation} from './operation.service';
import {getSaleRecord} from './saleRecord.service';

export type VoidRequest = Pick<OperationPayload<'sale.void'>, 'saleId' | 'reason'>;

/** Pays the money back and takes the goods at this device's branch. */
export function voidSale(session: ShopSession, {saleId, reason}: VoidRequest): Promise<void> {
  return commitPreparedOperation(session, async orm => {
    // Throws if only a part of the sale has been downloaded.
    await getSaleRecord(orm, saleId);
    const fields = {saleId, reason, branchId: session.branchId};
    return {
      operationType: 'sale.void',
      payload: await buildVoidPayload(createSqliteTenantStore(orm), fields),
    };
  });
}
