import { randomUUID } from 'node:crypto';
import type { Session } from '../src/api/agenda';
import { getIsoTime, HOUR_MS } from './factories';

export function buildSession(fields: Partial<Session> = {}): Session {
  return {
    id: randomUUID(),
    title: 'Opening keynote',
    description: null,
    startsAt: getIsoTime(HOUR_MS),
    endsAt: getIsoTime(2 * HOUR_MS),
    room: null,
    speakerIds: [],
    ...fields,
  };
}
