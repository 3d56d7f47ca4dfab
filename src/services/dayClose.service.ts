import {getDhakaDayStart, type DayClose} from '@torit/domain';
import {and, desc, eq, lt, type SQL} from 'drizzle-orm';
import {dayCloses} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {
  buildCloseResult,
  calculateWithdrawnCash,
  getPeriodStart,
  type CloseResult,
} from '../reports/drawer';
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

/** Returns the id of the close that `close` follows according to its device, through any recounts. */
function getKnownPreviousId(close: DayClose, closes: DayClose[]): string | null {
  const recountedClose = close.isRecount && closes.find(({id}) => id === close.previousCloseId);
  return recountedClose ? getKnownPreviousId(recountedClose, closes) : close.previousCloseId;
}

/**
 * Resolves `result`, whose device lacked `earlierResult` of the same date. Its user counted before
 * or after the earlier close's cash was taken out, and the nearer of those two amounts tells which.
 * Neither depends on the earlier difference, so that cannot cancel out against the cash taken out.
 */
async function resolveConcurrentClose(
  orm: Orm,
  result: CloseResult,
  earlierResult: CloseResult,
): Promise<CloseResult> {
  const withdrawnMinor = calculateWithdrawnCash(earlierResult.close);
  const unwithdrawnDifferenceMinor = result.differenceMinor - withdrawnMinor;
  if (Math.abs(unwithdrawnDifferenceMinor) < Math.abs(result.differenceMinor)) {
    earlierResult.isReplaced = true;
    return evaluateClose(orm, result.close, earlierResult.previousClose);
  }
  const isAmbiguous = withdrawnMinor > 0 && result.differenceMinor !== 0;
  return isAmbiguous ? {...result, unwithdrawnDifferenceMinor} : result;
}

/** Returns the closes of the dates in `filter`, newest first. */
export async function listCloseResults(orm: Orm, filter: TotalsFilter): Promise<CloseResult[]> {
  const closes = await orm
    .select()
    .from(dayCloses)
    .where(matchTotalsFilter(filter, dayCloses.closeDate, dayCloses.branchId))
    .orderBy(dayCloses.createdAt, dayCloses.id);
  const recountedIds = new Set(
    closes.flatMap(close => (close.isRecount ? close.previousCloseId : [])),
  );
  const results: CloseResult[] = [];
  for (const close of closes) {
    const {id, branchId, closeDate} = close;
    const earlierResult = results.find(
      candidate => candidate.close.branchId === branchId && !candidate.isReplaced,
    );
    const previousClose =
      earlierResult?.close ??
      (await findLatestClose(
        orm,
        branchId,
        lt(dayCloses.createdAt, getDhakaDayStart(closeDate).toISOString()),
      ));
    const result = await evaluateClose(orm, close, previousClose);
    if (recountedIds.has(id)) {
      results.unshift({...result, isReplaced: true});
    } else if (
      earlierResult?.close.closeDate === closeDate &&
      earlierResult.close.id !== getKnownPreviousId(close, closes)
    ) {
      results.unshift(await resolveConcurrentClose(orm, result, earlierResult));
    } else {
      results.unshift(result);
    }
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
