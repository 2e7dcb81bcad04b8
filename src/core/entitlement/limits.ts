import type { ExportSettings } from '../export/types';
import { clampNumber, type NumberRange } from '../math';
import { MAX_PROJECT_PHOTO_COUNT } from '../project/schema';

export type Tier = 'free' | 'trial' | 'pro';

/** The limit that opened the Paywall: its `reason` route parameter. */
export type PaywallReason = 'photoLimit' | 'resolution' | 'frameRate' | 'bitrate' | 'signature';

export const FREE_PHOTO_LIMIT = 10;
export const BITRATE_RANGE_MBPS: NumberRange = { min: 4, max: 50 };
const DEFAULT_BITRATES_MBPS = { 720: 8, 1080: 16, 2160: 45 } as const;

export function getPhotoLimit(tier: Tier): number {
  return tier === 'free' ? FREE_PHOTO_LIMIT : MAX_PROJECT_PHOTO_COUNT;
}

/** Maps requested settings to those that `tier` allows. Screens and the export both call it. */
export function getEffectiveSettings(
  tier: Tier,
  requested: Partial<ExportSettings>,
): ExportSettings {
  const { resolution = 1080, fps = 30, signatureKind = 'details' } = requested;
  if (tier === 'pro') {
    const { min, max } = BITRATE_RANGE_MBPS;
    const bitrateMbps = requested.bitrateMbps ?? DEFAULT_BITRATES_MBPS[resolution];
    return { resolution, fps, bitrateMbps: clampNumber(bitrateMbps, min, max), signatureKind };
  }
  const limitedResolution = resolution === 720 ? 720 : 1080;
  return {
    resolution: limitedResolution,
    fps: 30,
    bitrateMbps: DEFAULT_BITRATES_MBPS[limitedResolution],
    signatureKind: signatureKind === 'none' ? 'details' : signatureKind,
  };
}
