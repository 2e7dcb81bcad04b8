import { readPackageFile } from '../model-files';
import { importTflite } from '../onnx/import-tflite';
import { addDirection, addOrientedBounds, addPlanarPoints } from '../onnx/landmark-operators';
import { OnnxGraph } from '../onnx/onnx-graph';

const INPUT_SIZE = 192;
/** Attention Mesh is the first file in the package's asset archive. */
const MODEL_BYTE_COUNT = 2_495_952;
const MESH_INDICES = { noseBase: 2, leftOuterCorner: 33, rightOuterCorner: 263 };
const EYE_CONTOUR_INDICES = [...Array(16).keys()];
const EYE_CORNER_INDICES = [0, 8];

/**
 * Attention Mesh, reduced to what the app reads, in 0..1 of the input. Left means image left.
 * `points` [8, 2]: left and right eye centre, left eye's outer and inner corner, right eye's outer
 * and inner corner, nose base, centre of the levelled bounds. `size`: the longer side of the bounds.
 */
export function buildFaceMesh(): Uint8Array {
  const graph = new OnnxGraph();
  const archive = readPackageFile('@mediapipe/face_mesh', 'face_mesh_solution_packed_assets.data');
  const getValue = importTflite(graph, archive.subarray(0, MODEL_BYTE_COUNT), {
    mean: 0,
    scale: 255,
  });

  const mesh = addPlanarPoints(graph, getValue('output_mesh_identity'));
  const { noseBase, leftOuterCorner, rightOuterCorner } = MESH_INDICES;
  const eyeDirection = addDirection(graph, mesh, leftOuterCorner, rightOuterCorner);
  const bounds = addOrientedBounds(graph, mesh, eyeDirection);
  const eyes = ['output_left_eye', 'output_right_eye'].map((name) =>
    graph.addReshape(getValue(name), [-1, 2]),
  );
  // The centre comes from the eyelid contour, because the iris follows the gaze.
  const eyeCenters = eyes.map((eye) =>
    graph.addNode('ReduceMean', [graph.addGather(eye, EYE_CONTOUR_INDICES, 0)], { axes: [0] }),
  );
  const eyeCorners = eyes.map((eye) => graph.addGather(eye, EYE_CORNER_INDICES, 0));
  const pixelIndices = graph.addNode(
    'Concat',
    [...eyeCenters, ...eyeCorners, graph.addGather(mesh, [noseBase], 0), bounds.center],
    { axis: 0 },
  );
  const normalizeValue = (value: string): string =>
    graph.addNode('Div', [value, graph.addFloats([INPUT_SIZE])]);
  return graph.serialize({
    // The centre of the pixel with index i is at i + 0.5.
    points: normalizeValue(graph.addNode('Add', [pixelIndices, graph.addFloats([0.5])])),
    size: normalizeValue(graph.addNode('ReduceMax', [bounds.size])),
    presence: graph.addNode('Sigmoid', [getValue('conv_faceflag')]),
  });
}
