import {matchStatements} from '@torit/domain';
import {useCallback, useMemo} from 'react';
import type {QueryState} from '../../components';
import {
  useListProviderPaymentsQuery,
  useReconcileMonthMutation,
} from '../../features/reconciliationApi';
import type {Reconciliation, ReconciliationScope} from '../../services/reconciliation.service';

/**
 * Returns the latest result of the `reconcileMonth` mutation, which only `refetch` runs. Its groups
 * follow the device's ledger, so that a void shows without another download.
 */
export function useReconciliation({
  provider,
  month,
}: ReconciliationScope): QueryState<Reconciliation> {
  const [reconcileMonth, mutation] = useReconcileMonthMutation({fixedCacheKey: 'reconciliation'});
  const isInScope = mutation.data?.provider === provider && mutation.data.month === month;
  const result = isInScope ? mutation.data : undefined;
  const paymentsQuery = useListProviderPaymentsQuery({provider, month}, {skip: !result});
  const payments = paymentsQuery.currentData;

  const data = useMemo(
    () =>
      result &&
      payments && {
        ...result,
        groups: matchStatements({...result, statements: result.statementRows, payments}),
      },
    [result, payments],
  );
  const refetch = useCallback(
    () => reconcileMonth({provider, month}),
    [reconcileMonth, provider, month],
  );
  return {data, error: mutation.error ?? paymentsQuery.error, refetch};
}
