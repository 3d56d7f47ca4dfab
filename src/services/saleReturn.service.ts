import {
  generateId,
  getHeldUnits,
  getReturnVatIdentity,
  isReturnBlockedByConflict,
  OperationRejectedError,
  type OperationPayload,
} from '@torit/domain';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import type {ShopSession} from '../session/shopSession';
import {issueDocumentHeader} from './document.service';
import {commitPreparedOperation} from './operation.service';
import {getSaleRecord} from './saleRecord.service';

export type ReturnRequest = Pick<
  OperationPayload<'sale.return'>,
  'saleId' | 'lines' | 'reason' | 'refunds'
>;

/** Takes the goods back into this device's branch and returns the id of the credit note. */
export async function returnSale(session: ShopSession, request: ReturnRequest): Promise<string> {
  const {saleId} = request;
  const creditNoteId = generateId();
  await commitPreparedOperation(session, async (orm, createdAt) => {
    const store = createSqliteTenantStore(orm);
    const {sale, lines} = await getSaleRecord(orm, saleId);
    if (isReturnBlockedByConflict(sale, lines)) {
      throw new OperationRejectedError('sale_in_conflict', `sale ${saleId} has syncState conflict`);
    }
    const header = await issueDocumentHeader(orm, session, 'creditNote', createdAt);
    const seller = {...header.seller, ...getReturnVatIdentity(sale.seller, header.seller)};
    const heldUnits = await getHeldUnits(store, saleId);
    return {
      operationType: 'sale.return',
      payload: {...header, ...request, id: creditNoteId, seller, ...heldUnits},
    };
  });
  return creditNoteId;
}
