export type ImageFormat = 'jpeg' | 'png' | 'webp' | 'gif' | 'avif' | 'heic';

// AVIF precedes HEIC because an AVIF file also lists the generic `mif1` brand.
const SIGNATURES: readonly (readonly [ImageFormat, RegExp])[] = [
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG/],
  ['webp', /^RIFF[^]{4}WEBP/],
  ['gif', /^GIF8[79]a/],
  ['avif', /^[^]{4}ftyp([^]{4})*avi[fs]/],
  ['heic', /^[^]{4}ftyp([^]{4})*(hei[cxms]|hev[cx]|m[is]f1)/],
];
export const SIGNATURE_BYTE_COUNT = 48;

const HEIF_HEADER_BYTE_COUNT = 16_384;
/** `colour_primaries` of Display P3 in ITU-T H.273. */
const P3_PRIMARIES = 12;

const decodeLatin1 = (bytes: Uint8Array): string => String.fromCharCode(...bytes);

/** Identifies a file by its first bytes. Names and MIME types are often wrong. */
export function detectImageFormat(bytes: Uint8Array): ImageFormat | null {
  const header = decodeLatin1(bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  return SIGNATURES.find(([, pattern]) => pattern.test(header))?.[0] ?? null;
}

/** Reads the `nclx` colour box, which a HEIF file can have in place of an ICC profile. */
export function hasP3Primaries(heifBytes: Uint8Array): boolean {
  const boxIndex = decodeLatin1(heifBytes.subarray(0, HEIF_HEADER_BYTE_COUNT)).indexOf('colrnclx');
  return boxIndex >= 0 && heifBytes[boxIndex + 9] === P3_PRIMARIES;
}

const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
/** Huffman tables, quantisation tables and a scan. */
const REQUIRED_MARKERS = [0xc4, 0xdb, START_OF_SCAN];
/** Baseline and progressive frames, the restart interval and comments. */
const OPTIONAL_MARKERS = [0xc0, 0xc1, 0xc2, 0xdd, 0xfe];

/** Checks the marker structure up to the end of the image, without decoding any pixel. */
export function isWellFormedJpeg(bytes: Uint8Array): boolean {
  const seenMarkers = new Set<number>();
  let offset = 2;
  while (bytes[offset] === 0xff) {
    const marker = bytes[offset + 1] ?? 0xff;
    offset += 2;
    if (marker === END_OF_IMAGE) return REQUIRED_MARKERS.every((code) => seenMarkers.has(code));
    const isScanData = marker === 0 || (marker & 0xf8) === 0xd0;
    if (!isScanData) {
      const isApplicationSegment = (marker & 0xf0) === 0xe0;
      const isKnown = REQUIRED_MARKERS.includes(marker) || OPTIONAL_MARKERS.includes(marker);
      if (!isApplicationSegment && !isKnown) return false;
      seenMarkers.add(marker);
      offset += ((bytes[offset] ?? 0) << 8) | (bytes[offset + 1] ?? 0);
    }
    if (seenMarkers.has(START_OF_SCAN)) offset = bytes.indexOf(0xff, offset);
  }
  return false;
}
