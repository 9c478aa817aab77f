import type { UseQueryResult } from '@tanstack/react-query';
import React, { type ReactNode } from 'react';
import { ErrorState, OfflineState } from './ErrorState';
import { SkeletonRows } from './Skeleton';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a query's data, also when it is stale, or else its error, offline or loading state. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isPaused) {
    return <OfflineState />;
  }
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return skeleton ?? <SkeletonRows />;
}
