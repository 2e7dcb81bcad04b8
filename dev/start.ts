import { spawn } from 'node:child_process';

import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from './harness/environment';

spawn('npx', ['expo', 'start', 'dev', '--localhost', '--port', '8081'], {
  cwd: ROOT_DIRECTORY,
  env: EXPO_ENVIRONMENT,
  stdio: 'inherit',
});
