// Builds a debug app from the repository root and serves it the dev entry.
// Usage: run-on-phone.ts ios|android [--lan] [options of `expo run`]
import { spawn } from 'node:child_process';

import { ROOT_DIRECTORY } from './harness/environment';

const [platform, ...options] = process.argv.slice(2);
const isServerOption = (option: string): boolean => option === '--lan';

function spawnNode(...nodeArguments: string[]) {
  return spawn(process.execPath, nodeArguments, { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
}

const server = spawnNode('--import=tsx', 'dev/start.ts', ...options.filter(isServerOption));
// The bundler that `expo run` starts by itself would serve the production entry.
const build = spawnNode(
  require.resolve('expo/bin/cli'),
  `run:${platform}`,
  '--no-bundler',
  ...options.filter((option) => !isServerOption(option)),
);

function stopProcesses(): void {
  server.kill();
  build.kill();
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopProcesses);
for (const child of [server, build]) {
  child.on('exit', (exitCode) => {
    if (!exitCode) return;
    process.exitCode = exitCode;
    stopProcesses();
  });
}
