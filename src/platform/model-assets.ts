import type { ModelName } from '@/core/recognition/types';

/** Metro asset of each model, for `Asset.fromModule`. `npm ci` generates the files. */
export const MODEL_ASSETS: Readonly<Record<ModelName, number>> = {
  faceDetector: require('@/assets/generated/models/face-detector.onnx'),
  faceMesh: require('@/assets/generated/models/face-mesh.onnx'),
  faceEmbedding: require('@/assets/generated/models/face-embedding.onnx'),
  pet: require('@/assets/generated/models/pet.onnx'),
  textDetector: require('@/assets/generated/models/text-detector.onnx'),
  textRecognizer: require('@/assets/generated/models/text-recognizer.onnx'),
};
