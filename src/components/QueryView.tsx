import type { UseQueryResult } from '@tanstack/react-query';
import React, { type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { ErrorBanner, ErrorState, OfflineBanner, OfflineState } from './ErrorState';
import { SkeletonRows } from './Skeleton';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  /**
   * "list" is for data that renders as its own list: the other states get gutters and scrolling.
   * "section" is for one part of a screen: its error and offline states are banners.
   */
  layout?: 'list' | 'section';
  children(data: Data): ReactNode;
}

/** Renders a query's data, also when it is stale, or else its error, offline or loading state. */
export function QueryView<Data>({ children, ...props }: QueryViewProps<Data>) {
  if (props.query.data !== undefined) {
    return children(props.query.data);
  }
  const state = <NoDataState {...props} />;
  return props.layout === 'list' ? (
    <ScrollView contentContainerStyle={styles.content}>{state}</ScrollView>
  ) : (
    state
  );
}

function NoDataState<Data>({ query, skeleton, layout }: Omit<QueryViewProps<Data>, 'children'>) {
  const isSection = layout === 'section';
  if (query.isPaused) {
    return isSection ? <OfflineBanner /> : <OfflineState />;
  }
  if (query.isError) {
    const errorProps = { error: query.error, onRetry: query.refetch };
    return isSection ? <ErrorBanner {...errorProps} /> : <ErrorState {...errorProps} />;
  }
  return skeleton ?? <SkeletonRows />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingVertical: 8 },
});
