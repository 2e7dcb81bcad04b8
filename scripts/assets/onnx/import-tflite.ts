import { toObject as parseFlexBuffer } from 'flatbuffers/js/flexbuffers.js';

import {
  addCropMatrix,
  addFeatureCrop,
  addTransformedPoints,
  type CropOptions,
} from './landmark-operators';
import { type Attributes, DataType, type OnnxGraph } from './onnx-graph';
import { parseTflite, type TfliteOperator, type TfliteTensor } from './parse-tflite';
import { addRgbaInput, NCHW_TO_NHWC, NHWC_TO_NCHW, type Normalization } from './rgba-input';

/** `getOperand` returns an input of the operator. Every value of rank 4 has the NCHW layout. */
type OperatorConverter = (
  graph: OnnxGraph,
  getOperand: (inputIndex: number) => string,
  operator: TfliteOperator,
) => string;

const RELU_ACTIVATION = 1;

/** Derives the padding from the shapes. TensorFlow puts the odd pixel at the end. */
function getWindowAttributes(operator: TfliteOperator, kernelShape: number[]): Attributes {
  const strides = [2, 1].map((fieldId) => operator.options!.getInt32(fieldId));
  const paddings = strides.map((stride, axis) => {
    const coveredLength = (operator.output.shape[axis + 1]! - 1) * stride + kernelShape[axis]!;
    return Math.max(0, coveredLength - operator.inputs[0]!.shape[axis + 1]!) / 2;
  });
  const pads = [...paddings.map(Math.floor), ...paddings.map(Math.ceil)];
  return { kernel_shape: kernelShape, strides, pads };
}

function addFusedActivation(graph: OnnxGraph, value: string, activation = 0): string {
  if (activation > RELU_ACTIVATION) {
    throw new RangeError(`activation must be NONE (0) or RELU (1), got ${activation}`);
  }
  return activation === RELU_ACTIVATION ? graph.addNode('Relu', [value]) : value;
}

function createConvolutionConverter(isDepthwise: boolean): OperatorConverter {
  return (graph, getOperand, operator) => {
    const filterShape = operator.inputs[1]!.shape;
    const filter = isDepthwise ? graph.addTranspose(getOperand(1), [1, 0, 2, 3]) : getOperand(1);
    const value = graph.addNode('Conv', [getOperand(0), filter, getOperand(2)], {
      ...getWindowAttributes(operator, filterShape.slice(1, 3)),
      group: isDepthwise ? filterShape[3]! : 1,
    });
    return addFusedActivation(graph, value, operator.options?.getInt8(isDepthwise ? 4 : 3));
  };
}

const BUILTIN_OPERATOR_NAMES: Readonly<Record<string, string>> = {
  0: 'ADD',
  2: 'CONCATENATION',
  3: 'CONV_2D',
  4: 'DEPTHWISE_CONV_2D',
  6: 'DEQUANTIZE',
  17: 'MAX_POOL_2D',
  18: 'MUL',
  19: 'RELU',
  22: 'RESHAPE',
  23: 'RESIZE_BILINEAR',
  34: 'PAD',
  45: 'STRIDED_SLICE',
  54: 'PRELU',
};

