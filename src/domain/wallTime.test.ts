import { convertToInstant, convertToWallTime } from './wallTime';

test.each([
  ['2027-03-27T17:00', 'Europe/London', '2027-03-27T17:00:00.000Z'],
  ['2027-03-28T17:00', 'Europe/London', '2027-03-28T16:00:00.000Z'],
  ['2027-01-21T17:00', 'Asia/Calcutta', '2027-01-21T11:30:00.000Z'],
  ['2027-01-21T17:00', 'America/St_Johns', '2027-01-21T20:30:00.000Z'],
  ['2027-01-21T00:00', 'Pacific/Kiritimati', '2027-01-20T10:00:00.000Z'],
])('%s in %s converts to %s and back', (wallTime, timeZone, instant) => {
  expect(convertToInstant(wallTime, timeZone)).toBe(instant);
  expect(convertToWallTime(instant, timeZone)).toBe(wallTime);
});

test('a time that occurs twice is its first occurrence', () => {
  expect(convertToInstant('2027-10-31T01:30', 'Europe/London')).toBe('2027-10-31T00:30:00.000Z');
});
