import { FlashList } from '@shopify/flash-list';
import React, { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../components/Section';
import { spacing } from '../../constants/theme';
import { useRefresh } from '../../hooks/useRefresh';
import { useSyncEngine } from '../../sync/SyncEngineContext';

export interface ListSection {
  title: string;
  description?: string;
  trailing?: ReactNode;
  /** Each row needs a key that is unique in the whole list. A section without rows is hidden. */
  rows: ReactElement[];
}

interface SectionedListProps {
  header?: ReactElement;
  emptyState?: ReactElement;
  sections: readonly ListSection[];
}

/** A virtualized list, since a queue can hold thousands of operations. Pulling it down syncs. */
export function SectionedList({ header, emptyState, sections }: SectionedListProps) {
  const engine = useSyncEngine();
  const refresh = useRefresh(() => engine.syncNow());
  const elements = sections
    .filter(({ rows }) => rows.length > 0)
    .flatMap(({ rows, ...heading }) => [
      <View key={heading.title} style={styles.heading}>
        <Section {...heading} />
      </View>,
      ...rows,
    ]);
  return (
    <FlashList
      data={elements}
      renderItem={({ item }) => item}
      keyExtractor={item => String(item.key)}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      {...refresh}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  heading: { paddingTop: spacing.grid, paddingBottom: 4 },
});
