import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp from 'sharp';

import type { RgbaPixels } from '@/core/scene/rasterizer';
import type { ImageLayer, Scene } from '@/core/scene/types';

import { createNodeRasterizer } from '../../../../dev/harness/create-node-rasterizer';
import type { SkiaRasterizer } from './rasterizer';

const directory = mkdtempSync(join(tmpdir(), 'beatlock-skia-'));
let rasterizer: SkiaRasterizer;

interface CompiledWorklet {
  __initData: { code: string };
  __closure: object;
}

/** Rebuilds a worklet from its serialised code and closure, as a phone's background thread does. */
function cloneWorklet<Value>(value: Value): Value {
  if (typeof value !== 'function') return value;
  const { __initData, __closure } = value as unknown as CompiledWorklet;
  const entries = Object.entries(__closure).map(([name, item]) => [name, cloneWorklet(item)]);
  const worklet = new Function(`return ${__initData.code}`)();
  return worklet.bind({ __closure: Object.fromEntries(entries) });
}

beforeAll(async () => {
  rasterizer = await createNodeRasterizer(async (worklet, ...parameters) =>
    cloneWorklet(worklet)(...parameters),
  );
}, 60_000);
afterEach(() => expect(rasterizer.getLiveImageCount()).toBe(0));
afterAll(() => rmSync(directory, { recursive: true }));

function createImageScene(side: number, layer: Partial<ImageLayer> = {}): Scene {
  const source = { assetId: 'photo', variant: 'photo' } as const;
  const matrix = [side, 0, 0, side, 0, 0] as const;
  return { width: side, height: side, layers: [{ type: 'image', source, matrix, ...layer }] };
}

function createPixels(side: number, getLevel: (x: number) => number): RgbaPixels {
  const data = new Uint8Array(side * side * 4).map((_, index) =>
    index % 4 === 3 ? 255 : getLevel(Math.floor(index / 4) % side),
  );
  return { width: side, height: side, data };
}

test('decodes a rotated photo upright and reports its original size', async () => {
  const filePath = join(directory, 'rotated.jpg');
  await sharp({ create: { width: 400, height: 200, channels: 3, background: '#c86432' } })
    .withMetadata({ orientation: 6 })
    .toFile(filePath);
  const photo = await rasterizer.decodePhoto(filePath, 100);
  const { data } = await rasterizer.renderPixels(createImageScene(4), () => photo);
  photo.dispose();
  expect(photo).toMatchObject({
    width: 50,
    height: 100,
    originalSize: { width: 200, height: 400 },
  });
  [200, 100, 50, 255].forEach((level, channel) => expect(data[channel]).toBeCloseTo(level, -0.7));
});

test('converts a Display P3 JPEG to sRGB', async () => {
  const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: '#e62814' } })
    .withIccProfile('p3')
    .jpeg({ quality: 100 })
    .toBuffer();
  const [storedRed] = await sharp(jpeg, { ignoreIcc: true }).raw().toBuffer();
  const image = await rasterizer.decodeJpeg(jpeg);
  const { data } = await rasterizer.renderPixels(createImageScene(1), () => image);
  image.dispose();
  expect(storedRed).toBeLessThan(220);
  [230, 40, 20].forEach((level, channel) => expect(data[channel]).toBeCloseTo(level, -0.8));
});

test('rejects bytes that are not an image', async () => {
  const filePath = join(directory, 'text.jpg');
  writeFileSync(filePath, 'text');
  const expectedError = { code: 'photoUnreadable' };
  await expect(rasterizer.decodePhoto(filePath, 100)).rejects.toMatchObject(expectedError);
  await expect(rasterizer.decodeJpeg(new Uint8Array(9))).rejects.toMatchObject(expectedError);
});

test('reduces one-pixel stripes to grey without aliasing', async () => {
  const image = await rasterizer.createImage(createPixels(128, (x) => (x % 2) * 255));
  const { data } = await rasterizer.renderPixels(createImageScene(13), () => image);
  image.dispose();
  const redLevels = data.filter((_, index) => index % 4 === 0);
  expect(Math.min(...redLevels)).toBeGreaterThan(120);
  expect(Math.max(...redLevels)).toBeLessThan(135);
});

test('applies the gain and round-trips a JPEG from a view with a byte offset', async () => {
  const image = await rasterizer.createImage(createPixels(8, () => 100));
  const jpeg = await rasterizer.renderJpeg(createImageScene(8, { gain: 1.5 }), () => image, 0.9);
  const decoded = await rasterizer.decodeJpeg(Uint8Array.of(0, ...jpeg).subarray(1));
  const { data } = await rasterizer.renderPixels(createImageScene(8), () => decoded);
  image.dispose();
  decoded.dispose();
  expect(data[0]).toBeCloseTo(150, -0.5);
});

test('leaves opaque black where a layer has no image', async () => {
  const { data } = await rasterizer.renderPixels(createImageScene(1), () => undefined);
  expect([...data]).toEqual([0, 0, 0, 255]);
});

test('measures text without kerning', async () => {
  const [pairWidth, firstWidth = 0, secondWidth = 0, emptyWidth] = await rasterizer.measureText(
    ['AV', 'A', 'V', ''].map((text) => ({ text, fontWeight: 'bold' })),
  );
  expect(firstWidth).toBeGreaterThan(0.5);
  expect(pairWidth).toBeCloseTo(firstWidth + secondWidth, 5);
  expect(emptyWidth).toBe(0);
});
