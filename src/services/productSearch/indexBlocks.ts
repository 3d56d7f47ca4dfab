import type {IndexEntry} from './indexEntries';

const BLOCK_SIZE = 16;

/** Consecutive entries. One native substring search of `text` rules all of them out. */
export interface IndexBlock {
  /** The distinct words of the entries. A space precedes only the words of a name. */
  text: string;
  names: string;
  barcodeText: string;
  entries: IndexEntry[];
}

function compareEntries(left: IndexEntry, right: IndexEntry): number {
  const isLeftFirst =
    left.text === right.text ? left.productId < right.productId : left.text < right.text;
  return isLeftFirst ? -1 : 1;
}

function joinDistinct(texts: string[], separator: string): string {
  return [...new Set(texts)].join(separator);
}

function buildBlock(entries: IndexEntry[]): IndexBlock {
  const names = entries.map(entry => entry.names).join('');
  const details = entries.map(entry => entry.text.slice(entry.names.length));
  return {
    names,
    text: joinDistinct(names.split(' '), ' ') + joinDistinct(details.join('').split(/\s/), '\n'),
    barcodeText: entries.map(entry => entry.barcodeText).join(''),
    entries,
  };
}

/** Returns `entries` in name order, in blocks. */
export function buildIndexBlocks(entries: IndexEntry[]): IndexBlock[] {
  const sortedEntries = [...entries].sort(compareEntries);
  const blocks: IndexBlock[] = [];
  for (let offset = 0; offset < sortedEntries.length; offset += BLOCK_SIZE) {
    blocks.push(buildBlock(sortedEntries.slice(offset, offset + BLOCK_SIZE)));
  }
  return blocks;
}
