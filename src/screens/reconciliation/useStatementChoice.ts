import {
  parseStatement,
  type DateOrder,
  type StatementContent,
  type StatementField,
} from '@torit/domain';
import {useMemo, useState} from 'react';
import type {TableChoice} from '../../components/tableFiles';
import {useInferDateOrderQuery} from '../../features/reconciliationApi';
import {useDhakaDate} from '../../hooks/useDhakaDate';
import type {ReconciliationScope} from '../../services/reconciliation.service';

/** A statement, and the owner's choices of how it is read. */
export interface StatementChoice {
  /** Null while the columns are being chosen or the date order is being inferred. */
  statement: StatementContent | null;
  /** The unknown status values that the owner counts as success. */
  acceptedStatuses: string[];
  setAcceptedStatuses(acceptedStatuses: string[]): void;
  /** Empty unless the owner has to choose the order. */
  dateOrderOptions: DateOrder[];
  chosenDateOrder: DateOrder | null;
  setChosenDateOrder(dateOrder: DateOrder): void;
}

export function useStatementChoice(
  {table, isChoosingColumns}: TableChoice<StatementField>,
  scope: ReconciliationScope,
): StatementChoice {
  const currentDate = useDhakaDate();
  const [acceptedStatuses, setAcceptedStatuses] = useState<string[]>([]);
  const [chosenDateOrder, setChosenDateOrder] = useState<DateOrder | null>(null);
  const parsedStatement = useMemo(
    () => (isChoosingColumns ? null : parseStatement(table, {currentDate, acceptedStatuses})),
    [isChoosingColumns, table, currentDate, acceptedStatuses],
  );
  const alternatives = parsedStatement?.alternatives ?? [];
  const {currentData: inferredDateOrder, isFetching} = useInferDateOrderQuery(
    {...scope, alternatives},
    {skip: alternatives.length === 0},
  );
  const dateOrder = inferredDateOrder ?? chosenDateOrder;
  const statement = alternatives.find(option => option.dateOrder === dateOrder) ?? parsedStatement;
  return {
    statement: isFetching && inferredDateOrder === undefined ? null : statement,
    acceptedStatuses,
    setAcceptedStatuses,
    dateOrderOptions: inferredDateOrder ? [] : alternatives.map(option => option.dateOrder),
    chosenDateOrder,
    setChosenDateOrder,
  };
}
