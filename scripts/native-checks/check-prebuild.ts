import assert from 'node:assert/strict';
import { copyFileSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/harness/environment';
import { runExpo } from './run-expo';

const EXPECTED_IOS_PERMISSIONS = ['Microphone', 'PhotoLibrary', 'PhotoLibraryAdd'];
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_MEDIA_LOCATION',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECORD_AUDIO',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

function findNames(text: string, pattern: RegExp): (string | undefined)[] {
  return [...text.matchAll(pattern)].map(([, name]) => name).sort();
}

/** Generates both native projects in `directory`, which leaves a developer's own ones untouched. */
export function checkPrebuild(directory: string): void {
  for (const name of ['app.json', 'package.json']) {
    copyFileSync(join(ROOT_DIRECTORY, name), join(directory, name));
  }
  for (const name of ['assets', 'node_modules', 'plugins']) {
    symlinkSync(join(ROOT_DIRECTORY, name), join(directory, name), 'junction');
  }
  runExpo('cli', ['prebuild', directory, '--no-install']);
  const readText = (path: string): string => readFileSync(join(directory, path), 'utf8');

  const infoPlist = readText('ios/Beatlock/Info.plist');
  assert.deepEqual(findNames(infoPlist, /NS(\w+)UsageDescription/g), EXPECTED_IOS_PERMISSIONS);
  assert.doesNotMatch(infoPlist, /UIBackgroundModes|Allow \$\(PRODUCT_NAME\)/);
  assert.match(readText('ios/Beatlock/PrivacyInfo.xcprivacy'), /CategoryDiskSpace/);

  const manifest = readText('android/app/src/main/AndroidManifest.xml');
  const permissionPattern = /"android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g;
  assert.deepEqual(findNames(manifest, permissionPattern), EXPECTED_ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(readText('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=\d+$/m);
}
