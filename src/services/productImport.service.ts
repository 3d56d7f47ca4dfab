import {
  findReceivedUnits,
  LIMITS,
  listUnitSerials,
  type ImportBatch,
  type MappedTable,
} from '@torit/domain';
import {eq} from 'drizzle-orm';
import {bulkStocks, products} from '../database/schema';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import {parseProducts} from '../import/products/parseProducts';
import {planImport, type ImportDefaults, type ImportPlan} from '../import/products/planImport';
import type {StoredStock} from '../import/products/planStock';
import {
  ignoreRowNumberColumn,
  PRODUCT_LAYOUT,
  type ProductField,
} from '../import/products/productLayout';
import {readTableFile, type TableFile, type UnreadableFile} from '../import/readTableFile';
import type {ShopSession} from '../session/shopSession';
import {commitOperation} from './operation.service';

interface SaveOptions {
  defaults: ImportDefaults;
  /** Stops the import after the current batch. */
  signal?: AbortSignal;
  onProgress?(completedFraction: number): void;
}

function splitIntoBatches<Item>(items: Item[]): Item[][] {
  const size = LIMITS.importBatchSize;
  return Array.from({length: Math.ceil(items.length / size)}, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

function compareIds(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** Ids are random, so an unsorted batch would rewrite pages throughout each index on the product. */
function sortByProductId<Item>(items: Item[], getProductId: (item: Item) => string): Item[] {
  return [...items].sort((left, right) => compareIds(getProductId(left), getProductId(right)));
}

/** Opens the file picker. Returns null if the user dismisses it. */
export async function pickProductFile({
  platform,
}: ShopSession): Promise<TableFile<ProductField> | UnreadableFile | null> {
  const pickedFile = await platform.pickFile();
  const file = pickedFile && (await readTableFile(pickedFile, PRODUCT_LAYOUT));
  return file && 'sheets' in file
    ? {...file, sheets: file.sheets.map(ignoreRowNumberColumn)}
    : file;
}

async function findStoredSerials(
  {businessId, database}: ShopSession,
  serials: string[],
): Promise<Pick<StoredStock, 'productIdsBySerial' | 'correctedSerials'>> {
  const store = createSqliteTenantStore(database.orm);
  const productIdsBySerial = new Map<string, string>();
  const correctedSerials = new Set<string>();
  for (const batch of splitIntoBatches(serials)) {
    for (const [serial, unit] of await findReceivedUnits({store, businessId}, batch)) {
      productIdsBySerial.set(serial, unit.productId);
      if (!listUnitSerials(unit).includes(serial)) {
        correctedSerials.add(serial);
      }
    }
  }
  return {productIdsBySerial, correctedSerials};
}

/** Returns what importing `table` into the session's branch would change. Saves nothing. */
export async function previewProductImport(
  session: ShopSession,
  table: MappedTable<ProductField>,
): Promise<ImportPlan> {
  const {businessId, branchId} = session;
  const {orm} = session.database;
  const storedProducts = await orm.select().from(products);
  const stocks = await orm.select().from(bulkStocks).where(eq(bulkStocks.branchId, branchId));
  const parsed = parseProducts(table);
  const serials = parsed.products.flatMap(product => product.units).flatMap(listUnitSerials);
  return planImport(parsed, {
    businessId,
    products: storedProducts,
    pieceCountsByProductId: new Map(stocks.map(stock => [stock.productId, stock.qty])),
    ...(await findStoredSerials(session, serials)),
  });
}

/** Commits one operation per batch. After an interruption, the same file yields a plan of the rest. */
export async function saveProductImport(
  session: ShopSession,
  plan: ImportPlan,
  {defaults, signal, onProgress}: SaveOptions,
): Promise<void> {
  const completeProducts = plan.newProducts.map(product => ({
    ...product,
    vatRatePct: product.vatRatePct ?? defaults.vatRatePct,
    warrantyMonths: product.warrantyMonths ?? defaults.warrantyMonths,
  }));
  const sortedProducts = sortByProductId(completeProducts, product => product.id);
  const sortedStocks = sortByProductId(plan.openingStocks, stock => stock.productId);
  const sortedUnits = sortByProductId(plan.units, unit => unit.productId);
  const batches: Partial<ImportBatch>[] = [
    ...splitIntoBatches(sortedProducts).map(newProducts => ({newProducts})),
    ...splitIntoBatches(plan.updates).map(updates => ({updates})),
    ...splitIntoBatches(sortedStocks).map(openingStocks => ({openingStocks})),
    ...splitIntoBatches(sortedUnits).map(units => ({units})),
  ];
  const {branchId} = session;
  for (const [index, batch] of batches.entries()) {
    if (signal?.aborted) {
      throw new Error('the import stopped, because signal is aborted');
    }
    await commitOperation(session, {
      operationType: 'product.import',
      payload: {branchId, newProducts: [], updates: [], openingStocks: [], units: [], ...batch},
    });
    onProgress?.((index + 1) / batches.length);
  }
}
