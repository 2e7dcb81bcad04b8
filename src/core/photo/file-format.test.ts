import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import sharp from 'sharp';

import { detectImageFormat, hasP3Primaries, isWellFormedJpeg } from './file-format';

const createImage = () => sharp('dev/samples/photos/sign-01.jpg').resize(64);
const readHeic = (name: string) => readFileSync(`e2e/fixtures/photos/${name}.heic`);

test.each(['jpeg', 'png', 'webp', 'gif', 'avif'] as const)(
  'detects %s by its bytes',
  async (format) => {
    expect(detectImageFormat(await createImage().resize(16).toFormat(format).toBuffer())).toBe(
      format,
    );
  },
);

test('detects HEIC and its primaries, and refuses a video in the same container', () => {
  expect(detectImageFormat(readHeic('person-01'))).toBe('heic');
  expect(hasP3Primaries(readHeic('person-01'))).toBe(false);
  expect(hasP3Primaries(readHeic('quadrants-p3-nclx'))).toBe(true);
  expect(detectImageFormat(Buffer.from('\0\0\0\x18ftypmp42\0\0\0\0isommp42'))).toBeNull();
});

test.each([false, true])(
  'only a whole JPEG is well formed (progressive: %p)',
  async (progressive) => {
    const jpeg = await createImage().jpeg({ progressive }).toBuffer();
    expect(isWellFormedJpeg(jpeg)).toBe(true);
    expect(isWellFormedJpeg(Buffer.concat([jpeg, Buffer.from('motion photo trailer')]))).toBe(true);
    const damaged = Buffer.from(jpeg);
    damaged.set([0xff, 0x42], jpeg.length - 12);
    expect(isWellFormedJpeg(damaged)).toBe(false);
    fc.assert(
      fc.property(fc.nat(jpeg.length - 1), (length) => !isWellFormedJpeg(jpeg.subarray(0, length))),
      { seed: 1 },
    );
  },
);
