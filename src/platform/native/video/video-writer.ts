import pLimit from 'p-limit';

import { AppError, type ErrorCode, rejectOnAbort, throwIfAborted } from '@/core/errors';
import { encodeStills } from '@/core/export/encode-stills';
import type {
  EncoderSettings,
  ExportPlan,
  VideoWriter,
  WriteVideoOptions,
} from '@/core/export/types';
import type { Rasterizer } from '@/core/scene/rasterizer';

import type {
  VideoEncoderErrorCode,
  VideoEncoderModule,
  VideoEncoderSettings,
} from '../../../../modules/video-encoder/src/types';
import { getNativeErrorCode } from '../get-native-error-code';

const ERROR_CODES: Record<string, ErrorCode> = {
  ERR_UNSUPPORTED_SETTINGS: 'encoderUnsupported',
  ERR_STORAGE_FULL: 'storageFull',
  ERR_INTERRUPTED: 'interrupted',
  ERR_CANCELLED: 'aborted',
  ERR_ENCODING_FAILED: 'encodingFailed',
} satisfies Record<VideoEncoderErrorCode, ErrorCode>;

export interface VideoWriterOptions {
  readonly encoder: VideoEncoderModule;
  readonly rasterizer: Rasterizer;
  readonly getOutputUri: (fileName: string) => string;
}

function toNativeSettings(settings: EncoderSettings): VideoEncoderSettings {
  const { width, height, fps, bitrateMbps } = settings;
  return { width, height, fps, bitsPerSecond: Math.round(bitrateMbps * 1_000_000) };
}

function throwEncoderError(cause: unknown): never {
  const code = ERROR_CODES[getNativeErrorCode(cause) ?? ''] ?? 'encodingFailed';
  throw new AppError(code, `the video encoder failed: ${cause}`, { cause });
}

export function createVideoWriter({
  encoder,
  rasterizer,
  getOutputUri,
}: VideoWriterOptions): VideoWriter {
  // The module has one session, so an export waits until a cancelled one has released it.
  const runExclusively = pLimit(1);

  async function encodePlan(plan: ExportPlan, options: WriteVideoOptions): Promise<void> {
    const { fileName, signal, onProgress } = options;
    await encoder
      .startEncoding(getOutputUri(fileName), toNativeSettings(plan.settings))
      .catch(throwEncoderError);
    await encodeStills(plan, {
      rasterizer,
      signal,
      onProgress,
      async appendFrames(pixels, frameCount) {
        // After an abort, the module's session may belong to the next export.
        throwIfAborted(signal);
        await encoder.appendFrames(pixels.data, frameCount).catch(throwEncoderError);
      },
    });
    throwIfAborted(signal);
    await encoder.finishEncoding().catch(throwEncoderError);
  }

  async function writeVideo(plan: ExportPlan, options: WriteVideoOptions): Promise<void> {
    throwIfAborted(options.signal);
    try {
      // An abort does not wait for the current decode, which can be an iCloud download.
      await rejectOnAbort(encodePlan(plan, options), options.signal);
    } catch (error) {
      await encoder.cancelEncoding();
      throw error;
    }
  }

  return {
    canEncode: async (settings) =>
      (await encoder.getCapabilities(toNativeSettings(settings))).isSupported,
    writeVideo: (plan, options) => runExclusively(writeVideo, plan, options),
  };
}
