import {
  findUnitBySerials,
  listOpenDeviceClaims,
  listPayoutRows,
  normalizeSerial,
  requireRow,
  type Payment,
  type Product,
  type RmaClaim,
  type SellerCodeRequest,
  type SellerCodeVerification,
  type SellerIdentity,
  type Staff,
  type StockUnit,
  type TradeIn,
} from '@torit/domain';
import {desc, eq, or, type SQL} from 'drizzle-orm';
import {products, stockUnits, tradeIns} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import type {ShopSession} from '../session/shopSession';
import type {PageRange} from './pagination';
import {matchSerialSubstring} from './stockUnit.service';
import {matchPhoneSubstring} from './textSearch';

export interface TradeInFilter {
  branchId: string;
  /** Part of a serial or of the seller's phone. A search covers every branch. */
  searchText: string;
}

/** A related row is null until the pull delivers it. */
export interface TradeInSummary {
  tradeIn: TradeIn;
  unit: StockUnit | null;
  product: Product | null;
}

export interface TradeInRecord extends TradeInSummary {
  buyer: Staff | null;
  /** The payout, or the rows of its credit, with their corrections. */
  ledger: Payment[];
}

/** The serials as typed. Either can be blank. */
export interface SerialInputs {
  serial: string;
  secondarySerial: string;
}

type SerialConflict = 'inStock' | 'sameAsFirst' | 'otherUnit';

export interface SerialCheck {
  conflicts: Record<keyof SerialInputs, SerialConflict | null>;
  /** The product of the unit whose timeline the trade-in would continue. */
  knownProduct: Product | null;
  /** The claims that the trade-in would close. */
  openClaims: RmaClaim[];
}

function matchSearchText(searchText: string): SQL | undefined {
  return or(
    matchSerialSubstring(searchText),
    matchPhoneSubstring(tradeIns.sellerPhone, searchText),
  );
}

/** Returns a page of trade-ins, newest first. */
export function listTradeIns(
  orm: Orm,
  {branchId, searchText}: TradeInFilter,
  {offset, limit}: PageRange,
): Promise<TradeInSummary[]> {
  return orm
    .select({tradeIn: tradeIns, unit: stockUnits, product: products})
    .from(tradeIns)
    .leftJoin(stockUnits, eq(stockUnits.id, tradeIns.stockUnitId))
    .leftJoin(products, eq(products.id, tradeIns.productId))
    .where(searchText.trim() === '' ? eq(tradeIns.branchId, branchId) : matchSearchText(searchText))
    .orderBy(desc(tradeIns.tradeInDate), desc(tradeIns.createdAt), tradeIns.id)
    .limit(limit)
    .offset(offset);
}

export async function getTradeInRecord(orm: Orm, tradeInId: string): Promise<TradeInRecord> {
  const store = createSqliteTenantStore(orm);
  const tradeIn = await requireRow(store, 'tradeIns', tradeInId);
  const unit = await store.getRow('stockUnits', tradeIn.stockUnitId);
  return {
    tradeIn,
    unit,
    product: tradeIn.productId ? await store.getRow('products', tradeIn.productId) : null,
    buyer: await store.getRow('staff', tradeIn.staffId),
    ledger:
      tradeIn.payoutMethod === 'credit'
        ? await store.findRows('payments', 'creditId', tradeInId)
        : await listPayoutRows(store, tradeInId),
  };
}

/** Finds, before the seller is paid, what `tradeIn.create` would refuse about each serial. */
export async function checkTradeInSerials(orm: Orm, inputs: SerialInputs): Promise<SerialCheck> {
  const store = createSqliteTenantStore(orm);
  const firstSerial = normalizeSerial(inputs.serial);
  const secondSerial = normalizeSerial(inputs.secondarySerial);
  const firstUnit = await findUnitBySerials(store, {serial: firstSerial, secondarySerial: null});
  const secondUnit = await findUnitBySerials(store, {serial: secondSerial, secondarySerial: null});

  function findSecondSerialConflict(): SerialConflict | null {
    if (secondSerial !== '' && secondSerial === firstSerial) {
      return 'sameAsFirst';
    }
    if (secondUnit?.status === 'in_stock') {
      return 'inStock';
    }
    return firstUnit && secondUnit && firstUnit.id !== secondUnit.id ? 'otherUnit' : null;
  }

  const conflicts: SerialCheck['conflicts'] = {
    serial: firstUnit?.status === 'in_stock' ? 'inStock' : null,
    secondarySerial: findSecondSerialConflict(),
  };
  const knownUnit =
    conflicts.serial || conflicts.secondarySerial ? null : (firstUnit ?? secondUnit);
  return {
    conflicts,
    knownProduct: knownUnit && (await store.getRow('products', knownUnit.productId)),
    openClaims: await listOpenDeviceClaims(store, knownUnit?.id ?? null, [
      ...new Set([firstSerial, secondSerial]),
    ]),
  };
}

export function requestSellerCode(session: ShopSession, request: SellerCodeRequest): Promise<void> {
  return session.apiClient.sendRequest('POST', '/seller-otp/request', request);
}

export function verifySellerCode(
  session: ShopSession,
  verification: SellerCodeVerification,
): Promise<void> {
  return session.apiClient.sendRequest('POST', '/seller-otp/verify', verification);
}

export function fetchSellerIdentity(
  session: ShopSession,
  tradeInId: string,
): Promise<SellerIdentity> {
  return session.apiClient.sendRequest('GET', `/trade-ins/${tradeInId}/identity`);
}
