import {eq, lt, lte, sql} from 'drizzle-orm';
import type {NodePgDatabase} from 'drizzle-orm/node-postgres';
import type {SignInStore} from '../signInStore';
import {oneTimeCodes, requestCounters, signInTokens} from './schema/signInTables';

export function createPostgresSignInStore(database: NodePgDatabase): SignInStore {
  return {
    async upsertCode(code) {
      await database
        .insert(oneTimeCodes)
        .values(code)
        .onConflictDoUpdate({target: oneTimeCodes.subjectHash, set: code});
    },

    async incrementCodeAttempts(subjectHash) {
      const [code] = await database
        .update(oneTimeCodes)
        .set({attemptCount: sql`${oneTimeCodes.attemptCount} + 1`})
        .where(eq(oneTimeCodes.subjectHash, subjectHash))
        .returning();
      return code ?? null;
    },

    async deleteCode(subjectHash) {
      const {rowCount} = await database
        .delete(oneTimeCodes)
        .where(eq(oneTimeCodes.subjectHash, subjectHash));
      return rowCount === 1;
    },

    async insertSignInToken(token) {
      await database.insert(signInTokens).values(token);
    },

    async getSignInToken(tokenHash) {
      const [token] = await database
        .select()
        .from(signInTokens)
        .where(eq(signInTokens.tokenHash, tokenHash));
      return token ?? null;
    },

    async deleteSignInTokens(columnName, value) {
      await database.delete(signInTokens).where(eq(signInTokens[columnName], value));
    },

    async incrementRequestCount(keyHash, currentTime, expiresAt) {
      const hasExpired = lte(requestCounters.expiresAt, currentTime);
      const [counter] = await database
        .insert(requestCounters)
        .values({keyHash, requestCount: 1, expiresAt})
        .onConflictDoUpdate({
          target: requestCounters.keyHash,
          set: {
            requestCount: sql`case when ${hasExpired} then 1 else ${requestCounters.requestCount} + 1 end`,
            expiresAt: sql`case when ${hasExpired} then excluded.expires_at else ${requestCounters.expiresAt} end`,
          },
        })
        .returning();
      return counter.requestCount;
    },

    async deleteExpiredRecords(cutoffTime) {
      for (const table of [oneTimeCodes, signInTokens, requestCounters]) {
        await database.delete(table).where(lt(table.expiresAt, cutoffTime));
      }
    },
  };
}
