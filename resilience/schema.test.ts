import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { Cluster } from '../benchmarks/harness/Cluster';
import { BENCHMARK_STACK } from '../dev/stack';

const CHECKS =
  'not_a_server_error,status_code_conformance,content_type_conformance,response_schema_conformance';
/** These end the session, event or attendee on which the other requests depend. */
const TERMINAL_OPERATIONS =
  'authSignOutCreate|meDestroy|eventsDestroy|eventsAttendeesDestroy|eventsArchiveCreate|eventsEraseCreate';

test('Schemathesis finds no server error and no response outside the schema', async context => {
  const cluster = new Cluster(BENCHMARK_STACK);
  const directory = mkdtempSync(path.join(tmpdir(), 'turnout-schemathesis-'));
  context.after(async () => {
    await cluster.stop();
    rmSync(directory, { recursive: true });
  });
  await cluster.prepareDatabase();
  cluster.startSmtpSink();
  await cluster.startWebServer(BENCHMARK_STACK.ports.api, 2);
  const { eventId, ownerToken, attendeeIds } = await cluster.createDataset({
    attendeeCount: 20,
    checkInCount: 10,
  });
  const configFile = path.join(directory, 'schemathesis.toml');
  writeFileSync(
    configFile,
    `[parameters]\n"path.eventId" = "${eventId}"\n"path.attendeeId" = "${attendeeIds[0]}"\n`,
  );

  for (const filter of ['--exclude-operation-id-regex', '--include-operation-id-regex']) {
    const report = await cluster
      .runPython([
        ...['-m', 'schemathesis.cli', '--config-file', configFile, 'run', 'openapi.yaml'],
        ...['--url', cluster.url, '--header', `Authorization: Bearer ${ownerToken}`],
        ...[
          '--checks',
          CHECKS,
          '--phases',
          'coverage,fuzzing',
          '--max-examples',
          '30',
          '--seed',
          '1',
        ],
        ...['--generation-database', 'none', '--suppress-health-check', 'all', '--workers', '2'],
        ...[filter, `^(${TERMINAL_OPERATIONS})$`],
      ])
      .catch(error => Promise.reject(new Error(error.stdout + error.stderr)));
    context.diagnostic(report.slice(report.indexOf('Test cases:')).trim());
  }
});
