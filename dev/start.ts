/** Starts every process of the product. With --e2e: a fresh database, the built preview and no Metro. */
import { concurrently } from 'concurrently';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { createServer } from 'node:net';
import {
  buildServerEnvironment,
  DEV_STACK,
  E2E_STACK,
  findServerPython,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  type Stack,
} from './stack';

const isE2e = process.argv.includes('--e2e');

async function requireFreePort(name: string, port: number): Promise<void> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening').catch(() => {
    throw new Error(`Port ${port} (${name}) is in use. Stop that process, or set PORT_OFFSET.`);
  });
  await once(server.close(), 'close');
}

function printAddresses({ ports }: Stack): void {
  console.log(`
  Preview      http://localhost:${ports.preview}
  API          http://localhost:${ports.api}
  Dev inbox    http://localhost:${ports.inbox}

  Test logins  maya@example.org (organizer), priya@example.org (staff), leo@example.org (sponsor rep)
               Press one in the preview's panel, or read its code in the dev inbox.

  Ctrl-C stops everything.
`);
}

async function startStack(stack: Stack): Promise<void> {
  const { ports } = stack;
  const python = findServerPython();
  await Promise.all(Object.entries(ports).map(([name, port]) => requireFreePort(name, port)));

  const server = { cwd: SERVER_DIRECTORY, env: buildServerEnvironment(stack) };
  const preparation = spawnSync(
    python,
    ['manage.py', 'prepare_database', ...(isE2e ? ['--reset'] : [])],
    {
      ...server,
      stdio: 'inherit',
    },
  );
  if (preparation.status !== 0) {
    process.exit(1);
  }

  const celery = `"${python}" -m celery --app config --quiet`;
  // A phone on the LAN must reach the API.
  const apiHost = isE2e ? '127.0.0.1' : '0.0.0.0';
  const commands = [
    {
      name: 'api',
      command: `"${python}" -m uvicorn config.asgi:application --host ${apiHost} --port ${ports.api} --reload --timeout-graceful-shutdown 1 --log-level warning`,
      ...server,
    },
    {
      name: 'worker',
      command: `${celery} worker --pool threads --concurrency 3`,
      ...server,
    },
    { name: 'beat', command: `${celery} beat`, ...server },
    {
      name: 'inbox',
      command: `maildev --ip 127.0.0.1 --web-ip 127.0.0.1 --smtp ${ports.smtp} --web ${ports.inbox} --silent`,
    },
    {
      name: 'preview',
      command: `vite ${isE2e ? 'preview' : 'dev'} --config dev/vite.config.mts --port ${ports.preview} --strictPort --logLevel warn`,
      env: { PORT_OFFSET: String(stack.portOffset) },
    },
    ...(isE2e ? [] : [{ name: 'metro', command: 'react-native start --no-interactive' }]),
  ];

  // `vite preview` refuses to start without this directory, which the tests fill.
  mkdirSync(`${ROOT_DIRECTORY}/dist/preview`, { recursive: true });
  printAddresses(stack);
  const { result } = concurrently(commands, { cwd: ROOT_DIRECTORY, killOthersOn: ['failure'] });
  // Each process has already printed its own failure.
  await result.catch(() => process.exit(1));
}

startStack(isE2e ? E2E_STACK : DEV_STACK).catch(error => {
  console.error(error.message);
  process.exit(1);
});
