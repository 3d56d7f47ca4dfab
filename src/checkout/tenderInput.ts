import {
  isWalletMethod,
  normalizeSerial,
  tenderSchema,
  type Tender,
  type TenderMethod,
} from '@torit/domain';

export interface TenderInput {
  method: TenderMethod;
  /** The typed transaction ID or card reference. It is ignored for cash. */
  trxIdText: string;
}

export type TenderIssue =
  'missing_trx_id' | 'invalid_trx_id' | 'duplicate_trx_id' | 'invalid_card_reference';

export type TenderValidation = {tender: Tender; issue: null} | {tender: null; issue: TenderIssue};

/** `otherTenders` belong to the same sale, in which a wallet's transaction ID must not repeat. */
export function validateTenderInput(
  {method, trxIdText}: TenderInput,
  otherTenders: readonly Tender[],
): TenderValidation {
  const trxId = method === 'cash' ? null : normalizeSerial(trxIdText) || null;
  const {data: tender} = tenderSchema.safeParse({method, trxId});
  if (!isWalletMethod(method)) {
    return tender ? {tender, issue: null} : {tender: null, issue: 'invalid_card_reference'};
  }
  if (!tender) {
    return {tender: null, issue: trxId === null ? 'missing_trx_id' : 'invalid_trx_id'};
  }
  const isRepeated = otherTenders.some(other => other.method === method && other.trxId === trxId);
  return isRepeated ? {tender: null, issue: 'duplicate_trx_id'} : {tender, issue: null};
}
