import {
  assignNameByScript,
  generateId,
  getListPrice,
  getPiecesPerUnit,
  sumBy,
  type Product,
  type SellUnit,
  type StockUnit,
} from '@torit/domain';
import type {CartLine} from './cart';

const NO_UNIT = {stockUnitId: null, serial: null, secondarySerial: null, isUsed: false};

/** Returns a new line of `qty` sell units at the list price. */
export function createBulkCartLine(product: Product, sellUnit: SellUnit, qty: number): CartLine {
  const listPriceMinor = getListPrice(product, sellUnit);
  return {
    ...NO_UNIT,
    id: generateId(),
    productId: product.id,
    isService: product.isService,
    nameBn: product.nameBn,
    nameEn: product.nameEn,
    brand: product.brand,
    variant: product.variant,
    sellUnit,
    piecesPerUnit: getPiecesPerUnit(product, sellUnit),
    qty,
    listPriceMinor,
    unitPriceMinor: listPriceMinor,
    vatRatePct: product.vatRatePct,
    warrantyMonths: product.warrantyMonths,
    warrantyTermsText: product.warrantyTermsText,
  };
}

/** Returns a new line for `unit`. A used unit has its own price and warranty, without the model's terms. */
export function createUnitCartLine(product: Product, unit: StockUnit): CartLine {
  const listPriceMinor = unit.resalePriceMinor ?? product.priceMinor;
  const isUsed = unit.source === 'trade_in';
  return {
    ...createBulkCartLine(product, 'piece', 1),
    stockUnitId: unit.id,
    serial: unit.serial,
    secondarySerial: unit.secondarySerial,
    isUsed,
    listPriceMinor,
    unitPriceMinor: listPriceMinor,
    warrantyMonths: unit.resaleWarrantyMonths ?? product.warrantyMonths,
    warrantyTermsText: isUsed ? '' : product.warrantyTermsText,
  };
}

export interface OneOffCharge {
  name: string;
  priceMinor: number;
  vatRatePct: number;
}

/** Returns a new service line that has no product. */
export function createOneOffCartLine({name, priceMinor, vatRatePct}: OneOffCharge): CartLine {
  return {
    ...NO_UNIT,
    ...assignNameByScript(name),
    id: generateId(),
    productId: null,
    isService: true,
    brand: null,
    variant: null,
    sellUnit: 'piece',
    piecesPerUnit: 1,
    qty: 1,
    listPriceMinor: priceMinor,
    unitPriceMinor: priceMinor,
    vatRatePct,
    warrantyMonths: 0,
    warrantyTermsText: '',
  };
}

/** A repair keeps its claim, and the service desk's charge as its list price. */
export function changeOneOffLine(line: CartLine, charge: OneOffCharge): CartLine {
  const {id, qty, claimId, serial, listPriceMinor} = line;
  const changedLine = {...createOneOffCartLine(charge), id, qty};
  return claimId ? {...changedLine, claimId, serial, listPriceMinor} : changedLine;
}

export function listProductLines(lines: CartLine[], productId: string | null): CartLine[] {
  return lines.filter(line => line.productId === productId);
}

export function findLatestLine(lines: CartLine[], productId: string | null): CartLine | undefined {
  return listProductLines(lines, productId).pop();
}

export function calculateSubtotal(lines: CartLine[]): number {
  return sumBy(lines, line => line.unitPriceMinor * line.qty);
}

export function isGift(line: CartLine): boolean {
  return line.unitPriceMinor === 0 && line.listPriceMinor > 0;
}

export function countPieces(lines: CartLine[]): number {
  return sumBy(lines, line => line.qty * line.piecesPerUnit);
}

function canMergeLines(line: CartLine, addedLine: CartLine): boolean {
  return (
    line.stockUnitId === null &&
    line.productId !== null &&
    line.productId === addedLine.productId &&
    line.piecesPerUnit === addedLine.piecesPerUnit &&
    line.unitPriceMinor === addedLine.unitPriceMinor
  );
}

/**
 * Returns `lines` with `addedLine`, which joins a bulk line of the same unit and price. Either way
 * it is the product's latest line, so the next tap on the tile sells the same unit.
 */
export function addLine(lines: CartLine[], addedLine: CartLine): CartLine[] {
  const matchingLine = lines.filter(line => canMergeLines(line, addedLine)).pop();
  if (!matchingLine) {
    return [...lines, addedLine];
  }
  const mergedLine = {...matchingLine, qty: matchingLine.qty + addedLine.qty};
  return matchingLine === findLatestLine(lines, addedLine.productId)
    ? replaceLine(lines, mergedLine)
    : [...lines.filter(line => line !== matchingLine), mergedLine];
}

/** Returns `lines` with `changedLine` in place of the line that has its id. */
export function replaceLine(lines: CartLine[], changedLine: CartLine): CartLine[] {
  return lines.map(line => (line.id === changedLine.id ? changedLine : line));
}

/** Like `replaceLine`, except that `changedLine` joins another line of the same unit and price. */
export function updateLine(lines: CartLine[], changedLine: CartLine): CartLine[] {
  const otherLines = lines.filter(line => line.id !== changedLine.id);
  return otherLines.some(line => canMergeLines(line, changedLine))
    ? addLine(otherLines, changedLine)
    : replaceLine(lines, changedLine);
}
