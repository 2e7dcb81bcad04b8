import type { EncoderSettings } from '@/core/export/types';

export type EncoderConfig = VideoEncoderConfig & { bitrate: number; framerate: number };

/** High, Main and Constrained Baseline, in order of preference. */
const PROFILE_CODES = ['6400', '4d00', '42e0'];
const MAX_LEVEL_4_PIXEL_COUNT = 1920 * 1080;

/** Returns level 4.2 up to 1080p at 60 fps, and level 5.1 or 5.2 above it. */
function getLevelCode({ width, height, fps }: EncoderSettings): string {
  if (width * height <= MAX_LEVEL_4_PIXEL_COUNT) return '2a';
  return fps <= 30 ? '33' : '34';
}

/**
 * Returns the H.264 configuration with the best supported profile, or null. It states no hardware
 * preference, so the browser takes a hardware encoder where it has one.
 */
export async function findEncoderConfig(settings: EncoderSettings): Promise<EncoderConfig | null> {
  if (typeof VideoEncoder === 'undefined') return null;
  for (const profileCode of PROFILE_CODES) {
    const config: EncoderConfig = {
      codec: `avc1.${profileCode}${getLevelCode(settings)}`,
      width: settings.width,
      height: settings.height,
      framerate: settings.fps,
      bitrate: Math.round(settings.bitrateMbps * 1e6),
      avc: { format: 'avc' },
    };
    if ((await VideoEncoder.isConfigSupported(config)).supported) return config;
  }
  return null;
}
