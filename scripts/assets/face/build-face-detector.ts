import { importTflite } from '../onnx/import-tflite';
import { DataType, OnnxGraph } from '../onnx/onnx-graph';
import { readPackageFile } from '../model-files';

const INPUT_SIZE = 192;
const GRID_SIZE = 48;
const MAX_FACE_COUNT = 32;
const NEIGHBORHOOD = { kernel_shape: [3, 3], pads: [1, 1, 1, 1] };

/**
 * BlazeFace (full range) with its anchor decoding. The output `faces` [32, 9] is sorted by score.
 * A row is: score, centre, size, left eye, right eye, each pair as (x, y) in 0..1 of the input.
 */
export function buildFaceDetector(): Uint8Array {
  const graph = new OnnxGraph();
  const getValue = importTflite(
    graph,
    readPackageFile('@mediapipe/face_detection', 'face_detection_full_range.tflite'),
    { mean: 127.5, scale: 127.5 },
  );
  const convertToPlanes = (rows: string): string =>
    graph.addReshape(graph.addTranspose(rows, [0, 2, 1]), [1, -1, GRID_SIZE, GRID_SIZE]);

  const cellCenters = Array.from({ length: GRID_SIZE }, (_, index) => (index + 0.5) / GRID_SIZE);
  const anchors = cellCenters.flatMap((y) => cellCenters.flatMap((x) => [x, y, 0, 0, x, y, x, y]));
  const offsets = graph.addNode('Div', [
    graph.addGather(getValue('reshaped_regressor_face_4'), [0, 1, 2, 3, 4, 5, 6, 7], 2),
    graph.addFloats([INPUT_SIZE]),
  ]);
  const boxes = convertToPlanes(
    graph.addNode('Add', [offsets, graph.addFloats(anchors, [1, GRID_SIZE ** 2, 8])]),
  );
  const scores = graph.addNode('Sigmoid', [
    convertToPlanes(getValue('reshaped_classifier_face_4')),
  ]);

  // A face is a local maximum of the score. Its box is the score-weighted mean of the 3 x 3 cells.
  const isMaximum = graph.addNode('Equal', [
    scores,
    graph.addNode('MaxPool', [scores], NEIGHBORHOOD),
  ]);
  const peakScores = graph.addNode('Mul', [scores, graph.addCast(isMaximum, DataType.FLOAT)]);
  const meanBoxes = graph.addNode('Div', [
    graph.addNode('AveragePool', [graph.addNode('Mul', [boxes, scores])], NEIGHBORHOOD),
    graph.addNode('AveragePool', [scores], NEIGHBORHOOD),
  ]);
  const [, cellIndices] = graph.addTopK(graph.addReshape(peakScores, [-1]), MAX_FACE_COUNT);
  const cells = graph.addNode('Concat', [peakScores, meanBoxes], { axis: 1 });
  const columns = graph.addNode('Gather', [graph.addReshape(cells, [9, -1]), cellIndices], {
    axis: 1,
  });
  return graph.serialize({ faces: graph.addTranspose(columns, [1, 0]) });
}
