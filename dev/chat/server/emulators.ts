import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, existsSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import getPort from 'get-port';

import { findExecutable } from '../../harness/environment';
import { DEMO_FIREBASE_CONFIG } from '../backend-api';
import { getEmulatorEnvironment } from './emulator-project';

const READY_LINE = 'emulators-ready';
// The CLI stops the emulators when this script ends. Its standard input is a pipe from this
// process, so they stop even when this process is killed.
const KEEP_ALIVE_SCRIPT = `node -e "console.log('${READY_LINE}'); process.stdin.resume()"`;
const POLL_INTERVAL_MS = 200;

export interface Emulators {
  waitUntilReady(): Promise<void>;
  stop(): Promise<void>;
}

/** Returns a description of each program that the emulators need and that is not installed. */
export function findMissingChatPrerequisites(): string[] {
  return [
    ...(findExecutable('firebase') ? [] : ['the Firebase CLI (npm install -g firebase-tools)']),
    // macOS has a `java` on PATH that only reports the missing runtime.
    ...(spawnSync('java', ['-version']).status === 0 ? [] : ['Java']),
  ];
}

function readLogLines(path: string): string[] {
  return existsSync(path) ? readFileSync(path, 'utf8').trim().split('\n') : [];
}

/** Runs the project in `projectDirectory`. With `dataDirectory`, accounts and chats persist. */
export async function spawnEmulators(
  projectDirectory: string,
  dataDirectory?: string,
): Promise<Emulators> {
  const options = [
    '--only',
    'auth,firestore,functions',
    '--project',
    DEMO_FIREBASE_CONFIG.projectId,
  ];
  // Runs all functions in one process, one call at a time. By default each has its own cold start.
  options.push(`--inspect-functions=${await getPort({ host: '127.0.0.1' })}`);
  if (dataDirectory) {
    mkdirSync(dataDirectory, { recursive: true });
    options.push(`--import=${dataDirectory}`, `--export-on-exit=${dataDirectory}`);
  }
  const logPath = join(projectDirectory, 'emulators.log');
  const logDescriptor = openSync(logPath, 'a');
  const child = spawn('firebase', ['emulators:exec', ...options, KEEP_ALIVE_SCRIPT], {
    cwd: projectDirectory,
    env: getEmulatorEnvironment(projectDirectory),
    stdio: ['pipe', logDescriptor, logDescriptor],
    // Ctrl+C must not reach the CLI, which would exit and leave Java running.
    detached: true,
  });
  closeSync(logDescriptor);
  let hasExited = false;
  const exited = once(child, 'exit').finally(() => (hasExited = true));

  return {
    async waitUntilReady() {
      while (!readLogLines(logPath).includes(READY_LINE)) {
        if (hasExited) {
          // The CLI writes the cause of an unexpected error only to its debug log.
          const lastLines = [join(projectDirectory, 'firebase-debug.log'), logPath].flatMap(
            (path) => readLogLines(path).slice(-12),
          );
          throw new Error(`The Firebase emulators exited.\n${lastLines.join('\n')}`);
        }
        await setTimeout(POLL_INTERVAL_MS);
      }
    },
    async stop() {
      child.stdin?.destroy();
      await exited;
    },
  };
}
