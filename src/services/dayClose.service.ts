import type {DayClose} from '@torit/domain';
import {and, desc, eq, lt, type SQL} from 'drizzle-orm';
import {dayCloses} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {buildCloseResult, getPeriodStart, type CloseResult} from '../reports/drawer';
import {getDrawerActivity} from './drawerPeriod.service';
import {matchTotalsFilter, type TotalsFilter} from './totalsQuery';

export async function findLatestClose(
  orm: Orm,
  branchId: string,
  condition: SQL,
): Promise<DayClose | null> {
  const closes = await orm
    .select()
    .from(dayCloses)
    .where(and(eq(dayCloses.branchId, branchId), condition))
    .orderBy(desc(dayCloses.createdAt), desc(dayCloses.id))
    .limit(1);
  return closes.at(0) ?? null;
}

async function evaluateClose(
  orm: Orm,
  close: DayClose,
  previousClose: DayClose | null,
): Promise<CloseResult> {
  const {branchId, createdAt} = close;
  const period = {
    branchId,
    startedAt: getPeriodStart(previousClose, createdAt),
    endedAt: createdAt,
  };
  return buildCloseResult(close, await getDrawerActivity(orm, previousClose, period));
}

/**
 * Returns `result` evaluated in place of `earlierResult`, a close of the same date, or null if it
 * follows that close. A device that lacked the earlier close could not ask its user. It counted
 * either before or after that close's cash was taken out, and the smaller difference tells which.
 */
async function findRecountResult(
  orm: Orm,
  result: CloseResult,
  earlierResult: CloseResult,
): Promise<CloseResult | null> {
  const {close} = result;
  const recountResult = await evaluateClose(orm, close, earlierResult.previousClose);
  const isRecount =
    close.previousCloseId === earlierResult.close.id
      ? close.isRecount
      : Math.abs(recountResult.differenceMinor) < Math.abs(result.differenceMinor);
  return isRecount ? recountResult : null;
}

/** Returns the closes of the dates in `filter`, newest first. */
export async function listCloseResults(orm: Orm, filter: TotalsFilter): Promise<CloseResult[]> {
  const closes = await orm
    .select()
    .from(dayCloses)
    .where(matchTotalsFilter(filter, dayCloses.closeDate, dayCloses.branchId))
    .orderBy(dayCloses.createdAt, dayCloses.id);
  const results: CloseResult[] = [];
  for (const close of closes) {
    const earlierResult = results.find(candidate => candidate.close.branchId === close.branchId);
    const previousClose =
      earlierResult?.close ??
      (await findLatestClose(orm, close.branchId, lt(dayCloses.createdAt, close.createdAt)));
    let result = await evaluateClose(orm, close, previousClose);
    if (earlierResult?.close.closeDate === close.closeDate) {
      const recountResult = await findRecountResult(orm, result, earlierResult);
      earlierResult.isReplaced = recountResult !== null;
      result = recountResult ?? result;
    }
    results.unshift(result);
  }
  return results;
}

export async function getCloseResult(
  orm: Orm,
  {id, branchId, closeDate}: DayClose,
): Promise<CloseResult> {
  const results = await listCloseResults(orm, {
    branchId,
    firstDate: closeDate,
    lastDate: closeDate,
  });
  const result = results.find(({close}) => close.id === id);
  if (!result) {
    throw new RangeError(`dayCloses has no row with id ${id}`);
  }
  return result;
}
