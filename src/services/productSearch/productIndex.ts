import type {Product} from '@torit/domain';
import {Mutex} from 'async-mutex';
import type {Orm, ShopDatabase} from '../../database/shopDatabase';
import {waitForDuration} from '../../platform/timers';
import {prepareSerialLookup, type SerialLookup} from '../stockUnit.service';
import {listProductChanges, type IndexEntry, type ProductChange} from './indexEntries';
import {MultiMap} from './multiMap';
import {prepareProductLookup, type ProductLookup} from './productLookup';
import {ProductMatcher} from './productMatcher';

/** The JavaScript thread is free for input between batches. */
const CHANGE_BATCH_SIZE = 100;

function hasSameText(left: IndexEntry, right: IndexEntry): boolean {
  return (
    left.barcode === right.barcode && JSON.stringify(left.fields) === JSON.stringify(right.fields)
  );
}

/** The searchable text and the stock of every product, in memory. */
export class ProductIndex {
  readonly matcher = new ProductMatcher<IndexEntry>();
  readonly findUnitsBySerial: SerialLookup;
  private readonly findProducts: ProductLookup;
  private readonly orm: Orm;
  private readonly mutex = new Mutex();
  private readonly entriesById = new Map<string, IndexEntry>();
  private readonly entriesByBarcode = new MultiMap<IndexEntry>();
  private readonly loadedProductsById = new Map<string, Product>();
  private version = 0;
  private commitCount = 0;
  private appliedCommitCount: number | null = null;

  constructor(database: ShopDatabase) {
    this.orm = database.orm;
    this.findUnitsBySerial = prepareSerialLookup(database.orm);
    this.findProducts = prepareProductLookup(database.orm);
    database.subscribeToChanges(() => {
      this.commitCount += 1;
    });
  }

  /** Applies the changes committed since the last call, then runs `task` with no update under way. */
  readIndex<Result>(task: (index: ProductIndex) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      if (this.appliedCommitCount !== this.commitCount) {
        await this.applyCommittedChanges();
      }
      return task(this);
    });
  }

  getEntry(productId: string): IndexEntry | undefined {
    return this.entriesById.get(productId);
  }

  listEntriesByBarcode(barcode: string): readonly IndexEntry[] {
    return this.entriesByBarcode.getValues(barcode);
  }

  listEntriesByPartialBarcode(text: string): IndexEntry[] {
    return this.entriesByBarcode
      .listKeys()
      .filter(barcode => barcode.includes(text))
      .sort()
      .flatMap(barcode => this.listEntriesByBarcode(barcode));
  }

  /** Returns rows by id, including those of `productIds`. An unchanged row keeps its identity. */
  async loadProducts(productIds: string[]): Promise<ReadonlyMap<string, Product>> {
    const missingIds = productIds.filter(productId => !this.loadedProductsById.has(productId));
    if (missingIds.length > 0) {
      const rows = await this.findProducts(missingIds);
      rows.forEach(product => this.loadedProductsById.set(product.id, product));
    }
    return this.loadedProductsById;
  }

  private async applyCommittedChanges(): Promise<void> {
    const {commitCount} = this;
    while ((await this.applyNextBatch()) === CHANGE_BATCH_SIZE) {
      await waitForDuration(0);
    }
    this.appliedCommitCount = commitCount;
  }

  /** Returns the number of changes applied. */
  private async applyNextBatch(): Promise<number> {
    const changes = await listProductChanges(this.orm, this.version, CHANGE_BATCH_SIZE);
    changes.forEach(change => this.applyChange(change));
    return changes.length;
  }

  private applyChange({version, productId, entry}: ProductChange): void {
    this.version = version;
    this.loadedProductsById.delete(productId);
    const currentEntry = this.entriesById.get(productId);
    if (entry && currentEntry && hasSameText(entry, currentEntry)) {
      // A sale changes no text, so the matcher keeps its entry.
      Object.assign(currentEntry, entry);
      return;
    }
    if (currentEntry) {
      this.removeEntry(currentEntry);
    }
    if (entry) {
      this.addEntry(entry);
    }
  }

  private addEntry(entry: IndexEntry): void {
    this.entriesById.set(entry.productId, entry);
    this.matcher.setItem(entry.productId, entry.fields, entry);
    if (entry.barcode !== null) {
      this.entriesByBarcode.addValue(entry.barcode, entry);
    }
  }

  private removeEntry(entry: IndexEntry): void {
    this.entriesById.delete(entry.productId);
    this.matcher.deleteItem(entry.productId);
    if (entry.barcode !== null) {
      this.entriesByBarcode.removeValue(entry.barcode, entry);
    }
  }
}

const indexesByDatabase = new WeakMap<ShopDatabase, ProductIndex>();

/** Returns the index of `database`. It lives as long as the session, so no other shop can read it. */
export function getProductIndex(database: ShopDatabase): ProductIndex {
  const index = indexesByDatabase.get(database) ?? new ProductIndex(database);
  indexesByDatabase.set(database, index);
  return index;
}
