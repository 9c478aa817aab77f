import { screen, within } from '@testing-library/react-native';
import { buildTicketType } from '../../../test/factories';
import { fillField, pressButton, renderEvent, setOnline } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server/InMemoryServer';
import type { Event } from '../../api/types';

async function openWalkIn(eventFields: Partial<Event> = {}) {
  const server = new InMemoryServer();
  const event = server.addEvent({ role: 'staff', ...eventFields });
  server.addAttendee(event, { email: 'amara@example.org' });
  await renderEvent(server, event);
  await screen.findByText('Synced');
  await pressButton('Walk-in');
  await fillField('First name', 'Sofia');
  return { server, event };
}

test('a walk-in is checked in, and the form is empty for the next guest', async () => {
  await openWalkIn();

  await pressButton('Add and check in');
  expect(within(await screen.findByTestId('scan-card-accepted')).getByText('Sofia')).toBeTruthy();
  await pressButton('Next guest');

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('');
});

test('a refusal for capacity keeps what was typed', async () => {
  await openWalkIn({ capacity: 1 });

  await pressButton('Add and check in');
  expect(await screen.findByText('Capacity full')).toBeTruthy();
  await pressButton('Back to the form');

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Sofia');
});

test('a known email adds nobody and offers the existing attendee', async () => {
  const { server, event } = await openWalkIn();
  await fillField('Email', 'Amara@example.org');

  await pressButton('Add and check in');
  await pressButton('View Amara');

  expect(await screen.findByRole('button', { name: 'Check in' })).toBeTruthy();
  expect(server.listAttendees(event.id)).toHaveLength(1);
});

test('offline, a priced walk-in is saved as unpaid and the pay link is disabled', async () => {
  const { server } = await openWalkIn({ ticketTypes: [buildTicketType({ isPriced: true })] });
  await setOnline(server, false);

  await pressButton('Add and take payment');

  expect(await screen.findByText('Not checked in · unpaid')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Show pay link' })).toBeDisabled();
});
