import { buildAttendee, buildEvent, getIsoTime } from '../../test/factories';
import type { Attendee } from '../api/types';
import { buildSearchIndex, searchAttendees, searchAttendeesWithTypos } from './searchAttendees';

const event = buildEvent();
const ATTENDEES = [
  { firstName: 'Zoë', lastName: 'O’Brien', phone: '+442079460018' },
  { firstName: 'Łukasz', lastName: 'Dvořák', company: 'Kite Studio' },
  { firstName: 'Amara', lastName: 'Okafor', email: 'a.okafor@northwind.example' },
  { firstName: 'Jean-Luc', lastName: 'Weiß' },
  { firstName: 'John', lastName: 'Smith' },
  { firstName: '小明', lastName: '王' },
].map(fields => buildAttendee(event, fields));

function listFirstNames(attendees: Attendee[]): string[] {
  return attendees.map(({ firstName }) => firstName);
}

const index = buildSearchIndex(ATTENDEES);

test.each([
  ['without accents', 'lukasz dvorak', 'Łukasz'],
  ['with accents that the name lacks', 'ámara', 'Amara'],
  ['with ss for ß', 'weiss', 'Jean-Luc'],
  ['with another apostrophe', "o'brien", 'Zoë'],
  ['with a space for a hyphen', 'jean luc', 'Jean-Luc'],
  ['with the last name first', 'Okafor, Amara', 'Amara'],
  ['by company', 'kite', 'Łukasz'],
  ['by email', 'A.Okafor@northwind', 'Amara'],
  ['by a local phone number', '(020) 7946 0018', 'Zoë'],
  ['by an international phone number', '+44 20 7946', 'Zoë'],
  ['by the last digits of a phone number', '0018', 'Zoë'],
  ['by a Chinese name written as one word', '王小明', '小明'],
])('finds a person %s', (_, query, expectedName) => {
  expect(listFirstNames(searchAttendees(index, query))).toEqual([expectedName]);
});

test.each([
  ['a wrong letter', 'okefor', 'Amara'],
  ['a missing letter', 'okfor', 'Amara'],
  ['an extra letter', 'smiith', 'John'],
  ['transposed letters', 'okafro', 'Amara'],
  ['transposed letters in a short name', 'jhon', 'John'],
  ['a typo beside a correct word', 'john smtih', 'John'],
])('puts the right person first despite %s', (_, query, expectedName) => {
  expect(searchAttendeesWithTypos(index, query)[0]?.firstName).toBe(expectedName);
});

test('finds nobody for a word unlike any name', () => {
  expect(searchAttendeesWithTypos(index, 'xqzzy')).toEqual([]);
});

test('lists everyone by name for an empty query', () => {
  const expectedNames = ['Amara', 'Jean-Luc', 'John', 'Łukasz', 'Zoë', '小明'];
  expect(listFirstNames(searchAttendees(index, ' '))).toEqual(expectedNames);
});

test('drops a deleted attendee from a reused index', () => {
  const attendees = ATTENDEES.map(item =>
    item.firstName === 'John' ? { ...item, deletedAt: getIsoTime() } : item,
  );
  expect(searchAttendees(buildSearchIndex(attendees, index), 'john')).toEqual([]);
});

test('moves a renamed attendee in a reused index', () => {
  const attendees = ATTENDEES.map(item =>
    item.firstName === 'Zoë' ? { ...item, firstName: 'Aaron' } : item,
  );
  expect(buildSearchIndex(attendees, index)[0]?.attendee.firstName).toBe('Aaron');
});
