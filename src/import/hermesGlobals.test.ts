import {buildSync} from 'esbuild';
import vm from 'node:vm';
import {buildWorkbook} from '../export/workbook';

/** Enough that read-excel-file would inflate the sheet in a `Worker`. */
const ROW_COUNT = 6_000;
const ROWS = [['নাম', 'দাম'], ...Array(ROW_COUNT).fill(['টাইপ-সি কেবল', '150'])];

/** Loads the reader without Node's globals, `TextDecoder`, `Worker` and `WebAssembly`. */
function loadReader() {
  const [bundle] = buildSync({
    entryPoints: [require.resolve('./readTableFile')],
    bundle: true,
    write: false,
    globalName: 'reader',
    platform: 'neutral',
    format: 'iife',
    mainFields: ['browser', 'main'],
  }).outputFiles;
  const context = vm.createContext({Blob, setTimeout, queueMicrotask, HermesInternal: {}});
  vm.runInContext(`delete globalThis.WebAssembly; ${bundle.text}`, context);
  return vm.runInContext(
    `bytes => reader.readTableFile(
      {fileName: 'products', sizeBytes: null, readBytes: async () => new Uint8Array(bytes)},
      {columnNames: {}, requiredFields: [], expectedFields: []},
    )`,
    context,
  );
}

const readBytes = loadReader();

test.each([
  ['UTF-8', Buffer.from(ROWS.join('\n'))],
  ['UTF-16', Buffer.from(`\uFEFF${ROWS.join('\n')}`, 'utf16le')],
  ['.xlsx', buildWorkbook({Sheet1: ROWS})],
])('reads %s without the globals that Hermes lacks', async (_format, bytes) => {
  const {sheets} = await readBytes(bytes);

  expect(sheets[0].rows.at(-1)).toEqual({rowNumber: ROW_COUNT + 1, cells: ['টাইপ-সি কেবল', '150']});
});
