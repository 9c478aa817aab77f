import { t } from 'i18next';
import React, { useState } from 'react';
import type { Attendee, CheckIn, Event, User } from '../../api/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { type IconName, IconWell } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { describeCheckIn } from '../../components/scanning/describeCheckIn';
import { Section } from '../../components/Section';
import type { Tone } from '../../constants/theme';
import { isAdmission, isCancelled, listAdmissions } from '../../domain/attendees';
import { listDuplicateAdmissions } from '../../domain/review';
import { joinDetails } from '../../i18n/formatText';
import { formatRecentTime } from '../../i18n/formatTime';
import { useEvent } from '../../navigation/EventContext';
import { useUser } from '../../navigation/UserContext';
import { useUndoCheckIns } from './useUndoCheckIns';

const COLLAPSED_ENTRY_COUNT = 6;

interface Outcome {
  icon: IconName;
  tone: Tone;
  title: string;
  /** Follows the time. */
  note?: string | null;
}

interface HistoryEntry extends Outcome {
  time: string;
  checkIn?: CheckIn;
}

/** Every scan of the pass, the online join and the registration, newest first. */
export function AttendeeHistory({ attendee }: { attendee: Attendee }) {
  const event = useEvent();
  const user = useUser();
  const undoCheckIns = useUndoCheckIns(attendee);
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = listEntries(attendee);
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);
  // Otherwise the screen's main action undoes the only admission.
  const hasUndoButtons = isCancelled(attendee) || listAdmissions(attendee).length > 1;

  return (
    <Section title={t('attendeeDetail.history')}>
      <Card isList>
        {visibleEntries.map(({ checkIn, ...entry }, index) => (
          <ListRow
            key={checkIn?.id ?? entry.icon}
            title={entry.title}
            subtitle={joinDetails(describeTime({ checkIn, ...entry }, event, user), entry.note)}
            leading={<IconWell name={entry.icon} tone={entry.tone} />}
            trailing={
              hasUndoButtons &&
              checkIn &&
              isAdmission(checkIn) && (
                <IconButton
                  icon="undo-2"
                  label={t('attendeeDetail.undoScan', {
                    scan: describeCheckIn(checkIn, event, user),
                  })}
                  onPress={() => undoCheckIns([checkIn])}
                />
              )
            }
            isLast={index === entries.length - 1}
          />
        ))}
        {visibleEntries.length < entries.length && (
          <Button
            label={t('attendeeDetail.showAll', { count: entries.length })}
            variant="text"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </Section>
  );
}

function listEntries(attendee: Attendee): HistoryEntry[] {
  const duplicates = listDuplicateAdmissions(attendee);
  const entries: HistoryEntry[] = attendee.checkIns.map(checkIn => ({
    ...describeOutcome(checkIn, duplicates.includes(checkIn)),
    time: checkIn.scannedAt,
    checkIn,
  }));
  if (attendee.joinedOnlineAt) {
    const title = t('attendeeDetail.joinedOnline');
    entries.push({ icon: 'video', tone: 'info', title, time: attendee.joinedOnlineAt });
  }
  entries.sort((a, b) => Date.parse(b.time) - Date.parse(a.time));

  // The server creates an offline walk-in's row at the upload, long after the seat was taken.
  const time = (attendee.source === 'walk_in' && attendee.seatTakenAt) || attendee.createdAt;
  const title = t(`attendeeDetail.source.${attendee.source}`);
  return [...entries, { icon: 'user-plus', tone: 'neutral', title, time }];
}

function describeOutcome(checkIn: CheckIn, isDuplicate: boolean): Outcome {
  const { admitted, reason, reviewReason, undoneAt, undoneByName } = checkIn;
  if (!admitted) {
    const isRepeat = reason === 'already_checked_in';
    return {
      icon: isRepeat ? 'triangle-alert' : 'x',
      tone: isRepeat ? 'warning' : 'danger',
      title: t('attendeeDetail.refused'),
      note: describeRefusal(reason),
    };
  }
  if (undoneAt) {
    const note = t('attendeeDetail.undoneBy', {
      name: undoneByName || t('syncStatus.staffMember'),
    });
    return { icon: 'undo-2', tone: 'neutral', title: t('attendeeDetail.undone'), note };
  }
  const note = reviewReason && t(`syncStatus.reviewReason.${reviewReason}`);
  if (isDuplicate) {
    return { icon: 'copy', tone: 'warning', title: t('attendeeDetail.duplicate'), note };
  }
  const title = t('scanner.accepted');
  return note
    ? { icon: 'flag', tone: 'warning', title, note }
    : { icon: 'check', tone: 'success', title };
}

function describeRefusal(reason: CheckIn['reason']): string {
  if (reason === null) {
    return t('attendeeDetail.interrupted');
  }
  // The pass belongs to this attendee, so only the phone that scanned it did not know it.
  return reason === 'invalid' ? t('attendeeDetail.notOnPhone') : t(`scanner.refusal.${reason}`);
}

function describeTime({ checkIn, time }: HistoryEntry, event: Event, user: User): string {
  return checkIn ? describeCheckIn(checkIn, event, user) : formatRecentTime(time, event.timeZone);
}
