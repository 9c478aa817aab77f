import { screen } from '@testing-library/react-native';
import { getIsoTime } from '../../../test/factories';
import { pressButton, renderEvent } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server/InMemoryServer';
import type { CrmStatus } from '../../api/crm';

const IDLE_STATUS: CrmStatus = {
  isConfigured: true,
  hasUnqueuedChanges: false,
  deliveredCount: 0,
  pendingCount: 0,
  failedCount: 0,
  lastDeliveredAt: null,
  deliveries: [],
};

async function openCrm(fields: Partial<CrmStatus>): Promise<void> {
  const server = new InMemoryServer();
  let status = { ...IDLE_STATUS, ...fields };
  server.addRoute('get', '/events/{eventId}/crm', () => status);
  server.addRoute(
    'post',
    '/events/{eventId}/crm/retry',
    () => (status = { ...IDLE_STATUS, pendingCount: 1 }),
  );
  await renderEvent(server, server.addEvent({ crmSyncEnabled: true }));
  await pressButton('Event settings');
  await pressButton(/CRM/);
}

test('without a configured CRM the screen says so and has no switch', async () => {
  await openCrm({ isConfigured: false });

  expect(await screen.findByText('No CRM is connected')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('a failed delivery shows its cause and can be retried', async () => {
  await openCrm({
    failedCount: 1,
    deliveries: [
      {
        id: 'delivery',
        type: 'leads.updated',
        recordCount: 3,
        status: 'failed',
        failureReason: 'unreachable',
        createdAt: getIsoTime(),
        deliveredAt: null,
      },
    ],
  });
  expect(await screen.findByText(/Couldn’t reach the CRM/)).toBeOnTheScreen();

  await pressButton('Retry now');

  expect(await screen.findByText('Sending changes')).toBeOnTheScreen();
});
