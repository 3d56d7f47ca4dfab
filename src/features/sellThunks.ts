import {parseSearchInput, requireRow, type StockUnit} from '@torit/domain';
import type {Cart, CartLine} from '../cart/cart';
import {addLine, createUnitCartLine, findLatestLine} from '../cart/cartLines';
import {calculateStockCap, isOutOfStock} from '../cart/stockCap';
import {createTapLine, getTapUnit} from '../cart/tapLine';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import {findCodeMatch, hasCodeFormat, type UnitMatch} from '../services/codeLookup.service';
import {commitOperation, commitPreparedOperation} from '../services/operation.service';
import {
  searchProducts,
  type ProductSearchResult,
  type StockedProduct,
} from '../services/productSearch.service';
import {findUnitsBySerial} from '../services/stockUnit.service';
import {selectCart, setLinesWithinLimits} from './cartSlice';
import type {CartChange, SellOutcome} from './sellOutcome';
import type {AppThunk} from './store';

/** Describes the change from `previousCart` to the active cart. */
export function describeCartChange(lines: CartLine[], previousCart: Cart): AppThunk<CartChange> {
  return (_dispatch, getState) => ({
    type: 'changed',
    lines,
    previousCart,
    cart: selectCart(getState()),
  });
}

function addLineToCart(line: CartLine): AppThunk<SellOutcome> {
  return (dispatch, getState) => {
    const previousCart = selectCart(getState());
    const limit = dispatch(setLinesWithinLimits(addLine(previousCart.lines, line)));
    return limit
      ? {type: 'refused', reason: 'limit', limit}
      : dispatch(describeCartChange([line], previousCart));
  };
}

/** Adds as much of `requestedQty` as the stock allows, in the unit of the product's latest line. */
function addBulkProduct(
  {product, stockCount}: StockedProduct,
  requestedQty: number,
): AppThunk<SellOutcome> {
  return (dispatch, getState) => {
    const cartLines = selectCart(getState()).lines;
    const sellUnit =
      findLatestLine(cartLines, product.id)?.sellUnit ?? getTapUnit(product, stockCount, cartLines);
    const line = createTapLine(product, sellUnit, cartLines);
    const qty = Math.min(requestedQty, calculateStockCap(line, cartLines, stockCount));
    if (qty === 0) {
      return {type: 'refused', reason: 'stockCap', line, cartLines, stockCount};
    }
    const outcome = dispatch(addLineToCart({...line, qty}));
    return outcome.type === 'changed' ? {...outcome, isCapped: qty < requestedQty} : outcome;
  };
}

function isUnitInStock(unit: StockUnit, branchId: string): boolean {
  return unit.status === 'in_stock' && unit.branchId === branchId;
}

function findUnitRefusalReason(
  unit: StockUnit,
  cartLines: CartLine[],
  branchId: string,
): 'unitUnavailable' | 'unitInCart' | null {
  if (!isUnitInStock(unit, branchId)) {
    return 'unitUnavailable';
  }
  return cartLines.some(line => line.stockUnitId === unit.id) ? 'unitInCart' : null;
}

function addUnit(match: UnitMatch): AppThunk<SellOutcome> {
  return (dispatch, getState, {branchId}) => {
    const {product, unit} = match;
    const reason = findUnitRefusalReason(unit, selectCart(getState()).lines, branchId);
    if (reason) {
      return {type: 'refused', reason, match};
    }
    return product.isArchived
      ? {type: 'refused', reason: 'archived', product}
      : dispatch(addLineToCart(createUnitCartLine(product, unit)));
  };
}

/** Adds the unit or bulk product that `code` identifies. A serialized product needs its sheet. */
export function addByCode(code: string, quantity = 1): AppThunk<Promise<SellOutcome>> {
  return async (dispatch, _getState, session) => {
    const match = await findCodeMatch(session, code);
    if (match === null || match.type === 'ambiguous') {
      return {type: 'refused', reason: match ? 'ambiguousCode' : 'unknownCode', code};
    }
    if (match.type === 'unit') {
      return dispatch(addUnit(match));
    }
    const {product, stockCount} = match;
    if (product.isArchived || isOutOfStock(product, stockCount)) {
      return {type: 'refused', reason: product.isArchived ? 'archived' : 'outOfStock', product};
    }
    return product.serialized
      ? {type: 'needsSheet', target: {product, stockCount, prefillQuantity: quantity}}
      : dispatch(addBulkProduct(match, quantity));
  };
}

