import type {ReactNode} from 'react';
import {QueryView, type QueryState} from './QueryView';
import {Screen} from './Screen';

interface QueryScreenProps<Data> {
  query: QueryState<Data>;
  /** The title of the loading and error screens. */
  title: string;
  /** Renders its own `Screen`, which a failed refetch does not unmount. */
  children(data: Data): ReactNode;
}

export function QueryScreen<Data>({query, title, children}: QueryScreenProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
