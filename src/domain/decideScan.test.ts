import scanCases from '../../server/tests/checkins/scan_cases.json';
import {
  buildAttendee,
  buildCheckIn,
  buildEvent,
  buildTicketType,
  getIsoTime,
  HOUR_MS,
} from '../../test/factories';
import type { Attendee, Event } from '../api/types';
import { decideScan } from './decideScan';
import { generatePassCode, parseQrPayload } from './passCodes';

type ScanCase = (typeof scanCases)[number];

function buildCaseEvent(scanCase: ScanCase): Event {
  const dayMs = 24 * HOUR_MS;
  // The stored status stays `live`, as on a phone that has been offline since it changed.
  const fieldsByStatus: Record<string, Partial<Event>> = {
    draft: { status: 'draft' },
    published: { startsAt: getIsoTime(dayMs), endsAt: getIsoTime(2 * dayMs) },
    closed: { startsAt: getIsoTime(-2 * dayMs), endsAt: getIsoTime(-dayMs) },
    archived: { status: 'archived' },
  };
  return buildEvent({
    format: 'hybrid',
    capacity: scanCase.capacity ?? null,
    passRule: (scanCase.passRule ?? 'single_use') as Event['passRule'],
    ticketTypes: [
      buildTicketType({ quota: scanCase.quota ?? null }),
      buildTicketType({ attendanceMode: 'virtual' }),
    ],
    ...fieldsByStatus[scanCase.event ?? 'live'],
  });
}

function buildCaseAttendee(scanCase: ScanCase, event: Event): Attendee {
  const earlierScan = buildCheckIn({
    admitted: scanCase.earlierScan !== 'refused',
    undoneAt: scanCase.earlierScan === 'undone' ? getIsoTime() : null,
  });
  return buildAttendee(event, {
    ticketTypeId: event.ticketTypes[scanCase.mode === 'virtual' ? 1 : 0]!.id,
    status: (scanCase.status ?? 'registered') as Attendee['status'],
    paymentStatus: (scanCase.paymentStatus ?? 'none') as Attendee['paymentStatus'],
    replacedPassCodes: [generatePassCode()],
    deletedAt: scanCase.isDeleted ? getIsoTime() : null,
    joinedOnlineAt: scanCase.hasJoinedOnline ? getIsoTime() : null,
    checkIns: scanCase.earlierScan ? [earlierScan] : [],
  });
}

function buildSeatHolders(event: Event, ticketTypeIndex: number, length = 0): Attendee[] {
  const ticketTypeId = event.ticketTypes[ticketTypeIndex]!.id;
  return Array.from({ length }, () => buildAttendee(event, { ticketTypeId }));
}

describe('the scan cases that the server also runs', () => {
  test.each(scanCases)('$name', scanCase => {
    const event = buildCaseEvent(scanCase);
    const attendee = buildCaseAttendee(scanCase, event);

    const reason = decideScan({
      event,
      attendees: [
        attendee,
        ...buildSeatHolders(event, 0, scanCase.otherInPersonSeats),
        ...buildSeatHolders(event, 1, scanCase.otherVirtualSeats),
      ],
      attendee: scanCase.code === 'unknown' ? undefined : attendee,
      passCode: scanCase.code === 'replaced' ? attendee.replacedPassCodes[0]! : attendee.passCode,
      scannedAt: Date.now(),
      operationId: 'new-scan',
    });

    expect(reason).toBe(scanCase.reason);
  });
});

describe('the guards that only the app has', () => {
  const { id: eventId } = buildEvent();

  test.each(['', 'https://example.org/menu', 'x'.repeat(4096), generatePassCode()])(
    'text that is not a pass is invalid (%#)',
    text => {
      expect(parseQrPayload(text, eventId)).toEqual({ refusal: 'invalid' });
    },
  );

  test('a pass with the prefix of another event is for the wrong event', () => {
    const payload = `${buildEvent().id.slice(0, 8)}.${generatePassCode()}`;

    expect(parseQrPayload(payload, eventId)).toEqual({ refusal: 'wrong_event' });
  });
});
