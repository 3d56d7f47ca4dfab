import {
  generateId,
  getCreditBalance,
  getCreditNoteNumber,
  type CreditSource,
  type TenantStore,
  type TenderMethod,
} from '@torit/domain';
import {and, eq, isNotNull, sql} from 'drizzle-orm';
import type {CartCredit} from '../cart/cart';
import {payments} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import type {ShopSession} from '../session/shopSession';
import {commitOperation} from './operation.service';
import {sumColumn} from './totalsQuery';

export interface OpenCredit extends CartCredit {
  source: CreditSource;
}

export interface PayoutRequest {
  credits: CartCredit[];
  method: TenderMethod;
}

export async function getCreditSource(store: TenantStore, creditId: string): Promise<CreditSource> {
  const tradeIn = await store.getRow('tradeIns', creditId);
  if (tradeIn) {
    const unit = await store.getRow('stockUnits', tradeIn.stockUnitId);
    return {
      sourceType: 'tradeIn',
      identifier: unit?.serial ?? null,
      product: unit && (await store.getRow('products', unit.productId)),
      customerName: tradeIn.sellerName,
    };
  }
  const creditNote = await store.getRow('creditNotes', creditId);
  const sale = creditNote && (await store.getRow('sales', creditNote.saleId));
  return {
    sourceType: 'creditNote',
    identifier: creditNote && getCreditNoteNumber(creditNote),
    product: null,
    customerName: sale?.customerName ?? null,
  };
}

/** Returns the credits with a balance that the branch has issued or handled, oldest first. */
export async function listOpenCredits(orm: Orm, branchId: string): Promise<OpenCredit[]> {
  const amountMinor = sumColumn(sql`-${payments.amountMinor}`);
  const balances = await orm
    .select({creditId: sql<string>`${payments.creditId}`, amountMinor})
    .from(payments)
    .where(and(isNotNull(payments.creditId), eq(payments.method, 'credit')))
    .groupBy(payments.creditId)
    .having(sql`${amountMinor} > 0 and max(${payments.branchId} = ${branchId})`)
    .orderBy(payments.creditId);
  const store = createSqliteTenantStore(orm);
  return Promise.all(
    balances.map(async balance => ({
      ...balance,
      source: await getCreditSource(store, balance.creditId),
    })),
  );
}

/** Returns `credits` with their current balances, without those that have been used or paid out. */
export async function refreshCredits(orm: Orm, credits: CartCredit[]): Promise<CartCredit[]> {
  const store = createSqliteTenantStore(orm);
  const balances = await Promise.all(
    credits.map(async ({creditId}) => ({
      creditId,
      amountMinor: await getCreditBalance(store, creditId),
    })),
  );
  return balances.filter(({amountMinor}) => amountMinor > 0);
}

export async function payOutCredits(
  session: ShopSession,
  {credits, method}: PayoutRequest,
): Promise<void> {
  for (const {creditId, amountMinor} of credits) {
    await commitOperation(session, {
      operationType: 'credit.payOut',
      payload: {id: generateId(), creditId, branchId: session.branchId, method, amountMinor},
    });
  }
}
