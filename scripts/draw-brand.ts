// Redraws the committed icons: `npx tsx scripts/draw-brand.ts`.
import { writeFileSync } from 'node:fs';

import sharp from 'sharp';

const BACKGROUND_STOPS = '<stop stop-color="#8174FF"/><stop offset="1" stop-color="#4636DE"/>';

function drawBackground(cornerRadius = 0): string {
  return `<linearGradient id="fill" x2=".4" y2="1">${BACKGROUND_STOPS}</linearGradient>
    <rect width="1024" height="1024" rx="${cornerRadius}" fill="url(#fill)"/>`;
}

/** Two photos, each at its own angle. */
function drawPhotos(): string {
  return [-13, 9]
    .map(
      (degrees) => `<rect x="172" y="152" width="680" height="720" rx="96" fill="#fff"
        opacity=".13" transform="rotate(${degrees} 512 512)"/>`,
    )
    .join('');
}

/** A pair of beamed notes whose heads are level eyes. */
function drawMark(): string {
  const drawNote = (centerX: number, stemTop: number): string =>
    `<circle cx="${centerX}" cy="650" r="118"/>
    <path d="M${centerX + 66} ${stemTop}h52V650h-52z"/>
    <circle cx="${centerX}" cy="650" r="60" fill="#000"/>
    <circle cx="${centerX + 24}" cy="626" r="19"/>`;
  return `<mask id="mark"><g fill="#fff">${drawNote(368, 340)}${drawNote(656, 290)}
      <path d="M460 318L748 266v64L460 382z" stroke="#fff" stroke-width="52" stroke-linejoin="round"/>
    </g></mask><rect width="1024" height="1024" fill="#fff" mask="url(#mark)"/>`;
}

/** Shows through the holes of the mark. */
function drawPupils(): string {
  return [368, 656].map((x) => `<circle cx="${x}" cy="650" r="80" fill="#1D1466"/>`).join('');
}

function scaleAboutCenter(scale: number, content: string): string {
  const offset = 512 * (1 - scale);
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${content}</g>`;
}

function createSvg(content: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${content}</svg>`;
  return svg.replace(/\s+/g, ' ');
}

async function drawBrand(): Promise<void> {
  const render = (content: string, size: number) =>
    sharp(Buffer.from(createSvg(content))).resize(size);
  const artwork = drawPhotos() + drawPupils() + drawMark();
  const icon = drawBackground() + artwork;
  // Android shows the middle two thirds of an adaptive icon's layers.
  const adaptiveScale = 0.64;
  await Promise.all([
    // The App Store refuses an icon with an alpha channel.
    render(icon, 1024).removeAlpha().toFile('assets/images/icon.png'),
    render(icon, 180).removeAlpha().toFile('public/apple-touch-icon.png'),
    render(drawBackground(230) + artwork, 384).toFile('assets/images/logo.png'),
    render(drawBackground(), 512).toFile('assets/images/android-icon-background.png'),
    render(scaleAboutCenter(adaptiveScale, artwork), 512).toFile(
      'assets/images/android-icon-foreground.png',
    ),
    render(scaleAboutCenter(adaptiveScale, drawMark()), 512).toFile(
      'assets/images/android-icon-monochrome.png',
    ),
  ]);
  const favicon = drawBackground(230) + scaleAboutCenter(1.25, drawPupils() + drawMark());
  writeFileSync('public/favicon.svg', `${createSvg(favicon)}\n`);
}

void drawBrand();
