import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import React, { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Attendee } from '../../api/types';
import { AttendeeRow } from '../../components/AttendeeRow';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { useAttendeeSearch } from '../../hooks/useAttendeeSearch';
import { useRefresh } from '../../hooks/useRefresh';
import { useEvent } from '../../navigation/EventContext';
import { useIsListComplete } from '../../sync/hooks';
import { useSyncEngine } from '../../sync/SyncEngineContext';
import { type AttendeeFilter, countCriteria, filterAttendees } from './attendeeFilter';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';

/** FlashList would otherwise follow the first visible row when a search replaces the rows. */
const SCROLL_ANCHORING = { disabled: true };

export function AttendeeList({ initialFilter }: { initialFilter: AttendeeFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const event = useEvent();
  const engine = useSyncEngine();
  const isListComplete = useIsListComplete();
  const refresh = useRefresh(() => engine.syncNow());
  const list = useRef<FlashListRef<Attendee>>(null);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(initialFilter);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { matches, isApproximate, isPending } = useAttendeeSearch(query);
  const attendees = useMemo(
    () => filterAttendees(event, matches, filter),
    [event, matches, filter],
  );
  const openSheet = useCallback(() => setIsSheetOpen(true), []);
  const openAttendee = useCallback(
    ({ id }: Attendee) => navigation.navigate('AttendeeDetail', { attendeeId: id }),
    [navigation],
  );
  const renderRow = useCallback(
    ({ item }: { item: Attendee }) => (
      <AttendeeRow event={event} attendee={item} onPress={openAttendee} />
    ),
    [event, openAttendee],
  );

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filter]);

  return (
    <>
      <View style={styles.searchRow}>
        <View style={styles.fill}>
          <SearchField
            value={query}
            aria-label={t('attendees.search')}
            placeholder={t('attendees.searchPlaceholder')}
            onChangeText={setQuery}
          />
        </View>
        <IconButton icon="sliders-horizontal" label={t('attendees.filters')} onPress={openSheet} />
      </View>
      <FilterChips filter={filter} onChange={setFilter} onOpenSheet={openSheet} />
      {!isListComplete && <Notice text={t('attendees.incomplete')} />}
      {isApproximate && attendees.length > 0 && <Notice text={t('attendees.similarNames')} />}
      <FlashList
        ref={list}
        data={attendees}
        keyExtractor={getAttendeeId}
        renderItem={renderRow}
        ListEmptyComponent={
          isPending ? null : <NoMatches query={query} filter={filter} onFilterChange={setFilter} />
        }
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
        {...refresh}
      />
      {isSheetOpen && (
        <FilterSheet
          filter={filter}
          matchCount={attendees.length}
          onChange={setFilter}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function getAttendeeId(attendee: Attendee): string {
  return attendee.id;
}

function Notice({ text }: { text: string }) {
  return (
    <Text variant="detail" color={colors.textSecondary} aria-live="polite" style={styles.notice}>
      {text}
    </Text>
  );
}

interface NoMatchesProps {
  query: string;
  filter: AttendeeFilter;
  onFilterChange(filter: AttendeeFilter): void;
}

function NoMatches({ query, filter, onFilterChange }: NoMatchesProps) {
  const { t } = useTranslation();
  const isFiltered = countCriteria(filter) > 0;
  const message = isFiltered
    ? t('attendees.noFilterMatch')
    : t('attendees.noSearchMatch', { query: query.trim() });
  return (
    <EmptyState icon="search-x" title={t('attendees.noMatchTitle')} message={message}>
      {isFiltered && (
        <Button
          label={t('attendees.clearFilters')}
          variant="outlined"
          onPress={() => onFilterChange({})}
        />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: spacing.gutter,
  },
  fill: { flex: 1 },
  notice: { paddingHorizontal: spacing.gutter, paddingVertical: 6 },
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.grid },
});
