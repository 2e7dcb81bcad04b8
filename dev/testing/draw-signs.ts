import sharp from 'sharp';

import { denormalizePoint, getDistance, normalizePoint } from '../../src/core/geometry/point';
import type { Anchors, Point, Size } from '../../src/core/geometry/types';

const FONT_PATH = require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');

export interface Sign {
  /** A line feed starts another centred line. */
  readonly text: string;
  readonly fontSize?: number;
  /** In 0..1 of the photo. */
  readonly center?: Point;
  readonly clockwiseDegrees?: number;
}

export interface SignPhoto extends Size {
  readonly file: string;
  /** For each sign, the midpoints of the left and right edges of its letters. */
  readonly signAnchors: readonly Anchors[];
}

async function renderSign(sign: Sign, size: Size) {
  const { text, fontSize = 36, center = [0.5, 0.5], clockwiseDegrees = 0 } = sign;
  // The text is Pango markup, and the image is cropped to its letters.
  const markup = text.replaceAll('&', '&amp;');
  const level = await sharp({
    text: {
      text: markup,
      font: `Inter Bold ${fontSize}`,
      fontfile: FONT_PATH,
      align: 'center',
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  const { data, info } = await sharp(level.data)
    .rotate(clockwiseDegrees, { background: 'transparent' })
    .toBuffer({ resolveWithObject: true });
  const [x, y] = denormalizePoint(center, size);
  const angle = (clockwiseDegrees * Math.PI) / 180;
  const getAnchor = (offset: number): Point =>
    normalizePoint([x + offset * Math.cos(angle), y + offset * Math.sin(angle)], size);
  const anchors: Anchors = [getAnchor(-level.info.width / 2), getAnchor(level.info.width / 2)];
  const [left, top] = [Math.round(x - info.width / 2), Math.round(y - info.height / 2)];
  return { anchors, overlay: { input: data, left, top } };
}

/** Writes a photo with black `signs` on a plain wall to `file`. */
export async function drawSigns(
  file: string,
  signs: readonly Sign[],
  size: Size = { width: 320, height: 240 },
): Promise<SignPhoto> {
  const renderedSigns = await Promise.all(signs.map((sign) => renderSign(sign, size)));
  await sharp({ create: { ...size, channels: 3, background: '#E9D8B4' } })
    .composite(renderedSigns.map(({ overlay }) => overlay))
    .toFile(file);
  return { ...size, file, signAnchors: renderedSigns.map(({ anchors }) => anchors) };
}

/** Returns the mean distance of `anchors` from those of the first sign, as a share of its width. */
export function measureAnchorError(photo: SignPhoto, anchors: Anchors | null | undefined): number {
  const [expected] = photo.signAnchors;
  if (!expected || !anchors) return Infinity;
  const measurePixels = (from: Point, to: Point): number =>
    getDistance(denormalizePoint(from, photo), denormalizePoint(to, photo));
  const distanceSum =
    measurePixels(anchors[0], expected[0]) + measurePixels(anchors[1], expected[1]);
  return distanceSum / 2 / measurePixels(...expected);
}
