import { applyLowPass } from './low-pass';

test('spreads an impulse evenly around its position, and keeps flat planes and their edges', () => {
  const [width, height] = [12, 8];
  const createPlanes = (getLuma: (x: number, y: number) => number) =>
    Uint8Array.from({ length: width * height * 1.5 }, (_, index) => {
      if (index < width * height) return getLuma(index % width, Math.floor(index / width));
      return index < width * height * 1.25 ? 90 : 200;
    });
  const planes = createPlanes((x, y) => (x === 7 && y === 3 ? 216 : 16));
  applyLowPass(planes, { width, height }, 2);
  expect(planes).toEqual(
    createPlanes((x, y) => (Math.abs(x - 7) <= 2 && Math.abs(y - 3) <= 2 ? 24 : 16)),
  );
});
