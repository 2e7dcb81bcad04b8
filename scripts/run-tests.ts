// `npm test`: the Jest projects, then the browser tests, on one set of Firebase emulators.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { findMissingChatPrerequisites } from '../dev/chat/server/emulators';
import { startTestBackend } from '../dev/chat/server/start-test-backend';
import { findChromium, findExecutable } from '../dev/harness/environment';

function findMissingPrerequisites(): string[] {
  return [
    ...(findChromium() ? [] : ['Chromium (on PATH, or its path in CHROMIUM_PATH)']),
    ...(findExecutable('ffmpeg') && findExecutable('ffprobe')
      ? []
      : ['FFmpeg (ffmpeg and ffprobe)']),
    ...findMissingChatPrerequisites(),
  ];
}

/** Asynchronous, because this process serves the backend's SMTP sink and video store meanwhile. */
async function runTestRunner(...commandLine: string[]): Promise<void> {
  const [exitCode] = await once(spawn('npx', commandLine, { stdio: 'inherit' }), 'exit');
  if (exitCode !== 0) process.exitCode = 1;
}

async function runTests(): Promise<void> {
  const missingPrerequisites = findMissingPrerequisites();
  if (missingPrerequisites.length > 0) {
    console.error(
      `The tests need these programs, which were not found: ${missingPrerequisites.join(', ')}.`,
    );
    process.exit(1);
  }
  const stopBackend = await startTestBackend();
  try {
    await runTestRunner('jest');
    await runTestRunner('playwright', 'test');
  } finally {
    await stopBackend();
  }
}

void runTests();
