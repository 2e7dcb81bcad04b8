import type { OnnxGraph } from './onnx-graph';

const HEAD_OPERATORS = ['Add', 'BatchNormalization', 'Relu', 'ConvTranspose'];
const BLOCK_SIZE = 2;
const PHASE_COUNT = BLOCK_SIZE ** 2;

/**
 * The text detector ends in two 2 x 2 transposed convolutions of stride 2. Each equals a 1 x 1
 * convolution with a group of channels for each output phase, followed by DepthToSpace. In that
 * form ONNX Runtime fuses the operators between them, and only the final map is rearranged.
 */
export function deferHeadUpsampling(graph: OnnxGraph): void {
  const first = graph.nodes.find(({ opType }) => opType === 'ConvTranspose')!;
  const [bias, normalization, activation, second] = graph.findChain(first, HEAD_OPERATORS)!;
  const channelCount = graph.readFloats(bias!.input![1]!).length;
  const repeatForPhases = (value: string): string =>
    graph.addNode('Concat', Array<string>(PHASE_COUNT).fill(value), { axis: 0 });
  const convertWeights = (weights: string): string =>
    graph.addReshape(graph.addTranspose(weights, [2, 3, 1, 0]), [-1, channelCount, 1, 1]);

  normalization!.input = [
    graph.addNode('Conv', [
      first.input![0]!,
      convertWeights(first.input![1]!),
      repeatForPhases(graph.addReshape(bias!.input![1]!, [-1])),
    ]),
    ...normalization!.input!.slice(1).map(repeatForPhases),
  ];
  const logits = graph.addNode(
    'Conv',
    [activation!.output![0]!, repeatForPhases(convertWeights(second!.input![1]!))],
    { group: PHASE_COUNT },
  );
  const addUpsampling = (value: string): string =>
    graph.addNode('DepthToSpace', [value], { blocksize: BLOCK_SIZE });
  graph.replaceNode(second!, addUpsampling(addUpsampling(logits)));
}
