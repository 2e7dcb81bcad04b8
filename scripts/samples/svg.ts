/** Returns a uniform number in [min, max). */
export type Random = (min: number, max: number) => number;

/** Scenes have the subject's anchors level and centred on the origin, and extend this far. */
export const SCENE_RADIUS = 1900;

export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 0x9e3779b1) >>> 0;
  return (min, max) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + (state / 2 ** 32) * (max - min);
  };
}

export function getCyclic<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

/** Interpolates two `#rrggbb` colours. */
export function mixColors(from: string, to: string, fraction: number): string {
  const [fromBytes, toBytes] = [Buffer.from(from.slice(1), 'hex'), Buffer.from(to.slice(1), 'hex')];
  const bytes = fromBytes.map(
    (value, index) => value + (toBytes.readUInt8(index) - value) * fraction,
  );
  return `#${Buffer.from(bytes).toString('hex')}`;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** Draws a shape at every `step` units across the scene. */
export function drawRow(step: number, drawShape: (x: number, index: number) => string): string {
  const count = Math.ceil((2 * SCENE_RADIUS) / step) + 1;
  return repeatShape(count, (index) => drawShape(index * step - SCENE_RADIUS, index));
}

export function placeShape(shape: string, x: number, y: number, scale = 1, degrees = 0): string {
  return `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${shape}</g>`;
}

export function drawCircle(
  x: number,
  y: number,
  radius: number,
  fill: string,
  opacity = 1,
): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawRect(
  [x, y, width, height, radius = 0]: readonly number[],
  fill: string,
  opacity = 1,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" opacity="${opacity}"/>`;
}

/** Fills the scene's width from `top` downward. */
export function drawBand(top: number, fill: string, height = 2 * SCENE_RADIUS): string {
  return drawRect([-SCENE_RADIUS, top, 2 * SCENE_RADIUS, height], fill);
}

export function drawPath(path: string, fill: string, opacity = 1): string {
  return `<path d="${path}" fill="${fill}" opacity="${opacity}"/>`;
}

export function strokePath(path: string, color: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" opacity="${opacity}"/>`;
}

export function drawPng(png: Buffer, [x, y, width, height]: readonly number[]): string {
  return `<image x="${x}" y="${y}" width="${width}" height="${height}" href="data:image/png;base64,${png.toString('base64')}"/>`;
}
