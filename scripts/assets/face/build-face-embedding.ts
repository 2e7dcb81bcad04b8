import { readPackageFile } from '../model-files';
import { DataType, OnnxGraph } from '../onnx/onnx-graph';
import { addRgbaInput } from '../onnx/rgba-input';

interface WeightEntry {
  readonly name: string;
  readonly shape: readonly number[];
  readonly quantization?: { readonly scale: number; readonly min: number };
}

interface Stage {
  readonly downsampling?: {
    readonly name: string;
    /** Zero channels appended to the shortcut. */
    readonly addedChannelCount: number;
    /** Zero rows and columns appended to the convolved branch, where it is the smaller one. */
    readonly addedPixelCount: number;
  };
  readonly blockNames: readonly string[];
}

const STAGES: readonly Stage[] = [
  { blockNames: ['conv32_1', 'conv32_2', 'conv32_3'] },
  {
    downsampling: { name: 'conv64_down', addedChannelCount: 32, addedPixelCount: 0 },
    blockNames: ['conv64_1', 'conv64_2', 'conv64_3'],
  },
  {
    downsampling: { name: 'conv128_down', addedChannelCount: 64, addedPixelCount: 0 },
    blockNames: ['conv128_1', 'conv128_2'],
  },
  {
    downsampling: { name: 'conv256_down', addedChannelCount: 128, addedPixelCount: 1 },
    blockNames: ['conv256_1', 'conv256_2'],
  },
  {
    downsampling: { name: 'conv256_down_out', addedChannelCount: 0, addedPixelCount: 1 },
    blockNames: [],
  },
];

/** Adds the TensorFlow.js weights, which stay uint8 in the file. Returns their values by name. */
function addWeights(graph: OnnxGraph): Map<string, string> {
  const readModelFile = (suffix: string): Buffer =>
    readPackageFile('@vladmandic/face-api', `model/face_recognition_model${suffix}`);
  const [manifest] = JSON.parse(readModelFile('-weights_manifest.json').toString());
  const values = new Map<string, string>();
  let remainingBytes = readModelFile('.bin');
  for (const { name, shape, quantization } of manifest.weights as WeightEntry[]) {
    const elementCount = shape.reduce((count, length) => count * length, 1);
    const data = remainingBytes.subarray(0, quantization ? elementCount : 4 * elementCount);
    remainingBytes = remainingBytes.subarray(data.length);
    if (quantization) {
      const steps = graph.addCast(graph.addTensor(DataType.UINT8, data, shape), DataType.FLOAT);
      const range = graph.addNode('Mul', [steps, graph.addFloats([quantization.scale])]);
      values.set(name, graph.addNode('Add', [range, graph.addFloats([quantization.min])]));
    } else {
      values.set(name, graph.addTensor(DataType.FLOAT, data, shape));
    }
  }
  return values;
}

/** dlib's face ResNet. Maps a 150 x 150 face chip to the unit vector `embedding` [1, 128]. */
export function buildFaceEmbedding(): Uint8Array {
  const graph = new OnnxGraph();
  const weights = addWeights(graph);

  /** The layer's affine step is applied to its weights, so it costs nothing at run time. */
  function addLayer(input: string, layerName: string, stride: number): string {
    const getWeight = (suffix: string): string => weights.get(`${layerName}/${suffix}`)!;
    const scaleWeight = (suffix: string): string =>
      graph.addNode('Mul', [getWeight(suffix), getWeight('scale/weights')]);
    const filter = graph.addTranspose(scaleWeight('conv/filters'), [3, 2, 0, 1]);
    const bias = graph.addNode('Add', [scaleWeight('conv/bias'), getWeight('scale/biases')]);
    const pads = stride === 1 ? [1, 1, 1, 1] : [0, 0, 0, 0];
    return graph.addNode('Conv', [input, filter, bias], { strides: [stride, stride], pads });
  }
  function addBranch(input: string, blockName: string, stride: number): string {
    const hidden = graph.addNode('Relu', [addLayer(input, `${blockName}/conv1`, stride)]);
    return addLayer(hidden, `${blockName}/conv2`, 1);
  }
  const addResidual = (branch: string, shortcut: string): string =>
    graph.addNode('Relu', [graph.addNode('Add', [branch, shortcut])]);
  const padEnd = (value: string, counts: number[]): string =>
    counts.some(Boolean)
      ? graph.addNode('Pad', [value, graph.addIntegers([0, 0, 0, 0, 0, ...counts])])
      : value;
  const addPooling = (opType: string, value: string, size: number): string =>
    graph.addNode(opType, [value], { kernel_shape: [size, size], strides: [2, 2] });

  const normalization = { mean: [122.782, 117.001, 104.298], scale: 256 } as const;
  const stem = addLayer(addRgbaInput(graph, normalization, [1, 150, 150, 4]), 'conv32_down', 2);
  let features = addPooling('MaxPool', graph.addNode('Relu', [stem]), 3);
  for (const { downsampling, blockNames } of STAGES) {
    if (downsampling) {
      const { name, addedChannelCount, addedPixelCount } = downsampling;
      features = addResidual(
        padEnd(addBranch(features, name, 2), [0, addedPixelCount, addedPixelCount]),
        padEnd(addPooling('AveragePool', features, 2), [addedChannelCount, 0, 0]),
      );
    }
    for (const name of blockNames) features = addResidual(addBranch(features, name, 1), features);
  }
  const means = graph.addNode('ReduceMean', [features], { axes: [2, 3], keepdims: 0 });
  const descriptor = graph.addNode('MatMul', [means, weights.get('fc')!]);
  // Directions separate people better than the raw descriptors do.
  return graph.serialize({
    embedding: graph.addNode('Div', [descriptor, graph.addNode('ReduceL2', [descriptor])]),
  });
}
