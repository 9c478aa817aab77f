import { buildEvent, getIsoTime, HOUR_MS } from '../../test/factories';
import { buildRestoredState, storeOpenScanner } from './scannerRestoration';

const event = buildEvent();

function buildState(...screenNames: string[]) {
  const state = { routes: screenNames.map(name => ({ name })) };
  return { routes: [{ name: 'Events' }, { name: 'Event', params: { eventId: event.id }, state }] };
}

test('the scanner is restored without the screens above it', () => {
  storeOpenScanner(buildState('EventHub', 'Scanner', 'WalkIn'));

  expect(buildRestoredState([event])).toEqual(buildState('EventHub', 'Scanner'));
});

test('a closed scanner is not restored', () => {
  storeOpenScanner(buildState('EventHub', 'Scanner'));
  storeOpenScanner(buildState('EventHub'));

  expect(buildRestoredState([event])).toBeUndefined();
});

test('the scanner of a closed event is not restored', () => {
  storeOpenScanner(buildState('EventHub', 'Scanner'));
  const times = { startsAt: getIsoTime(-48 * HOUR_MS), endsAt: getIsoTime(-40 * HOUR_MS) };

  expect(buildRestoredState([{ ...event, ...times }])).toBeUndefined();
});

test("the scanner of another user's event is not restored", () => {
  storeOpenScanner(buildState('EventHub', 'Scanner'));

  expect(buildRestoredState([buildEvent()])).toBeUndefined();
});
