import type { UseQueryResult } from '@tanstack/react-query';
import React, { type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { ErrorState, OfflineState } from './ErrorState';
import { SkeletonRows } from './Skeleton';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  /** For data that renders as its own list. The other states then get gutters and scrolling. */
  isList?: boolean;
  children(data: Data): ReactNode;
}

/** Renders a query's data, also when it is stale, or else its error, offline or loading state. */
export function QueryView<Data>({ query, skeleton, isList, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  const state = <NoDataState query={query} skeleton={skeleton} />;
  return isList ? <ScrollView contentContainerStyle={styles.content}>{state}</ScrollView> : state;
}

function NoDataState({ query, skeleton }: { query: UseQueryResult; skeleton: ReactNode }) {
  if (query.isPaused) {
    return <OfflineState />;
  }
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return skeleton ?? <SkeletonRows />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingVertical: 8 },
});
