import type {Approval} from '@torit/domain';
import {eq} from 'drizzle-orm';
import {approvals} from '../database/schema';
import type {Orm} from '../database/shopDatabase';

export function listApprovals(orm: Orm, referenceId: string): Promise<Approval[]> {
  return orm
    .select()
    .from(approvals)
    .where(eq(approvals.referenceId, referenceId))
    .orderBy(approvals.createdAt);
}
