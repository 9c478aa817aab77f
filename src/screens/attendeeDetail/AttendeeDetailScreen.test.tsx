import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCheckIn, getIsoTime, HOUR_MS } from '../../../test/factories';
import { pressButton, renderEvent, setOnline } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server/InMemoryServer';
import type { Attendee, Event } from '../../api/types';
import { listAdmissions } from '../../domain/attendees';

async function openAttendee(fields: Partial<Attendee> = {}, eventFields: Partial<Event> = {}) {
  const server = new InMemoryServer();
  const event = server.addEvent(eventFields);
  const attendee = server.addAttendee(event, { email: 'amara@example.org', ...fields });
  await renderEvent(server, event);
  await pressButton(/Attendees/);
  await pressButton(/Amara Okafor/);
  await screen.findByText('History');
  return { server, attendee };
}

test('the history lists refused, undone and online attendance', async () => {
  await openAttendee({
    joinedOnlineAt: getIsoTime(-HOUR_MS),
    checkIns: [
      buildCheckIn({ admitted: false, result: 'rejected', reason: 'unpaid' }),
      buildCheckIn({ undoneAt: getIsoTime(), undoneByName: 'Leo' }),
    ],
  });

  expect(screen.getByText(/by Priya · Unpaid/)).toBeTruthy();
  expect(screen.getByText(/by Priya · Undone by Leo/)).toBeTruthy();
  expect(screen.getByText('Joined online')).toBeTruthy();
});

test('offline, check-in works and the actions that need the server are disabled', async () => {
  const { server } = await openAttendee();
  await setOnline(server, false);

  await pressButton('Check in');

  expect(await screen.findByRole('button', { name: 'Undo check-in' })).toBeEnabled();
  expect(screen.getByRole('button', { name: /Resend pass/ })).toBeDisabled();
});

test('undoing the duplicate scan keeps the first admission', async () => {
  const first = buildCheckIn({ scannedAt: getIsoTime(-HOUR_MS) });
  const duplicate = buildCheckIn({ result: 'duplicate', scannedByName: 'Leo' });
  const { server, attendee } = await openAttendee({ checkIns: [first, duplicate] });

  fireEvent.press(screen.getByLabelText(/^Undo the check-in at .* by Leo/));
  await pressButton('Undo check-in');

  await waitFor(() => expect(listAdmissions(server.attendees.get(attendee.id)!)).toEqual([first]));
});

test('the owner cancels a registration after confirming, and can then restore it', async () => {
  const { server, attendee } = await openAttendee();
  server.addRoute('delete', '/events/{eventId}/attendees/{attendeeId}/registration', () =>
    server.saveAttendee({ ...attendee, status: 'cancelled' }),
  );

  fireEvent.press(screen.getByText('Cancel registration'));
  expect(server.attendees.get(attendee.id)?.status).toBe('registered');
  await pressButton('Cancel registration');

  expect(await screen.findByRole('button', { name: 'Restore registration' })).toBeEnabled();
});

test('staff see neither payments, cancellation nor deletion', async () => {
  await openAttendee({ status: 'paid', paymentStatus: 'paid' }, { role: 'staff' });

  expect(screen.getByText('Reissue pass')).toBeTruthy();
  expect(screen.queryByText(/^(Payments|Cancel registration|Delete attendee)$/)).toBeNull();
});

test('before the check-in window, check-in is disabled and says when it opens', async () => {
  await openAttendee({}, { startsAt: getIsoTime(5 * HOUR_MS), status: 'published' });

  expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
  expect(screen.getByText(/Check-in isn’t open · Opens/)).toBeTruthy();
});
