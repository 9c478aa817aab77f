import { useFocusEffect, useNavigation } from '@react-navigation/native';
import React, { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useEvents } from '../../api/events';
import type { Event } from '../../api/types';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { SkeletonBlocks } from '../../components/Skeleton';
import { colors, radii, shadows, sizes, spacing } from '../../constants/theme';
import { isPastEvent } from '../../domain/events';
import { normalizeText } from '../../domain/searchAttendees';
import { useNow } from '../../hooks/useNow';
import { useRefresh } from '../../hooks/useRefresh';
import { EVENT_CARD_HEIGHT, EventCard } from './EventCard';
import { EventsHeader } from './EventsHeader';

const SKELETON_HEIGHTS = [EVENT_CARD_HEIGHT, EVENT_CARD_HEIGHT, EVENT_CARD_HEIGHT];

export function UpcomingEventsScreen() {
  return <EventsScreen isPast={false} />;
}

export function PastEventsScreen() {
  return <EventsScreen isPast />;
}

function EventsScreen({ isPast }: { isPast: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const eventsQuery = useEvents();
  const { refetch } = eventsQuery;
  const refresh = useRefresh(refetch);
  const now = useNow();
  const [query, setQuery] = useState('');
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale >= sizes.wideBreakpoint ? 2 : 1;

  useFocusEffect(
    useCallback(() => {
      void refetch({ cancelRefetch: false });
    }, [refetch]),
  );

  return (
    <View style={styles.screen}>
      <EventsHeader query={query} onQueryChange={setQuery} />
      <View style={styles.body}>
        <QueryView
          query={eventsQuery}
          skeleton={<EventsSkeleton columnCount={columnCount} />}
          layout="list"
        >
          {events => (
            <FlatList
              key={columnCount}
              data={selectEvents(events, isPast, query, now)}
              numColumns={columnCount}
              renderItem={({ item }) => (
                <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
                  <EventCard event={item} />
                </View>
              )}
              ListEmptyComponent={
                <NoEvents isPast={isPast} hasEvents={events.length > 0} query={query.trim()} />
              }
              contentContainerStyle={styles.list}
              keyboardShouldPersistTaps="handled"
              {...refresh}
            />
          )}
        </QueryView>
        {Boolean(eventsQuery.data?.length) && (
          <Button
            label={t('events.newEvent')}
            icon="plus"
            onPress={() => navigation.navigate('NewEvent')}
            style={styles.newEventButton}
          />
        )}
      </View>
    </View>
  );
}

function EventsSkeleton({ columnCount }: { columnCount: number }) {
  return (
    <View style={styles.skeleton}>
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={index} style={styles.skeletonColumn}>
          <SkeletonBlocks heights={SKELETON_HEIGHTS} radius={radii.cover} />
        </View>
      ))}
    </View>
  );
}

/** Upcoming events come soonest first, and past events latest first. */
function selectEvents(events: Event[], isPast: boolean, query: string, now: number): Event[] {
  const searchText = normalizeText(query).trim();
  return events
    .filter(event => isPastEvent(event, now) === isPast)
    .filter(event => normalizeText(`${event.name} ${event.venueName ?? ''}`).includes(searchText))
    .sort((a, b) => (Date.parse(a.startsAt) - Date.parse(b.startsAt)) * (isPast ? -1 : 1));
}

function NoEvents(props: { isPast: boolean; hasEvents: boolean; query: string }) {
  const { isPast, hasEvents, query } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (query && hasEvents) {
    const message = t('events.noMatchMessage', { query });
    return <EmptyState icon="search-x" title={t('events.noMatchTitle')} message={message} />;
  }
  if (isPast) {
    const message = t('events.noPastMessage');
    return <EmptyState icon="history" title={t('events.noPastTitle')} message={message} />;
  }
  if (hasEvents) {
    const message = t('events.noUpcomingMessage');
    return (
      <EmptyState icon="calendar-days" title={t('events.noUpcomingTitle')} message={message} />
    );
  }
  return (
    <EmptyState
      icon="calendar-plus"
      title={t('events.firstTitle')}
      message={t('events.firstMessage')}
    >
      <Button
        label={t('events.createFirst')}
        icon="plus"
        onPress={() => navigation.navigate('NewEvent')}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  body: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
  skeleton: { flexDirection: 'row', gap: spacing.card },
  skeletonColumn: { flex: 1 },
  list: { flexGrow: 1, paddingHorizontal: spacing.gutter - 8, paddingBottom: 84 },
  cell: { padding: 8 },
  newEventButton: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.card,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
