import {sql} from 'drizzle-orm';
import type {NodePgDatabase} from 'drizzle-orm/node-postgres';

/**
 * The role under which tenant transactions run, because a superuser bypasses row-level security.
 * Roles are shared by all the databases of a cluster, so each login gets its own.
 */
export const TENANT_ROLE_NAME = sql.raw(`('torit_tenant_' || session_user)::name`);

/** Creates the role if needed and grants it the tables that have row-level security. */
export async function setUpTenantRole(database: NodePgDatabase): Promise<void> {
  // An advisory lock covers one database, so the set-up of another can cause a unique_violation.
  await database.execute(sql`
    do $$
    declare
      role_name name := ${TENANT_ROLE_NAME};
      table_name name;
    begin
      begin
        if not exists (select from pg_roles where rolname = role_name) then
          execute format('create role %I nologin', role_name);
          execute format('grant %I to session_user', role_name);
        end if;
      exception when duplicate_object or unique_violation then
        null;
      end;
      execute format('grant usage on schema public to %I', role_name);
      for table_name in select tablename from pg_tables where schemaname = 'public' and rowsecurity
      loop
        execute format('grant select, insert, update, delete on %I to %I', table_name, role_name);
      end loop;
      -- Fails the start, and not every later request, if the login cannot assume the role.
      perform set_config('role', role_name, true);
    end $$
  `);
}
