import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildTicketType } from '../../../test/factories';
import { fillField, pressButton, renderApp, renderEvent, setOnline } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server/InMemoryServer';
import { HttpError } from '../../../test/server/Router';
import type { DeviceAdapters } from '../../adapters/types';
import type { Event } from '../../api/types';

const PATCH_ROUTE = 'patch /events/{eventId}';

let server: InMemoryServer;

beforeEach(() => {
  server = new InMemoryServer();
  server.addRoute('patch', '/events/{eventId}', ({ path }) => server.getEvent(path.eventId));
});

async function openNewEvent(adapters?: Partial<DeviceAdapters>): Promise<void> {
  await renderApp(server, { adapters });
  await pressButton('Create your first event');
  await fillField('Event name', 'Spring Gala');
}

async function openEditor(event: Event): Promise<void> {
  await renderEvent(server, event);
  await screen.findByRole('button', { name: 'Sync status: Synced' });
  await pressButton('Event settings');
  await pressButton('Edit event');
}

async function pressControl(role: 'radio' | 'switch', name: string | RegExp): Promise<void> {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(controls.at(-1)!));
}

async function pickStart(wallTime: string): Promise<void> {
  await pressButton(/^Starts:/);
  await act(async () => fireEvent(screen.getByTestId('date-time-picker'), 'confirm', wallTime));
}

test('a time that the clocks skip is refused', async () => {
  await openEditor(server.addEvent({ timeZone: 'Europe/London' }));
  await pickStart('2036-03-30T01:30');

  await pressButton('Save changes');

  expect(await screen.findByText(/this time doesn’t exist/)).toBeOnTheScreen();
  expect(server.listBodies(PATCH_ROUTE)).toEqual([]);
});

test('a time zone is found by its legacy name', async () => {
  const kolkata = {
    name: 'Asia/Kolkata',
    countryCode: 'IN',
    countryName: 'India',
    genericName: 'India Time',
    aliases: ['Asia/Calcutta'],
  };
  server.addRoute('get', '/setup-options', () => ({ timeZones: [kolkata], currencies: [] }));
  await openNewEvent();

  await pressButton(/^Time zone:/);
  await fillField('City, country or time zone', 'calcutta');
  await pressButton(/^Kolkata/);
  await pressButton('Save draft');

  expect(server.listBodies('post /events')).toMatchObject([{ timeZone: 'Asia/Kolkata' }]);
});

test('a new event takes the country of the phone’s time zone', async () => {
  const phoneZone = {
    name: Intl.DateTimeFormat().resolvedOptions().timeZone,
    countryCode: 'PT',
    countryName: 'Portugal',
    genericName: 'Western European Time',
    aliases: [],
  };
  server.addRoute('get', '/setup-options', () => ({ timeZones: [phoneZone], currencies: [] }));
  await openNewEvent();
  await screen.findByRole('button', { name: 'Country: Portugal' });

  await pressButton('Save draft');

  expect(server.listBodies('post /events')).toMatchObject([{ countryCode: 'PT' }]);
});

test('a price shows the note about recording payments when no provider exists', async () => {
  server.addRoute('get', '/payments/settings', () => ({ isProviderConfigured: false }));
  await openNewEvent();

  await fillField('Price (USD)', '25');

  expect(await screen.findByText('You’ll record payments yourself')).toBeOnTheScreen();
});

test('a phone without a map offers no pin', async () => {
  await openNewEvent({ VenueMap: null });

  expect(screen.queryByRole('button', { name: 'Pin it on the map' })).toBeNull();
});

test('input is kept after a failed save', async () => {
  server.addRoute('post', '/events', () => Promise.reject(new HttpError(503, 'unavailable')));
  await openNewEvent();

  await pressButton('Save draft');

  expect(await screen.findByText(/Turnout is unavailable/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Spring Gala')).toBeOnTheScreen();
});

test('saving is disabled offline', async () => {
  await openNewEvent();

  await setOnline(server, false);

  expect(screen.getByRole('button', { name: 'Save draft' })).toBeDisabled();
});

test('a format change sends the ticket type that the owner chose for its holders', async () => {
  const general = buildTicketType();
  const balcony = buildTicketType({ name: 'Balcony' });
  const stream = buildTicketType({ name: 'Stream', attendanceMode: 'virtual' });
  const event = server.addEvent({
    format: 'hybrid',
    virtualUrl: 'https://stream.example.org',
    ticketTypes: [general, balcony, stream],
  });
  server.addAttendee(event, { ticketTypeId: stream.id });
  await openEditor(event);

  await act(async () => fireEvent.press(screen.getAllByRole('radio', { name: /In person/ })[0]!));
  await pressButton('Save changes');
  await pressControl('radio', 'Balcony');
  await pressButton('Confirm and save');

  expect(server.listBodies(PATCH_ROUTE)).toMatchObject([
    { format: 'in_person', ticketMoves: [{ fromId: stream.id, toId: balcony.id }] },
  ]);
});

test('the owner can move an event without telling its guests', async () => {
  const event = server.addEvent();
  server.addAttendee(event);
  await openEditor(event);

  await pickStart('2036-05-14T18:00');
  await pressButton('Save changes');
  await pressControl('switch', 'Tell guests about it');
  await pressButton('Confirm and save');

  expect(server.listBodies(PATCH_ROUTE)).toMatchObject([
    { startsAt: '2036-05-14T17:00:00.000Z', notifyAttendees: false },
  ]);
});
