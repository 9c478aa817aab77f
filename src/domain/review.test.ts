import {
  buildAttendee,
  buildCheckIn,
  buildEvent,
  buildTicketType,
  getIsoTime,
} from '../../test/factories';
import type { Attendee, Event } from '../api/types';
import {
  listConflicts,
  listDuplicateGroups,
  listFlaggedAdmissions,
  listOverflowSeats,
} from './review';

const event = buildEvent();

function buildSeatHolder(seatedEvent: Event, minute: number, ticketTypeIndex = 0): Attendee {
  return buildAttendee(seatedEvent, {
    firstName: `Minute ${minute}`,
    seatTakenAt: getIsoTime(minute * 60_000),
    ticketTypeId: seatedEvent.ticketTypes[ticketTypeIndex]!.id,
  });
}

function describeOverflow(seatedEvent: Event, attendees: Attendee[]): string[] {
  return listOverflowSeats(seatedEvent, attendees).map(
    ({ attendee, exceededLimit }) => `${attendee.firstName}: ${exceededLimit}`,
  );
}

describe('conflicts', () => {
  const first = buildCheckIn({ scannedAt: getIsoTime(-2000) });
  const second = buildCheckIn({ scannedAt: getIsoTime(-1000), result: 'duplicate' });

  test('two admissions of a single-use pass are a conflict', () => {
    const attendee = buildAttendee(event, { checkIns: [first, second] });

    expect(listConflicts([attendee])).toEqual([attendee]);
  });

  test.each([
    ['an amber scan', [first, { ...second, admitted: false }]],
    ['a second entry on a multi-use pass', [first, { ...second, result: 'accepted' as const }]],
    ['a duplicate whose first admission is undone', [{ ...first, undoneAt: getIsoTime() }, second]],
  ])('%s is not a conflict', (_, checkIns) => {
    expect(listConflicts([buildAttendee(event, { checkIns })])).toEqual([]);
  });
});

describe('overflow', () => {
  test('the seats beyond the capacity are listed in the order taken', () => {
    const smallEvent = buildEvent({ capacity: 2 });
    const attendees = [4, 1, 3, 2].map(minute => buildSeatHolder(smallEvent, minute));

    expect(describeOverflow(smallEvent, attendees)).toEqual([
      'Minute 3: capacity',
      'Minute 4: capacity',
    ]);
  });

  test('a quota counts only the seats of its ticket type', () => {
    const quotaEvent = buildEvent({
      ticketTypes: [buildTicketType(), buildTicketType({ quota: 1 })],
    });
    const attendees = [0, 1, 1].map((type, minute) => buildSeatHolder(quotaEvent, minute, type));

    expect(describeOverflow(quotaEvent, attendees)).toEqual(['Minute 2: quota']);
  });

  test('virtual seats do not count toward the capacity of a hybrid event', () => {
    const hybridEvent = buildEvent({
      format: 'hybrid',
      capacity: 1,
      ticketTypes: [buildTicketType(), buildTicketType({ attendanceMode: 'virtual' })],
    });
    const attendees = [1, 0].map((type, minute) => buildSeatHolder(hybridEvent, minute, type));

    expect(describeOverflow(hybridEvent, attendees)).toEqual([]);
  });

  test('cancelling an earlier seat ends the overflow', () => {
    const smallEvent = buildEvent({ capacity: 1 });
    const cancelled = { ...buildSeatHolder(smallEvent, 1), status: 'cancelled' as const };

    expect(describeOverflow(smallEvent, [cancelled, buildSeatHolder(smallEvent, 2)])).toEqual([]);
  });
});

describe('flagged admissions', () => {
  const checkIn = buildCheckIn({ reviewReason: 'cancelled' });
  const attendee = buildAttendee(event, { status: 'cancelled', checkIns: [checkIn] });

  test('an admission on a cancelled pass is listed', () => {
    expect(listFlaggedAdmissions(event, [attendee])).toEqual([
      { attendee, checkIn, reviewReason: 'cancelled' },
    ]);
  });

  test.each<[string, Partial<Attendee>]>([
    ['restoring the attendee', { status: 'registered' }],
    ['undoing the admission', { checkIns: [{ ...checkIn, undoneAt: getIsoTime() }] }],
  ])('%s resolves it', (_, changes) => {
    expect(listFlaggedAdmissions(event, [{ ...attendee, ...changes }])).toEqual([]);
  });
});

describe('possible duplicates', () => {
  const email = 'sofia@example.org';

  test('attendees who share an email address form a group', () => {
    const group = [buildAttendee(event, { email }), buildAttendee(event, { email })];

    expect(listDuplicateGroups([...group, buildAttendee(event), buildAttendee(event)])).toEqual([
      group,
    ]);
  });

  test('deleting one of them resolves it', () => {
    const deleted = buildAttendee(event, { email, deletedAt: getIsoTime() });

    expect(listDuplicateGroups([buildAttendee(event, { email }), deleted])).toEqual([]);
  });
});
