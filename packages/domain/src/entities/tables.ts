import type {Approval} from './approval';
import type {DayClose} from './dayClose';
import type {EditTimes} from './editTimes';
import type {EmiPlan, EmiTenure, Instalment} from './emi';
import type {FlaggedOperation} from './flaggedOperation';
import type {
  BulkStock,
  DeliveryTotal,
  PriceChange,
  Product,
  StockMovement,
  StockTransfer,
  StockUnit,
  UnitEvent,
} from './inventory';
import type {Payment} from './payments';
import type {CreditNote, CreditNoteLine, Sale, SaleLine} from './sales';
import type {RmaClaim, TradeIn} from './service';
import type {Branch, Business, CustomerRow, Staff} from './shop';

/**
 * The row type of each synced table. Amounts (`...Minor`) are integer poisha, timestamps
 * (`...At`) are ISO 8601 strings in UTC, and dates are `yyyy-MM-dd` strings in Dhaka time.
 */
export interface RowByTableName {
  businesses: Business;
  branches: Branch;
  staff: Staff;
  customers: CustomerRow;
  products: Product;
  stockUnits: StockUnit;
  unitEvents: UnitEvent;
  bulkStocks: BulkStock;
  stockMovements: StockMovement;
  stockTransfers: StockTransfer;
  deliveryTotals: DeliveryTotal;
  priceChanges: PriceChange;
  editTimes: EditTimes;
  sales: Sale;
  saleLines: SaleLine;
  emiTenures: EmiTenure;
  emiPlans: EmiPlan;
  instalments: Instalment;
  payments: Payment;
  creditNotes: CreditNote;
  creditNoteLines: CreditNoteLine;
  dayCloses: DayClose;
  rmaClaims: RmaClaim;
  tradeIns: TradeIn;
  flaggedOperations: FlaggedOperation;
  approvals: Approval;
}

/** The synced tables. This is not a dependency order: a row can reference a later table. */
export const TABLE_NAMES = [
  'businesses',
  'branches',
  'staff',
  'customers',
  'products',
  'stockUnits',
  'unitEvents',
  'bulkStocks',
  'stockMovements',
  'stockTransfers',
  'deliveryTotals',
  'priceChanges',
  'editTimes',
  'sales',
  'saleLines',
  'emiTenures',
  'emiPlans',
  'instalments',
  'payments',
  'creditNotes',
  'creditNoteLines',
  'dayCloses',
  'rmaClaims',
  'tradeIns',
  'flaggedOperations',
  'approvals',
] as const;

export type TableName = (typeof TABLE_NAMES)[number];

export type Row<Name extends TableName> = RowByTableName[Name];

export interface RowKey {
  tableName: TableName;
  rowId: string;
}
