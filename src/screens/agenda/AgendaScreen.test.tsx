import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildSession } from '../../../test/agendaFactories';
import { getIsoTime, HOUR_MS } from '../../../test/factories';
import { connectedSockets } from '../../../test/fakeSocket';
import { fillField, pressButton, renderEvent } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server/InMemoryServer';
import { HttpError } from '../../../test/server/Router';
import type { DeviceAdapters } from '../../adapters/types';
import type { Agenda } from '../../api/agenda';
import type { Event } from '../../api/types';

let server: InMemoryServer;
let agenda: Agenda;

beforeEach(() => {
  server = new InMemoryServer();
  agenda = { sessions: [buildSession({ room: 'Main Stage' })], speakers: [], announcements: [] };
  server.addRoute('get', '/events/{eventId}/agenda', () => agenda);
});

async function openAgenda(fields: Partial<Event> = {}, adapters?: Partial<DeviceAdapters>) {
  await renderEvent(server, server.addEvent(fields), { adapters });
  await pressButton(/Agenda/);
  await screen.findByText('Opening keynote');
}

async function openTab(name: string): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole('tab', { name })));
}

test.each(['agenda:update', 'connect'])('the socket event %s refetches the agenda', async name => {
  await openAgenda();
  agenda.sessions.push(buildSession({ title: 'Lightning talks' }));

  await act(async () => connectedSockets.forEach(socket => socket.emit(name)));

  expect(await screen.findByText('Lightning talks')).toBeOnTheScreen();
});

test('staff get no action that changes the agenda', async () => {
  await openAgenda({ role: 'staff' });

  await pressButton(/Opening keynote/);

  expect(screen.queryAllByRole('button', { name: /Add session|Edit|Delete|Signage/ })).toEqual([]);
});

test('the session form warns of a room clash', async () => {
  agenda.sessions = [buildSession({ room: 'Main Stage', endsAt: getIsoTime(8 * HOUR_MS) })];
  await openAgenda({ startsAt: getIsoTime(HOUR_MS) });

  await pressButton('Add session');
  await fillField('Room', 'main stage');

  expect(screen.getByText(/“Opening keynote” is also in Main Stage/)).toBeOnTheScreen();
});

test('a picked start is read in the event’s zone and keeps the duration', async () => {
  server.addRoute('patch', '/events/{eventId}/sessions/{sessionId}', () => buildSession());
  await openAgenda({ timeZone: 'Asia/Tokyo' });
  await pressButton(/Opening keynote/);
  await pressButton('Edit');

  await pressButton(/^Starts:/);
  await act(async () =>
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', '2030-03-01T09:00'),
  );
  await pressButton('Save');

  expect(server.listBodies('patch /events/{eventId}/sessions/{sessionId}')).toMatchObject([
    { startsAt: '2030-03-01T00:00:00.000Z', endsAt: '2030-03-01T01:00:00.000Z' },
  ]);
});

test('a session is deleted after a confirmation', async () => {
  server.addRoute('delete', '/events/{eventId}/sessions/{sessionId}', () => {
    agenda.sessions = [];
  });
  await openAgenda();
  await pressButton(/Opening keynote/);

  await pressButton('Delete');
  await screen.findByText('Delete this session?');
  await pressButton('Delete');

  expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
});

test('an oversized photo is refused before it is read', async () => {
  const file = { name: 'huge.jpg', byteCount: 11 * 1024 * 1024, readBase64: jest.fn() };
  await openAgenda({}, { pickFile: async () => file });
  await openTab('Speakers');
  await pressButton('Add speaker');

  await pressButton('Choose photo');

  expect(screen.getByText(/That photo is too large/)).toBeOnTheScreen();
  expect(file.readBase64).not.toHaveBeenCalled();
});

describe('the announcement composer', () => {
  async function composeAnnouncement(text: string): Promise<void> {
    await openAgenda();
    await openTab('Announcements');
    await pressButton('New announcement');
    await fillField('Announcement', text);
  }

  test('cannot post more than 280 characters', async () => {
    await composeAnnouncement('🎉'.repeat(281));

    expect(screen.getByText('1 character too many')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Post now' })).toBeDisabled();
  });

  test('keeps the text after a failure', async () => {
    server.addRoute('post', '/events/{eventId}/announcements', () => {
      throw new HttpError(503, 'unavailable');
    });
    await composeAnnouncement('Lunch is served');

    await pressButton('Post now');

    expect(await screen.findByText(/Turnout is unavailable/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Lunch is served')).toBeOnTheScreen();
  });
});
