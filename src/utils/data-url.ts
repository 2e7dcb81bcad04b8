import { fromByteArray } from 'base64-js';

/** Unlike an object URL, a data URL is freed together with the view that shows it. */
export function encodeJpegDataUrl(jpegBytes: Uint8Array): string {
  return `data:image/jpeg;base64,${fromByteArray(jpegBytes)}`;
}
