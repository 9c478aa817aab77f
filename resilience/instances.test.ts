import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { test, type TestContext } from 'node:test';
import { io, type Socket } from 'socket.io-client';
import { ApiClient } from '../benchmarks/harness/ApiClient';
import { Cluster } from '../benchmarks/harness/Cluster';
import { waitUntilSent } from '../benchmarks/harness/sendLog';
import { BENCHMARK_STACK } from '../dev/stack';

const PORTS = [BENCHMARK_STACK.ports.api, BENCHMARK_STACK.ports.api + 100];
const REDIS_PORT = BENCHMARK_STACK.ports.api + 300;
const EVENT_TIMEOUT_MS = 15_000;
const INVITATION_COUNT = 120;

function receiveEvent(socket: Socket, name: string): Promise<Record<string, unknown>> {
  return new Promise((resolve, reject) => {
    socket.once(name, resolve);
    setTimeout(() => reject(new Error(`No ${name} event arrived.`)), EVENT_TIMEOUT_MS).unref();
  });
}

async function testTwoInstances(
  context: TestContext,
  environment: NodeJS.ProcessEnv,
): Promise<void> {
  const cluster = new Cluster(BENCHMARK_STACK, environment);
  context.after(() => cluster.stop());
  await cluster.prepareDatabase();
  const { eventId, ownerToken, passCodes } = await cluster.createDataset({
    attendeeCount: INVITATION_COUNT,
  });
  cluster.startSmtpSink();
  cluster.startWorker();
  cluster.startWorker();
  cluster.startBeat();
  await Promise.all(PORTS.map(port => cluster.startWebServer(port, 1)));

  const path = { eventId };
  const clients = PORTS.map(port => new ApiClient(`http://127.0.0.1:${port}`, ownerToken));
  for (const [index, sender] of clients.entries()) {
    const socket = io(clients[1 - index]!.url, {
      auth: { token: ownerToken, eventId },
      transports: ['websocket'],
    });
    context.after(() => socket.disconnect());
    await receiveEvent(socket, 'connect');

    await context.test(`counts cross from instance ${index + 1} to the other`, async () => {
      const [counts] = await Promise.all([
        receiveEvent(socket, 'counts'),
        sender.checkIn(eventId, passCodes[index]!),
      ]);
      assert.equal(counts.eventId, eventId);
    });

    await context.test(
      `an announcement crosses from instance ${index + 1} to the other`,
      async () => {
        const body = { text: `Lunch is served in room ${index}.` };
        const [announcement] = await Promise.all([
          receiveEvent(socket, 'announcement'),
          sender.call('post', '/events/{eventId}/announcements', { path, body }),
        ]);
        assert.equal(announcement.text, body.text);
      },
    );
  }

  await context.test('two workers share a send, and each attendee is counted once', async () => {
    const [client] = clients as [ApiClient];
    await client.call('post', '/events/{eventId}/messages', {
      path,
      body: {
        channel: 'email',
        template: 'announcement',
        subject: 'Doors',
        body: 'Doors are open.',
      },
    });
    assert.equal(await waitUntilSent(client, eventId), INVITATION_COUNT);
  });
}

test('two instances and two workers on PostgreSQL alone', context =>
  testTwoInstances(context, { REDIS_URL: '' }));

test('two instances and two workers with Redis', async context => {
  const redis = spawn('redis-server', [
    '--bind',
    '127.0.0.1',
    '--port',
    String(REDIS_PORT),
    '--save',
    '',
  ]);
  context.after(() => redis.kill());
  await once(redis.stdout, 'data');
  await testTwoInstances(context, { REDIS_URL: `redis://127.0.0.1:${REDIS_PORT}` });
});
