/** Derives what a display shows from its content and the time. */
const MINUTE_MS = 60000;
const HOUR_MS = 60 * MINUTE_MS;
const ROTATION_INTERVAL_MS = 12000;
/** How long a new announcement is shown alone before it joins the rotation. */
const NEW_ANNOUNCEMENT_MS = 2 * MINUTE_MS;
const CURRENT_PAGE_SIZE = 3;
const NEXT_SESSION_COUNT = 4;

export function getDisplayState({ event, sessions, announcements }, now) {
  const formatInstant = (instant, options) =>
    new Date(instant).toLocaleString(undefined, { ...options, timeZone: event.timeZone });
  const formatTime = instant => formatInstant(instant, { hour: 'numeric', minute: '2-digit' });
  const formatDay = instant =>
    formatInstant(instant, { weekday: 'short', day: 'numeric', month: 'short' });
  const formatOtherDay = instant =>
    formatDay(instant) === formatDay(now) ? '' : formatDay(instant);
  const formatDayAndTime = instant => joinDetails(formatOtherDay(instant), formatTime(instant));

  const current = sessions.filter(item => item.startsAt <= now && now < item.endsAt);
  const upcoming = sessions.filter(item => now < item.startsAt);
  const pageCount = Math.ceil(current.length / CURRENT_PAGE_SIZE);
  const pageIndex = getRotationIndex(pageCount, now);
  const announcement = selectAnnouncement(announcements, now);

  return {
    fields: {
      eventName: event.name,
      eventDetails: joinDetails(
        formatInstant(now, { weekday: 'long', day: 'numeric', month: 'long' }),
        event.venueName,
      ),
      clock: formatTime(now),
      pageLabel: pageCount > 1 ? `${pageIndex + 1} of ${pageCount}` : '',
      announcementText: announcement?.text ?? '',
      announcementTime: announcement ? formatDayAndTime(announcement.postedAt) : '',
      ...describeInterlude({ event, sessions, upcoming, now, formatDayAndTime }),
    },
    current: current
      .slice(pageIndex * CURRENT_PAGE_SIZE, (pageIndex + 1) * CURRENT_PAGE_SIZE)
      .map(session => ({
        speakers: session.speakers,
        progress: (now - session.startsAt) / (session.endsAt - session.startsAt),
        fields: {
          title: session.title,
          room: session.room ?? '',
          times: `${formatTime(session.startsAt)} – ${formatTime(session.endsAt)}`,
          speakers: listSpeakerNames(session),
          remaining: `${formatDuration(session.endsAt - now)} left`,
        },
      })),
    next: upcoming.slice(0, NEXT_SESSION_COUNT).map(session => ({
      title: session.title,
      start: formatTime(session.startsAt),
      startsIn:
        session.startsAt - now < HOUR_MS
          ? `in ${formatDuration(session.startsAt - now)}`
          : formatOtherDay(session.startsAt),
      details: joinDetails(session.room, listSpeakerNames(session)),
    })),
  };
}

/** Returns the words that fill the display while no session is running. */
function describeInterlude({ event, sessions, upcoming, now, formatDayAndTime }) {
  if (upcoming.length === 0 && now >= event.endsAt) {
    return { interludeTitle: 'Thank you for coming', interludeMessage: 'Get home safely.' };
  }
  if (upcoming.length < sessions.length) {
    return upcoming.length > 0
      ? {
          interludeTitle: 'We’re on a break',
          interludeMessage: `Next session: ${formatDayAndTime(upcoming[0].startsAt)}`,
        }
      : { interludeTitle: 'That’s a wrap', interludeMessage: 'All sessions have finished.' };
  }
  const startsAt = upcoming[0]?.startsAt ?? event.startsAt;
  return {
    interludeTitle: 'Welcome',
    interludeMessage:
      now < startsAt ? `Starting ${formatDayAndTime(startsAt)}` : 'We’re glad you’re here.',
  };
}

function selectAnnouncement(announcements, now) {
  const isLatestNew = now - announcements[0]?.postedAt < NEW_ANNOUNCEMENT_MS;
  return announcements[isLatestNew ? 0 : getRotationIndex(announcements.length, now)];
}

function getRotationIndex(itemCount, now) {
  return Math.floor(now / ROTATION_INTERVAL_MS) % Math.max(itemCount, 1);
}

function formatDuration(durationMs) {
  const totalMinutes = Math.ceil(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
}

function listSpeakerNames(session) {
  return session.speakers.map(speaker => speaker.name).join(', ');
}

function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
