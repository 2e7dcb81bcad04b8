import type { Size } from '@/core/geometry/types';
import {
  detectImageFormat,
  hasP3Primaries,
  isWellFormedJpeg,
  SIGNATURE_BYTE_COUNT,
} from '@/core/photo/file-format';
import { readFileTags } from '@/core/photo/file-tags';
import { readFrameSize } from '@/core/photo/frame-size';
import { exceedsPixelLimit } from '@/core/photo/metadata';
import type { ImportFailure } from '@/services/photo-library';

import { decodeHeic } from './decode-heic';
import { decodeOrientedWebp, ORIENTATION_MATRICES } from './decode-webp';
import type { StoredPhoto } from './photo-database';

const MAX_FILE_BYTE_COUNT = 500_000_000;
const HEIC_CONVERSION: ImageEncodeOptions = { type: 'image/jpeg', quality: 0.95 };

export class ImportError extends Error {
  readonly reason: ImportFailure['reason'];

  constructor(reason: ImportFailure['reason']) {
    super(`file was refused with reason ${reason}`);
    this.reason = reason;
  }
}

/** Checks the first bytes before it reads the rest, so that a large video is refused at once. */
export async function readImageBytes(file: Blob): Promise<Uint8Array<ArrayBuffer>> {
  if (file.size === 0) throw new ImportError('empty');
  const header = new Uint8Array(await file.slice(0, SIGNATURE_BYTE_COUNT).arrayBuffer());
  if (!detectImageFormat(header)) throw new ImportError('notImage');
  if (file.size > MAX_FILE_BYTE_COUNT) throw new ImportError('tooLarge');
  return new Uint8Array(await file.arrayBuffer());
}

/** Validates an image file, and returns it in a format that this browser decodes. */
export async function preparePhoto(bytes: Uint8Array<ArrayBuffer>): Promise<StoredPhoto> {
  const format = detectImageFormat(bytes);
  const { size, orientation, takenAt, gps, hasP3Profile } = readFileTags(bytes.buffer);
  if ([size, readFrameSize(bytes)].some(exceedsPixelLimit)) throw new ImportError('tooLarge');
  const createPhoto = (blob: Blob, { width, height }: Size): StoredPhoto => ({
    blob,
    metadata: { width, height, takenAt, gps },
  });

  const orientationMatrix = ORIENTATION_MATRICES[orientation];
  if (format === 'webp' && orientationMatrix) {
    const canvas = await decodeOrientedWebp(bytes, orientationMatrix);
    return createPhoto(await canvas.convertToBlob({ type: 'image/png' }), canvas);
  }
  const original = new Blob([bytes], { type: `image/${format}` });
  if (format === 'jpeg' && size && isWellFormedJpeg(bytes)) return createPhoto(original, size);
  try {
    const bitmap = await createImageBitmap(original);
    const photo = createPhoto(original, bitmap);
    bitmap.close();
    return photo;
  } catch (error) {
    // Only Safari decodes HEIC. Elsewhere a decode takes seconds, so it is done once, here.
    if (format !== 'heic') throw error;
    const colorSpace = hasP3Profile || hasP3Primaries(bytes) ? 'display-p3' : 'srgb';
    const canvas = await decodeHeic(original, colorSpace);
    return createPhoto(await canvas.convertToBlob(HEIC_CONVERSION), canvas);
  }
}
