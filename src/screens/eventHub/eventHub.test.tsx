import { screen } from '@testing-library/react-native';
import { buildCheckIn, buildTicketType, getIsoTime, HOUR_MS } from '../../../test/factories';
import { pressButton, renderEvent, setOnline } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server/InMemoryServer';

const ONLINE_TICKET = buildTicketType({ name: 'Online', attendanceMode: 'virtual' });

let server: InMemoryServer;

beforeEach(() => {
  server = new InMemoryServer();
});

test('a hybrid event counts a person who joined and then arrived once', async () => {
  const event = server.addEvent({
    format: 'hybrid',
    ticketTypes: [buildTicketType(), ONLINE_TICKET],
  });
  server.addAttendee(event, { joinedOnlineAt: getIsoTime(-HOUR_MS), checkIns: [buildCheckIn()] });

  await renderEvent(server, event);

  expect(await screen.findByLabelText('Checked in: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Online: 0 of 0')).toBeOnTheScreen();
});

test('the counts name the invited guests who haven’t replied', async () => {
  const event = server.addEvent();
  server.addAttendee(event, { status: 'invited', seatTakenAt: null });
  server.addAttendee(event);

  await renderEvent(server, event);

  expect(await screen.findByText('1 invited guest hasn’t replied')).toBeOnTheScreen();
});

test('a virtual event has no scanner, walk-in or badges', async () => {
  await renderEvent(server, server.addEvent({ format: 'virtual', ticketTypes: [ONLINE_TICKET] }));

  await pressButton('Event settings');

  expect(screen.getByText('Edit event')).toBeOnTheScreen();
  expect(screen.queryByText(/Scan|Walk-in|badges/, { includeHiddenElements: true })).toBeNull();
});

test('an incomplete draft leads to its setup instead of Publish', async () => {
  await renderEvent(server, server.addEvent({ status: 'draft', venueName: null }));

  expect(await screen.findByRole('button', { name: 'Finish setup' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Publish' })).toBeNull();
});

test('an overflow shows in the counts and leads to the review', async () => {
  const event = server.addEvent({ capacity: 1 });
  server.addAttendee(event);
  server.addAttendee(event);

  await renderEvent(server, event);

  expect(await screen.findByLabelText('Over capacity: 1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /needs your review/ })).toBeOnTheScreen();
});

test('offline, the counts stay and deleting is disabled', async () => {
  const event = server.addEvent();
  server.addAttendee(event);
  await renderEvent(server, event);
  await screen.findByLabelText('Registered: 1');

  await setOnline(server, false);
  expect(screen.getByLabelText('Registered: 1')).toBeOnTheScreen();
  await pressButton('Event settings');

  expect(screen.getByRole('button', { name: /^Delete/ })).toBeDisabled();
});

test('the owner is told when a deletion archived the event', async () => {
  const event = server.addEvent();
  server.addRoute('delete', '/events/{eventId}', () => {
    event.status = 'archived';
    return { isDeleted: false };
  });
  await renderEvent(server, event);

  await pressButton('Event settings');
  await pressButton('Delete');
  await pressButton('Delete event');

  expect(await screen.findByText(/so it was archived instead/)).toBeOnTheScreen();
});
