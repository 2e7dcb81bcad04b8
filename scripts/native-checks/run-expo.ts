import { execFileSync } from 'node:child_process';

import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from '../../dev/harness/environment';

/** Runs a program of the expo package in the repository root, and returns its standard output. */
export function runExpo(program: 'cli' | 'autolinking', options: string[]): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${program}`), ...options], {
    cwd: ROOT_DIRECTORY,
    env: EXPO_ENVIRONMENT,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}
