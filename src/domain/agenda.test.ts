import { buildEvent } from '../../test/factories';
import { buildSession } from '../../test/agendaFactories';
import { findRoomClash, groupSessionsByDay, suggestSessionTimes } from './agenda';

function buildRange(start: string, end: string) {
  return { startsAt: `2030-03-01T${start}:00.000Z`, endsAt: `2030-03-01T${end}:00.000Z` };
}

describe('findRoomClash', () => {
  const keynote = buildSession({ room: 'Main Stage', ...buildRange('09:00', '10:00') });

  test.each([
    ['an overlap in the room', 'Main Stage', '09:30', keynote],
    ['an overlap in the room, spelled differently', ' main  STAGE', '09:30', keynote],
    ['a session back to back', 'Main Stage', '10:00', undefined],
    ['an overlap in another room', 'Terrace', '09:30', undefined],
  ])('judges %s', (_, room, start, expected) => {
    expect(findRoomClash({ room, ...buildRange(start, '11:00') }, [keynote])).toBe(expected);
  });

  test('a session does not clash with itself', () => {
    expect(findRoomClash(keynote, [keynote])).toBeUndefined();
  });

  test('sessions without a room do not clash', () => {
    expect(findRoomClash(buildSession(), [buildSession()])).toBeUndefined();
  });
});

test('days change at midnight in the event’s zone', () => {
  const sessions = ['14:00', '14:30', '15:00'].map(start =>
    buildSession(buildRange(start, '16:00')),
  );

  const days = groupSessionsByDay(sessions, 'Asia/Tokyo');

  expect(days.map(day => [day.date, day.sessions.length])).toEqual([
    ['2030-03-01', 2],
    ['2030-03-02', 1],
  ]);
});

test('a new session follows the last one and ends with the event at the latest', () => {
  const event = buildEvent(buildRange('09:00', '10:30'));

  const times = suggestSessionTimes(event, [buildSession(buildRange('09:00', '10:00'))]);

  expect(times).toEqual(buildRange('10:00', '10:30'));
});
