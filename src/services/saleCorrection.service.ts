// These operations name each unit by its serial as well as its id; see `resolveUnit`.
import {requireRow, type OperationPayload} from '@torit/domain';
import type {Orm} from '../database/shopDatabase';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import type {ShopSession} from '../session/shopSession';
import {commitPreparedOperation} from './operation.service';

export type UnitChangeRequest = Omit<
  OperationPayload<'sale.changeUnit'>,
  'serial' | 'previousSerial'
>;

export type ResolutionRequest = OperationPayload<'sale.resolve'>;

async function getSerial(orm: Orm, stockUnitId: string): Promise<string> {
  return (await requireRow(createSqliteTenantStore(orm), 'stockUnits', stockUnitId)).serial;
}

export function changeSaleUnit(session: ShopSession, request: UnitChangeRequest): Promise<void> {
  return commitPreparedOperation(session, async orm => ({
    operationType: 'sale.changeUnit',
    payload: {
      ...request,
      previousSerial: await getSerial(orm, request.previousUnitId),
      serial: await getSerial(orm, request.stockUnitId),
    },
  }));
}

export function resolveSale(session: ShopSession, request: ResolutionRequest): Promise<void> {
  return commitPreparedOperation(session, async orm => {
    const unitReplacements: ResolutionRequest['unitReplacements'] = [];
    for (const replacement of request.unitReplacements) {
      unitReplacements.push({
        ...replacement,
        serial: await getSerial(orm, replacement.stockUnitId),
      });
    }
    return {operationType: 'sale.resolve', payload: {...request, unitReplacements}};
  });
}
