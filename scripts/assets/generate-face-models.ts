import { buildFaceDetector } from './face/build-face-detector';
import { buildFaceEmbedding } from './face/build-face-embedding';
import { buildFaceMesh } from './face/build-face-mesh';
import { writeModelFile } from './model-files';

export function generateFaceModels(): void {
  writeModelFile('face-detector.onnx', buildFaceDetector());
  writeModelFile('face-mesh.onnx', buildFaceMesh());
  writeModelFile('face-embedding.onnx', buildFaceEmbedding());
}
