import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test, type TestContext } from 'node:test';
import { Cluster } from '../benchmarks/harness/Cluster';
import { BENCHMARK_STACK, buildServerEnvironment } from '../dev/stack';

interface SampleRecords {
  /** The id of a stored record for each path parameter. */
  ids: Record<string, string>;
  repToken: string;
}

const OPTIONS = [
  '--checks=not_a_server_error,status_code_conformance,content_type_conformance,response_schema_conformance',
  '--phases=coverage,fuzzing',
  '--max-examples=30',
  '--seed=1',
  '--generation-database=none',
  '--suppress-health-check=all',
  '--workers=2',
];
const REP_OPERATIONS = 'eventsLeads.+';
const DELETIONS = 'events(?!AttendeesDestroy).+Destroy';
/** Each ends a session, an event or an attendee on which other requests depend. */
const TERMINAL_OPERATIONS = [
  'authSignOutCreate',
  'meDestroy',
  'eventsDestroy',
  'eventsAttendeesDestroy',
  'eventsArchiveCreate|eventsEraseCreate',
];

const cluster = new Cluster(BENCHMARK_STACK);
const directory = mkdtempSync(path.join(tmpdir(), 'turnout-schemathesis-'));

before(async () => {
  await cluster.prepareDatabase();
  cluster.startSmtpSink();
  await cluster.startWebServer(BENCHMARK_STACK.ports.api, 2);
});

after(async () => {
  await cluster.stop();
  rmSync(directory, { recursive: true });
});

/** Runs on a new event, and rejects on a server error or a response outside the schema. */
async function runSchemathesis(context: TestContext, role: 'owner' | 'rep', filter: string) {
  const { eventId, ownerToken, passCodes } = await cluster.createDataset({
    attendeeCount: 20,
    checkInCount: 10,
  });
  const { ids, repToken }: SampleRecords = JSON.parse(
    await cluster.runPython(
      ['manage.py', 'add_sample_records', eventId],
      buildServerEnvironment(cluster.stack),
    ),
  );
  const configFile = path.join(directory, 'schemathesis.toml');
  const parameters = Object.entries(ids).map(([name, id]) => `"path.${name}" = "${id}"`);
  const leadCapture = [
    '[[operations]]',
    'include-operation-id = "eventsLeadsCreate"',
    `parameters = { "body.passCode" = "${passCodes[0]}" }`,
  ];
  writeFileSync(configFile, ['[parameters]', ...parameters, ...leadCapture].join('\n'));

  const report = await cluster
    .runPython([
      ...['-m', 'schemathesis.cli', '--config-file', configFile, 'run', 'openapi.yaml'],
      `--url=${cluster.url}`,
      `--header=Authorization: Bearer ${role === 'rep' ? repToken : ownerToken}`,
      ...OPTIONS,
      filter,
    ])
    .catch(error => Promise.reject(new Error(error.stdout + error.stderr)));
  context.diagnostic(report.slice(report.search(/WARNINGS|SUMMARY/)).trim());
}

test("an owner's reads and writes conform to the schema", context =>
  runSchemathesis(
    context,
    'owner',
    `--exclude-operation-id-regex=^(${REP_OPERATIONS}|${DELETIONS}|${TERMINAL_OPERATIONS.join('|')})$`,
  ));

test("a sponsor rep's requests conform to the schema", context =>
  runSchemathesis(context, 'rep', `--include-operation-id-regex=^(${REP_OPERATIONS}|syncCreate)$`));

test('deletions conform to the schema', context =>
  runSchemathesis(context, 'owner', `--include-operation-id-regex=^(${DELETIONS})$`));

for (const operation of TERMINAL_OPERATIONS) {
  test(`${operation} conforms to the schema`, context =>
    runSchemathesis(context, 'owner', `--include-operation-id-regex=^(${operation})$`));
}
