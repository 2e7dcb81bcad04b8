import { DataType, type OnnxGraph } from './onnx-graph';

export const NHWC_TO_NCHW = [0, 3, 1, 2];
export const NCHW_TO_NHWC = [0, 2, 3, 1];

/** The model receives `(pixel - mean) / scale` for pixels in 0..255, listed in `channelOrder`. */
export interface Normalization {
  readonly mean: number | readonly [number, number, number];
  readonly scale: number | readonly [number, number, number];
  readonly channelOrder?: 'rgb' | 'bgr';
}

/** Declares the uint8 input `pixels` [N, H, W, 4] and returns its normalised [N, 3, H, W] floats. */
export function addRgbaInput(
  graph: OnnxGraph,
  { mean, scale, channelOrder = 'rgb' }: Normalization,
  shape: readonly (number | string)[] = ['batch', 'height', 'width', 4],
): string {
  const addChannelValues = (values: Normalization['mean']): string =>
    graph.addFloats(typeof values === 'number' ? [values, values, values] : values, [1, 3, 1, 1]);
  const planes = graph.addTranspose(graph.addInput('pixels', DataType.UINT8, shape), NHWC_TO_NCHW);
  const colorPlanes = graph.addGather(planes, channelOrder === 'rgb' ? [0, 1, 2] : [2, 1, 0], 1);
  const centered = graph.addNode('Sub', [
    graph.addCast(colorPlanes, DataType.FLOAT),
    addChannelValues(mean),
  ]);
  return graph.addNode('Div', [centered, addChannelValues(scale)]);
}

/** Replaces the float NCHW input of an existing model with the uint8 RGBA input `pixels`. */
export function prependRgbaInput(graph: OnnxGraph, normalization: Normalization): void {
  graph.replaceInput(graph.originalInputNames[0] ?? '', addRgbaInput(graph, normalization));
}