/** Receives one unit of a product at the product's cost, and adds it to the cart. */
export function receiveAndAddUnit(
  productId: string,
  serial: string,
): AppThunk<Promise<SellOutcome>> {
  return async (dispatch, _getState, session) => {
    // The unit can have been received, here or on another device, since it was scanned.
    if ((await findCodeMatch(session, serial)) === null) {
      await commitPreparedOperation(session, async orm => {
        const product = await requireRow(createSqliteTenantStore(orm), 'products', productId);
        return {
          operationType: 'stock.receiveUnits',
          payload: {
            productId,
            branchId: session.branchId,
            units: [{serial, secondarySerial: null}],
            supplier: null,
            unitCostMinor: product.costMinor,
          },
        };
      });
    }
    return dispatch(addByCode(serial));
  };
}

/** Transfers another branch's unit to the device's branch, and adds it to the cart. */
export function transferAndAddUnit({
  id,
  serial,
  branchId,
}: StockUnit): AppThunk<Promise<SellOutcome>> {
  return async (dispatch, _getState, session) => {
    await commitOperation(session, {
      operationType: 'stock.transfer',
      payload: {
        sourceBranchId: branchId,
        targetBranchId: session.branchId,
        units: [{stockUnitId: id, serial}],
        quantities: [],
      },
    });
    return dispatch(addByCode(serial));
  };
}

/** Handles Enter in the search field. Returns null if `text` is a search and not a code. */
export function submitSearchText(text: string): AppThunk<Promise<SellOutcome | null>> {
  return async (dispatch, _getState, {database, branchId}) => {
    const {quantity, query} = parseSearchInput(text);
    const outcome = await dispatch(addByCode(query, quantity ?? 1));
    if (outcome.type !== 'refused' || outcome.reason !== 'unknownCode') {
      return outcome;
    }
    const suffixMatches = await findUnitsBySerial(database.orm, query);
    const inStockUnits = suffixMatches.filter(unit => isUnitInStock(unit, branchId));
    if (inStockUnits.length === 1) {
      return dispatch(addByCode(inStockUnits[0].serial));
    }
    if (!hasCodeFormat(query)) {
      return null;
    }
    const results = await searchProducts(database, {query, branchId}, {offset: 0, limit: 1});
    return results.length === 0 ? outcome : null;
  };
}

export type TileGesture = 'press' | 'longPress';

/** A press adds one more of a bulk product that is in the cart. Anything else needs the sheet. */
export function activateTile(
  result: ProductSearchResult,
  gesture: TileGesture,
): AppThunk<Promise<SellOutcome>> {
  return async (dispatch, getState, {branchId}) => {
    const {product, stockCount, prefillQuantity, matchedUnits} = result;
    const cartLines = selectCart(getState()).lines;
    const hasAvailableMatch = matchedUnits.some(
      unit => findUnitRefusalReason(unit, cartLines, branchId) === null,
    );
    if (matchedUnits.length > 0 && !hasAvailableMatch) {
      // The lookup's refusal says where the unit is.
      return dispatch(addByCode(matchedUnits[0].serial));
    }
    if (isOutOfStock(product, stockCount)) {
      return {type: 'refused', reason: 'outOfStock', product};
    }
    const latestLine = product.serialized ? undefined : findLatestLine(cartLines, product.id);
    // With less than a pack left, the unit changes and the sheet offers the remaining pieces.
    const isSameUnit = latestLine?.sellUnit === getTapUnit(product, stockCount, cartLines);
    return gesture === 'press' && prefillQuantity === null && isSameUnit
      ? dispatch(addBulkProduct(result, 1))
      : {type: 'needsSheet', target: {...result, setsQuantity: gesture === 'longPress'}};
  };
}
