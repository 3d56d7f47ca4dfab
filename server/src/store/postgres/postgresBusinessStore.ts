import {DrizzleQueryError, eq} from 'drizzle-orm';
import {DatabaseError} from 'pg';
import type {BusinessStore} from '../store';
import type {Connection} from './connection';
import {businesses, deletedBusinesses} from './schema/businessTables';

const UNIQUE_VIOLATION_SQLSTATE = '23505';

function isUniqueViolation(error: unknown): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof DatabaseError &&
    error.cause.code === UNIQUE_VIOLATION_SQLSTATE
  );
}

export function createPostgresBusinessStore(
  {database}: Connection,
  businessId: string,
): BusinessStore {
  return {
    async insertBusiness(business) {
      const {rowCount} = await database
        .insert(businesses)
        .values({...business, businessId})
        .onConflictDoNothing();
      return rowCount === 1;
    },

    async updateSlug(slug) {
      try {
        await database.update(businesses).set({slug}).where(eq(businesses.businessId, businessId));
        return true;
      } catch (error) {
        if (isUniqueViolation(error)) {
          return false;
        }
        throw error;
      }
    },

    async lockBusiness() {
      const rows = await database
        .select({id: businesses.id})
        .from(businesses)
        .where(eq(businesses.businessId, businessId))
        .for('no key update');
      return rows.length > 0;
    },

    async deleteBusiness() {
      // Every tenant table references this row with ON DELETE CASCADE.
      await database.delete(businesses).where(eq(businesses.businessId, businessId));
      await database.insert(deletedBusinesses).values({businessId});
    },

    async isBusinessDeleted() {
      const rows = await database
        .select()
        .from(deletedBusinesses)
        .where(eq(deletedBusinesses.businessId, businessId));
      return rows.length > 0;
    },
  };
}
