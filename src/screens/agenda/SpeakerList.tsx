import { useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Agenda, deleteSpeaker, type Speaker } from '../../api/agenda';
import { EmptyState } from '../../components/EmptyState';
import { IconWell } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { joinDetails } from '../../i18n/formatText';
import { formatDayAndTime } from '../../i18n/formatTime';
import { useEvent } from '../../navigation/EventContext';
import { AgendaList } from './AgendaList';
import { OwnerActions } from './OwnerActions';
import { SpeakerAvatar } from './SpeakerAvatar';

export function SpeakerList({ agenda }: { agenda: Agenda }) {
  const { t } = useTranslation();
  const { role } = useEvent();
  const [openSpeakerId, setOpenSpeakerId] = useState<string>();
  const openSpeaker = agenda.speakers.find(({ id }) => id === openSpeakerId);

  return (
    <>
      <AgendaList
        data={agenda.speakers}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <ListRow
            title={item.name}
            subtitle={item.headline}
            leading={<SpeakerAvatar speaker={item} size={52} />}
            isLast={index === agenda.speakers.length - 1}
            onPress={() => setOpenSpeakerId(item.id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="mic"
            title={t('agenda.noSpeakersTitle')}
            message={t(role === 'owner' ? 'agenda.noSpeakersOwner' : 'agenda.noItemsMember')}
          />
        }
      />
      {openSpeaker && (
        <SpeakerSheet
          speaker={openSpeaker}
          agenda={agenda}
          onClose={() => setOpenSpeakerId(undefined)}
        />
      )}
    </>
  );
}

interface SpeakerSheetProps {
  speaker: Speaker;
  agenda: Agenda;
  onClose(): void;
}

function SpeakerSheet({ speaker, agenda, onClose }: SpeakerSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const event = useEvent();
  const sessions = agenda.sessions.filter(({ speakerIds }) => speakerIds.includes(speaker.id));

  function editSpeaker(): void {
    onClose();
    navigation.navigate('SpeakerForm', { speakerId: speaker.id });
  }

  return (
    <Sheet
      title={t('agenda.speaker')}
      onClose={onClose}
      footer={
        event.role === 'owner' && (
          <OwnerActions
            onEdit={editSpeaker}
            deletion={{ kind: 'speaker', deleteItem: () => deleteSpeaker(event.id, speaker.id) }}
          />
        )
      }
    >
      <View style={styles.profile}>
        <SpeakerAvatar speaker={speaker} size={80} />
        <View style={styles.identity}>
          <Text variant="header">{speaker.name}</Text>
          {speaker.headline && (
            <Text variant="detail" color={colors.textSecondary}>
              {speaker.headline}
            </Text>
          )}
        </View>
      </View>
      {speaker.bio && <Text>{speaker.bio}</Text>}
      <View>
        {sessions.map((session, index) => (
          <ListRow
            key={session.id}
            title={session.title}
            subtitle={joinDetails(formatDayAndTime(session.startsAt, event.timeZone), session.room)}
            leading={<IconWell name="presentation" />}
            isLast={index === sessions.length - 1}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0, paddingVertical: 4 },
  profile: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  identity: { flex: 1, gap: 2 },
});
