import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {compilePaginationScript, PAGINATION_DIRECTORY} from './compilePaginationScript';

writeFileSync(
  path.join(PAGINATION_DIRECTORY, 'script.json'),
  `${JSON.stringify(compilePaginationScript(), null, 2)}\n`,
);
