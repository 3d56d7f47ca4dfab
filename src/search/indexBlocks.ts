import type {IndexEntry} from './indexEntries';

const BLOCK_SIZE = 32;

/** Consecutive entries. One native substring search of `text` rules all of them out. */
export interface IndexBlock {
  text: string;
  entries: IndexEntry[];
}

function compareEntries(left: IndexEntry, right: IndexEntry): number {
  const isLeftFirst =
    left.text === right.text ? left.productId < right.productId : left.text < right.text;
  return isLeftFirst ? -1 : 1;
}

/** Returns `entries` in name order, in blocks. */
export function buildIndexBlocks(entries: IndexEntry[]): IndexBlock[] {
  const sortedEntries = [...entries].sort(compareEntries);
  const blocks: IndexBlock[] = [];
  for (let offset = 0; offset < sortedEntries.length; offset += BLOCK_SIZE) {
    const blockEntries = sortedEntries.slice(offset, offset + BLOCK_SIZE);
    const text = blockEntries.map(entry => `${entry.text}\n${entry.barcode}`).join('\n');
    blocks.push({text, entries: blockEntries});
  }
  return blocks;
}
