import {LIMITS, type ImportBatch, type MappedTable} from '@torit/domain';
import {eq, inArray, or} from 'drizzle-orm';
import {bulkStocks, products, stockUnits} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {parseProducts} from '../import/products/parseProducts';
import {planImport, type ImportDefaults, type ImportPlan} from '../import/products/planImport';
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

async function findProductIdsBySerial(orm: Orm, serials: string[]): Promise<Map<string, string>> {
  const {serial, secondarySerial, productId} = stockUnits;
  const productIdsBySerial = new Map<string, string>();
  for (const batch of splitIntoBatches(serials)) {
    const units = await orm
      .select({serial, secondarySerial, productId})
      .from(stockUnits)
      .where(or(inArray(serial, batch), inArray(secondarySerial, batch)));
    for (const unit of units) {
      productIdsBySerial.set(unit.serial, unit.productId);
      productIdsBySerial.set(unit.secondarySerial ?? unit.serial, unit.productId);
    }
  }
  return productIdsBySerial;
}

/** Returns what importing `table` into the session's branch would change. Saves nothing. */
export async function previewProductImport(
  {businessId, branchId, database: {orm}}: ShopSession,
  table: MappedTable<ProductField>,
): Promise<ImportPlan> {
  const storedProducts = await orm.select().from(products);
  const stocks = await orm.select().from(bulkStocks).where(eq(bulkStocks.branchId, branchId));
  const parsed = parseProducts(table);
  const serials = parsed.products
    .flatMap(product => product.units)
    .flatMap(unit => [unit.serial, unit.secondarySerial])
    .filter(serial => serial !== null);
  return planImport(parsed, {
    businessId,
    products: storedProducts,
    pieceCountsByProductId: new Map(stocks.map(stock => [stock.productId, stock.qty])),
    productIdsBySerial: await findProductIdsBySerial(orm, serials),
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
  const batches: Partial<ImportBatch>[] = [
    ...splitIntoBatches(completeProducts).map(newProducts => ({newProducts})),
    ...splitIntoBatches(plan.updates).map(updates => ({updates})),
    ...splitIntoBatches(plan.openingStocks).map(openingStocks => ({openingStocks})),
    ...splitIntoBatches(plan.units).map(units => ({units})),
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
