import React from 'react';
import { useTranslation } from 'react-i18next';
import { ListDownloadState } from '../../components/AttendeeStates';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SkeletonBlocks, SkeletonRows } from '../../components/Skeleton';
import { radii, sizes } from '../../constants/theme';
import { useEvent } from '../../navigation/EventContext';
import type { EventScreenProps } from '../../navigation/types';
import { useAttendeeSnapshot, useIsListComplete } from '../../sync/hooks';
import { useSyncEngine } from '../../sync/SyncEngineContext';
import { AttendeeActions } from './AttendeeActions';
import { FILTER_PRESETS } from './attendeeFilter';
import { AttendeeList } from './AttendeeList';
import { AttendeesMenu } from './AttendeesMenu';

export function AttendeesScreen({ route }: EventScreenProps<'Attendees'>) {
  const { t } = useTranslation();
  const isOwner = useEvent().role === 'owner';
  const engine = useSyncEngine();
  const isListComplete = useIsListComplete();
  const hasAttendees = useAttendeeSnapshot().attendees.some(({ deletedAt }) => deletedAt === null);
  const isEmpty = isListComplete && !hasAttendees;
  const preset = route.params?.filter ?? 'all';
  return (
    <Screen
      title={t('attendees.title')}
      headerAction={isOwner && hasAttendees && <AttendeesMenu />}
      footer={!isEmpty && <AttendeeActions />}
      isScrollable={!hasAttendees}
      onRefresh={() => engine.syncNow()}
    >
      {hasAttendees && <AttendeeList key={preset} initialFilter={FILTER_PRESETS[preset]} />}
      {isEmpty && <NoAttendees />}
      {!hasAttendees && !isListComplete && (
        <ListDownloadState>
          <SkeletonBlocks heights={[sizes.control]} radius={radii.dialog} />
          <SkeletonRows count={8} />
        </ListDownloadState>
      )}
    </Screen>
  );
}

function NoAttendees() {
  const { t } = useTranslation();
  const isOwner = useEvent().role === 'owner';
  return (
    <EmptyState
      icon="users"
      title={t('attendees.emptyTitle')}
      message={t(isOwner ? 'attendees.emptyMessage' : 'attendees.emptyStaffMessage')}
    >
      <AttendeeActions />
    </EmptyState>
  );
}
