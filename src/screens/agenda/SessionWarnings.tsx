import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../api/agenda';
import { Banner } from '../../components/Banner';
import { findRoomClash, isOutsideEvent, type TimeRange } from '../../domain/agenda';
import { formatEventSchedule } from '../../i18n/formatTime';
import { useEvent } from '../../navigation/EventContext';
import { formatTimeRange } from './formatSession';

interface SessionWarningsProps {
  session: TimeRange & { id?: string; room: string | null };
  sessions: Session[];
}

/** What the organizer may not have meant. Neither warning prevents saving. */
export function SessionWarnings({ session, sessions }: SessionWarningsProps) {
  const { t } = useTranslation();
  const event = useEvent();
  const clash = findRoomClash(session, sessions);
  return (
    <>
      {clash?.room && (
        <Banner
          icon="triangle-alert"
          title={t('agenda.clash')}
          message={t('agenda.clashMessage', {
            room: clash.room,
            title: clash.title,
            times: formatTimeRange(clash, event.timeZone),
          })}
        />
      )}
      {isOutsideEvent(session, event) && (
        <Banner
          icon="clock"
          tone="info"
          title={t('agenda.outside')}
          message={t('agenda.outsideMessage', { schedule: formatEventSchedule(event) })}
        />
      )}
    </>
  );
}
