import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Agenda, type Announcement, deleteAnnouncement } from '../../api/agenda';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { SwitchRow } from '../../components/form/SwitchRow';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { colors, sizes } from '../../constants/theme';
import { formatDayAndTime } from '../../i18n/formatTime';
import { useEvent } from '../../navigation/EventContext';
import { useIsOnline } from '../../stores/network';
import { usePreferencesStore } from '../../stores/preferences';
import { AgendaList } from './AgendaList';
import { useDeletion } from './useDeletion';

export function AnnouncementList({ agenda }: { agenda: Agenda }) {
  const { t } = useTranslation();
  const { role } = useEvent();
  const isPushEnabled = usePreferencesStore(state => state.isPushEnabled);
  return (
    <AgendaList
      data={agenda.announcements}
      renderItem={({ item }) => <AnnouncementCard announcement={item} />}
      ListHeaderComponent={
        <Card isList style={styles.pushCard}>
          <SwitchRow
            label={t('agenda.pushLabel')}
            description={t('agenda.pushDescription')}
            value={isPushEnabled}
            onChange={value => usePreferencesStore.setState({ isPushEnabled: value })}
            isLast
          />
        </Card>
      }
      ListEmptyComponent={
        <EmptyState
          icon="megaphone"
          title={t('agenda.noAnnouncementsTitle')}
          message={t(role === 'owner' ? 'agenda.noAnnouncementsOwner' : 'agenda.noItemsMember')}
        />
      }
    />
  );
}

function AnnouncementCard({ announcement }: { announcement: Announcement }) {
  const { t } = useTranslation();
  const event = useEvent();
  const isOnline = useIsOnline();
  const deleteAction = useDeletion({
    kind: 'announcement',
    deleteItem: () => deleteAnnouncement(event.id, announcement.id),
  });
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.details}>
          <Text variant="labelStrong" color={colors.accentText}>
            {formatDayAndTime(announcement.postedAt, event.timeZone)}
          </Text>
          {announcement.toSignage && event.signageEnabled && (
            <Chip label={t('agenda.signage.title')} icon="tv-minimal" />
          )}
        </View>
        {event.role === 'owner' && (
          <IconButton
            icon="trash-2"
            variant="plain"
            label={t('agenda.deleteAnnouncement')}
            isDisabled={!isOnline || deleteAction.isRunning}
            onPress={deleteAction.run}
          />
        )}
      </View>
      <Text selectable>{announcement.text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  pushCard: { backgroundColor: colors.panel },
  card: { gap: 0, paddingTop: 4 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginRight: -10,
  },
  details: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
});
