import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const MODEL_DIRECTORY = 'assets/generated/models';

/** Reads a file of an installed package, also one that its `exports` field does not list. */
export function readPackageFile(packageName: string, filePath: string): Buffer {
  return readFileSync(join('node_modules', packageName, filePath));
}

export function writeModelFile(fileName: string, content: Uint8Array | string): void {
  mkdirSync(MODEL_DIRECTORY, { recursive: true });
  writeFileSync(join(MODEL_DIRECTORY, fileName), content);
}
