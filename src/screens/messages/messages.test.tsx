import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildEvent, getIsoTime, HOUR_MS } from '../../../test/factories';
import { fillField, pressButton, renderEvent, setOnline } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server/InMemoryServer';
import { HttpError } from '../../../test/server/Router';
import type { Message, MessagingSettings } from '../../api/messages';
import { convertToInstant, convertToWallTime } from '../../domain/wallTime';

const CREATE_ROUTE = 'post /events/{eventId}/messages';
const event = buildEvent({ timeZone: 'Asia/Tokyo' });

const SETTINGS: MessagingSettings = {
  isSmsAvailable: true,
  dailyUsage: { sendCount: 0, limit: 100, bulkLimit: 90, resetsAt: getIsoTime(HOUR_MS) },
  automations: [{ automation: 'invitation', isEnabled: true, dueAt: null }],
  templates: (['announcement', 'survey'] as const).map(template => ({
    template,
    subject: `Subject of ${template}`,
    emailBody: `Email of ${template} `,
    smsBody: `SMS of ${template}`,
    audienceFilter: {},
  })),
  mergeFields: ['first_name'],
};

function buildMessage(fields: Partial<Message> = {}): Message {
  return {
    id: 'message-1',
    eventId: event.id,
    kind: 'composed',
    channel: 'email',
    template: 'announcement',
    subject: 'News',
    body: 'Hello',
    audienceFilter: {},
    scheduledAt: getIsoTime(),
    startedAt: getIsoTime(),
    status: 'sent',
    sentCount: 2,
    failedCount: 0,
    skippedCount: 0,
    pendingCount: 0,
    retryableCount: 0,
    delayReason: null,
    ...fields,
  };
}

async function openMessages({ log = [] as Message[], recipientCount = 2 } = {}) {
  const server = new InMemoryServer();
  server.events = [event];
  server.addRoute('get', '/events/{eventId}/messaging', () => SETTINGS);
  server.addRoute('get', '/events/{eventId}/messages', () => log);
  server.addRoute('post', '/events/{eventId}/messages', () => buildMessage());
  server.addRoute('post', '/events/{eventId}/messages/preview', ({ body }) => ({
    recipientCount,
    skipped: [{ reason: 'no_email', count: 1 }],
    recipientName: 'Amara Okafor',
    ticketName: 'General',
    subject: body.subject ?? '',
    body: body.body,
    actionLabel: 'Open your event page',
    actionHint: '',
    hasQrCode: false,
    segmentCount: 3,
    isUnicode: false,
    unknownFields: [],
  }));
  await renderEvent(server, event);
  await pressButton(/Messages/);
  return server;
}

async function openComposer(options?: Parameters<typeof openMessages>[0]) {
  const server = await openMessages(options);
  await pressButton('New message');
  return server;
}

/** Does not await the press handler, which may be waiting for a dialog. */
async function pressControl(role: 'button' | 'radio' | 'switch' | 'tab', name: string) {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

test('shows who gets the message and who is skipped', async () => {
  await openComposer();

  expect(await screen.findByText('2 people get it')).toBeOnTheScreen();
  expect(screen.getByText('1 skipped · No email address')).toBeOnTheScreen();
});

test('shows the segment count of an SMS', async () => {
  await openComposer();

  await pressControl('radio', 'SMS');

  expect(await screen.findByText('3 SMS segments each')).toBeOnTheScreen();
});

test('inserts a merge field at the cursor', async () => {
  await openComposer();
  await fillField('Subject', 'Hi !');
  fireEvent(screen.getByLabelText('Subject'), 'selectionChange', {
    nativeEvent: { selection: { start: 3, end: 3 } },
  });

  await pressButton('Insert First name');

  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Hi {first_name}!');
});

test('asks before a template replaces edited text', async () => {
  await openComposer();
  await fillField('Message', 'My own words');

  await pressButton(/^Template:/);
  await pressButton(/^Survey/);
  await pressButton('Cancel');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('My own words');
});

test('repeats the message id when sending is retried', async () => {
  const server = await openComposer();
  server.addRoute('post', '/events/{eventId}/messages', () => {
    throw new HttpError(503, 'unavailable');
  });

  for (let attempt = 0; attempt < 2; attempt++) {
    await pressControl('button', 'Send now');
    await pressButton('Send');
  }

  const [firstBody, secondBody] = server.listBodies(CREATE_ROUTE);
  expect(firstBody).toMatchObject({ id: expect.any(String) });
  expect(secondBody).toEqual(firstBody);
});

test('does not send to an empty audience', async () => {
  const server = await openComposer({ recipientCount: 0 });

  await pressButton('Send now');

  expect(await screen.findByText(/Nobody can get this message/)).toBeOnTheScreen();
  expect(server.listBodies(CREATE_ROUTE)).toEqual([]);
});

test('warns when the audience exceeds the daily limit', async () => {
  await openComposer({ recipientCount: 91 });

  expect(await screen.findByText(/limit has room for 90 more/)).toBeOnTheScreen();
});

test('disables sending offline', async () => {
  const server = await openComposer();

  await setOnline(server, false);

  expect(screen.getByRole('button', { name: 'Send now' })).toBeDisabled();
});

test('keeps the scheduled instant when a message is edited', async () => {
  const wallTime = convertToWallTime(getIsoTime(30 * HOUR_MS), event.timeZone);
  const scheduledAt = convertToInstant(wallTime, event.timeZone);
  const message = buildMessage({ status: 'scheduled', startedAt: null, scheduledAt });
  const server = await openMessages({ log: [message] });
  server.addRoute('put', '/events/{eventId}/messages/{messageId}', () => message);
  await pressButton(/Announcement/);
  await pressButton('Edit');

  await fillField('Subject', 'Edited');
  await pressButton('Schedule');

  expect(server.listBodies('put /events/{eventId}/messages/{messageId}')).toMatchObject([
    { subject: 'Edited', body: 'Hello', scheduledAt },
  ]);
});

test('explains in the log why a send is paused', async () => {
  const message = buildMessage({ status: 'sending', pendingCount: 3, delayReason: 'daily_limit' });

  await openMessages({ log: [message] });

  expect(await screen.findByText(/reached today’s sending limit/)).toBeOnTheScreen();
});

test('switches an automation off', async () => {
  const server = await openMessages();
  server.addRoute('post', '/events/{eventId}/automations', ({ body }) => ({
    ...SETTINGS,
    automations: [{ ...body, dueAt: null }],
  }));
  await pressControl('tab', 'Automatic');

  await pressControl('switch', 'Invite imported attendees');

  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
});
