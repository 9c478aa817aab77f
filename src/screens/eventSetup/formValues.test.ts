import { buildEvent, buildTicketType } from '../../../test/factories';
import '../../i18n';
import {
  buildCopyValues,
  changeFormat,
  convertEventToValues,
  convertValuesToInput,
  getChanges,
  moveStart,
} from './formValues';
import { formatPriceText, parsePriceText } from './priceText';

const EVENT = buildEvent({
  startsAt: '2027-03-20T19:00:00Z',
  endsAt: '2027-03-20T23:00:00Z',
  ticketTypes: [buildTicketType({ name: 'Dinner', isPriced: true, priceCents: 12_050 })],
});
const VALUES = convertEventToValues(EVENT);

test.each([
  ['', 'EUR', 0],
  ['19.99', 'EUR', 1999],
  ['19,9', 'EUR', 1990],
  ['5000', 'JPY', 5000],
  ['1.005', 'KWD', 1005],
  ['1,000', 'EUR', null],
  ['10.5', 'JPY', null],
  ['-5', 'EUR', null],
  ['1e3', 'EUR', null],
])('the price "%s" in %s is %s minor units', (text, currency, expected) => {
  expect(parsePriceText(text, currency)).toBe(expected);
});

test.each(['JPY', 'EUR', 'KWD'])('a stored price in %s reads back unchanged', currency => {
  expect(parsePriceText(formatPriceText(1005, currency), currency)).toBe(1005);
});

test('an edit sends only the changed fields', () => {
  expect(getChanges(VALUES, { ...VALUES, capacity: '80' })).toEqual({ capacity: 80 });
});

test('moving the start keeps the duration', () => {
  expect(moveStart(VALUES, '2027-04-02T22:00').endsAt).toBe('2027-04-03T02:00');
});

test('a hybrid event gains an online ticket type', () => {
  const { ticketTypes } = changeFormat(VALUES, 'hybrid');

  expect(ticketTypes).toMatchObject([{ name: 'Dinner' }, { attendanceMode: 'virtual' }]);
});

test('ticket types return when the format does', () => {
  const values = changeFormat(changeFormat(VALUES, 'virtual'), 'in_person');

  expect(getChanges(VALUES, values)).toEqual({});
});

test('a virtual event is saved without its venue', () => {
  expect(convertValuesToInput(changeFormat(VALUES, 'virtual')).venueName).toBeNull();
});

test('a copy of a past event keeps its weekday and times, across a DST change', () => {
  expect(buildCopyValues(EVENT, Date.parse('2027-06-01T12:00:00Z'))).toMatchObject({
    startsAt: '2027-06-05T19:00',
    endsAt: '2027-06-05T23:00',
  });
});
