import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import type { Attendee } from '../../api/types';
import { AttendeeStatusChip, describeTicket } from '../../components/AttendeeRow';
import { AttendeeGoneState, ListDownloadState } from '../../components/AttendeeStates';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { IconWell } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import { colors, fontScales } from '../../constants/theme';
import { getFullName, isCancelled } from '../../domain/attendees';
import { findTicketType } from '../../domain/events';
import { isQueued } from '../../domain/projection';
import { useEvent } from '../../navigation/EventContext';
import type { EventScreenProps } from '../../navigation/types';
import { useAttendeeSnapshot, useIsListComplete } from '../../sync/hooks';
import { useSyncEngine } from '../../sync/SyncEngineContext';
import { ActionList } from './ActionList';
import { AttendeeHistory } from './AttendeeHistory';
import { MainAction } from './MainAction';
import { useAttendeeCommands } from './useAttendeeCommands';

const MAX_HEADLINE_LENGTH = 28;

export function AttendeeDetailScreen({ route }: EventScreenProps<'AttendeeDetail'>) {
  const { t } = useTranslation();
  const attendee = useAttendeeSnapshot().findById(route.params.attendeeId);
  const isListComplete = useIsListComplete();
  if (attendee) {
    return <AttendeeDetail attendee={attendee} />;
  }
  return (
    <Screen title={t('attendeeDetail.title')}>
      {isListComplete ? (
        <AttendeeGoneState />
      ) : (
        <ListDownloadState>
          <SkeletonCards heights={[170, 130, 200]} />
        </ListDownloadState>
      )}
    </Screen>
  );
}

function AttendeeDetail({ attendee }: { attendee: Attendee }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const event = useEvent();
  const engine = useSyncEngine();
  const commands = useAttendeeCommands(attendee);
  const isDeleted = attendee.deletedAt !== null;
  const hasMainAction = !isDeleted && (event.role === 'owner' || !isCancelled(attendee));

  return (
    <Screen
      title={t('attendeeDetail.title')}
      offlineMessage={t('attendeeDetail.offline')}
      onRefresh={() => engine.syncNow()}
      headerAction={
        !isDeleted && (
          <IconButton
            icon="pencil"
            label={t('common.edit')}
            onPress={() => navigation.navigate('AttendeeForm', { attendeeId: attendee.id })}
          />
        )
      }
      footer={hasMainAction && <MainAction attendee={attendee} commands={commands} />}
    >
      <Profile attendee={attendee} />
      {isDeleted && <Banner icon="trash-2" tone="danger" message={t('attendeeDetail.deleted')} />}
      {attendee.staffNote !== '' && (
        <Banner
          icon="sticky-note"
          tone="accent"
          title={t('attendeeDetail.staffNote')}
          message={attendee.staffNote}
        />
      )}
      <ContactCard attendee={attendee} />
      <AttendeeHistory attendee={attendee} />
      {!isDeleted && <ActionList attendee={attendee} commands={commands} />}
    </Screen>
  );
}

function Profile({ attendee }: { attendee: Attendee }) {
  const { t } = useTranslation();
  const event = useEvent();
  const snapshot = useAttendeeSnapshot();
  const name = getFullName(attendee);
  const mode = findTicketType(event, attendee.ticketTypeId)?.attendanceMode;
  return (
    <View style={styles.profile}>
      <Avatar name={name} size={72} />
      <Text
        variant={name.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}
        role="heading"
        align="center"
        maxFontSizeMultiplier={fontScales.large}
        style={styles.name}
      >
        {name}
      </Text>
      <Text color={colors.textSecondary} align="center">
        {describeTicket(event, attendee)}
      </Text>
      <View style={styles.chips}>
        <AttendeeStatusChip event={event} attendee={attendee} />
        {event.format === 'hybrid' && mode && (
          <Chip label={t(`common.mode.${mode}`)} icon={mode === 'virtual' ? 'video' : 'map-pin'} />
        )}
        {isQueued(snapshot, attendee.id) && (
          <Chip label={t('attendeeDetail.queued')} tone="warning" icon="clock" />
        )}
      </View>
    </View>
  );
}

function ContactCard({ attendee: { email, phone } }: { attendee: Attendee }) {
  const { t } = useTranslation();

  function openUrl(url: string): void {
    Linking.openURL(url).catch(() => showErrorToast(t('attendeeDetail.noApp')));
  }

  return (
    <Card isList>
      {email && (
        <ListRow
          title={email}
          leading={<IconWell name="mail" />}
          trailing={null}
          isLast={!phone}
          onPress={() => openUrl(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`)}
        />
      )}
      {phone && (
        <ListRow
          title={phone}
          leading={<IconWell name="phone" />}
          trailing={null}
          isLast
          onPress={() => openUrl(`tel:${phone.replace(/[^+\d]/g, '')}`)}
        />
      )}
      {!email && !phone && (
        <ListRow
          title={t('attendeeDetail.noContact')}
          subtitle={t('attendeeDetail.noContactHint')}
          leading={<IconWell name="mail-x" tone="neutral" />}
          isLast
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', gap: 2, paddingVertical: 8 },
  name: { alignSelf: 'stretch', marginTop: 8 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8, marginTop: 8 },
});
