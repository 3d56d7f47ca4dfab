import type {Product} from '@torit/domain';
import {Mutex} from 'async-mutex';
import type {Orm, ShopDatabase} from '../../database/shopDatabase';
import {prepareSerialLookup, type SerialLookup} from '../stockUnit.service';
import {buildIndexBlocks, type IndexBlock} from './indexBlocks';
import {listProductChanges, type IndexEntry, type ProductChange} from './indexEntries';
import {prepareProductLookup, type ProductLookup} from './productLookup';

/** The JavaScript thread is free for input between batches. */
const CHANGE_BATCH_SIZE = 500;

/** The searchable text and the stock of every product, in memory. */
export class ProductIndex {
  readonly findUnitsBySerial: SerialLookup;
  private readonly findProducts: ProductLookup;
  private readonly orm: Orm;
  private readonly mutex = new Mutex();
  private readonly entriesById = new Map<string, IndexEntry>();
  private readonly loadedProductsById = new Map<string, Product>();
  private blocks: IndexBlock[] | null = null;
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

  getBlocks(): IndexBlock[] {
    this.blocks ??= buildIndexBlocks([...this.entriesById.values()]);
    return this.blocks;
  }

  /** Returns the rows in the order of `productIds`. An unchanged row keeps its identity. */
  async loadProducts(productIds: string[]): Promise<Product[]> {
    const missingIds = productIds.filter(productId => !this.loadedProductsById.has(productId));
    if (missingIds.length > 0) {
      const rows = await this.findProducts(missingIds);
      rows.forEach(product => this.loadedProductsById.set(product.id, product));
    }
    return productIds.flatMap(productId => this.loadedProductsById.get(productId) ?? []);
  }

  private async applyCommittedChanges(): Promise<void> {
    const {commitCount} = this;
    let changes: ProductChange[];
    do {
      changes = await listProductChanges(this.orm, this.version, CHANGE_BATCH_SIZE);
      changes.forEach(change => this.applyChange(change));
    } while (changes.length === CHANGE_BATCH_SIZE);
    this.appliedCommitCount = commitCount;
  }

  private applyChange({version, productId, entry}: ProductChange): void {
    this.version = version;
    this.loadedProductsById.delete(productId);
    const currentEntry = this.entriesById.get(productId);
    if (
      entry &&
      entry.text === currentEntry?.text &&
      entry.barcodeText === currentEntry.barcodeText
    ) {
      // A sale changes no text, so the blocks stay valid.
      Object.assign(currentEntry, entry);
      return;
    }
    this.blocks = null;
    if (entry) {
      this.entriesById.set(productId, entry);
    } else {
      this.entriesById.delete(productId);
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
