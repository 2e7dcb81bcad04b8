// Checks what can be known about a release without Xcode or the Android SDK.
// Arguments select checks by name; the default is all of them.
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT_DIRECTORY } from '../dev/harness/environment';
import { checkAutolinking } from './native-checks/check-autolinking';
import { checkPhoneBundles, checkWebBundle } from './native-checks/check-bundles';
import { checkPrebuild } from './native-checks/check-prebuild';

const CHECKS: Record<string, (temporaryDirectory: string) => void> = {
  prebuild: checkPrebuild,
  autolinking: checkAutolinking,
  'phone-bundles': checkPhoneBundles,
  'web-bundle': checkWebBundle,
};

const requestedNames = process.argv.slice(2);
// `expo export` writes only inside the project.
const cacheDirectory = join(ROOT_DIRECTORY, '.cache');
mkdirSync(cacheDirectory, { recursive: true });

for (const name of requestedNames.length > 0 ? requestedNames : Object.keys(CHECKS)) {
  const runCheck = CHECKS[name];
  if (!runCheck) throw new RangeError(`name must be one of ${Object.keys(CHECKS)}, got ${name}`);
  const directory = mkdtempSync(join(cacheDirectory, `${name}-`));
  try {
    runCheck(directory);
    console.log(`${name}: passed`);
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}
