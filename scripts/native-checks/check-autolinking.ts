import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/harness/environment';
import { runExpo } from './run-expo';

const EXPECTED_NAMES = {
  'resolve --platform apple': ['"VideoEncoderModule"'],
  'resolve --platform android': ['expo.modules.videoencoder.VideoEncoderModule'],
  'react-native-config --platform ios': [
    'onnxruntime-react-native.podspec',
    'react-native-skia.podspec',
  ],
  'react-native-config --platform android': ['new OnnxruntimePackage()', 'new RNSkiaPackage()'],
};

export function checkAutolinking(): void {
  for (const [command, names] of Object.entries(EXPECTED_NAMES)) {
    const output = runExpo('autolinking', [...command.split(' '), '--json']);
    for (const name of names) assert(output.includes(name), `${command} does not list ${name}`);
  }
  for (const platform of ['ios', 'android']) {
    const path = join(ROOT_DIRECTORY, 'node_modules/@shopify/react-native-skia/libs', platform);
    assert(existsSync(path), `${path} is absent: the package's install script did not run`);
  }
}
