import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { getEventStatus, offersMode } from '../../domain/events';
import { useNow } from '../../hooks/useNow';
import { useEvent } from '../../navigation/EventContext';
import { useIsListComplete } from '../../sync/hooks';
import { useSyncEngine } from '../../sync/SyncEngineContext';
import { PublishChecklist } from '../eventSetup/PublishChecklist';
import { FollowUpSteps } from '../followUp/FollowUpSteps';
import { FlaggedPaymentsBanner } from '../payments/FlaggedPaymentsBanner';
import { AttendanceCard } from './AttendanceCard';
import { EventMenu } from './EventMenu';
import { getHubActions } from './HubActions';
import { HubCover } from './HubCover';
import { ArchiveNotice, ErasedState, ReviewNotice } from './HubNotices';
import { HubTiles } from './HubTiles';
import { OnlineSection } from './OnlineSection';

export function EventHubScreen() {
  const { t } = useTranslation();
  const event = useEvent();
  const engine = useSyncEngine();
  const now = useNow();
  const status = getEventStatus(event, now);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isOwner = event.role === 'owner';
  const isActive = status === 'published' || status === 'live';
  const hasEnded = status !== 'draft' && now >= Date.parse(event.endsAt);
  const canScanOffline = useIsListComplete() && isActive && offersMode(event, 'in_person');
  const onlineSection = isActive && <OnlineSection isLive={status === 'live'} />;

  return (
    <Screen
      title={t('eventHub.title')}
      headerAction={
        isOwner && (
          <IconButton
            icon="settings"
            label={t('eventHub.menu.title')}
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
      offlineMessage={canScanOffline ? t('eventHub.offlineAtDoor') : t('eventHub.offline')}
      onRefresh={() => engine.syncNow()}
      footer={getHubActions(event, status)}
    >
      <HubCover />
      {event.erasedAt ? (
        <ErasedState erasedAt={event.erasedAt} />
      ) : (
        <>
          {status === 'archived' && <ArchiveNotice />}
          {isOwner && <ReviewNotice />}
          <FlaggedPaymentsBanner />
          {status === 'draft' && isOwner ? (
            <PublishChecklist event={event} />
          ) : (
            <AttendanceCard status={status} />
          )}
          {hasEnded && isOwner && <FollowUpSteps />}
          {event.format === 'virtual' && onlineSection}
          <HubTiles hasEnded={hasEnded} />
          {event.format === 'hybrid' && onlineSection}
        </>
      )}
      {isMenuOpen && <EventMenu onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}
