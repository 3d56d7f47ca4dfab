import type {Product} from '@torit/domain';
import {Mutex} from 'async-mutex';
import type {Orm, ShopDatabase} from '../../database/shopDatabase';
import {waitForDuration} from '../../platform/timers';
import {prepareSerialLookup, type SerialLookup} from '../stockUnit.service';
import {listProductChanges, type IndexEntry, type ProductChange} from './indexEntries';
import {MultiMap} from './multiMap';
import {ProductMatcher} from './productMatcher';

/** The JavaScript thread is free for input between batches. */
const CHANGE_BATCH_SIZE = 200;

const INDEXED_FIELD_NAMES: (keyof Product)[] = [
  'nameEn',
  'nameBn',
  'brand',
  'model',
  'variant',
  'category',
  'serialized',
  'barcode',
];

function hasSameText(left: Product, right: Product): boolean {
  return INDEXED_FIELD_NAMES.every(fieldName => left[fieldName] === right[fieldName]);
}

/** Every product and its stock, in memory. An unchanged product keeps its object identity. */
export class ProductIndex {
  readonly matcher = new ProductMatcher<IndexEntry>();
  readonly findUnitsBySerial: SerialLookup;
  private readonly orm: Orm;
  private readonly mutex = new Mutex();
  private readonly entriesById = new Map<string, IndexEntry>();
  private readonly entriesByBarcode = new MultiMap<IndexEntry>();
  private version = 0;
  private commitCount = 0;
  private appliedCommitCount: number | null = null;

  constructor(database: ShopDatabase) {
    this.orm = database.orm;
    this.findUnitsBySerial = prepareSerialLookup(database.orm);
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
    const currentEntry = this.entriesById.get(productId);
    if (entry && currentEntry && hasSameText(entry.product, currentEntry.product)) {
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
    const {id, barcode} = entry.product;
    this.entriesById.set(id, entry);
    this.matcher.setItem(id, entry.product, entry);
    if (barcode !== null) {
      this.entriesByBarcode.addValue(barcode, entry);
    }
  }

  private removeEntry(entry: IndexEntry): void {
    const {id, barcode} = entry.product;
    this.entriesById.delete(id);
    this.matcher.deleteItem(id);
    if (barcode !== null) {
      this.entriesByBarcode.removeValue(barcode, entry);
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
