import type { Session } from '../api/agenda';
import type { Event } from '../api/types';
import { convertToWallTime } from './wallTime';

const DEFAULT_DURATION_MS = 45 * 60_000;

export type TimeRange = Pick<Session, 'startsAt' | 'endsAt'>;
export type SessionPhase = 'upcoming' | 'running' | 'ended';

export interface AgendaDay {
  /** The calendar date in the event's zone, as in "2027-01-21". */
  date: string;
  sessions: [Session, ...Session[]];
}

/** Groups sessions, which are ordered by start time, by the day on which they start. */
export function groupSessionsByDay(sessions: Session[], timeZone: string): AgendaDay[] {
  const days: AgendaDay[] = [];
  for (const session of sessions) {
    const date = convertToWallTime(session.startsAt, timeZone).slice(0, 10);
    const lastDay = days.at(-1);
    if (lastDay?.date === date) {
      lastDay.sessions.push(session);
    } else {
      days.push({ date, sessions: [session] });
    }
  }
  return days;
}

export function getSessionPhase({ startsAt, endsAt }: TimeRange, now: number): SessionPhase {
  if (now < Date.parse(startsAt)) {
    return 'upcoming';
  }
  return now < Date.parse(endsAt) ? 'running' : 'ended';
}

/** Returns another session that overlaps `candidate` in its room. Back to back is no clash. */
export function findRoomClash(
  candidate: TimeRange & { id?: string; room: string | null },
  sessions: Session[],
): Session | undefined {
  const room = normalizeRoom(candidate.room);
  if (!room) {
    return undefined;
  }
  return sessions.find(
    other =>
      other.id !== candidate.id &&
      normalizeRoom(other.room) === room &&
      Date.parse(other.startsAt) < Date.parse(candidate.endsAt) &&
      Date.parse(candidate.startsAt) < Date.parse(other.endsAt),
  );
}

export function isOutsideEvent(range: TimeRange, event: Event): boolean {
  return (
    Date.parse(range.startsAt) < Date.parse(event.startsAt) ||
    Date.parse(range.endsAt) > Date.parse(event.endsAt)
  );
}

/** A new session follows the last one while the event has time left, or else opens the event. */
export function suggestSessionTimes(event: Event, sessions: Session[]): TimeRange {
  const eventStart = Date.parse(event.startsAt);
  const eventEnd = Date.parse(event.endsAt);
  const lastEnd = Math.max(eventStart, ...sessions.map(({ endsAt }) => Date.parse(endsAt)));
  const start = lastEnd < eventEnd ? lastEnd : eventStart;
  return {
    startsAt: new Date(start).toISOString(),
    endsAt: new Date(Math.min(start + DEFAULT_DURATION_MS, eventEnd)).toISOString(),
  };
}

function normalizeRoom(room: string | null): string {
  return (room ?? '').trim().replace(/\s+/g, ' ').toLowerCase();
}
