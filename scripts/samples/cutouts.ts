import { join } from 'node:path';

import sharp from 'sharp';

import { getAngle, getDistance, getMidpoint } from '@/core/geometry/point';
import type { Point } from '@/core/geometry/types';

import { drawCircle, drawPath, drawPng, placeShape, repeatShape, strokePath } from './svg';

/** A subject with its anchors level and centred on the origin. */
export interface Cutout {
  readonly svg: string;
  readonly anchorDistance: number;
}

const SKIMAGE_DIRECTORY = 'usr/lib/python3/dist-packages/skimage/data';
const MATPLOTLIB_DIRECTORY = 'usr/share/matplotlib/mpl-data/sample_data';
const UPSCALE_FACTOR = 3;

// Outlines and eye centres are in pixels of the source photos, and model-labelled.
const ASTRONAUT_OUTLINE =
  'M236 17Q204 17 189 36Q160 44 155 74Q152 104 171 119Q174 131 183 133L186 150Q138 146 123 186L115 189L115 206L95 223Q62 241 49 274L36 310L26 338L21 400L11 450L8 512H505L497 455C488 385 440 335 364 351L357 310Q346 258 305 235Q292 196 256 174L268 138Q276 136 279 128Q304 108 301 80C296 46 270 19 236 17z';
const ADMIRAL_OUTLINE =
  'M258 26Q186 36 175 84Q150 94 157 122L172 148Q156 176 158 215Q156 280 196 296L202 316Q184 342 140 350L52 380Q22 440 14 600H540Q520 440 478 390L372 354L331 314L334 304Q360 296 363 250Q380 200 368 176L371 104Q368 88 354 87Q336 34 258 26z';
const CAT_OUTLINE =
  'M46 36Q90 14 140 10H230Q300 24 350 52L356 70Q368 120 361 160Q350 196 322 226Q322 262 290 278Q255 304 200 296Q120 280 72 216Q28 160 36 80z';

async function clipPhoto(path: string, id: string, outline: string, border: number) {
  const { width, height } = await sharp(path).metadata();
  const png = await sharp(path)
    .resize(width * UPSCALE_FACTOR)
    .sharpen({ sigma: 1.5 })
    .png()
    .toBuffer();
  const photo = drawPng(png, [0, 0, width, height]);
  return `${strokePath(outline, '#ffffff', border)}<clipPath id="${id}"><path d="${outline}"/></clipPath><g clip-path="url(#${id})">${photo}</g>`;
}

function centerOnEyes(svg: string, leftEye: Point, rightEye: Point, scale: number): Cutout {
  const [x, y] = getMidpoint(leftEye, rightEye);
  const degrees = (-getAngle(leftEye, rightEye) * 180) / Math.PI;
  return {
    svg: placeShape(placeShape(svg, -x, -y), 0, 0, scale, degrees),
    anchorDistance: getDistance(leftEye, rightEye) * scale,
  };
}

/** The photo shows the face only, so the ears, a hat and a sweater are drawn. */
function dressCat(face: string, color: string): Cutout {
  const ears = 'M40 50Q2-60 26-150Q120-110 170-20zM270-10Q330-90 412-108Q420-10 356 80z';
  const hat = 'M36 40C50-130 350-120 362 62z';
  const body = 'M70 220C-50 330-120 560-110 800H400C430 600 400 390 310 260z';
  const tail = 'M370 740C520 720 470 520 540 470';
  const brim = 'M46 36Q200-28 350 52';
  const stripes = repeatShape(6, (row) => `M-150 ${330 + row * 80}q290 130 600 70`);
  const svg = [
    strokePath(tail, '#ffffff', 82),
    strokePath(ears + hat + body, '#ffffff', 22),
    strokePath(brim, '#ffffff', 72),
    strokePath(tail, '#a5774f', 60),
    drawPath(body, color),
    `<clipPath id="body"><path d="${body}"/></clipPath><g clip-path="url(#body)">${strokePath(stripes, '#ffffff', 26, 0.85)}${strokePath('M40 215Q160 365 340 285', '#000000', 70, 0.18)}</g>`,
    drawPath(ears, '#96694a'),
    drawPath('M56 10Q30-56 44-116Q104-84 134-24zM300-4Q340-60 394-80Q396-14 356 44z', '#d99a94'),
    drawPath(hat, color),
    face,
    strokePath(brim, color, 52) + strokePath(brim, '#000000', 52, 0.18),
    drawCircle(214, -96, 32, '#ffffff'),
  ].join('');
  return centerOnEyes(svg, [171, 117], [318, 137], 1.3);
}

/** `sourceDirectory` holds the extracted Debian packages. */
export async function loadCutouts(sourceDirectory: string) {
  const getPath = (directory: string, name: string): string =>
    join(sourceDirectory, directory, name);
  const [astronaut, admiral, cat] = await Promise.all([
    clipPhoto(getPath(SKIMAGE_DIRECTORY, 'astronaut.png'), 'astronaut', ASTRONAUT_OUTLINE, 13),
    clipPhoto(getPath(MATPLOTLIB_DIRECTORY, 'grace_hopper.jpg'), 'admiral', ADMIRAL_OUTLINE, 22),
    clipPhoto(getPath(SKIMAGE_DIRECTORY, 'chelsea.png'), 'cat', CAT_OUTLINE, 16),
  ]);
  return {
    astronaut: centerOnEyes(astronaut, [202.5, 101], [247.5, 103.5], 2.2),
    admiral: centerOnEyes(admiral, [223, 191], [306, 188], 1.25),
    createCat: (color: string) => dressCat(cat, color),
  };
}
