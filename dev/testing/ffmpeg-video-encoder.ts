import { type ChildProcessByStdio, spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import type { Writable } from 'node:stream';
import { fileURLToPath } from 'node:url';

import type {
  VideoEncoderErrorCode,
  VideoEncoderModule,
  VideoEncoderSettings,
} from '../../modules/video-encoder/src/types';

interface Session {
  readonly ffmpeg: ChildProcessByStdio<Writable, null, null>;
  readonly exit: Promise<unknown[]>;
  readonly outputPath: string;
  readonly frameByteCount: number;
}

export function createEncoderError(code: VideoEncoderErrorCode, message: string = code): Error {
  return Object.assign(new Error(message), { code });
}

function isSupported({ width, height, fps, bitsPerSecond }: VideoEncoderSettings): boolean {
  const values = [width / 2, height / 2, fps, bitsPerSecond];
  return values.every((value) => Number.isInteger(value) && value > 0);
}

/** The interface of modules/video-encoder on FFmpeg, for tests and benchmarks. */
export function createFfmpegVideoEncoder(): VideoEncoderModule {
  let session: Session | null = null;

  function getSession(): Session {
    if (!session) throw createEncoderError('ERR_ENCODING_FAILED', 'startEncoding was not called');
    return session;
  }

  return {
    getCapabilities: async (settings) => ({ isSupported: isSupported(settings) }),

    async startEncoding(outputUri, settings) {
      if (session) throw createEncoderError('ERR_ENCODING_FAILED', 'a session was not released');
      if (!isSupported(settings)) throw createEncoderError('ERR_UNSUPPORTED_SETTINGS');
      const { width, height, fps, bitsPerSecond } = settings;
      const outputPath = fileURLToPath(outputUri);
      const options = [
        `-v error -y -f rawvideo -pix_fmt rgba -s ${width}x${height} -r ${fps} -i -`,
        '-vf scale=out_color_matrix=bt709:out_range=tv -pix_fmt yuv420p',
        '-colorspace bt709 -color_primaries bt709 -color_trc bt709',
        `-c:v libx264 -preset ultrafast -threads 1 -b:v ${bitsPerSecond} -movflags +faststart`,
      ].flatMap((line) => line.split(' '));
      const ffmpeg = spawn('ffmpeg', [...options, outputPath], {
        stdio: ['pipe', 'ignore', 'inherit'],
      });
      // The callback of the failed write receives the same error.
      ffmpeg.stdin.on('error', () => undefined);
      const frameByteCount = width * height * 4;
      session = { ffmpeg, exit: once(ffmpeg, 'exit'), outputPath, frameByteCount };
    },

    async appendFrames(pixels, frameCount) {
      const { ffmpeg, frameByteCount } = getSession();
      if (pixels.length !== frameByteCount || frameCount < 1) {
        const message = `invalid pixels (${pixels.length} bytes) or frameCount (${frameCount})`;
        throw createEncoderError('ERR_ENCODING_FAILED', message);
      }
      for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
        const error = await new Promise((resolve) => ffmpeg.stdin.write(pixels, resolve));
        if (ffmpeg.killed) throw createEncoderError('ERR_CANCELLED');
        if (error) throw createEncoderError('ERR_ENCODING_FAILED', String(error));
      }
    },

    async finishEncoding() {
      const { ffmpeg, exit } = getSession();
      ffmpeg.stdin.end();
      const [exitCode] = await exit;
      session = null;
      if (exitCode !== 0) throw createEncoderError('ERR_ENCODING_FAILED', `exit code ${exitCode}`);
    },

    async cancelEncoding() {
      if (!session) return;
      const { ffmpeg, exit, outputPath } = session;
      ffmpeg.kill('SIGKILL');
      await exit;
      rmSync(outputPath, { force: true });
      session = null;
    },
  };
}
