import {eq, sql} from 'drizzle-orm';
import {unfinishedPrintJobs} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import type {PrintRequest} from './documentOutput.service';
import type {DocumentReference} from './documentRecord.service';

/** One row can have several documents, as a claim has its claim slip and its replacement slip. */
export function getJobKey({documentType, documentId}: DocumentReference): string {
  return `${documentType}:${documentId}`;
}

export async function saveUnfinishedJob(orm: Orm, request: PrintRequest): Promise<void> {
  await orm
    .insert(unfinishedPrintJobs)
    .values({jobKey: getJobKey(request.reference), request})
    .onConflictDoUpdate({target: unfinishedPrintJobs.jobKey, set: {request}});
}

export async function deleteUnfinishedJob(orm: Orm, reference: DocumentReference): Promise<void> {
  await orm.delete(unfinishedPrintJobs).where(eq(unfinishedPrintJobs.jobKey, getJobKey(reference)));
}

/** Returns the requests of the jobs that failed or were interrupted, oldest first. */
export async function listUnfinishedRequests(orm: Orm): Promise<PrintRequest[]> {
  const rows = await orm
    .select()
    .from(unfinishedPrintJobs)
    .orderBy(sql`rowid`);
  return rows.map(row => row.request as PrintRequest);
}
