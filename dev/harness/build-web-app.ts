import { execFileSync } from 'node:child_process';
import { readdirSync, statSync, utimesSync } from 'node:fs';
import { join } from 'node:path';

import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from './environment';

const SOURCE_PATHS = [
  'src',
  'dev',
  'assets',
  'public',
  'index.ts',
  'app.json',
  'package-lock.json',
];
const IGNORED_NAME_PATTERN = /^(dist|node_modules|\..*)$|\.(test\.tsx?|md|log)$/;

function getModifiedTimeMs(path: string): number {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  const names = readdirSync(path).filter((name) => !IGNORED_NAME_PATTERN.test(name));
  return Math.max(0, ...names.map((name) => getModifiedTimeMs(join(path, name))));
}

/** Exports the web build of an entry unless it is newer than the sources. Returns its directory. */
export function buildWebApp(entry: 'dev' | 'production'): string {
  const projectDirectory = entry === 'dev' ? join(ROOT_DIRECTORY, 'dev') : ROOT_DIRECTORY;
  const outputDirectory = join(projectDirectory, 'dist');
  const indexPath = join(outputDirectory, 'index.html');
  const buildTimeMs = getModifiedTimeMs(indexPath);
  if (SOURCE_PATHS.some((path) => getModifiedTimeMs(join(ROOT_DIRECTORY, path)) > buildTimeMs)) {
    const startTime = new Date();
    // The source maps show which files a production bundle holds.
    const options = entry === 'production' ? ['--source-maps'] : [];
    // Standard output is reserved for the results of the calling script.
    execFileSync('npx', ['expo', 'export', '--platform', 'web', ...options], {
      cwd: projectDirectory,
      env: EXPO_ENVIRONMENT,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    // A file that was edited during the build is then newer than the build.
    utimesSync(indexPath, startTime, startTime);
  }
  return outputDirectory;
}
