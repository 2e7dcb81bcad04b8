import type { onnx } from 'onnx-proto';

import type { OnnxGraph } from './onnx-graph';

const KERNEL_SIZE = 3;
const PADS = [1, 1, 1, 1];
/** Above this upsampling factor, splitting a sum costs more additions than it saves products. */
const MAX_SPLIT_SCALE = 2;

/** Returns, for each tap, the outputs at which it reads one pixel that was enlarged by `scale`. */
function addTapMasks(graph: OnnxGraph, scale: number): string {
  const size = scale + KERNEL_SIZE - 1;
  const axisMasks = Array.from({ length: KERNEL_SIZE }, (_, tapIndex) =>
    Array<number>(size)
      .fill(0)
      .fill(1, KERNEL_SIZE - 1 - tapIndex, size - tapIndex),
  );
  const masks = axisMasks.flatMap((rows) =>
    axisMasks.flatMap((columns) => rows.flatMap((row) => columns.map((column) => row * column))),
  );
  return graph.addFloats(masks, [KERNEL_SIZE ** 2, 1, size, size]);
}

/**
 * Returns the 3 x 3 convolution of `value` after a nearest-neighbour upsampling by `scale`.
 * The product of each tap is computed once, before the upsampling.
 */
function addUpsampledConvolution(
  graph: OnnxGraph,
  value: string,
  weights: string,
  scale: number,
): string {
  if (scale === 1) return graph.addNode('Conv', [value, weights], { pads: PADS });
  const tapRows = graph.addNode('Flatten', [graph.addTranspose(weights, [0, 2, 3, 1])], {
    axis: 3,
  });
  const products = graph.addNode('Conv', [value, graph.addReshape(tapRows, [0, 0, 1, 1])]);
  const channels = graph.addNode(
    'ConvTranspose',
    [graph.addReshape(products, [-1, KERNEL_SIZE ** 2, 0, 0]), addTapMasks(graph, scale)],
    { strides: [scale, scale], pads: PADS },
  );
  return graph.addReshape(channels, [1, -1, 0, 0]);
}

/**
 * `lateral` computes `y + y * gate(mean(y))`, where y is a 1 x 1 expansion of a few channels.
 * Returns those channels, and the weights that convolve them as `weights` convolve `lateral`.
 */
function absorbLateral(
  graph: OnnxGraph,
  lateral: onnx.INodeProto,
  weights: string,
): [value: string, weights: string] {
  const [expansion, product] = lateral.input!.map((input) => graph.getProducer(input));
  const [value, expansionWeights] = expansion!.input as [string, string];
  const [pooling] = graph.findChain(expansion!, ['GlobalAveragePool']) ?? [];
  if (pooling) {
    const mean = graph.addNode('GlobalAveragePool', [value]);
    graph.replaceNode(pooling, graph.addNode('Conv', [mean, expansionWeights]));
  }
  const gain = graph.addNode('Add', [product!.input![1]!, graph.addFloats([1])]);
  const projection = graph.addTranspose(expansionWeights, [1, 0, 2, 3]);
  return [value, graph.addNode('Conv', [weights, graph.addNode('Mul', [projection, gain])])];
}

/** Returns terms whose sum is `addUpsampledConvolution` of the same parameters. */
function addTerms(graph: OnnxGraph, value: string, weights: string, scale: number): string[] {
  const producer = graph.getProducer(value);
  const inputs = producer.input!;
  if (producer.opType === 'Resize') {
    return addTerms(graph, inputs[0]!, weights, scale * graph.readFloats(inputs[2]!).at(-1)!);
  }
  if (producer.opType === 'Concat') {
    const parts = inputs.map((input) => `${input}_weights`);
    graph.appendNode('Split', [weights], parts, { axis: 1 });
    return inputs.flatMap((input, index) => addTerms(graph, input, parts[index]!, scale));
  }
  const isMerge = producer.opType === 'Add' && graph.getProducer(inputs[1]!).opType === 'Resize';
  if (!isMerge || scale > MAX_SPLIT_SCALE) {
    return [addUpsampledConvolution(graph, value, weights, scale)];
  }
  const lateral = absorbLateral(graph, graph.getProducer(inputs[0]!), weights);
  return [
    addUpsampledConvolution(graph, ...lateral, scale),
    ...addTerms(graph, inputs[1]!, weights, scale),
  ];
}

/**
 * Half of the text detector's products are in 3 x 3 convolutions over sums and concatenations of
 * upsampled or expanded maps. Convolution is linear, so each map can be convolved at its own
 * resolution and channel count, with the same result for a batch of one image.
 */
export function factorPyramidConvolutions(graph: OnnxGraph): void {
  const convolutions = graph.nodes
    .filter(({ opType }) => opType === 'Resize')
    .flatMap((resize) =>
      ['Add', 'Concat'].flatMap((opType) => graph.findChain(resize, [opType, 'Conv'])?.[1] ?? []),
    );
  for (const convolution of new Set(convolutions)) {
    const [value, weights] = convolution.input as [string, string];
    graph.replaceNode(convolution, graph.addNode('Sum', addTerms(graph, value, weights, 1)));
  }
}
