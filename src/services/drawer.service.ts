import {
  CLOCK_TOLERANCE_MS,
  generateId,
  getDhakaDate,
  type DayClose,
  type Payment,
} from '@torit/domain';
import {lte} from 'drizzle-orm';
import {dayCloses} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {calculateExpectedCash, getPeriodStart, type DrawerActivity} from '../reports/drawer';
import type {ShopSession} from '../session/shopSession';
import {findLatestClose, getCloseResult} from './dayClose.service';
import {getDrawerActivity, listCashMovements} from './drawerPeriod.service';
import {commitPreparedOperation} from './operation.service';

/** The period that a close would cover now. */
export interface OpenDrawer extends DrawerActivity {
  /** Equals `previousClose`, except in a recount, which replaces it. */
  latestClose: DayClose | null;
  canRecount: boolean;
  isRecount: boolean;
  movements: Payment[];
}

export interface CloseRequest extends Pick<
  DayClose,
  'countedMinor' | 'retainedMinor' | 'note' | 'isRecount'
> {
  /** Used only if the period has no previous close. */
  openingMinor: number;
}

interface DrawerOptions {
  branchId: string;
  currentTime: Date;
  endTime: Date;
  isRecount: boolean;
}

async function readOpenDrawer(orm: Orm, options: DrawerOptions): Promise<OpenDrawer> {
  const {branchId, currentTime} = options;
  const endedAt = options.endTime.toISOString();
  const latestClose = await findLatestClose(orm, branchId, lte(dayCloses.createdAt, endedAt));
  const canRecount = latestClose?.closeDate === getDhakaDate(currentTime);
  const isRecount = canRecount && options.isRecount;
  const previousClose = isRecount
    ? (await getCloseResult(orm, latestClose)).previousClose
    : latestClose;
  const period = {branchId, startedAt: getPeriodStart(previousClose, currentTime), endedAt};
  return {
    ...(await getDrawerActivity(orm, previousClose, period)),
    latestClose,
    canRecount,
    isRecount,
    movements: await listCashMovements(orm, period),
  };
}

export function getOpenDrawer(
  {database, branchId, clock}: ShopSession,
  isRecount = false,
): Promise<OpenDrawer> {
  const currentTime = clock.getCurrentTime();
  // A row that has just been pulled can be from a device whose clock is slightly ahead.
  const endTime = new Date(currentTime.getTime() + CLOCK_TOLERANCE_MS);
  return readOpenDrawer(database.orm, {branchId, currentTime, endTime, isRecount});
}

/** Records a count of this branch's drawer and returns the id of the close. */
export async function closeDay(session: ShopSession, request: CloseRequest): Promise<string> {
  const {branchId} = session;
  const id = generateId();
  await commitPreparedOperation(session, async (orm, createdAt) => {
    const drawer = await readOpenDrawer(orm, {
      branchId,
      currentTime: createdAt,
      endTime: createdAt,
      isRecount: request.isRecount,
    });
    const openingMinor = drawer.previousClose?.retainedMinor ?? request.openingMinor;
    return {
      operationType: 'drawer.closeDay',
      payload: {
        ...request,
        id,
        branchId,
        previousCloseId: drawer.latestClose?.id ?? null,
        isRecount: drawer.isRecount,
        openingMinor,
        expectedMinor: calculateExpectedCash(openingMinor, drawer),
        saleCount: drawer.saleCount,
      },
    };
  });
  return id;
}
