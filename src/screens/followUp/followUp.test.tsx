import { screen } from '@testing-library/react-native';
import { getIsoTime, HOUR_MS } from '../../../test/factories';
import { fillField, pressButton, renderEvent } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server/InMemoryServer';
import { HttpError } from '../../../test/server/Router';
import type { DeviceAdapters } from '../../adapters/types';
import type { EventContent } from '../../api/content';
import type { Message } from '../../api/messages';
import type { Survey, SurveyQuestion } from '../../api/survey';

const choiceQuestion: SurveyQuestion = {
  id: 'choice',
  kind: 'choice',
  text: 'What was best?',
  options: ['Talks', 'Food'],
  chosenOptions: ['Talks'],
  answerCount: 3,
};
const survey: Survey = {
  responseCount: 3,
  maxQuestionCount: 10,
  questions: [{ ...choiceQuestion, id: 'first', text: 'Where from?' }, choiceQuestion],
};
const content: EventContent = {
  items: [],
  certificate: {
    id: 'certificate',
    eventId: 'event',
    kind: 'certificate',
    fileUrl: null,
    isEnabled: true,
    title: 'Certificate',
    signerName: '',
    signerRole: '',
  },
  maxFileByteCount: 1000,
  fileSuffixes: ['.pdf'],
};

let server: InMemoryServer;

beforeEach(() => {
  server = new InMemoryServer();
  server.addRoute('get', '/events/{eventId}/messages', () => []);
  server.addRoute('get', '/events/{eventId}/survey', () => survey);
  server.addRoute('get', '/events/{eventId}/content', () => content);
});

async function openHub(adapters?: Partial<DeviceAdapters>): Promise<void> {
  const event = server.addEvent({ endsAt: getIsoTime(-HOUR_MS / 2) });
  await renderEvent(server, event, { adapters });
}

function buildMessage(fields: Partial<Message>): Message {
  return {
    id: 'message',
    eventId: 'event',
    kind: 'composed',
    channel: 'email',
    template: 'thank_you',
    subject: 'Thank you',
    body: 'Thank you',
    audienceFilter: {},
    scheduledAt: getIsoTime(),
    startedAt: getIsoTime(),
    status: 'sent',
    sentCount: 0,
    failedCount: 0,
    skippedCount: 0,
    pendingCount: 0,
    retryableCount: 0,
    delayReason: null,
    ...fields,
  };
}

describe('steps', () => {
  test('a sent message completes its step', async () => {
    server.addRoute('get', '/events/{eventId}/messages', () => [buildMessage({ sentCount: 12 })]);
    await openHub();

    expect(await screen.findByText('1 of 4 done')).toBeOnTheScreen();
    expect(screen.getByText('Done · 12 messages sent')).toBeOnTheScreen();
  });

  test('a failed message leaves its step open', async () => {
    server.addRoute('get', '/events/{eventId}/messages', () => [
      buildMessage({ status: 'failed' }),
    ]);
    await openHub();

    expect(await screen.findByText(/Sending failed/)).toBeOnTheScreen();
    expect(screen.getByText('0 of 4 done')).toBeOnTheScreen();
  });
});

describe('survey', () => {
  beforeEach(async () => {
    await openHub();
    await pressButton(/Ask for feedback/);
    await pressButton(/What was best/);
  });

  test('an option that someone chose cannot be edited', async () => {
    await pressButton(/Edit/);

    expect(screen.getByLabelText('Option 1')).toHaveProp('readOnly', true);
    expect(screen.getByLabelText('Option 2')).toHaveProp('readOnly', false);
  });

  test('equal options are refused in the form', async () => {
    await pressButton(/Edit/);
    await fillField('Option 2', 'Talks');

    await pressButton('Save');

    expect(await screen.findByText('Each option needs to be different.')).toBeOnTheScreen();
  });

  test('a refused edit keeps the input', async () => {
    server.addRoute('put', '/events/{eventId}/survey/questions/{questionId}', () => {
      throw new HttpError(409, 'question_answered');
    });
    await pressButton(/Edit/);
    await fillField('Option 2', 'Music');

    await pressButton('Save');

    expect(await screen.findAllByText(/Someone has just answered/)).not.toHaveLength(0);
    expect(screen.getByLabelText('Option 2')).toHaveDisplayValue('Music');
  });

  test('moving a question up sends the new order', async () => {
    server.addRoute('put', '/events/{eventId}/survey/order', () => survey);

    await pressButton(/Move up/);

    expect(server.listBodies('put /events/{eventId}/survey/order')).toEqual([
      { questionIds: ['choice', 'first'] },
    ]);
  });
});

describe('upload', () => {
  test.each([
    ['slides.pdf', 1001, /That file is over/],
    ['slides.exe', 10, /Choose a PDF/],
  ])('%s of %d bytes is refused before it is read', async (name, byteCount, expected) => {
    const readBase64 = jest.fn();
    await openHub({ pickFile: async () => ({ name, byteCount, readBase64 }) });
    await pressButton(/Share slides and links/);

    await pressButton('Upload a file');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(readBase64).not.toHaveBeenCalled();
  });
});
