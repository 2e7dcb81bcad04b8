import sharp from 'sharp';

import type { Cutout } from './cutouts';
import {
  drawBand,
  drawCircle,
  drawPath,
  drawPng,
  drawRect,
  drawRow,
  getCyclic,
  mixColors,
  placeShape,
  type Random,
  repeatShape,
  SCENE_RADIUS,
  strokePath,
} from './svg';

const CREAM = '#fff8ea';
const WORD_WIDTH = 440;
const STYLES = [
  { wall: '#f7b9a8', front: '#14594f', accent: '#f0564a', font: 'DejaVu Serif Bold' },
  { wall: '#ffd45e', front: '#1d3573', accent: '#2f74e0', font: 'Inter Heavy' },
  { wall: '#33286b', front: '#161233', accent: '#ff5fa8', font: 'Inter Semi-Bold' },
  { wall: '#a5e0d2', front: '#b8352f', accent: '#f29e2e', font: 'Liberation Serif Bold' },
  { wall: '#c4593d', front: '#23262e', accent: '#1f9e83', font: 'Inter Bold' },
  { wall: '#c9bdfa', front: '#4638c2', accent: '#ffb02e', font: 'DejaVu Serif Bold' },
  { wall: '#7cc4f2', front: '#0f4c75', accent: '#ff7657', font: 'Inter Heavy' },
  { wall: '#f5e3c3', front: '#5c3424', accent: '#4c9141', font: 'Liberation Serif Bold' },
  { wall: '#ff9ebb', front: '#6e1f4d', accent: '#8f5bf0', font: 'Inter Bold' },
  { wall: '#1f6f6b', front: '#0c2b30', accent: '#f2b632', font: 'DejaVu Sans Bold' },
];

const CUP =
  drawPath('M-55-80H55Q55 0 0 0T-55-80z', CREAM) +
  strokePath(
    'M52-66c48-4 40 44-8 42M-66 6H66M-16-104q-14-18 0-34t0-34M18-104q-14-18 0-34',
    CREAM,
    9,
  );

async function drawWord(text: string, font: string, width: number): Promise<string> {
  const markup = `<span foreground="${CREAM}">${text}</span>`;
  // The image is cropped to the glyphs, so its left and right edges are the word's anchors.
  const { data, info } = await sharp({ text: { text: markup, font: `${font} 300`, rgba: true } })
    .png()
    .toBuffer({ resolveWithObject: true });
  const height = (width * info.height) / info.width;
  return drawPng(data, [-width / 2, -height / 2, width, height]);
}

function drawShrub(flowerColor: string, random: Random): string {
  const getGreen = (): string => mixColors('#1c6b45', '#6dbb5a', random(0, 1));
  return (
    repeatShape(22, () => drawCircle(random(-85, 85), random(-45, 0), random(18, 30), getGreen())) +
    repeatShape(9, (index) =>
      drawCircle(random(-90, 90), random(-55, 0), 9, index % 2 ? CREAM : flowerColor),
    )
  );
}

/** Draws a shop whose sign reads `text`. */
export async function drawStorefront(index: number, text: string, random: Random): Promise<Cutout> {
  const { wall, front, accent, font } = getCyclic(STYLES, index);
  const anchorDistance = text.length > 4 ? 1.6 * WORD_WIDTH : WORD_WIDTH;
  const archRadius = index % 2 ? 90 : 8;
  const stripeCount = getCyclic([9, 13, 7], index);
  const stripeWidth = 1080 / stripeCount;
  const drawUpperWindow = (): string =>
    (index % 2 ? '' : drawRect([-145, 0, 290, 270, 6], front)) +
    drawRect([-90, -6, 180, 300, archRadius], CREAM) +
    drawRect([-76, 8, 152, 270, archRadius * 0.85], mixColors(front, '#bfe6ff', 0.6)) +
    strokePath('M0 8V270M-76 120H76', CREAM, 9) +
    placeShape(drawShrub(accent, random), 0, 265) +
    drawRect([-110, 262, 220, 46, 8], accent);
  const drawStripe = (stripe: number): string => {
    const [left, right] = [stripe * stripeWidth - 540, (stripe + 1) * stripeWidth - 540];
    const valance = `M${left} 320v14a${stripeWidth / 2} 44 0 0 0 ${stripeWidth} 0v-14z`;
    const canopy = `M${left * 0.88} 165H${right * 0.88}L${right} 320H${left}z`;
    return drawPath(canopy + valance, stripe % 2 ? CREAM : accent) + drawPath(valance, front, 0.16);
  };
  const lamp =
    strokePath('M0 300V430', front, 4) +
    drawCircle(0, 468, 15, CREAM) +
    drawPath('M-42 468a42 42 0 0 1 84 0z', front);
  const entrance = [
    drawRect([-440, 260, 540, 480, 12], '#f7b955'),
    repeatShape(3, (column) => placeShape(lamp, column * 170 - 340, 0)),
    drawRect([-440, 690, 540, 50], '#a8622f'),
    placeShape(CUP, -170, 680),
    drawPath('M-440 640l300-380h110l-380 480h-30z', '#ffffff', 0.16),
    strokePath('M-430 785H90V875H-430z', CREAM, 4, 0.3),
    drawRect([165, 260, 275, 660, 8], accent),
    drawRect([200, 410, 205, 300, archRadius], '#ffd98c'),
    strokePath('M198 745h60', CREAM, 12),
  ].join('');
  const planter =
    placeShape(drawShrub(accent, random), 0, -170, 1.1, 90) +
    drawPath('M-45-90H90L70 30H-25z', '#d9774a');
  const svg = [
    drawBand(-SCENE_RADIUS, wall),
    drawRow(7, (x) =>
      drawRect([Math.round(x / 50) * 50, Math.round(random(-32, 22)) * 42, 92, 34, 4], front, 0.07),
    ),
    repeatShape(18, (cell) =>
      placeShape(drawUpperWindow(), ((cell % 9) - 4) * 360, cell < 9 ? -600 : -1060),
    ),
    drawBand(920, mixColors(front, '#d8d2cc', 0.7)),
    drawRow(190, (x) => strokePath(`M${x} 922L${x * 1.25} 1120`, front, 3, 0.25)),
    drawBand(1120, mixColors(front, '#55555f', 0.6)),
    drawRect([-500, -180, 1000, 1100], front),
    drawRect([-530, -210, 1060, 42, 8], mixColors(front, CREAM, 0.25)),
    drawRect([-430, -136, 860, 272, archRadius * 1.5], accent),
    drawRect([-421, -127, 842, 254, archRadius * 1.4], front),
    await drawWord(text, font, anchorDistance),
    `<g transform="scale(${index % 3 === 1 ? -1 : 1} 1)">${entrance}</g>`,
    repeatShape(stripeCount, drawStripe),
    placeShape(planter, -560, 940) + placeShape(planter, 520, 940),
  ].join('');
  return { svg, anchorDistance };
}
