import { copyFileSync } from 'node:fs';

/** Publishes heic-to unmodified and as a separate file, with its licence (LGPL-3.0). */
export function copyHeicDecoder(): void {
  copyFileSync('node_modules/heic-to/dist/iife/heic-to.js', 'public/generated/heic-to.js');
  copyFileSync('node_modules/heic-to/LICENSE', 'public/generated/heic-to.LICENSE.txt');
}
