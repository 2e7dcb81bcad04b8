import { loadRuntime } from '../../../dev/harness/create-node-context';
import { OCR_FILE_NAMES, readOcrAsset } from '../generate-text-models';
import { deferHeadUpsampling } from './defer-head-upsampling';
import { factorPyramidConvolutions } from './factor-pyramid-convolutions';
import { fuseLcnetBlocks } from './fuse-lcnet-blocks';
import { OnnxGraph } from './onnx-graph';

const [HEIGHT, WIDTH] = [64, 96];

/** The probabilities saturate, which would hide a difference. */
async function computeLogits(graph: OnnxGraph): Promise<Float32Array> {
  const { InferenceSession, Tensor } = loadRuntime();
  const logits = graph.getProducer(graph.originalOutputNames[0]!).input![0]!;
  const session = await InferenceSession.create(graph.serialize({ logits }));
  const pixels = Array.from({ length: 3 * HEIGHT * WIDTH }, (_, index) => Math.sin(index ** 1.2));
  const outputs = await session.run({
    [graph.originalInputNames[0]!]: new Tensor('float32', pixels, [1, 3, HEIGHT, WIDTH]),
  });
  await session.release();
  return outputs.logits!.data as Float32Array;
}

test('the rewritten text detector gives the logits of the published one', async () => {
  const graph = new OnnxGraph(readOcrAsset(OCR_FILE_NAMES.detector));
  const expected = await computeLogits(graph);
  fuseLcnetBlocks(graph);
  deferHeadUpsampling(graph);
  factorPyramidConvolutions(graph);
  const actual = await computeLogits(graph);

  expect(actual).toHaveLength(HEIGHT * WIDTH);
  expect(Math.max(...expected) - Math.min(...expected)).toBeGreaterThan(1);
  const errors = actual.map((value, index) => Math.abs(value - expected[index]!));
  expect(Math.max(...errors)).toBeLessThan(0.01);
}, 60_000);
