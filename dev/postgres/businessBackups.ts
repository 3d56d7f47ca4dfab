// Restores one business of a shared database, so that tests and seeds need no database each.
import {escapeLiteral} from 'pg';
import {BUSINESS_ID_SETTING} from '../../server/src/store/postgres/schema/tenantPolicy';
import {queryDatabase} from './databases';

/** The server notices the restore of a `dump` itself. Only a device can notice that of a `snapshot`. */
export const BACKUP_TYPES = ['dump', 'snapshot'] as const;
export type BackupType = (typeof BACKUP_TYPES)[number];

export interface BusinessBackup {
  restoreBackup(backupType: BackupType): Promise<void>;
}

export async function backUpBusiness(
  databaseUrl: string,
  businessId: string,
): Promise<BusinessBackup> {
  const url = new URL(databaseUrl);
  url.searchParams.set('options', `-c ${BUSINESS_ID_SETTING}=${businessId}`);
  const condition = `where business_id = ${escapeLiteral(businessId)}`;
  const tables = await queryDatabase<{name: string}>(
    databaseUrl,
    "select table_name as name from information_schema.columns where column_name = 'business_id'",
  );
  const contents = await queryDatabase<{name: string; rows: string}>(
    url.href,
    tables
      .map(
        ({name}) =>
          `select '${name}' as name, coalesce(json_agg(t), '[]')::text as rows from ${name} t ${condition}`,
      )
      .join(' union all '),
  );
  // One statement, because its foreign keys are checked at its end.
  const inserts = contents.map(
    ({name, rows}) => `restored_${name} as (insert into ${name}
      select * from json_populate_recordset(null::${name}, ${escapeLiteral(rows)}))`,
  );
  return {
    async restoreBackup(backupType) {
      const statements = [
        `delete from businesses ${condition}`,
        `delete from deleted_businesses ${condition}`,
        `with ${inserts.join(', ')} select 1`,
        backupType === 'dump' ? `update journal_heads set database_id = '' ${condition}` : '',
      ];
      await queryDatabase(url.href, statements.join(';'));
    },
  };
}
