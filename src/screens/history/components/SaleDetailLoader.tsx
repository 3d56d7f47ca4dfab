import type {ReactNode} from 'react';
import {QueryView, Screen} from '../../../components';
import {useGetSaleDetailQuery} from '../../../features/historyApi';
import type {SaleDetail} from '../../../services/saleHistory.service';

interface SaleDetailLoaderProps {
  saleId: string;
  /** The title of the loading and error screens. */
  title: string;
  /** Renders its own `Screen`. */
  children(detail: SaleDetail): ReactNode;
}

export function SaleDetailLoader({saleId, title, children}: SaleDetailLoaderProps): ReactNode {
  const query = useGetSaleDetailQuery(saleId);
  if (query.data) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
