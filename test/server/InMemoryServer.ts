import type { Attendee, Event, Schemas } from '../../src/api/types';
import { buildAttendee, buildEvent, buildTicketType, buildUser } from '../factories';
import { applyOperation } from './operations';
import { HttpError, Router } from './Router';

export const SIGN_IN_CODE = '123456';

/** The account, event, attendee and sync routes in memory. A test adds others with `addRoute`. */
export class InMemoryServer extends Router {
  user = buildUser();
  events: Event[] = [];
  readonly attendees = new Map<string, Attendee>();
  /** The ids of check-ins that the server decided and that a phone may still overwrite. */
  readonly provisionalIds = new Set<string>();
  feedPageSize = 2500;
  clockOffsetMs = 0;
  isSessionExpired = false;

  private revision = 0;

  constructor() {
    super();
    this.addAccountRoutes();
    this.addEventRoutes();
    this.addAttendeeRoutes();
  }

  addEvent(fields: Partial<Event> = {}): Event {
    const event = buildEvent(fields);
    this.events.push(event);
    return event;
  }

  getEvent(eventId: string): Event {
    this.requireSession();
    const event = this.events.find(({ id }) => id === eventId);
    if (!event) {
      throw new HttpError(404, 'event_not_found');
    }
    return event;
  }

  addAttendee(event: Event, fields: Partial<Attendee> = {}): Attendee {
    return this.saveAttendee(buildAttendee(event, fields));
  }

  /** Stores the attendee under the next revision, so that the feed delivers it. */
  saveAttendee(attendee: Attendee): Attendee {
    this.revision += 1;
    const stampedAttendee = { ...attendee, revision: this.revision };
    this.attendees.set(attendee.id, stampedAttendee);
    return stampedAttendee;
  }

  listAttendees(eventId: string): Attendee[] {
    return [...this.attendees.values()].filter(attendee => attendee.eventId === eventId);
  }

  private requireSession(): void {
    if (this.isSessionExpired) {
      throw new HttpError(401, 'session_expired');
    }
  }

  private addAccountRoutes(): void {
    this.addRoute('post', '/auth/request', () => undefined);
    this.addRoute('post', '/auth/sign-out', () => undefined);
    this.addRoute('post', '/auth/verify', ({ body }) => {
      if (body.code !== SIGN_IN_CODE) {
        throw new HttpError(400, 'code_invalid');
      }
      if (body.email !== this.user.email) {
        this.user = buildUser({ email: body.email, displayName: '' });
      }
      this.isSessionExpired = false;
      return { token: `token-${this.requests.length}`, user: this.user };
    });
    this.addRoute('put', '/me', ({ body }) => (this.user = { ...this.user, ...body }));
  }

  private addEventRoutes(): void {
    this.addRoute('get', '/events', () => {
      this.requireSession();
      return this.events;
    });
    this.addRoute('get', '/events/{eventId}', ({ path }) => this.getEvent(path.eventId));
    this.addRoute('post', '/events', ({ body: { ticketTypes, ...fields } }) =>
      this.addEvent({
        ...fields,
        status: 'draft',
        ticketTypes: (ticketTypes ?? [{}]).map(buildTicketType),
      }),
    );
    this.addRoute('post', '/events/{eventId}/publish', ({ path }) =>
      Object.assign(this.getEvent(path.eventId), { status: 'published' as const }),
    );
  }

  private addAttendeeRoutes(): void {
    this.addRoute('get', '/events/{eventId}/attendees', ({ path, query }) =>
      this.readFeedPage(this.getEvent(path.eventId), Number(query?.cursor ?? 0)),
    );
    this.addRoute('post', '/events/{eventId}/attendees', ({ path, body }) =>
      this.addAttendee(this.getEvent(path.eventId), body),
    );
    this.addRoute('patch', '/events/{eventId}/attendees/{attendeeId}', ({ path, body }) =>
      this.saveAttendee({ ...this.attendees.get(path.attendeeId)!, ...body }),
    );
    this.addRoute('post', '/sync', ({ body }) => {
      this.requireSession();
      return {
        results: body.operations.map(operation => applyOperation(this, operation, body.deviceId)),
        serverTime: new Date(Date.now() + this.clockOffsetMs).toISOString(),
      };
    });
  }

  private readFeedPage(event: Event, afterRevision: number): Schemas['FeedPage'] {
    const results = this.listAttendees(event.id)
      .filter(({ revision }) => revision > afterRevision)
      .sort((a, b) => a.revision - b.revision)
      .slice(0, this.feedPageSize);
    const cursor = String(results.at(-1)?.revision ?? afterRevision);
    return { results, cursor, hasMore: results.length === this.feedPageSize };
  }
}
