import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import React, { type ReactNode } from 'react';
import { publishEvent } from '../../api/events';
import type { Event, EventStatus } from '../../api/types';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { confirmAction } from '../../components/confirmation';
import { SecondaryButton } from '../../components/SecondaryButton';
import { showToast } from '../../components/toast';
import { offersMode } from '../../domain/events';
import { canPublish } from '../../domain/formats';
import { useAction } from '../../hooks/useAction';
import { useEvent } from '../../navigation/EventContext';
import { useIsOnline } from '../../stores/network';
import { useAttendeeSnapshot } from '../../sync/hooks';

/** Returns the buttons that are pinned below the hub, or null when the role has none. */
export function getHubActions(event: Event, status: EventStatus): ReactNode {
  const isActive = status === 'published' || status === 'live';
  if (isActive) {
    return offersMode(event, 'in_person') ? <DoorActions /> : <OnlineActions status={status} />;
  }
  if (event.role !== 'owner') {
    return null;
  }
  return status === 'draft' ? <DraftActions /> : <EndedActions />;
}

function DoorActions() {
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <Button
        label={t('eventHub.scanPasses')}
        icon="scan-line"
        onPress={() => navigation.navigate('Scanner')}
      />
      <SecondaryButton
        label={t('common.walkIn')}
        icon="user-plus"
        onPress={() => navigation.navigate('WalkIn')}
      />
    </ButtonRow>
  );
}

function OnlineActions({ status }: { status: EventStatus }) {
  const navigation = useNavigation();
  const isLive = status === 'live';
  return (
    <ButtonRow>
      <Button
        label={isLive ? t('eventHub.whoHasJoined') : t('eventHub.whoIsComing')}
        icon={isLive ? 'video' : 'users'}
        onPress={() =>
          navigation.navigate('Attendees', isLive ? { filter: 'attended' } : undefined)
        }
      />
      {useEvent().role === 'owner' && (
        <SecondaryButton
          label={t('common.share')}
          icon="share-2"
          onPress={() => navigation.navigate('Registration')}
        />
      )}
    </ButtonRow>
  );
}

function DraftActions() {
  const navigation = useNavigation();
  const event = useEvent();
  const isOnline = useIsOnline();
  const hasAttendees = useAttendeeSnapshot().attendees.some(({ deletedAt }) => deletedAt === null);
  const openSetup = () => navigation.navigate('EventSetup');

  const publish = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('eventHub.publishTitle'),
      message: hasAttendees ? t('eventHub.publishWithGuests') : t('eventHub.publishMessage'),
      confirmLabel: t('eventHub.publishConfirm'),
    });
    if (isConfirmed) {
      await publishEvent(event.id);
      showToast(t('eventHub.published'));
    }
  });

  if (!canPublish(event)) {
    return <Button label={t('eventHub.finishSetup')} icon="pencil" onPress={openSetup} />;
  }
  return (
    <ButtonRow>
      <Button
        label={t('eventHub.publish')}
        icon="rocket"
        isLoading={publish.isRunning}
        isDisabled={!isOnline}
        onPress={publish.run}
      />
      <SecondaryButton label={t('common.edit')} icon="pencil" onPress={openSetup} />
    </ButtonRow>
  );
}

function EndedActions() {
  const navigation = useNavigation();
  return (
    <ButtonRow>
      {!useEvent().erasedAt && (
        <Button
          label={t('eventHub.seeResults')}
          icon="chart-line"
          onPress={() => navigation.navigate('Reports')}
        />
      )}
      <SecondaryButton
        label={t('eventHub.runAgain')}
        icon="copy"
        onPress={() => navigation.navigate('DuplicateEvent')}
      />
    </ButtonRow>
  );
}
