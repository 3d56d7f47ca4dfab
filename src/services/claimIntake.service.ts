import {
  countClaimablePieces,
  countClaimedPieces,
  isClaimOpen,
  listSaleLines,
  requireRow,
  selectLineClaims,
  type Product,
  type Sale,
  type SaleLine,
  type StockUnit,
} from '@torit/domain';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import {identifyUnits} from './stockUnit.service';

/** A unit that matches the serial entered at intake. */
export interface ClaimCandidate {
  unit: StockUnit;
  product: Product | null;
  sale: Sale | null;
  openClaimId: string | null;
}

/** A sale line of which something is neither refunded nor under an open claim. */
export interface ClaimableLine {
  sale: Sale;
  line: SaleLine;
  /** The line's unit, or its replacement. Null for bulk goods and services. */
  unit: StockUnit | null;
  claimablePieceCount: number;
  /** The bulk pieces that earlier claims replaced. */
  replacedPieceCount: number;
}

async function loadClaimCandidate(orm: Orm, unit: StockUnit): Promise<ClaimCandidate> {
  const store = createSqliteTenantStore(orm);
  const claims = await store.findRows('rmaClaims', 'stockUnitId', unit.id);
  const openClaim = claims.find(claim => isClaimOpen(claim) && claim.saleId === unit.currentSaleId);
  return {
    unit,
    product: await store.getRow('products', unit.productId),
    sale: unit.currentSaleId ? await store.getRow('sales', unit.currentSaleId) : null,
    openClaimId: openClaim?.id ?? null,
  };
}

export async function findClaimCandidates(orm: Orm, serialText: string): Promise<ClaimCandidate[]> {
  const units = await identifyUnits(orm, serialText);
  return Promise.all(units.map(unit => loadClaimCandidate(orm, unit)));
}

export async function listClaimableLines(orm: Orm, saleId: string): Promise<ClaimableLine[]> {
  const store = createSqliteTenantStore(orm);
  const sale = await requireRow(store, 'sales', saleId);
  const heldUnits = await store.findRows('stockUnits', 'currentSaleId', saleId);
  const claims = await store.findRows('rmaClaims', 'saleId', saleId);
  const replacedClaims = claims.filter(({history}) =>
    history.some(({status}) => status === 'replaced'),
  );
  return (await listSaleLines(store, saleId))
    .map(line => ({
      sale,
      line,
      unit: heldUnits.find(unit => unit.currentSaleLineId === line.id) ?? null,
      claimablePieceCount: countClaimablePieces(sale, line, claims.filter(isClaimOpen)),
      replacedPieceCount: countClaimedPieces(selectLineClaims(replacedClaims, line.id)),
    }))
    .filter(({line, unit, claimablePieceCount}) =>
      line.stockUnitId === null ? claimablePieceCount > 0 : unit?.status === 'sold',
    );
}
