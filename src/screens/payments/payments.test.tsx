import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildTicketType, getIsoTime, getQrPayload } from '../../../test/factories';
import { pressButton, renderEvent, setOnline } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server/InMemoryServer';
import type { Payment, PaymentStatement } from '../../api/payments';
import type { Role } from '../../api/types';

const STATEMENT_PATH = '/events/{eventId}/attendees/{attendeeId}/payments';

async function openPayLink({ role = 'owner' as Role, isProviderConfigured = true } = {}) {
  const server = new InMemoryServer();
  const event = server.addEvent({ role, ticketTypes: [buildTicketType({ isPriced: true })] });
  const attendee = server.addAttendee(event, { paymentStatus: 'pending' });
  server.addRoute('get', '/payments/settings', () => ({ isProviderConfigured }));
  server.addRoute('get', STATEMENT_PATH, () => buildStatement());
  server.addRoute('get', '/events/{eventId}/attendees/{attendeeId}/payment-link', () => ({
    url: 'https://turnout.example/pay/token',
  }));
  await renderEvent(server, event);
  await pressButton('Scan passes');
  await screen.findByText('Online · synced');
  await act(async () =>
    fireEvent(screen.getByTestId('qr-camera'), 'codeRead', getQrPayload(attendee)),
  );
  await pressButton('Show pay link');
  return { server, attendee };
}

function buildStatement(fields: Partial<PaymentStatement> = {}): PaymentStatement {
  return {
    attendeeName: 'Amara Okafor',
    ticketTypeName: 'General',
    currency: 'JPY',
    isCancelled: false,
    amountDueCents: 4500,
    amountOwedCents: 4500,
    payments: [],
    ...fields,
  };
}

function buildPayment(fields: Partial<Payment>): Payment {
  return {
    id: 'payment',
    attendeeId: 'attendee',
    attendeeName: 'Amara Okafor',
    amountCents: 4500,
    currency: 'JPY',
    status: 'succeeded',
    method: 'online',
    providerRef: 'pay_1',
    recordedByName: null,
    isExpired: false,
    isRefundable: true,
    refundCancelsPass: true,
    refundStatus: null,
    reviewReason: null,
    createdAt: getIsoTime(),
    refundedAt: null,
    ...fields,
  };
}

test('staff see the QR code of the payment page and cannot record a payment', async () => {
  await openPayLink({ role: 'staff' });

  expect(await screen.findByLabelText('QR code of the payment page')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Record a payment' })).toBeNull();
});

test('without a provider, staff are told to send the guest to the organizer', async () => {
  await openPayLink({ role: 'staff', isProviderConfigured: false });

  expect(await screen.findByText(/Send them to the organizer/)).toBeOnTheScreen();
});

test('offline, the pay link says that it needs a connection', async () => {
  const { server } = await openPayLink();

  await setOnline(server, false);

  expect(await screen.findByText('Paying needs a connection')).toBeOnTheScreen();
});

test('the owner records a cash payment after confirming the amount', async () => {
  const { server } = await openPayLink();
  server.addRoute('post', STATEMENT_PATH, () => buildStatement({ amountOwedCents: 0 }));

  await pressButton('Record a payment');
  await pressButton(/Cash/);
  await screen.findByText('Record ¥4,500 as paid?');
  await pressButton('Activate the pass');

  expect(server.listBodies(`post ${STATEMENT_PATH}`)).toEqual([{ method: 'cash' }]);
});

test('a refund warns that it cancels the pass', async () => {
  const server = new InMemoryServer();
  const event = server.addEvent();
  server.addAttendee(event, { status: 'paid', paymentStatus: 'paid' });
  server.addRoute('get', STATEMENT_PATH, () => buildStatement({ payments: [buildPayment({})] }));
  await renderEvent(server, event);
  await pressButton(/^Attendees/);
  await pressButton(/Amara Okafor/);
  await pressButton(/^Payments/);

  await pressButton('Refund');

  expect(await screen.findByText(/The pass of Amara Okafor will be cancelled/)).toBeOnTheScreen();
});
