import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EventStatusChip } from '../../components/EventChips';
import { EventCover } from '../../components/EventCover';
import { Grid } from '../../components/Grid';
import { Screen } from '../../components/Screen';
import { StatCard } from '../../components/StatCard';
import { SyncBadge } from '../../components/SyncBadge';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { colors } from '../../constants/theme';
import { formatCount } from '../../i18n/formatNumber';
import { joinDetails } from '../../i18n/formatText';
import { formatEventSchedule } from '../../i18n/formatTime';
import { useEvent } from '../../navigation/EventContext';
import type { EventScreenProps } from '../../navigation/types';
import { useAttendanceCounts } from '../../sync/hooks';
import { useSyncEngine } from '../../sync/SyncEngineContext';
import { AgendaTile } from '../agenda/AgendaTile';
import { MessagesTile } from '../messages/MessagesTile';
import { ReportsTile } from '../reports/ReportsTile';
import { SponsorsTile } from '../sponsors/SponsorsTile';
import { SyncStatusTile } from '../syncStatus/SyncStatusTile';
import { TeamTile } from '../team/TeamTile';

export function EventHubScreen({ navigation }: EventScreenProps<'EventHub'>) {
  const { t } = useTranslation();
  const event = useEvent();
  const engine = useSyncEngine();
  const counts = useAttendanceCounts();
  const isOwner = event.role === 'owner';
  return (
    <Screen
      title={t('eventHub.title')}
      onRefresh={() => engine.syncNow()}
      footer={
        <Button
          label={t('eventHub.scanPasses')}
          icon="scan-line"
          onPress={() => navigation.navigate('Scanner')}
        />
      }
    >
      <EventCover eventId={event.id}>
        <View style={styles.chips}>
          <EventStatusChip event={event} />
          <SyncBadge />
        </View>
        <View>
          <Text variant="title" role="heading" color={colors.textInverse}>
            {event.name}
          </Text>
          <Text variant="label" color={colors.textInverse}>
            {joinDetails(formatEventSchedule(event), event.venueName)}
          </Text>
        </View>
      </EventCover>
      <Grid maxColumnCount={2}>
        <StatCard label={t('eventHub.registered')} value={formatCount(counts.registered)} />
        <StatCard label={t('eventHub.checkedIn')} value={formatCount(counts.attended)} />
      </Grid>
      <Grid>
        <Tile
          icon="users"
          title={t('eventHub.attendees')}
          subtitle={t('eventHub.people', { count: counts.registered })}
          onPress={() => navigation.navigate('Attendees')}
        />
        {isOwner && <MessagesTile />}
        <AgendaTile />
        {isOwner && <SponsorsTile />}
        {isOwner && <ReportsTile />}
        {isOwner && <TeamTile />}
        <SyncStatusTile />
      </Grid>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', justifyContent: 'space-between' },
});
