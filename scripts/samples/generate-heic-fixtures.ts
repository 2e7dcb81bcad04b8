// Writes the HEIC files of the browser tests, which sharp cannot encode. Needs libheif's heif-enc.
import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';

import sharp from 'sharp';

import { createQuadrantImage } from '../../e2e/support/photo-files';

const getPath = (name: string): string => `e2e/fixtures/photos/${name}.heic`;

async function writeHeic(name: string, image: sharp.Sharp, quality: number): Promise<void> {
  const pngPath = `${getPath(name)}.png`;
  await image.png().toFile(pngPath);
  execFileSync('heif-enc', ['-q', String(quality), '-o', getPath(name), pngPath]);
  rmSync(pngPath);
}

async function generateFixtures(): Promise<void> {
  await writeHeic('person-01', sharp('dev/samples/photos/person-01.jpg').resize(480), 35);
  await writeHeic('quadrants-p3-icc', createQuadrantImage().withIccProfile('p3'), 90);
  // Overwrites the ICC colour box with P3 primaries, sRGB transfer, BT.601 matrix and full range.
  const bytes = readFileSync(getPath('quadrants-p3-icc'));
  bytes.set([...Buffer.from('colrnclx'), 0, 12, 0, 13, 0, 6, 0x80], bytes.indexOf('colrprof'));
  writeFileSync(getPath('quadrants-p3-nclx'), bytes);
}

void generateFixtures();
