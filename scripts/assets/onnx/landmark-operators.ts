// MediaPipe's custom landmark operators, expressed in standard ONNX operators.
import type { OnnxGraph } from './onnx-graph';

/** Options of `Landmarks2TransformMatrix`, version 2, under MediaPipe's names. */
export interface CropOptions {
  readonly subset_idxs: readonly number[];
  readonly left_rotation_idx: number;
  readonly right_rotation_idx: number;
  readonly output_width: number;
  readonly output_height: number;
  readonly scale_x: number;
  readonly scale_y: number;
}

/**
 * Bounds `points` [N, 2] by a rectangle whose x axis has the direction of `direction` [1, 2].
 * `center` and `size` are [1, 2]; the rows of `axes` [2, 2] are unit vectors.
 */
export function addOrientedBounds(
  graph: OnnxGraph,
  points: string,
  direction: string,
): { center: string; size: string; axes: string } {
  const unitDirection = graph.addNode('Div', [direction, graph.addNode('ReduceL2', [direction])]);
  // (cos, sin) -> (cos, sin, -sin, cos)
  const rotationLayout = graph.addFloats([1, 0, 0, 1, 0, 1, -1, 0], [2, 4]);
  const axes = graph.addReshape(graph.addNode('MatMul', [unitDirection, rotationLayout]), [2, 2]);
  const projections = graph.addNode('Gemm', [points, axes], { transB: 1 });
  const extremes = graph.addNode(
    'Concat',
    ['ReduceMin', 'ReduceMax'].map((opType) => graph.addNode(opType, [projections], { axes: [0] })),
    { axis: 0 },
  );
  const combineExtremes = (weights: number[]): string =>
    graph.addNode('MatMul', [graph.addFloats(weights, [1, 2]), extremes]);
  return {
    center: graph.addNode('MatMul', [combineExtremes([0.5, 0.5]), axes]),
    size: combineExtremes([-1, 1]),
    axes,
  };
}

/** Returns the [1, 2] vector between two rows of `points`. */
export function addDirection(
  graph: OnnxGraph,
  points: string,
  startIndex: number,
  endIndex: number,
): string {
  const rows = [endIndex, startIndex].map((index) => graph.addGather(points, [index], 0));
  return graph.addNode('Sub', rows);
}

/** Returns the [N, 2] coordinates of a flat list of (x, y, z) landmarks. */
export function addPlanarPoints(graph: OnnxGraph, landmarks: string): string {
  return graph.addGather(graph.addReshape(landmarks, [-1, 3]), [0, 1], 1);
}

/** Returns the [1, 4, 4] matrix from crop pixels to `landmarks`. Only its x and y rows are set. */
export function addCropMatrix(graph: OnnxGraph, landmarks: string, options: CropOptions): string {
  const { output_width: width, output_height: height } = options;
  const points = addPlanarPoints(graph, landmarks);
  const { center, size, axes } = addOrientedBounds(
    graph,
    graph.addGather(points, options.subset_idxs, 0),
    addDirection(graph, points, options.left_rotation_idx, options.right_rotation_idx),
  );
  const pixelSize = graph.addNode('Mul', [
    size,
    graph.addFloats([options.scale_x / width, options.scale_y / height]),
  ]);
  const pixelAxes = graph.addNode('Mul', [axes, graph.addReshape(pixelSize, [2, 1])]);
  const cornerOffset = graph.addFloats([-width / 2, -height / 2], [1, 2]);
  const origin = graph.addNode('Gemm', [cornerOffset, pixelAxes, center]);
  const zAxis = graph.addFloats([0, 0], [1, 2]);
  const columns = graph.addNode('Concat', [pixelAxes, zAxis, origin], { axis: 0 });
  const rows = graph.addTranspose(columns, [1, 0]);
  return graph.addReshape(graph.addNode('Pad', [rows, graph.addIntegers([0, 0, 2, 0])]), [1, 4, 4]);
}

/** Applies a [1, 4, 4] `matrix` to `points`, whose last axis is (x, y). */
export function addTransformedPoints(graph: OnnxGraph, points: string, matrix: string): string {
  const elements = graph.addReshape(matrix, [16]);
  const linearPart = graph.addReshape(graph.addGather(elements, [0, 4, 1, 5], 0), [2, 2]);
  const translation = graph.addGather(elements, [3, 7], 0);
  return graph.addNode('Add', [graph.addNode('MatMul', [points, linearPart]), translation]);
}

/** Samples a square crop of `cropSize` from square NCHW `features` of `featureSize`. */
export function addFeatureCrop(
  graph: OnnxGraph,
  features: string,
  matrix: string,
  { featureSize, cropSize }: { featureSize: number; cropSize: number },
): string {
  const indices = [...Array(cropSize).keys()];
  const cropPixels = graph.addFloats(
    indices.flatMap((y) => indices.flatMap((x) => [x, y])),
    [1, cropSize, cropSize, 2],
  );
  const halfExtent = graph.addFloats([(featureSize - 1) / 2]);
  const centered = graph.addNode('Sub', [
    addTransformedPoints(graph, cropPixels, matrix),
    halfExtent,
  ]);
  const grid = graph.addNode('Div', [centered, halfExtent]);
  return graph.addNode('GridSample', [features, grid], { align_corners: 1 });
}
