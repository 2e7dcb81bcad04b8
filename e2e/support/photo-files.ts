import { crc32 } from 'node:zlib';

import sharp from 'sharp';

/** Saturated enough that reading Display P3 samples as sRGB shifts a channel by more than 15. */
export const QUADRANT_COLORS = [
  [220, 40, 40],
  [40, 180, 70],
  [40, 70, 210],
  [235, 200, 40],
];

/** A 96 x 64 image with QUADRANT_COLORS in reading order. */
export function createQuadrantImage() {
  const rectangles = QUADRANT_COLORS.map(
    (color, index) =>
      `<rect x="${(index % 2) * 48}" y="${(index >> 1) * 32}" width="48" height="32" fill="rgb(${color})"/>`,
  );
  return sharp(Buffer.from(`<svg width="96" height="64">${rectangles.join('')}</svg>`)).flatten();
}

/** Stores the pixels so that they are upright only when `orientation` is applied. */
export async function createOrientedFile(
  format: 'jpeg' | 'png' | 'webp' | 'avif',
  orientation: number,
) {
  const inverse = { 6: 8, 8: 6 }[orientation] ?? orientation;
  const tagged = await createQuadrantImage()
    .withMetadata({ orientation: inverse })
    .png()
    .toBuffer();
  const stored = await sharp(tagged).autoOrient().toBuffer();
  const options = {
    jpeg: { quality: 95 },
    png: {},
    webp: { lossless: true },
    avif: { quality: 90, effort: 0 },
  };
  return sharp(stored).withMetadata({ orientation }).toFormat(format, options[format]).toBuffer();
}

/** Returns a JPEG whose content differs for each `name`. `takenAt` is in EXIF's format. */
export function createDatedJpeg(name: string, takenAt?: string) {
  return createQuadrantImage()
    .withExif({
      IFD0: { ImageDescription: name },
      IFD2: takenAt ? { DateTimeOriginal: takenAt } : {},
    })
    .jpeg()
    .toBuffer();
}

/** Returns a small PNG whose header states 20,000 x 20,000 pixels. */
export async function createOversizedPng() {
  const png = await createQuadrantImage().png().toBuffer();
  png.writeUInt32BE(20_000, 16);
  png.writeUInt32BE(20_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}
