// Runs after `npm ci`. Writes the ignored files in assets/generated and public/generated.
import { cpSync, mkdirSync } from 'node:fs';

import { copyHeicDecoder } from './assets/heic-decoder';
import { writePlaceTable } from './assets/place-table';

import { copyOnnxRuntime } from './assets/copy-onnx-runtime';
import { generateFaceModels } from './assets/generate-face-models';
import { generateLicenses } from './assets/generate-licenses';
import { generateTextModels } from './assets/generate-text-models';

async function generateAssets(): Promise<void> {
  mkdirSync('assets/generated', { recursive: true });
  mkdirSync('public/generated', { recursive: true });
  generateFaceModels();
  cpSync('assets/models', 'assets/generated/models', { recursive: true });
  generateTextModels();
  copyOnnxRuntime();
  copyHeicDecoder();
  writePlaceTable();
  generateLicenses();
  // Expo serves only the public directory beside the entry's package.json.
  cpSync('public', 'dev/public', { recursive: true });
}

void generateAssets();
