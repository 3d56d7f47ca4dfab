import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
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
  children(data: Data): ReactNode;
}

/** Renders a skeleton while `query` loads, an error with Retry if it fails, or else `children`. */
export function QueryView<Data>({query, children}: QueryViewProps<Data>): ReactNode {
  const {t} = useTranslation();
  const {getErrorMessage} = useErrorMessages();
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('common.loadFailed')}
        message={getErrorMessage(query.error)}
        action={{label: t('common.retry'), onPress: query.refetch}}
      />
    );
  }
  return query.data === undefined ? <Skeleton /> : children(query.data);
}
