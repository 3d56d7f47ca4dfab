import type {MappedTable} from '@torit/domain';
import {useEffect, useState} from 'react';
import type {QueryState} from '../../components';
import {useSession} from '../../context/SessionContext';
import {reportError} from '../../features/api';
import type {ImportPlan} from '../../import/products/planImport';
import type {ProductField} from '../../import/products/productLayout';
import {previewProductImport} from '../../services/productImport.service';

/** Not an endpoint, whose cache key would be the whole table. A null `table` has no plan. */
export function useImportPlan(table: MappedTable<ProductField> | null): QueryState<ImportPlan> {
  const session = useSession();
  const [result, setResult] = useState<Omit<QueryState<ImportPlan>, 'refetch'>>({});
  const [refetchCount, setRefetchCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    setResult({});
    if (table) {
      previewProductImport(session, table).then(
        data => isCurrent && setResult({data}),
        error => isCurrent && setResult({error: reportError(error)}),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [session, table, refetchCount]);

  return {...result, refetch: () => setRefetchCount(count => count + 1)};
}