/** Covers the operators and options that occur in the pinned MediaPipe face models. */
const CONVERTERS: Readonly<Record<string, OperatorConverter>> = {
  ADD: (graph, getOperand, { options }) =>
    addFusedActivation(graph, graph.addNode('Add', [0, 1].map(getOperand)), options?.getInt8(0)),
  CONCATENATION: (graph, getOperand, { inputs, options }) =>
    graph.addNode('Concat', [...inputs.keys()].map(getOperand), { axis: options!.getInt32(0) }),
  CONV_2D: createConvolutionConverter(false),
  DEPTHWISE_CONV_2D: createConvolutionConverter(true),
  DEQUANTIZE: (graph, getOperand) => graph.addCast(getOperand(0), DataType.FLOAT),
  MAX_POOL_2D(graph, getOperand, operator) {
    const kernelShape = [4, 3].map((fieldId) => operator.options!.getInt32(fieldId));
    return graph.addNode('MaxPool', [getOperand(0)], getWindowAttributes(operator, kernelShape));
  },
  MUL: (graph, getOperand) => graph.addNode('Mul', [0, 1].map(getOperand)),
  RELU: (graph, getOperand) => graph.addNode('Relu', [getOperand(0)]),
  RESHAPE(graph, getOperand, { inputs, output }) {
    const isImage = inputs[0]!.shape.length === 4;
    const source = isImage ? graph.addTranspose(getOperand(0), NCHW_TO_NHWC) : getOperand(0);
    const value = graph.addReshape(source, output.shape);
    return output.shape.length === 4 ? graph.addTranspose(value, NHWC_TO_NCHW) : value;
  },
  RESIZE_BILINEAR(graph, getOperand, { output }) {
    const sizes = graph.addIntegers(NHWC_TO_NCHW.map((axis) => output.shape[axis]!));
    return graph.addNode('Resize', [getOperand(0), '', '', sizes], { mode: 'linear' });
  },
  PAD(graph, getOperand, { inputs }) {
    const paddings = new Int32Array(inputs[1]!.data.buffer);
    const pads = [0, 1].flatMap((side) => NHWC_TO_NCHW.map((axis) => paddings[2 * axis + side]!));
    return graph.addNode('Pad', [getOperand(0), graph.addIntegers(pads)]);
  },
  STRIDED_SLICE(_graph, getOperand, { inputs, output }) {
    if (inputs[0]!.shape.join() === output.shape.join()) return getOperand(0);
    throw new RangeError(`STRIDED_SLICE must keep its input shape, got [${output.shape}]`);
  },
  PRELU: (graph, getOperand) =>
    graph.addNode('PRelu', [getOperand(0), graph.addReshape(getOperand(1), [-1, 1, 1])]),
  Landmarks2TransformMatrix: (graph, getOperand, { customOptions }) =>
    addCropMatrix(graph, getOperand(0), parseFlexBuffer(customOptions.buffer) as CropOptions),
  TransformLandmarks: (graph, getOperand) =>
    addTransformedPoints(graph, getOperand(0), getOperand(1)),
  TransformTensorBilinear: (graph, getOperand, { inputs, output }) =>
    addFeatureCrop(graph, getOperand(0), getOperand(1), {
      featureSize: inputs[0]!.shape[1]!,
      cropSize: output.shape[1]!,
    }),
};

/** Weights keep their stored type and layout: ONNX Runtime folds the conversions when it loads. */
function addConstant(graph: OnnxGraph, { isFloat16, data, shape }: TfliteTensor): string {
  const stored = graph.addTensor(isFloat16 ? DataType.FLOAT16 : DataType.FLOAT, data, shape);
  const value = graph.addCast(stored, DataType.FLOAT);
  return shape.length === 4 ? graph.addTranspose(value, NHWC_TO_NCHW) : value;
}

/** Adds a TFLite image model behind an RGBA input. Returns a lookup of values by tensor name. */
export function importTflite(
  graph: OnnxGraph,
  modelBytes: Uint8Array,
  normalization: Normalization,
): (tensorName: string) => string {
  const { input, operators } = parseTflite(modelBytes);
  const inputShape = [...input.shape.slice(0, 3), 4];
  const values = new Map([[input, addRgbaInput(graph, normalization, inputShape)]]);
  for (const operator of operators) {
    const convertOperator = CONVERTERS[BUILTIN_OPERATOR_NAMES[operator.code] ?? operator.code];
    if (!convertOperator) throw new RangeError(`unsupported TFLite operator ${operator.code}`);
    const getOperand = (inputIndex: number): string => {
      const tensor = operator.inputs[inputIndex]!;
      return values.get(tensor) ?? addConstant(graph, tensor);
    };
    values.set(operator.output, convertOperator(graph, getOperand, operator));
  }
  return (tensorName) => {
    const entry = [...values].find(([{ name }]) => name === tensorName);
    if (!entry) throw new RangeError(`tensorName must name an operator output, got ${tensorName}`);
    return entry[1];
  };
}
