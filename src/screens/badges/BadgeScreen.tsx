import React, { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { useBadgeLinks } from '../../api/badges';
import type { Attendee } from '../../api/types';
import { AttendeeGoneState, AttendeeSyncingState } from '../../components/AttendeeStates';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { getFullName, isCancelled } from '../../domain/attendees';
import { findTicketType } from '../../domain/events';
import { isQueued } from '../../domain/projection';
import { useAction } from '../../hooks/useAction';
import { useEvent } from '../../navigation/EventContext';
import type { EventScreenProps } from '../../navigation/types';
import { useIsOnline } from '../../stores/network';
import { usePreferencesStore } from '../../stores/preferences';
import { useAttendeeSnapshot } from '../../sync/hooks';
import { BadgePreview } from './BadgePreview';
import { BadgeSizeChoice } from './BadgeSizeChoice';
import { PrintingOfflineState } from './PrintingOfflineState';

export function BadgeScreen({ route }: EventScreenProps<'Badge'>) {
  const { t } = useTranslation();
  const event = useEvent();
  const snapshot = useAttendeeSnapshot();
  const isOnline = useIsOnline();
  const attendee = snapshot.findById(route.params.attendeeId);

  let state: ReactNode;
  if (!attendee || attendee.deletedAt) {
    state = <AttendeeGoneState />;
  } else if (isCancelled(attendee)) {
    state = (
      <EmptyState
        icon="ban"
        title={t('badges.noBadgeTitle')}
        message={t('badges.noBadgeCancelled')}
      />
    );
  } else if (findTicketType(event, attendee.ticketTypeId)?.attendanceMode === 'virtual') {
    state = (
      <EmptyState
        icon="video"
        title={t('badges.noBadgeTitle')}
        message={t('badges.noBadgeVirtual')}
      />
    );
  } else if (!isOnline) {
    state = <PrintingOfflineState />;
  } else if (isQueued(snapshot, attendee.id)) {
    state = <AttendeeSyncingState />;
  } else {
    return <PrintableBadge attendee={attendee} />;
  }
  return (
    <Screen title={t('badges.title')} offlineMessage={null}>
      {state}
    </Screen>
  );
}

function PrintableBadge({ attendee }: { attendee: Attendee }) {
  const { t } = useTranslation();
  const event = useEvent();
  const { shareText } = useAdapters();
  const size = usePreferencesStore(state => state.badgeSize);
  const { data: links, error, refetch } = useBadgeLinks(attendee, size);
  const print = useAction((url: string) => Linking.openURL(url));
  const share = useAction((url: string) =>
    shareText(t('badges.homePrintText', { event: event.name, url })),
  );

  if (error && !links) {
    return (
      <Screen title={t('badges.title')}>
        <ErrorState error={error} onRetry={refetch} />
      </Screen>
    );
  }
  const footer = (
    <>
      <Button
        label={t('badges.print')}
        icon="printer"
        isDisabled={!links}
        onPress={() => links && print.run(links.printUrl)}
      />
      <Button
        label={t('badges.shareHomePrint')}
        icon="share"
        variant="outlined"
        isDisabled={!links}
        onPress={() => links && share.run(links.homePrintUrl)}
      />
    </>
  );
  return (
    <Screen title={t('badges.title')} footer={footer}>
      {attendee.paymentStatus === 'pending' && (
        <Banner icon="triangle-alert" message={t('badges.unpaid')} />
      )}
      <BadgePreview
        key={size}
        url={links?.pdfUrl}
        size={size}
        attendeeName={getFullName(attendee)}
      />
      <BadgeSizeChoice />
    </Screen>
  );
}
