import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { cpSync, mkdirSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import getPort from 'get-port';

import firebaseConfig from '../../../firebase.json';
import { ROOT_DIRECTORY } from '../../harness/environment';

export type EmulatorHosts = Record<'auth' | 'firestore' | 'functions', string>;

const LOOPBACK_HOST = '127.0.0.1';
const COPIED_PATHS = ['firestore.rules', 'firestore.indexes.json', 'functions/package.json'];

async function findFreeAddress(): Promise<{ host: string; port: number }> {
  return { host: LOOPBACK_HOST, port: await getPort({ host: LOOPBACK_HOST }) };
}

/**
 * Writes a copy of the Firebase project with free ports and local secrets into `projectDirectory`,
 * so that any number of backends can run at once.
 */
export async function writeEmulatorProject(
  projectDirectory: string,
  smtpUrl: string,
): Promise<EmulatorHosts> {
  const resolvePath = (path: string): string => join(projectDirectory, path);
  for (const path of COPIED_PATHS) cpSync(join(ROOT_DIRECTORY, path), resolvePath(path));
  symlinkSync(join(ROOT_DIRECTORY, 'node_modules'), resolvePath('node_modules'), 'junction');
  await promisify(execFile)(
    'npm',
    ['run', 'build', '--', `--outdir=${resolvePath('functions/dist')}`],
    {
      cwd: join(ROOT_DIRECTORY, 'functions'),
      env: { ...process.env, npm_config_update_notifier: 'false' },
    },
  );
  writeFileSync(
    resolvePath('functions/.secret.local'),
    [
      `SIGN_IN_CODE_SECRET=${randomBytes(32).toString('hex')}`,
      `SMTP_URL=${smtpUrl}`,
      'SMTP_SENDER=Beatlock <no-reply@example.com>',
    ].join('\n'),
  );

  const emulators = {
    auth: await findFreeAddress(),
    firestore: { ...(await findFreeAddress()), websocketPort: (await findFreeAddress()).port },
    functions: await findFreeAddress(),
    // The CLI starts these three with the others.
    eventarc: await findFreeAddress(),
    tasks: await findFreeAddress(),
    hub: await findFreeAddress(),
    ui: { enabled: false },
  };
  writeFileSync(resolvePath('firebase.json'), JSON.stringify({ ...firebaseConfig, emulators }));

  // The CLI's user settings. It downloads a message of the day unless they hold a recent one.
  mkdirSync(resolvePath('configstore'));
  writeFileSync(
    resolvePath('configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() }, usage: false }),
  );
  return {
    auth: `${LOOPBACK_HOST}:${emulators.auth.port}`,
    firestore: `${LOOPBACK_HOST}:${emulators.firestore.port}`,
    functions: `${LOOPBACK_HOST}:${emulators.functions.port}`,
  };
}

/** Environment in which the CLI reads no real login and contacts no outside host. */
export function getEmulatorEnvironment(projectDirectory: string): NodeJS.ProcessEnv {
  return {
    ...process.env,
    XDG_CONFIG_HOME: projectDirectory,
    // The CLI finds running emulators through a temporary file named after the project id.
    TMPDIR: projectDirectory,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    // The CLI asks npm for the latest version of firebase-functions.
    npm_config_offline: 'true',
    npm_config_update_notifier: 'false',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
  };
}
