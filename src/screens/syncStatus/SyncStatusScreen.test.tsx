import { fireEvent, screen } from '@testing-library/react-native';
import { buildCheckIn, getIsoTime, HOUR_MS } from '../../../test/factories';
import { pressButton, renderEvent, setOnline } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server/InMemoryServer';

function createServer() {
  const server = new InMemoryServer();
  const event = server.addEvent();
  return { server, event, attendee: server.addAttendee(event) };
}

/** Queues an offline check-in and opens Sync status. */
async function openWithQueuedCheckIn(): Promise<InMemoryServer> {
  const { server, event } = createServer();
  await renderEvent(server, event);
  await screen.findByText('Synced');
  await setOnline(server, false);
  await pressButton(/Attendees/);
  await pressButton(/Amara Okafor/);
  await pressButton('Check in');
  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Sync status: 1 pending');
  return server;
}

/** The server rejects the queued check-in once, and applies it on the next attempt. */
async function openWithFailedCheckIn(): Promise<InMemoryServer> {
  const server = await openWithQueuedCheckIn();
  let attemptCount = 0;
  server.addRoute('post', '/sync', ({ body }) => ({
    results: body.operations.map(({ id }) =>
      attemptCount++ === 0
        ? { id, status: 'rejected', code: 'forbidden' }
        : { id, status: 'applied' },
    ),
    serverTime: getIsoTime(),
  }));
  await setOnline(server, true);
  await screen.findByText('Your role at this event doesn’t allow this.');
  return server;
}

test('offline, the queue is listed by name until the connection returns', async () => {
  const server = await openWithQueuedCheckIn();
  expect(screen.getByText('Offline · 1 waiting')).toBeTruthy();
  expect(screen.getByText('Amara Okafor')).toBeTruthy();

  await setOnline(server, true);

  expect(await screen.findByText('Up to date')).toBeTruthy();
  expect(screen.queryByText('Amara Okafor')).toBeNull();
});

test('Retry sends a failed check-in again', async () => {
  await openWithFailedCheckIn();

  await pressButton('Retry');

  expect(await screen.findByText('Up to date')).toBeTruthy();
});

test('Discard removes a failed check-in only after a confirmation', async () => {
  await openWithFailedCheckIn();

  fireEvent.press(screen.getByText('Discard'));
  await pressButton('Keep it');
  expect(screen.getByText('1 not sent')).toBeTruthy();
  fireEvent.press(screen.getByText('Discard'));
  await pressButton('Discard');

  expect(await screen.findByText('Up to date')).toBeTruthy();
});

test('the review list shows both scans of a conflict and a flagged admission', async () => {
  const { server, event, attendee } = createServer();
  server.saveAttendee({
    ...attendee,
    checkIns: [
      buildCheckIn({ scannedAt: getIsoTime(-HOUR_MS) }),
      buildCheckIn({ result: 'duplicate', scannedBy: server.user.id }),
    ],
  });
  const flaggedCheckIn = buildCheckIn({ reviewReason: 'cancelled', scannedByName: 'Leo' });
  server.addAttendee(event, { status: 'cancelled', checkIns: [flaggedCheckIn] });
  await renderEvent(server, event);

  await pressButton('Sync status: Synced');
  await pressButton(/2 things to look at/);

  expect(screen.getByText(/by Priya$/)).toBeTruthy();
  expect(screen.getByText(/by you$/)).toBeTruthy();
  expect(screen.getByText(/The pass was cancelled .* by Leo/)).toBeTruthy();
});
