import sharp from 'sharp';

import { readFrameSize } from './frame-size';

const SIZE = { width: 300, height: 9000 };

test.each([
  ['webp', { lossless: true }],
  ['webp', { effort: 0 }],
  ['gif', { effort: 1 }],
] as const)('reads the frame size of %s with %j', async (format, options) => {
  const image = sharp({ create: { ...SIZE, channels: 3, background: 'teal' } });
  expect(readFrameSize(await image.toFormat(format, options).toBuffer())).toEqual(SIZE);
});
