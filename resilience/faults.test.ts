import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { ApiClient } from '../benchmarks/harness/ApiClient';
import { Cluster } from '../benchmarks/harness/Cluster';
import { createEngine } from '../benchmarks/harness/createEngine';
import { waitUntil } from '../benchmarks/harness/timing';
import { BENCHMARK_STACK } from '../dev/stack';
import type { Event } from '../src/api/types';
import { checkInPass, type ScanDecision } from '../src/sync/door';
import type { SyncEngine } from '../src/sync/SyncEngine';
import { createBalancedTransport } from './createBalancedTransport';
import { TemporaryPostgres } from './TemporaryPostgres';

const PHONE_COUNT = 50;
const ATTENDEE_COUNT = 2_000;
const SCAN_INTERVAL_MS = 2_000;
const PHASE_MS = 6_000;
const PORTS = [BENCHMARK_STACK.ports.api, BENCHMARK_STACK.ports.api + 100] as const;

/** Scans random passes, so that some are scanned at several doors, until `signal` aborts. */
async function scanUntilAborted(
  engine: SyncEngine,
  event: Event,
  passCodes: string[],
  signal: AbortSignal,
) {
  const decisions: ScanDecision[] = [];
  await sleep(Math.random() * SCAN_INTERVAL_MS);
  while (!signal.aborted) {
    const passCode = passCodes[Math.floor(Math.random() * passCodes.length)]!;
    decisions.push(await checkInPass(engine, event, passCode));
    await sleep(SCAN_INTERVAL_MS);
  }
  return decisions;
}

test('every green scan reaches the server once, through crashes of each process', async context => {
  const postgres = new TemporaryPostgres(BENCHMARK_STACK.ports.api + 200);
  const cluster = new Cluster({ ...BENCHMARK_STACK, databaseUrl: postgres.databaseUrl });
  const engines: SyncEngine[] = [];
  context.after(async () => {
    engines.forEach(engine => engine.stop());
    await cluster.stop();
    await postgres.destroy();
  });
  await postgres.create();
  await cluster.prepareDatabase();
  const dataset = await cluster.createDataset({
    attendeeCount: ATTENDEE_COUNT,
    staffCount: PHONE_COUNT,
  });
  const { eventId, passCodes } = dataset;
  const [webServer] = await Promise.all(PORTS.map(port => cluster.startWebServer(port, 1)));
  const worker = cluster.startWorker();
  cluster.startBeat();

  const owner = new ApiClient(cluster.url, dataset.ownerToken);
  const event = await owner.call('get', '/events/{eventId}', { path: { eventId } });
  const urls = PORTS.map(port => `http://127.0.0.1:${port}`);
  for (const [index, token] of dataset.staffTokens.entries()) {
    const engine = await createEngine(createBalancedTransport(urls, token, `door-${index}`));
    engines.push(engine);
    await engine.openEvent(eventId);
    await engine.start();
  }

  const scanning = new AbortController();
  const phones = engines.map(engine => scanUntilAborted(engine, event, passCodes, scanning.signal));
  try {
    for (const injectFault of [
      () => cluster.killProcess(webServer!),
      () => cluster.startWebServer(PORTS[0], 1),
      () => cluster.killProcess(worker),
      () => postgres.crash(),
      () => postgres.start(),
      () => cluster.startWorker(),
    ]) {
      await sleep(PHASE_MS);
      await injectFault();
    }
    await sleep(PHASE_MS);
  } finally {
    scanning.abort();
  }
  const decisions = (await Promise.all(phones)).flat();
  // Nothing resets the backoff: the phones recover by themselves.
  await waitUntil(
    () => engines.every(({ state }) => state.store.getState().operations.length === 0),
    300_000,
  );

  const attendees = await owner.listAttendees(eventId);
  const greenIds = decisions.filter(({ reason }) => reason === null).map(({ id }) => id);
  const admittedIds = attendees.flatMap(({ checkIns }) =>
    checkIns.filter(item => item.admitted).map(({ id }) => id),
  );
  const localCount = decisions.filter(({ isDecidedByServer }) => !isDecidedByServer).length;
  context.diagnostic(
    `${decisions.length} scans, ${greenIds.length} green, ${localCount} decided on the phone`,
  );
  assert.ok(localCount > 0 && localCount < decisions.length, 'Both decision paths must have run.');
  assert.deepEqual(admittedIds.sort(), greenIds.sort());
  for (const { checkIns } of attendees.filter(item =>
    item.checkIns.some(({ admitted }) => admitted),
  )) {
    assert.equal(checkIns.filter(({ result }) => result === 'accepted').length, 1);
  }
});
