// Generates a device migration from src/database/schema, then bundles all migrations as JSON,
// because Metro cannot import .sql files. Arguments such as `--name` go to drizzle-kit.
import {readMigrationFiles} from 'drizzle-orm/migrator';
import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';

const MIGRATIONS_DIRECTORY = 'src/database/migrations';

execFileSync(
  'npx',
  [
    'drizzle-kit',
    'generate',
    '--dialect=sqlite',
    '--casing=snake_case',
    '--schema=src/database/schema/index.ts',
    `--out=${MIGRATIONS_DIRECTORY}`,
    ...process.argv.slice(2),
  ],
  {stdio: 'inherit'},
);

const migrations = readMigrationFiles({migrationsFolder: MIGRATIONS_DIRECTORY}).map(migration =>
  migration.sql.map(statement => statement.trim()),
);
writeFileSync(
  `${MIGRATIONS_DIRECTORY}/statements.json`,
  `${JSON.stringify(migrations, null, 2)}\n`,
);
