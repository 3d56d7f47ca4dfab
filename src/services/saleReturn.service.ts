import {findEmiPlan, generateId, sumEmiCollections, type OperationPayload} from '@torit/domain';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import type {ShopSession} from '../session/shopSession';
import {issueDocumentHeader} from './document.service';
import {commitPreparedOperation} from './operation.service';

export type ReturnRequest = Pick<
  OperationPayload<'sale.return'>,
  'saleId' | 'lines' | 'reason' | 'refundMethod'
>;

/** Takes the goods back into this device's branch and returns the id of the credit note. */
export async function returnSale(session: ShopSession, request: ReturnRequest): Promise<string> {
  const creditNoteId = generateId();
  await commitPreparedOperation(session, async (orm, createdAt) => {
    const store = createSqliteTenantStore(orm);
    const header = await issueDocumentHeader(orm, session, 'creditNote', createdAt);
    const emiPlan = await findEmiPlan(store, request.saleId);
    const emiRefundMinor = emiPlan ? await sumEmiCollections(store, emiPlan) : undefined;
    return {
      operationType: 'sale.return',
      payload: {...header, ...request, id: creditNoteId, emiRefundMinor},
    };
  });
  return creditNoteId;
}
