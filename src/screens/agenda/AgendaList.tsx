import React from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';
import { refreshAgenda } from '../../api/agenda';
import { spacing } from '../../constants/theme';
import { useRefresh } from '../../hooks/useRefresh';
import { useEvent } from '../../navigation/EventContext';

/** The list of one tab, with gutters and pull to refresh. */
export function AgendaList<Item>({ contentContainerStyle, ...props }: FlatListProps<Item>) {
  const event = useEvent();
  const refresh = useRefresh(() => refreshAgenda(event.id));
  return (
    <FlatList
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...refresh}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.grid,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.grid,
  },
});
