import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { getQrPayload } from '../../../test/factories';
import { pressButton, renderEvent, setOnline } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server/InMemoryServer';

async function openBadge() {
  const server = new InMemoryServer();
  const event = server.addEvent();
  const attendee = server.addAttendee(event);
  server.addRoute('get', '/events/{eventId}/attendees/{attendeeId}/badge', ({ query }) => ({
    pdfUrl: `https://turnout.example/${query?.size}.pdf`,
    printUrl: `https://turnout.example/${query?.size}`,
    homePrintUrl: 'https://turnout.example/home-print',
  }));
  const device = await renderEvent(server, event);
  await pressButton('Scan passes');
  await screen.findByText('Online · synced');
  await act(async () =>
    fireEvent(screen.getByTestId('qr-camera'), 'codeRead', getQrPayload(attendee)),
  );
  await pressButton('Print badge');
  return { server, device };
}

async function pressWhenEnabled(name: string) {
  await screen.findByRole('button', { name, disabled: false });
  await pressButton(name);
}

test('Print opens the print page of the chosen size', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await openBadge();

  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'A6' })));
  await pressWhenEnabled('Print');

  expect(openUrl).toHaveBeenCalledWith('https://turnout.example/a6');
});

test('the home-print link is shared with the name of the event', async () => {
  const { device } = await openBadge();

  await pressWhenEnabled('Share home-print link');

  expect(device.shareText).toHaveBeenCalledWith(
    'Print your badge for Product Summit: https://turnout.example/home-print',
  );
});

test('offline, it says that printing needs a connection', async () => {
  const { server } = await openBadge();

  await setOnline(server, false);

  expect(await screen.findByText('Printing needs a connection')).toBeOnTheScreen();
});
