import {readFileSync} from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

export const PAGINATION_DIRECTORY = path.join(__dirname, '../../src/printing/pagination');

/** Returns the lines of JavaScript that the app embeds, as Hermes cannot serialize a function. */
export function compilePaginationScript(): string[] {
  const source = readFileSync(path.join(PAGINATION_DIRECTORY, 'paginateBody.ts'), 'utf8');
  return ts
    .transpile(source, {target: ts.ScriptTarget.ES2017, removeComments: true})
    .trim()
    .split(/\r?\n/);
}
