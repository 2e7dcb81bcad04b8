import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildWebApp } from '../../dev/harness/build-web-app';
import { runExpo } from './run-expo';

/** Returns paths from the repository root, such as `/src/register-app.tsx`. Assets are included. */
function listBundledFiles(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(join(bundleDirectory, name), 'utf8')).sources);
}

function checkBundledFiles(directory: string, platform: string): void {
  const paths = listBundledFiles(join(directory, '_expo/static/js', platform));
  const selectPaths = (prefix: string) => paths.filter((path) => path.startsWith(prefix));
  const [ownAdapters, otherAdapters] = platform === 'web' ? ['web', 'native'] : ['native', 'web'];
  assert.notDeepEqual(selectPaths(`/src/platform/${ownAdapters}/`), []);
  assert.deepEqual(selectPaths(`/src/platform/${otherAdapters}/`), []);
  assert.deepEqual(selectPaths('/dev/'), []);
}

export function checkPhoneBundles(directory: string): void {
  const platforms = ['ios', 'android'];
  // Minification and bytecode take much of an export's time and change no import.
  const options = ['--no-minify', '--no-bytecode', '--source-maps', '--output-dir', directory];
  runExpo('cli', [
    'export',
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...options,
  ]);
  for (const platform of platforms) checkBundledFiles(directory, platform);
}

/** Checks the build that the browser tests use. */
export function checkWebBundle(): void {
  checkBundledFiles(buildWebApp('production'), 'web');
}
