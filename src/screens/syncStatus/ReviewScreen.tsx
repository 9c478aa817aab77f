import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Attendee } from '../../api/types';
import { describeTicket } from '../../components/AttendeeRow';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { findTicketType } from '../../domain/events';
import type { FlaggedAdmission, OverflowSeat } from '../../domain/review';
import { joinDetails } from '../../i18n/formatText';
import { formatRecentTime } from '../../i18n/formatTime';
import { useEvent } from '../../navigation/EventContext';
import { useUser } from '../../navigation/UserContext';
import { useIsListComplete } from '../../sync/hooks';
import { ConflictCard } from './ConflictCard';
import { describeCheckIn } from '../../components/scanning/describeCheckIn';
import { AttendeeLink, ListCard } from './listItems';
import { SectionedList } from './SectionedList';
import { useReview } from './useReviewCount';

export function ReviewScreen() {
  const { t } = useTranslation();
  const { conflicts, overflowSeats, flaggedAdmissions, duplicateGroups } = useReview();
  const isListComplete = useIsListComplete();

  const sections = [
    {
      title: t('syncStatus.conflicts'),
      description: t('syncStatus.review.conflictsHint'),
      rows: conflicts.map(attendee => <ConflictCard key={attendee.id} attendee={attendee} />),
    },
    {
      title: t('syncStatus.review.flagged'),
      description: t('syncStatus.review.flaggedHint'),
      rows: flaggedAdmissions.map(item => <FlaggedCard key={item.checkIn.id} {...item} />),
    },
    {
      title: t('syncStatus.review.overflow'),
      description: t('syncStatus.review.overflowHint'),
      rows: overflowSeats.map(seat => <OverflowCard key={`seat-${seat.attendee.id}`} {...seat} />),
    },
    {
      title: t('syncStatus.review.duplicates'),
      description: t('syncStatus.review.duplicatesHint'),
      rows: duplicateGroups.map(group => <DuplicateCard key={group[0]?.email} attendees={group} />),
    },
  ];
  const emptyState = (
    <View style={styles.empty}>
      <EmptyState
        icon="shield-check"
        title={t('syncStatus.review.emptyTitle')}
        message={t('syncStatus.review.emptyMessage')}
      />
    </View>
  );
  const incompleteBanner = (
    <Banner icon="cloud-download" tone="info" message={t('syncStatus.review.incomplete')} />
  );

  return (
    <Screen title={t('syncStatus.review.title')} isScrollable={false}>
      <SectionedList
        header={isListComplete ? undefined : incompleteBanner}
        emptyState={isListComplete ? emptyState : undefined}
        sections={sections}
      />
    </Screen>
  );
}

function FlaggedCard({ attendee, checkIn, reviewReason }: FlaggedAdmission) {
  const { t } = useTranslation();
  const subtitle = joinDetails(
    t(`syncStatus.reviewReason.${reviewReason}`),
    describeCheckIn(checkIn, useEvent(), useUser()),
  );
  return (
    <ListCard>
      <AttendeeLink attendee={attendee} subtitle={subtitle} isLast />
    </ListCard>
  );
}

function OverflowCard({ attendee, exceededLimit }: OverflowSeat) {
  const { t } = useTranslation();
  const event = useEvent();
  const ticketName = findTicketType(event, attendee.ticketTypeId)?.name ?? '';
  const subtitle = joinDetails(
    t(`syncStatus.review.exceeded.${exceededLimit}`, { ticketName }),
    formatRecentTime(attendee.seatTakenAt ?? attendee.createdAt, event.timeZone),
  );
  return (
    <ListCard>
      <AttendeeLink attendee={attendee} subtitle={subtitle} isLast />
    </ListCard>
  );
}

function DuplicateCard({ attendees }: { attendees: Attendee[] }) {
  const event = useEvent();
  return (
    <ListCard>
      <Text variant="labelStrong" color={colors.textSecondary} style={styles.email}>
        {attendees[0]?.email}
      </Text>
      {attendees.map((attendee, index) => (
        <AttendeeLink
          key={attendee.id}
          attendee={attendee}
          subtitle={joinDetails(
            describeTicket(event, attendee),
            formatRecentTime(attendee.seatTakenAt ?? attendee.createdAt, event.timeZone),
          )}
          isLast={index === attendees.length - 1}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  empty: { paddingTop: 80 },
  email: { paddingTop: spacing.grid },
});
