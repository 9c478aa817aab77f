import { randomUUID } from 'node:crypto';
import { fetchApi } from '../../dev/fetchApi';
import { E2E_STACK } from '../../dev/stack';
import type { HttpMethod, PathWith, RequestOf, ResponseOf } from '../../src/api/routeTypes';
import type { Attendee, Event, Schemas } from '../../src/api/types';

export const API_URL = `http://localhost:${E2E_STACK.ports.api}`;
export const HOUR_MS = 3_600_000;

/** The events of the seed. Tests that change data create their own. */
export const SEED = {
  organizerEmail: 'maya@example.org',
  staffEmail: 'priya@example.org',
  sponsorRepEmail: 'leo@example.org',
  liveEventId: 'a41c9e70-0000-4000-8000-000000000001',
  liveEventName: 'Product Summit',
  virtualEventName: 'Design Systems Clinic',
  draftEventName: 'Spring Gala',
  endedEventName: 'Founders Forum',
};

export function generateEmail(prefix = 'guest'): string {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.org`;
}

export interface SamplePass {
  name: string;
  state: string;
  payload: string;
  portalUrl: string;
}

/** Returns an attendee's QR payload and personal link through the dev-only route. */
export async function getPass(attendee: { id: string }): Promise<SamplePass> {
  const [pass] = await (await fetch(`${API_URL}/dev/passes?attendeeId=${attendee.id}`)).json();
  return pass;
}

/** Returns a few passes of the event in each state: Valid, Checked in, Unpaid and so on. */
export async function listSamplePasses(eventId: string): Promise<SamplePass[]> {
  return (await fetch(`${API_URL}/dev/passes?eventId=${eventId}`)).json();
}

/** A signed-in API client that arranges the data of a test. */
export class Account {
  private constructor(
    readonly email: string,
    readonly displayName: string,
    private readonly token: string,
  ) {}

  static async create(
    displayName = 'Maya Okonkwo',
    email = generateEmail('organizer'),
  ): Promise<Account> {
    const response = await fetch(`${API_URL}/dev/logins`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ email, displayName, deviceId: randomUUID() }),
    });
    return new Account(email, displayName, (await response.json()).token);
  }

  call<Method extends HttpMethod, Path extends PathWith<Method>>(
    method: Method,
    pathTemplate: Path,
    request: RequestOf<Method, Path>,
  ): Promise<ResponseOf<Method, Path>> {
    return fetchApi({ url: API_URL, token: this.token }, method, pathTemplate, request);
  }

  createDraft(fields: Partial<Schemas['EventInputRequest']> = {}): Promise<Event> {
    const body: Schemas['EventInputRequest'] = {
      name: 'Harbour Meetup',
      format: 'in_person',
      startsAt: new Date(Date.now() - HOUR_MS).toISOString(),
      endsAt: new Date(Date.now() + 3 * HOUR_MS).toISOString(),
      timeZone: 'Europe/Lisbon',
      countryCode: 'PT',
      venueName: 'Harbour Hall',
      virtualUrl: 'https://stream.example.org/secret-room',
      ...fields,
    };
    return this.call('post', '/events', { body });
  }

  /** Creates a published event, which is live unless `fields` moves it. */
  async createEvent(fields: Partial<Schemas['EventInputRequest']> = {}): Promise<Event> {
    const { id } = await this.createDraft(fields);
    return this.call('post', '/events/{eventId}/publish', { path: { eventId: id } });
  }

  addAttendee(
    event: Event,
    fields: Partial<Schemas['NewAttendeeRequest']> = {},
  ): Promise<Attendee> {
    const body = { firstName: 'Amara', lastName: 'Okafor', email: generateEmail(), ...fields };
    return this.call('post', '/events/{eventId}/attendees', { path: { eventId: event.id }, body });
  }

  /** Imports Lena Fischer, who is invited and holds no seat. */
  async inviteAttendee(event: Event, { markPaid = false } = {}): Promise<Attendee> {
    const email = generateEmail();
    const csv = `First name,Last name,Email\nLena,Fischer,${email}\n`;
    await this.call('post', '/events/{eventId}/import', {
      path: { eventId: event.id },
      body: { fileName: 'guests.csv', contentBase64: btoa(csv), dryRun: false, markPaid },
    });
    return (await this.listAttendees(event)).find(attendee => attendee.email === email)!;
  }

  async listAttendees(event: Event): Promise<Attendee[]> {
    const path = { eventId: event.id };
    return (await this.call('get', '/events/{eventId}/attendees', { path })).results;
  }
}
