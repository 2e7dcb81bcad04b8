import type { Size } from '@/core/geometry/types';
import type { RgbaPixels } from '@/core/scene/rasterizer';

type Weights = readonly [number, number, number];

// Limited-range BT.709 in 16.16 fixed point, for red, green and blue.
const Y_WEIGHTS: Weights = [11966, 40254, 4064];
const U_WEIGHTS: Weights = [-6596, -22189, 28785];
const V_WEIGHTS: Weights = [28785, -26145, -2640];
const Y_OFFSET = 16.5 * 2 ** 16;
/** Chroma is computed from the sum of four pixels, hence two more bits. */
const CHROMA_OFFSET = 128.5 * 2 ** 18;

/** Copies `planes`. The caller closes the frame. */
export function createI420Frame(planes: Uint8Array, { width, height }: Size): VideoFrame {
  return new VideoFrame(planes, {
    format: 'I420',
    codedWidth: width,
    codedHeight: height,
    timestamp: 0,
    colorSpace: { primaries: 'bt709', transfer: 'bt709', matrix: 'bt709', fullRange: false },
  });
}

/**
 * Writes `pixels`, which must have even dimensions, to `output` as I420. The browser's own
 * conversion of a canvas gives full range, which upload pipelines shift.
 */
export function convertToI420(
  { data, width, height }: RgbaPixels,
  channelOrder: 'rgb' | 'bgr',
  output: Uint8Array,
): void {
  const orderWeights = (weights: Weights): Weights =>
    channelOrder === 'rgb' ? weights : [weights[2], weights[1], weights[0]];
  const weights = Int32Array.from([Y_WEIGHTS, U_WEIGHTS, V_WEIGHTS].flatMap(orderWeights));
  const words = new Int32Array(data.buffer, data.byteOffset, width * height);
  for (let row = 0; row < height; row += 2) convertRowPair(words, row, width, weights, output);
}

/** A separate function, so that the engine optimises it within the first rows of an image. */
function convertRowPair(
  words: Int32Array,
  row: number,
  width: number,
  weights: Int32Array,
  output: Uint8Array,
): void {
  const [y0 = 0, y1 = 0, y2 = 0, u0 = 0, u1 = 0, u2 = 0, v0 = 0, v1 = 0, v2 = 0] = weights;
  const chromaPlaneSize = words.length >> 2;
  const endIndex = (row + 1) * width;
  let chromaIndex = words.length + ((row * width) >> 2);
  for (let index = row * width; index < endIndex; index += 2, chromaIndex++) {
    const topLeft = words[index]!;
    const topRight = words[index + 1]!;
    const bottomLeft = words[index + width]!;
    const bottomRight = words[index + width + 1]!;
    output[index] = getLuma(topLeft, y0, y1, y2);
    output[index + 1] = getLuma(topRight, y0, y1, y2);
    output[index + width] = getLuma(bottomLeft, y0, y1, y2);
    output[index + width + 1] = getLuma(bottomRight, y0, y1, y2);
    // Channels 0 and 2 are summed in the two halves of one integer.
    const outerSums =
      (topLeft & 0xff00ff) +
      (topRight & 0xff00ff) +
      (bottomLeft & 0xff00ff) +
      (bottomRight & 0xff00ff);
    const sum0 = outerSums & 0xffff;
    const sum1 =
      ((topLeft & 0xff00) + (topRight & 0xff00) + (bottomLeft & 0xff00) + (bottomRight & 0xff00)) >>
      8;
    const sum2 = outerSums >> 16;
    output[chromaIndex] = getChroma(sum0, sum1, sum2, u0, u1, u2);
    output[chromaIndex + chromaPlaneSize] = getChroma(sum0, sum1, sum2, v0, v1, v2);
  }
}

function getLuma(word: number, weight0: number, weight1: number, weight2: number): number {
  return (
    (Math.imul(weight0, word & 255) +
      Math.imul(weight1, (word >> 8) & 255) +
      Math.imul(weight2, (word >> 16) & 255) +
      Y_OFFSET) >>
    16
  );
}

function getChroma(
  sum0: number,
  sum1: number,
  sum2: number,
  weight0: number,
  weight1: number,
  weight2: number,
): number {
  return (
    (Math.imul(weight0, sum0) +
      Math.imul(weight1, sum1) +
      Math.imul(weight2, sum2) +
      CHROMA_OFFSET) >>
    18
  );
}
