import { cpSync } from 'node:fs';

const FILE_NAMES = ['ort.wasm.min.js', 'ort-wasm-simd-threaded.mjs', 'ort-wasm-simd-threaded.wasm'];

/** Metro cannot bundle onnxruntime-web's dynamic import, so the web build serves it as files. */
export function copyOnnxRuntime(): void {
  for (const fileName of FILE_NAMES) {
    cpSync(
      `node_modules/onnxruntime-web/dist/${fileName}`,
      `public/generated/onnxruntime/${fileName}`,
    );
  }
}
