import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type Agenda, deleteSession, type Session } from '../../api/agenda';
import { IconWell } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { formatEventSchedule } from '../../i18n/formatTime';
import { useEvent } from '../../navigation/EventContext';
import { OwnerActions } from './OwnerActions';
import { SessionWarnings } from './SessionWarnings';
import { SpeakerAvatar } from './SpeakerAvatar';

interface SessionSheetProps {
  session: Session;
  agenda: Agenda;
  onClose(): void;
}

export function SessionSheet({ session, agenda, onClose }: SessionSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const event = useEvent();
  const isOwner = event.role === 'owner';
  const speakers = agenda.speakers.filter(({ id }) => session.speakerIds.includes(id));

  function editSession(): void {
    onClose();
    navigation.navigate('SessionForm', { sessionId: session.id });
  }

  return (
    <Sheet
      title={t('agenda.session')}
      onClose={onClose}
      footer={
        isOwner && (
          <OwnerActions
            onEdit={editSession}
            deletion={{ kind: 'session', deleteItem: () => deleteSession(event.id, session.id) }}
          />
        )
      }
    >
      <Text variant="header">{session.title}</Text>
      {isOwner && <SessionWarnings session={session} sessions={agenda.sessions} />}
      {session.description && <Text>{session.description}</Text>}
      <View>
        <ListRow
          title={formatEventSchedule({ ...session, timeZone: event.timeZone })}
          subtitle={session.room}
          leading={<IconWell name="clock" />}
          isLast={speakers.length === 0}
        />
        {speakers.map((speaker, index) => (
          <ListRow
            key={speaker.id}
            title={speaker.name}
            subtitle={speaker.headline}
            leading={<SpeakerAvatar speaker={speaker} />}
            isLast={index === speakers.length - 1}
          />
        ))}
      </View>
    </Sheet>
  );
}
