import type { Size } from '../geometry/types';
import { detectImageFormat } from './file-format';

const GIF_EXTENSION_INTRODUCER = 0x21;
/** The chunk types `VP8 ` and `VP8L`. */
const [LOSSY_CHUNK, LOSSLESS_CHUNK] = [0x56503820, 0x5650384c];
const WEBP_SIZE_MASK = 0x3fff;

/** Decoders enlarge the logical screen to hold the first frame. */
function readGifFrameSize(view: DataView): Size {
  const flags = view.getUint8(10);
  const colorTableByteCount = flags & 0x80 ? 6 << (flags & 7) : 0;
  let offset = 13 + colorTableByteCount;
  for (; view.getUint8(offset) === GIF_EXTENSION_INTRODUCER; offset++) {
    offset += 2;
    while (view.getUint8(offset) > 0) offset += view.getUint8(offset) + 1;
  }
  const readField = (index: number): number => view.getUint16(offset + 1 + 2 * index, true);
  return { width: readField(0) + readField(2), height: readField(1) + readField(3) };
}

function readWebpFrameSize(view: DataView): Size | null {
  const chunkType = view.getUint32(12);
  if (chunkType === LOSSLESS_CHUNK) {
    const bits = view.getUint32(21, true);
    return { width: (bits & WEBP_SIZE_MASK) + 1, height: ((bits >> 14) & WEBP_SIZE_MASK) + 1 };
  }
  if (chunkType !== LOSSY_CHUNK) return null;
  const bits = view.getUint32(26, true);
  return { width: bits & WEBP_SIZE_MASK, height: (bits >> 16) & WEBP_SIZE_MASK };
}

/**
 * Returns the size that a decoder allocates where `readFileTags` does not report it: for a GIF, and
 * a WebP without metadata. Throws a RangeError for a truncated header.
 */
export function readFrameSize(bytes: Uint8Array): Size | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const format = detectImageFormat(bytes);
  if (format === 'gif') return readGifFrameSize(view);
  return format === 'webp' ? readWebpFrameSize(view) : null;
}
