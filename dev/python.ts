/** Runs a Python module in the server's virtualenv with the development settings. */
import { spawnSync } from 'node:child_process';
import { buildServerEnvironment, DEV_STACK, findServerPython, SERVER_DIRECTORY } from './stack';

const { status } = spawnSync(findServerPython(), ['-m', ...process.argv.slice(2)], {
  cwd: SERVER_DIRECTORY,
  env: buildServerEnvironment(DEV_STACK),
  stdio: 'inherit',
});
process.exit(status ?? 1);
