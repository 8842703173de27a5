import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ConnectionError, describeError } from '../../utils/errors';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';

export interface QueryState<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  isFetching: boolean;
  refetch(): unknown;
}

interface QueryPlaceholderProps<Data> {
  query: QueryState<Data>;
  skeletonRowCount?: number;
}

/** What a query without data shows: a skeleton, the offline state or its error. */
export function QueryPlaceholder({
  query,
  skeletonRowCount,
}: QueryPlaceholderProps<unknown>): ReactNode {
  const { t } = useTranslation();
  const retryAction = !query.isPaused && { label: t('common.retry'), onPress: query.refetch };

  if (query.isPaused || query.error instanceof ConnectionError) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('common.noConnection.title')}
        message={t('common.noConnection.message')}
        action={retryAction}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.loadFailed')}
        message={describeError(query.error)}
        action={retryAction}
      />
    );
  }
  return <Skeleton rowCount={skeletonRowCount} />;
}

/** Says that the data on screen could not be reloaded. While offline, the header says so instead. */
export function StaleDataBanner({ query }: { query: QueryState }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline || !query.error || query.data === undefined || query.isFetching) return null;
  return (
    <Banner
      text={t('common.refreshFailed')}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}

export function QueryContent<Data>({
  children,
  ...placeholder
}: QueryPlaceholderProps<Data> & { children(data: Data): ReactNode }): ReactNode {
  const { query } = placeholder;
  if (query.data === undefined) return <QueryPlaceholder {...placeholder} />;
  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </>
  );
}
