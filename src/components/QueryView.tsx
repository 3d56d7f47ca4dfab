import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {invalidateAllTables} from '../features/api';
import {useAppDispatch} from '../hooks/useAppStore';
import {useErrorMessages} from '../hooks/useErrorMessages';
import {EmptyState} from './EmptyState';
import {Skeleton} from './Skeleton';

/** The part of an RTK Query hook's result that determines what to render. */
export interface QueryState<Data> {
  data?: Data;
  error?: unknown;
  refetch(): unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** Replaces the default skeleton. */
  placeholder?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a skeleton while `query` loads, an error with Retry if it fails, or else `children`. */
export function QueryView<Data>({
  query,
  placeholder = <Skeleton />,
  children,
}: QueryViewProps<Data>): ReactNode {
  const {t} = useTranslation();
  const {getErrorMessage} = useErrorMessages();
  const dispatch = useAppDispatch();

  function retryQueries(): void {
    query.refetch();
    // A database fault also fails the screen's other queries, which have no Retry of their own.
    dispatch(invalidateAllTables());
  }

  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('common.loadFailed')}
        message={getErrorMessage(query.error)}
        action={{label: t('common.retry'), onPress: retryQueries}}
      />
    );
  }
  return query.data === undefined ? placeholder : children(query.data);
}
