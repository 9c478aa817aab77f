import type { AttendanceMode, Attendee, Event } from '../../api/types';
import { hasAttended, isCancelled } from '../../domain/attendees';

const STATUS_PREDICATES = {
  invited: (attendee: Attendee) => attendee.status === 'invited',
  registered: (attendee: Attendee) => attendee.status !== 'invited' && !isCancelled(attendee),
  paid: (attendee: Attendee) => attendee.status === 'paid',
  unpaid: (attendee: Attendee) =>
    attendee.status === 'registered' && attendee.paymentStatus === 'pending',
  cancelled: isCancelled,
};

const ATTENDANCE_PREDICATES = {
  attended: hasAttended,
  absent: (attendee: Attendee) => !hasAttended(attendee) && !isCancelled(attendee),
};

/** An attendee must meet every criterion that is set. */
export interface AttendeeFilter {
  attendance?: keyof typeof ATTENDANCE_PREDICATES;
  status?: keyof typeof STATUS_PREDICATES;
  ticketTypeId?: string;
  mode?: AttendanceMode;
}

export const FILTER_PRESETS = {
  all: {},
  absent: { attendance: 'absent' },
  attended: { attendance: 'attended' },
  online: { mode: 'virtual' },
  in_person: { mode: 'in_person' },
  invited: { status: 'invited' },
} satisfies Record<string, AttendeeFilter>;

export type FilterPreset = keyof typeof FILTER_PRESETS;

const CRITERIA = ['attendance', 'status', 'ticketTypeId', 'mode'] as const;

export function filterAttendees(
  event: Event,
  attendees: readonly Attendee[],
  filter: AttendeeFilter,
): readonly Attendee[] {
  const { attendance, status, ticketTypeId, mode } = filter;
  let matches = attendees;
  if (ticketTypeId) {
    matches = matches.filter(attendee => attendee.ticketTypeId === ticketTypeId);
  }
  if (mode) {
    const ids = event.ticketTypes.filter(type => type.attendanceMode === mode).map(({ id }) => id);
    matches = matches.filter(attendee => ids.includes(attendee.ticketTypeId));
  }
  if (status) {
    matches = matches.filter(STATUS_PREDICATES[status]);
  }
  return attendance ? matches.filter(ATTENDANCE_PREDICATES[attendance]) : matches;
}

export function countCriteria(filter: AttendeeFilter): number {
  return CRITERIA.filter(name => filter[name]).length;
}

export function isSameFilter(a: AttendeeFilter, b: AttendeeFilter): boolean {
  return CRITERIA.every(name => a[name] === b[name]);
}
