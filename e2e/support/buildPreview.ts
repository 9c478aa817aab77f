import { execSync } from 'node:child_process';
import { E2E_STACK, ROOT_DIRECTORY } from '../../dev/stack';

export default function buildPreview(): void {
  execSync('npx vite build --config dev/vite.config.mts --logLevel warn', {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, PORT_OFFSET: String(E2E_STACK.portOffset) },
    stdio: 'inherit',
  });
}
