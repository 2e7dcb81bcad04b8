import type { Size } from '@/core/geometry/types';

/** Writes the box-filtered rows of `source` as the columns of `target`. Edge samples repeat. */
function filterRows(source: Uint8Array, target: Uint8Array, width: number, radius: number): void {
  const height = source.length / width;
  const scale = 1 / (2 * radius + 1);
  for (let row = 0; row < height; row++) {
    const samples = source.subarray(row * width, (row + 1) * width);
    let sum = (radius + 1) * samples[0]!;
    for (let column = 0; column < radius; column++) sum += samples[Math.min(column, width - 1)]!;
    for (let column = 0; column < width; column++) {
      sum += samples[Math.min(column + radius, width - 1)]!;
      sum -= samples[Math.max(column - radius - 1, 0)]!;
      target[column * height + row] = sum * scale + 0.5;
    }
  }
}

/** Applies a box filter of `radius` luma samples to the I420 `planes`, in place. */
export function applyLowPass(planes: Uint8Array, { width, height }: Size, radius: number): void {
  const transposed = new Uint8Array(width * height);
  let offset = 0;
  for (const subsampling of [1, 2, 2]) {
    const plane = planes.subarray(offset, (offset += transposed.length / subsampling ** 2));
    const planeRadius = Math.floor(radius / subsampling);
    filterRows(plane, transposed, width / subsampling, planeRadius);
    filterRows(transposed.subarray(0, plane.length), plane, height / subsampling, planeRadius);
  }
}
