import type { onnx } from 'onnx-proto';

import type { OnnxGraph } from './onnx-graph';

const AFFINE_OPERATORS = ['Mul', 'Add'];
const HARD_SWISH_OPERATORS = ['Add', 'Clip', 'Mul', 'Div'];

/**
 * A block of the PP-LCNetV3 backbone computes `c * hardSwish(a * conv(x) + b) + d` with scalars
 * a to d, exported as eight elementwise operators. Moving a, b and c into the convolution's
 * weights leaves three, with the same result.
 */
export function fuseLcnetBlocks(graph: OnnxGraph): void {
  const nodes = [...graph.nodes];

  function getScalarOperand({ input, name }: onnx.INodeProto): number {
    const constant = nodes.find(
      ({ opType, output }) => opType === 'Constant' && input!.includes(output![0]!),
    );
    const values = constant && graph.readFloats(constant.output![0]!);
    if (values?.length !== 1) throw new RangeError(`node ${name} must have one float operand`);
    return values[0]!;
  }

  const addScalarOperation = (opType: string, value: string, scalar: number): string =>
    graph.addNode(opType, [value, graph.addFloats([scalar])]);

  for (const convolution of nodes.filter(({ opType }) => opType === 'Conv')) {
    const affine = graph.findChain(convolution, AFFINE_OPERATORS);
    // The residual gates of the detector's neck have the same operators, but no bias.
    if (!affine || convolution.input!.length < 3) continue;
    const activation = graph.findChain(affine[1]!, [...HARD_SWISH_OPERATORS, ...AFFINE_OPERATORS]);
    const [a = 1, b = 0, c = 1, d = 0] = [...affine, ...(activation?.slice(-2) ?? [])].map(
      getScalarOperand,
    );

    // ONNX Runtime computes the new weights once, when it loads the model.
    const [input, weights, bias] = convolution.input as [string, string, string];
    convolution.input = [
      input,
      addScalarOperation('Mul', weights, a * c),
      addScalarOperation('Add', addScalarOperation('Mul', bias, a * c), b * c),
    ];
    let value = convolution.output![0]!;
    if (activation) {
      const gate = graph.addNode('HardSigmoid', [value], { alpha: { float: 1 / (6 * c) } });
      value = addScalarOperation('Add', graph.addNode('Mul', [value, gate]), d);
    }
    graph.replaceNode((activation ?? affine).at(-1)!, value);
  }
}
