import { act, fireEvent, screen } from '@testing-library/react-native';
import { getIsoTime, HOUR_MS } from '../../../test/factories';
import { pressButton, renderEvent, setOnline } from '../../../test/renderApp';
import { buildCounts, buildReport } from '../../../test/reportFactories';
import { InMemoryServer } from '../../../test/server/InMemoryServer';
import type { DeviceAdapters } from '../../adapters/types';
import type { Report } from '../../api/reports';
import type { Event } from '../../api/types';

const attendance = { total: buildCounts(30, 40), byMode: [], byTicketType: [] };
const registrations = {
  bucketMinutes: 1440,
  busiestDay: null,
  buckets: [
    { startsAt: '2027-01-04T00:00:00Z', count: 0, cumulativeCount: 0 },
    { startsAt: '2027-01-05T00:00:00Z', count: 25, cumulativeCount: 25 },
    { startsAt: '2027-01-06T00:00:00Z', count: 15, cumulativeCount: 40 },
  ],
};

let server: InMemoryServer;

async function openReports(
  report: Partial<Report>,
  event?: Partial<Event>,
): Promise<DeviceAdapters> {
  server = new InMemoryServer();
  server.addRoute('get', '/events/{eventId}/reports', () => buildReport(report));
  const adapters = await renderEvent(server, server.addEvent(event));
  await pressButton(/^Reports/);
  await screen.findByText(/^Updated/);
  return adapters;
}

test('a virtual event shows its join rate', async () => {
  await openReports({ attendance }, { format: 'virtual' });

  expect(screen.getByText('Join rate')).toBeOnTheScreen();
  expect(screen.getByText('75%')).toBeOnTheScreen();
});

test('nobody is a no-show while the event runs', async () => {
  await openReports({ attendance });

  expect(screen.queryByText('No-shows')).toBeNull();
});

test('absent attendees are no-shows once the event has ended', async () => {
  await openReports({ attendance }, { endsAt: getIsoTime(-HOUR_MS / 2) });

  expect(screen.getAllByText('No-shows')).not.toHaveLength(0);
});

test('a withheld score says how many responses are missing', async () => {
  await openReports({
    nps: { responseCount: 4, minResponseCount: 5, score: null, distribution: null },
  });

  expect(screen.getByText(/1 more to go/)).toBeOnTheScreen();
});

test('a score of zero is shown', async () => {
  const scoreCounts = [0, 0, 0, 0, 0, 0, 0, 5, 0, 0, 0];
  const distribution = { scoreCounts, detractorCount: 0, passiveCount: 5, promoterCount: 0 };
  await openReports({ nps: { responseCount: 5, minResponseCount: 5, score: 0, distribution } });

  expect(screen.getByText('100% passives')).toBeOnTheScreen();
});

test('touching a chart shows the value of the nearest point', async () => {
  await openReports({ attendance, registrations });
  const chart = screen.getByRole('slider', { name: 'Registrations' });
  await act(async () => fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } }));

  await act(async () => fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 150 } }));

  expect(screen.getByText(/25 new, 25 in all/)).toBeOnTheScreen();
});

test('a screen reader steps through the points of a chart', async () => {
  await openReports({ attendance, registrations });
  const chart = screen.getByRole('slider', { name: 'Registrations' });

  for (const actionName of ['increment', 'increment']) {
    await act(async () => fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } }));
  }

  expect(chart).toHaveAccessibilityValue({ text: /25 new, 25 in all/ });
});

test('an export goes to the share sheet', async () => {
  const adapters = await openReports({ attendance });
  server.addRoute('get', '/events/{eventId}/reports/export', ({ query }) => ({
    fileName: `${query.part}.csv`,
    mimeType: 'text/csv',
    contentBase64: '',
  }));

  await pressButton('Export as CSV');
  await pressButton(/List of no-shows/);

  expect(adapters.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'no_shows.csv' }),
  );
});

test('offline, exports are disabled and say why', async () => {
  await openReports({ attendance });
  await setOnline(server, false);

  await pressButton('Export as CSV');

  const action = screen.getByRole('button', { name: 'Summary' });
  expect(action).toBeDisabled();
  expect(action).toHaveTextContent(/Needs a connection/);
});
