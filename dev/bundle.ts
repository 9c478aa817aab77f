/** Builds the release bundles for Android and iOS into dist/ and compiles them with hermesc. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'e2e', 'benchmarks'];
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function buildBundle(platform: 'android' | 'ios'): void {
  const platformDirectory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(platformDirectory, 'index.js');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(platformDirectory, 'index.hbc');
  rmSync(platformDirectory, { recursive: true, force: true });
  mkdirSync(platformDirectory, { recursive: true });

  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in a native release build: hermesc does its own optimization.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${platformDirectory}`,
  ]);

  const developmentSources = findDevelopmentSources(sourceMapPath);
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${developmentSources.join(', ')}`,
    );
  }

  runCommand(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${path.relative(ROOT_DIRECTORY, bytecodePath)}: ${megabytes} MB`);
}

function findDevelopmentSources(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources
    .map(source => path.relative(ROOT_DIRECTORY, source))
    .filter(source => DEVELOPMENT_DIRECTORIES.some(name => source.startsWith(name + path.sep)));
}

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
}

buildBundle('android');
buildBundle('ios');
