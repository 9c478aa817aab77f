import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

const ENV_FILE = path.join(ROOT_DIRECTORY, '.env');
if (existsSync(ENV_FILE)) {
  process.loadEnvFile(ENV_FILE);
}

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql:///turnout_dev';

export interface Stack {
  portOffset: number;
  ports: Record<'api' | 'preview' | 'smtp' | 'inbox', number>;
  databaseUrl: string;
}

/** Describes a set of processes with its own ports and database, so that several can run at once. */
export function defineStack(extraPortOffset: number, databaseSuffix: string): Stack {
  const portOffset = Number(process.env.PORT_OFFSET ?? 0) + extraPortOffset;
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname += databaseSuffix;
  return {
    portOffset,
    ports: {
      api: 8000 + portOffset,
      preview: 5173 + portOffset,
      smtp: 1025 + portOffset,
      inbox: 1080 + portOffset,
    },
    databaseUrl: databaseUrl.href,
  };
}

export const DEV_STACK = defineStack(0, '');
export const E2E_STACK = defineStack(1, '_e2e');
export const BENCHMARK_STACK = defineStack(2, '_benchmark');

export function buildServerEnvironment(stack: Stack): NodeJS.ProcessEnv {
  return {
    ...process.env,
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    DATABASE_URL: stack.databaseUrl,
    PORT_OFFSET: String(stack.portOffset),
    PYTHONUNBUFFERED: '1',
  };
}

/** Returns the Python of the server's virtualenv, or throws an error that says what to install. */
export function findServerPython(): string {
  let python: string;
  try {
    python = execFileSync('poetry', ['-C', SERVER_DIRECTORY, 'env', 'info', '--executable'], {
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'ignore'],
    }).trim();
    execFileSync(python, ['-c', 'import django'], { stdio: 'ignore' });
  } catch (error) {
    const { code, path: command } = error as NodeJS.ErrnoException;
    throw new Error(
      code === 'ENOENT' && command === 'poetry'
        ? 'Poetry is not on PATH. Install Poetry 2, then run: poetry -C server install'
        : "The server's packages are not installed. Run: poetry -C server install",
    );
  }
  return python;
}
