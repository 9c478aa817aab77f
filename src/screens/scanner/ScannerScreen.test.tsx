import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { buildCheckIn, buildTicketType, getQrPayload } from '../../../test/factories';
import type { FakeStorage } from '../../../test/FakeStorage';
import { fillField, pressButton, renderEvent, setOnline } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server/InMemoryServer';
import { deviceStorage } from '../../db/storage';
import { generatePassCode } from '../../domain/passCodes';
import { usePreferencesStore } from '../../stores/preferences';

const SEARCH_LABEL = 'Name, email, phone or pass code';

async function openScanner({ attendeeFields = {}, eventFields = {}, adapters = {} } = {}) {
  const server = new InMemoryServer();
  const event = server.addEvent(eventFields);
  const attendee = server.addAttendee(event, attendeeFields);
  const device = await renderEvent(server, event, { adapters });
  await pressButton('Scan passes');
  await screen.findByText('Online · synced');
  return { server, event, attendee, device };
}

async function readCode(text: string) {
  await act(async () => fireEvent(screen.getByTestId('qr-camera'), 'codeRead', text));
}

async function findCard(tone: string) {
  return within(await screen.findByTestId(`scan-card-${tone}`));
}

afterEach(() => {
  (deviceStorage as FakeStorage).beforeWrite = () => undefined;
  usePreferencesStore.setState({ isScannerMuted: false });
});

test('a green card shows the name, the ticket type and the note for staff', async () => {
  const { attendee } = await openScanner({ attendeeFields: { staffNote: 'Table 4' } });

  await readCode(getQrPayload(attendee));

  const card = await findCard('accepted');
  ['Amara Okafor', 'General', 'Table 4'].forEach(text =>
    expect(card.getByText(text)).toBeOnTheScreen(),
  );
});

test('an amber card names who admitted the pass', async () => {
  const { attendee } = await openScanner({ attendeeFields: { checkIns: [buildCheckIn()] } });

  await readCode(getQrPayload(attendee));

  expect((await findCard('duplicate')).getByText(/^At .+ by Priya/)).toBeOnTheScreen();
});

test('one code read 20 times gives one record and one sound', async () => {
  const { server, attendee, device } = await openScanner();

  for (let count = 0; count < 20; count += 1) {
    await readCode(getQrPayload(attendee));
  }

  await findCard('accepted');
  expect(server.attendees.get(attendee.id)?.checkIns).toHaveLength(1);
  expect(device.playScanSound).toHaveBeenCalledTimes(1);
});

test('a 4 KB foreign code is refused, is not stored, and does not delay the next pass', async () => {
  const { server, attendee } = await openScanner();
  const foreignText = 'x'.repeat(4096);

  await readCode(foreignText);
  expect((await findCard('rejected')).getByText('Not a Turnout pass')).toBeOnTheScreen();
  await readCode(getQrPayload(attendee));

  await findCard('accepted');
  const storedValues = [...(deviceStorage as FakeStorage).values.values()];
  expect(JSON.stringify([server.requests, storedValues])).not.toContain(foreignText);
});

test('a pass of another event is refused offline', async () => {
  const { server } = await openScanner();
  await setOnline(server, false);

  await readCode(`00000000.${generatePassCode()}`);

  expect((await findCard('rejected')).getByText('Wrong event')).toBeOnTheScreen();
});

test('an unknown code offline is reported with the last sync time', async () => {
  const { server, attendee } = await openScanner();
  await setOnline(server, false);

  await readCode(getQrPayload({ ...attendee, passCode: generatePassCode() }));

  expect((await findCard('rejected')).getByText(/^Last synced: /)).toBeOnTheScreen();
});

test('a scan that cannot be stored is never green', async () => {
  const { server, attendee } = await openScanner();
  await setOnline(server, false);
  const storage = deviceStorage as FakeStorage;
  storage.beforeWrite = () => {
    storage.beforeWrite = () => undefined;
    throw new Error('The disk is full.');
  };

  await readCode(getQrPayload(attendee));

  expect((await findCard('rejected')).getByText('Not checked in')).toBeOnTheScreen();
});

test('Undo lowers the count', async () => {
  const { attendee } = await openScanner();
  await readCode(getQrPayload(attendee));
  await screen.findByText('1 of 1 in');

  await pressButton(/Undo$/);

  expect(await screen.findByText('0 of 1 in')).toBeOnTheScreen();
});

test('the mute switch silences a scan', async () => {
  const { attendee, device } = await openScanner();
  await pressButton('Mute sounds');

  await readCode(getQrPayload(attendee));

  await findCard('accepted');
  expect(device.playScanSound).not.toHaveBeenCalled();
});

test('a pass code typed into the search field checks in on Enter', async () => {
  const { attendee } = await openScanner();
  await pressButton(/Search$/);
  await fillField(SEARCH_LABEL, attendee.passCode);

  fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing', {
    nativeEvent: { text: attendee.passCode },
  });

  expect(await screen.findAllByTestId('scan-card-accepted')).not.toHaveLength(0);
});

test('a virtual ticket is switched to in person and admitted', async () => {
  const ticketTypes = [
    buildTicketType({ name: 'Online', attendanceMode: 'virtual' }),
    buildTicketType(),
  ];
  const { attendee } = await openScanner({ eventFields: { format: 'hybrid', ticketTypes } });
  await readCode(getQrPayload(attendee));

  await pressButton(/Switch to in person/);
  await pressButton(/General/);

  expect((await findCard('accepted')).getByText('General')).toBeOnTheScreen();
});

test('the screen is kept awake only while the scanner is open', async () => {
  const { device } = await openScanner();
  expect(device.setKeepAwake).toHaveBeenLastCalledWith(true);

  await pressButton('Close scanner');

  await waitFor(() => expect(device.setKeepAwake).toHaveBeenLastCalledWith(false));
});
