import { readFileSync } from 'node:fs';

import sharp from 'sharp';

import { preparePhoto, readImageBytes } from './read-photo-file';

const createImage = () =>
  sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } });
const readHeic = () => ({ toBuffer: () => readFileSync('e2e/fixtures/photos/person-01.heic') });

// Each row replaces the size fields, which follow the pattern, with at least 16,383 x 16,383.
test.each([
  ['JPEG', () => createImage().jpeg(), /ffc0001108/, '40004000'],
  ['PNG', () => createImage().png(), /49484452/, '0000400000004000'],
  ['GIF screen', () => createImage().gif(), /^.{12}/, '00400040'],
  ['GIF frame', () => createImage().gif(), /2c00000000/, '00400040'],
  ['lossy WebP', () => createImage().webp(), /9d012a/, 'ff3fff3f'],
  ['lossless WebP', () => createImage().webp({ lossless: true }), /^.{42}/, 'ffffff0f'],
  ['extended WebP', () => createImage().withMetadata().webp(), /^.{48}/, '004000004000'],
  ['AVIF', () => createImage().avif({ effort: 0 }), /69737065.{8}/, '0000400000004000'],
  ['HEIC', readHeic, /69737065.{8}/, '0000400000004000'],
])('an oversized %s is refused without a decoder', async (_name, getImage, pattern, fields) => {
  const hex = (await getImage().toBuffer()).toString('hex');
  const fieldPattern = new RegExp(`(?<=${pattern.source}).{${fields.length}}`, 'g');
  const bytes = new Uint8Array(Buffer.from(hex.replace(fieldPattern, fields), 'hex'));
  await expect(preparePhoto(bytes)).rejects.toMatchObject({ reason: 'tooLarge' });
});

test('a file above 500 MB is refused after its first bytes', async () => {
  const header = new Blob([await createImage().jpeg().toBuffer()]);
  const file = { size: 500_000_001, slice: () => header } as Blob;
  await expect(readImageBytes(file)).rejects.toMatchObject({ reason: 'tooLarge' });
});
