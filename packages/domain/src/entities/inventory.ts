import type {IssueItem} from '../operations/outcome';

export const PRODUCT_CATEGORIES = [
  'phone',
  'laptop',
  'tablet',
  'audio',
  'wearable',
  'charger',
  'accessory',
  'other',
] as const;
export type BuiltInCategory = (typeof PRODUCT_CATEGORIES)[number];

/** A `BuiltInCategory`, or the name of a shop's own category. */
export type ProductCategory = string;

export function isBuiltInCategory(category: ProductCategory): category is BuiltInCategory {
  return PRODUCT_CATEGORIES.some(builtInCategory => builtInCategory === category);
}

export const SELL_UNITS = ['piece', 'pack'] as const;
export type SellUnit = (typeof SELL_UNITS)[number];

export const UNIT_STATUSES = ['in_stock', 'sold', 'rma', 'returned', 'written_off'] as const;
export type UnitStatus = (typeof UNIT_STATUSES)[number];

/** `trade_in` is any used unit: one bought from its owner, or one restocked after a fault. */
export const UNIT_SOURCES = ['purchase', 'trade_in'] as const;
export type UnitSource = (typeof UNIT_SOURCES)[number];

export const UNIT_EVENT_TYPES = [
  'received',
  'traded_in',
  'sold',
  'sale_voided',
  'sale_corrected',
  'returned',
  'claim_opened',
  'claim_closed',
  'replaced',
  'issued_as_replacement',
  'written_off',
  'restocked',
  'transferred',
  'corrected',
] as const;
export type UnitEventType = (typeof UNIT_EVENT_TYPES)[number];

export const MOVEMENT_TYPES = [
  'received',
  'sold',
  'sale_voided',
  'returned',
  'adjusted',
  'claimed',
  'transferred_out',
  'transferred_in',
] as const;
export type MovementType = (typeof MOVEMENT_TYPES)[number];

export interface Product {
  id: string;
  catalogItemId: string | null;
  /** One of the two names may be empty; `getProductName` falls back to the other. */
  nameBn: string;
  nameEn: string;
  category: ProductCategory;
  brand: string | null;
  model: string | null;
  /** Display text such as `8/256 GB`. Each variant is a product of its own. */
  variant: string | null;
  barcode: string | null;
  serialized: boolean;
  /** Has no stock, such as fitting or delivery. It is neither serialized nor sold in packs. */
  isService: boolean;
  sellUnit: SellUnit;
  /** Pieces per pack; 1 when the product has no packs. */
  packSize: number;
  /** VAT-inclusive price of one `sellUnit`. */
  priceMinor: number;
  /** Price of the unit that is not `sellUnit`; null derives it from `priceMinor`. */
  alternateUnitPriceMinor: number | null;
  /** Cost of one `sellUnit`. */
  costMinor: number;
  vatRatePct: number;
  warrantyMonths: number;
  warrantyTermsText: string;
  /** A branch with at most this many pieces or units is low on stock. */
  lowStockThreshold: number;
  specs: Record<string, string>;
  /** Catalog pictures, as paths on the API server. */
  photoUrls: string[];
  /** Photos that the shop took. */
  photoIds: string[];
  isArchived: boolean;
}

export interface StockUnit {
  /** Derived from the serial with which the unit was received. A correction keeps it. */
  id: string;
  productId: string;
  branchId: string;
  serial: string;
  /** IMEI 2. It shares one uniqueness scope with `serial`. */
  secondarySerial: string | null;
  status: UnitStatus;
  source: UnitSource;
  supplier: string | null;
  costMinor: number;
  /** Replaces the product's price for a used unit. */
  resalePriceMinor: number | null;
  /** Replaces the product's warranty for a used unit. */
  resaleWarrantyMonths: number | null;
  receivedAt: string;
  /** The sale through which a customer holds the unit. Only that sale may release it. */
  currentSaleId: string | null;
  currentSaleLineId: string | null;
  warrantyUntil: string | null;
}

export type CorrectableUnitFields = Pick<
  StockUnit,
  | 'productId'
  | 'serial'
  | 'secondarySerial'
  | 'costMinor'
  | 'resalePriceMinor'
  | 'resaleWarrantyMonths'
>;

/** One entry of a unit's append-only timeline. */
export interface UnitEvent {
  id: string;
  stockUnitId: string;
  /** Position in the timeline, from 0. Device clocks differ, so `createdAt` cannot order it. */
  eventIndex: number;
  eventType: UnitEventType;
  /** The id of the sale, credit note, claim, trade-in or transfer that caused the event. */
  referenceId: string | null;
  note: string | null;
  /** The values that a `corrected` event replaced. */
  previousFields: Partial<CorrectableUnitFields> | null;
  staffId: string;
  createdAt: string;
}

/** The sum of the movements of one product in one branch. */
export interface BulkStock {
  /** Derived from `productId` and `branchId`; see `deriveBulkStockId`. */
  id: string;
  productId: string;
  branchId: string;
  /** In pieces. Negative when devices sold the same pieces offline. */
  qty: number;
  /** The time of the latest count. */
  countedAt: string | null;
}

export interface StockMovement {
  id: string;
  productId: string;
  branchId: string;
  movementType: MovementType;
  pieceDelta: number;
  /** The id of the sale, credit note, transfer or claim that caused the movement. */
  referenceId: string | null;
  /** The supplier, the reason of a count, or the other branch of a transfer. */
  note: string | null;
  /** Cost of all the pieces of a `received` movement. */
  totalCostMinor: number | null;
  /** Set for a count, whose `pieceDelta` changes when an earlier movement syncs after it. */
  countedPieceCount: number | null;
  staffId: string;
  createdAt: string;
}

/** The sum of a bulk product's deliveries that have a cost, in all branches. */
export interface DeliveryTotal {
  /** The product's id. */
  id: string;
  pieceCount: number;
  totalCostMinor: number;
}

export interface PriceChange {
  id: string;
  productId: string;
  sellUnit: SellUnit;
  previousPriceMinor: number;
  priceMinor: number;
  staffId: string;
  createdAt: string;
}

export interface TransferredItem extends IssueItem {
  variant: string | null;
}

export interface StockTransfer {
  id: string;
  sourceBranchId: string;
  targetBranchId: string;
  items: TransferredItem[];
  staffId: string;
  createdAt: string;
}
