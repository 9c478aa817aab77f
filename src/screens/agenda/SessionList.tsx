import React, { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Agenda } from '../../api/agenda';
import { ChoiceChips } from '../../components/ChoiceChips';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { colors } from '../../constants/theme';
import { type AgendaDay, getSessionPhase, groupSessionsByDay } from '../../domain/agenda';
import { useNow } from '../../hooks/useNow';
import { joinDetails } from '../../i18n/formatText';
import { formatDay, formatZoneName } from '../../i18n/formatTime';
import { useEvent } from '../../navigation/EventContext';
import { AgendaList } from './AgendaList';
import { SessionCard } from './SessionCard';
import { SessionSheet } from './SessionSheet';

export function SessionList({ agenda }: { agenda: Agenda }) {
  const { t } = useTranslation();
  const { timeZone, role } = useEvent();
  const now = useNow();
  const [selectedDate, setSelectedDate] = useState<string>();
  const [openSessionId, setOpenSessionId] = useState<string>();
  const days = useMemo(() => groupSessionsByDay(agenda.sessions, timeZone), [agenda, timeZone]);
  const day =
    days.find(({ date }) => date === selectedDate) ??
    days.find(({ sessions }) => sessions.some(item => getSessionPhase(item, now) !== 'ended')) ??
    days[0];
  const openSession = agenda.sessions.find(({ id }) => id === openSessionId);

  return (
    <>
      <AgendaList
        data={day?.sessions}
        renderItem={({ item }) => (
          <SessionCard
            session={item}
            agenda={agenda}
            phase={getSessionPhase(item, now)}
            onPress={() => setOpenSessionId(item.id)}
          />
        )}
        ListHeaderComponent={day && <DayHeader days={days} day={day} onSelect={setSelectedDate} />}
        ListEmptyComponent={
          <EmptyState
            icon="list-checks"
            title={t('agenda.noSessionsTitle')}
            message={t(role === 'owner' ? 'agenda.noSessionsOwner' : 'agenda.noItemsMember')}
          />
        }
      />
      {openSession && (
        <SessionSheet
          session={openSession}
          agenda={agenda}
          onClose={() => setOpenSessionId(undefined)}
        />
      )}
    </>
  );
}

interface DayHeaderProps {
  days: AgendaDay[];
  day: AgendaDay;
  onSelect(date: string): void;
}

function DayHeader({ days, day, onSelect }: DayHeaderProps) {
  const { t } = useTranslation();
  const { timeZone } = useEvent();
  const formatLabel = ({ sessions }: AgendaDay) => formatDay(sessions[0].startsAt, timeZone);
  return (
    <View style={styles.header}>
      {days.length > 1 ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <ChoiceChips
            label={t('agenda.day')}
            options={days.map(item => ({ value: item.date, label: formatLabel(item) }))}
            value={day.date}
            onChange={onSelect}
          />
        </ScrollView>
      ) : (
        <Text variant="header" role="heading">
          {formatLabel(day)}
        </Text>
      )}
      <Text variant="detail" color={colors.textSecondary}>
        {joinDetails(
          t('agenda.sessionCount', { count: day.sessions.length }),
          formatZoneName(timeZone),
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2 },
});
