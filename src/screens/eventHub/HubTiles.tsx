import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Grid } from '../../components/Grid';
import { Tile } from '../../components/Tile';
import { offersMode } from '../../domain/events';
import { useEvent } from '../../navigation/EventContext';
import { useAttendeeSnapshot, useIsListComplete } from '../../sync/hooks';
import { AgendaTile } from '../agenda/AgendaTile';
import { FollowUpTile } from '../followUp/FollowUpTile';
import { MessagesTile } from '../messages/MessagesTile';
import { ReportsTile } from '../reports/ReportsTile';
import { SponsorsTile } from '../sponsors/SponsorsTile';
import { SyncStatusTile } from '../syncStatus/SyncStatusTile';
import { TeamTile } from '../team/TeamTile';

export function HubTiles({ hasEnded }: { hasEnded: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const event = useEvent();
  const { attendees } = useAttendeeSnapshot();
  const isListComplete = useIsListComplete();
  const isOwner = event.role === 'owner';
  const listedCount = attendees.filter(({ deletedAt }) => deletedAt === null).length;
  const incompleteText = t('eventHub.notDownloaded');
  return (
    <Grid>
      <Tile
        icon="users"
        title={t('eventHub.attendees')}
        subtitle={isListComplete ? t('eventHub.people', { count: listedCount }) : incompleteText}
        onPress={() => navigation.navigate('Attendees')}
      />
      {offersMode(event, 'in_person') && (
        <Tile
          icon="scan-line"
          title={t('eventHub.scanner')}
          subtitle={isListComplete ? t('eventHub.readyOffline') : incompleteText}
          onPress={() => navigation.navigate('Scanner')}
        />
      )}
      {isOwner && <MessagesTile />}
      <AgendaTile />
      {isOwner && <SponsorsTile />}
      {isOwner && <ReportsTile />}
      {isOwner && <TeamTile />}
      <SyncStatusTile />
      {isOwner && !hasEnded && <FollowUpTile />}
    </Grid>
  );
}
