import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildCheckIn, buildTicketType } from '../../../test/factories';
import { fillField, pressButton, renderEvent, setOnline } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server/InMemoryServer';
import { HttpError } from '../../../test/server/Router';
import type { DeviceAdapters } from '../../adapters/types';
import type { ImportResult } from '../../api/imports';
import type { Event } from '../../api/types';

const IMPORT_ROUTE = 'post /events/{eventId}/import';

let server: InMemoryServer;
let event: Event;

beforeEach(() => {
  server = new InMemoryServer();
  event = server.addEvent();
});

async function openAttendees(adapters?: Partial<DeviceAdapters>): Promise<DeviceAdapters> {
  const allAdapters = await renderEvent(server, event, { adapters });
  await screen.findByRole('button', { name: 'Sync status: Synced' });
  await pressButton(/^Attendees/);
  return allAdapters;
}

async function pressControl(role: 'radio' | 'tab', name: string): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

describe('list', () => {
  beforeEach(() => {
    server.addAttendee(event, { email: 'amara@example.org', checkIns: [buildCheckIn()] });
    server.addAttendee(event, { firstName: 'José', lastName: 'Núñez', status: 'invited' });
  });

  test('search narrows the list while offline', async () => {
    await openAttendees();
    await setOnline(server, false);

    await fillField('Name, email, phone or company', 'nunez');

    expect(screen.getByText('José Núñez')).toBeOnTheScreen();
    expect(screen.queryByText('Amara Okafor')).toBeNull();
  });

  test('a quick filter shows the people it counts', async () => {
    await openAttendees();

    await pressControl('radio', 'In 1');

    expect(screen.getByText('Amara Okafor')).toBeOnTheScreen();
    expect(screen.queryByText('José Núñez')).toBeNull();
  });

  test('the filter sheet combines its criteria', async () => {
    await openAttendees();
    await pressButton('Filters');

    await pressControl('radio', 'Invited');
    await pressControl('radio', 'Checked in');
    await pressButton('Show 0 people');

    expect(screen.getByText('Nobody matches with these filters on.')).toBeOnTheScreen();
  });

  test('export hands the file to the share sheet', async () => {
    const file = { fileName: 'attendees.csv', mimeType: 'text/csv', contentBase64: 'YQ==' };
    server.addRoute('get', '/events/{eventId}/attendees/export', () => file);
    const { shareFile } = await openAttendees();

    await pressButton('More actions');
    await pressButton(/Export as CSV/);

    expect(shareFile).toHaveBeenCalledWith(file);
  });

  test('a known email offers the existing attendee', async () => {
    await openAttendees();
    await pressButton('Add');

    await fillField('Email', 'Amara@example.org');

    expect(screen.getByRole('button', { name: 'View Amara' })).toBeOnTheScreen();
  });

  test('an edit sends only the changed field', async () => {
    await openAttendees();
    await pressButton(/Amara Okafor/);
    await pressButton(/^Edit/);

    await fillField('Company', ' Orbit ');
    await pressButton('Save changes');

    await screen.findByText('Changes saved');
    const bodies = server.listBodies('patch /events/{eventId}/attendees/{attendeeId}');
    expect(bodies).toEqual([{ company: 'Orbit' }]);
  });
});

describe('adding', () => {
  test('an attendee added offline is listed before the server has them', async () => {
    await openAttendees();
    await setOnline(server, false);

    await pressButton('Add');
    await fillField('First name', 'Ada');
    await pressButton('Add attendee');

    expect(await screen.findByRole('button', { name: 'Ada' })).toHaveTextContent(/Registered/);
    expect(server.listAttendees(event.id)).toEqual([]);
  });

  test('staff see the seats left and no price', async () => {
    event.role = 'staff';
    event.ticketTypes = [buildTicketType({ isPriced: true, priceCents: undefined, quota: 3 })];
    await openAttendees();

    await pressButton('Add');

    expect(screen.getByText('Payment needed · 3 seats left')).toBeOnTheScreen();
  });
});

describe('import', () => {
  function buildResult(fields: Partial<ImportResult> = {}): ImportResult {
    const ticketTypeId = event.ticketTypes[0]!.id;
    const row = { contact: null, ticketTypeId, value: '' };
    return {
      rowCount: 2,
      validCount: 1,
      duplicateCount: 0,
      invalidCount: 1,
      createdCount: 0,
      overCapacityCount: 0,
      pricedCount: 0,
      headerRowNumber: 1,
      columns: [
        { index: 0, header: 'Who', field: 'full_name', samples: ['Ada Lin'] },
        { index: 1, header: 'Mail', field: 'email', samples: ['ada@example.org'] },
      ],
      ticketNames: [],
      defaultTicketTypeId: ticketTypeId,
      rows: [
        { ...row, number: 2, name: 'Ada Lin', outcome: 'valid', reason: null },
        { ...row, number: 3, name: 'Tom', outcome: 'invalid', reason: 'missing_contact' },
      ],
      skippedFile: null,
      ...fields,
    };
  }

  async function chooseFile(byteCount = 60): Promise<void> {
    const file = { name: 'guests.csv', byteCount, readBase64: async () => 'YQ==' };
    await openAttendees({ pickFile: async () => file });
    await pressButton('Import');
    await pressButton('Choose a file');
  }

  beforeEach(() => {
    server.addRoute('post', '/events/{eventId}/import', ({ body }) =>
      buildResult({ createdCount: body.dryRun ? 0 : 1 }),
    );
  });

  test('a skipped row shows its number and reason', async () => {
    await chooseFile();
    await pressButton('Preview 2 rows');

    await pressControl('tab', '1 Invalid');

    expect(screen.getByText('Row 3')).toBeOnTheScreen();
    expect(screen.getByText('Needs an email or a phone number')).toBeOnTheScreen();
  });

  test('confirming sends the edited mapping, with invitations on', async () => {
    await chooseFile();
    await pressButton('Who: Full name');
    await pressButton('First name');
    await screen.findByRole('button', { name: 'Preview 2 rows', disabled: false });
    await pressButton('Preview 2 rows');
    await pressButton('Import 1 attendee');

    await pressButton('Confirm import');

    await screen.findByText('1 attendee imported');
    expect(server.listBodies(IMPORT_ROUTE).at(-1)).toMatchObject({
      dryRun: false,
      status: 'invited',
      sendInvitations: true,
      columnMapping: [
        { columnIndex: 0, field: 'first_name' },
        { columnIndex: 1, field: 'email' },
      ],
    });
  });

  test('the preview waits for a contact column', async () => {
    await chooseFile();

    await pressButton('Mail: Email');
    await pressButton('Not used');

    expect(screen.getByText('Choose the column with emails or phone numbers.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Preview 2 rows' })).toBeDisabled();
  });

  test('an oversized file is refused before it is uploaded', async () => {
    await chooseFile(11 * 1024 * 1024);

    expect(screen.getByText(/larger than 10 MB/)).toBeOnTheScreen();
    expect(server.listBodies(IMPORT_ROUTE)).toEqual([]);
  });

  test('an unclosed quote is reported with its row', async () => {
    server.addRoute('post', '/events/{eventId}/import', () => {
      throw new HttpError(400, 'import_unclosed_quote', { rowNumber: 7 });
    });

    await chooseFile();

    expect(await screen.findByText(/^Row 7 has a quotation mark/)).toBeOnTheScreen();
  });
});
