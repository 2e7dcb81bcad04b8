import type { IconName } from '@/components/icon';
import {
  BITRATE_RANGE_MBPS,
  FREE_PHOTO_LIMIT,
  type PaywallReason,
} from '@/core/entitlement/limits';
import type { Product } from '@/core/entitlement/product';
import { formatCount } from '@/core/format-count';
import { MAX_PROJECT_PHOTO_COUNT } from '@/core/project/schema';

interface Benefit {
  readonly icon: IconName;
  readonly title: string;
  readonly detail: string;
}

export const BENEFITS: readonly Benefit[] = [
  {
    icon: 'photos',
    title: `No ${FREE_PHOTO_LIMIT}-photo limit`,
    detail: `Up to ${formatCount(MAX_PROJECT_PHOTO_COUNT, 'photo')} in a project`,
  },
  { icon: 'expand', title: 'Export in 4K', detail: 'Four times the detail of 1080p' },
  {
    icon: 'sliders',
    title: 'Frame rate and bitrate',
    detail: `24, 30 or 60 fps, up to ${BITRATE_RANGE_MBPS.max} Mbps`,
  },
  { icon: 'signature', title: 'Signature optional', detail: 'Keep it, or leave it off' },
];

const REASON_TEXTS: Record<PaywallReason, string> = {
  photoLimit: `Free projects hold up to ${FREE_PHOTO_LIMIT} photos.`,
  resolution: 'Exporting in 4K needs Pro.',
  frameRate: 'Choosing the frame rate needs Pro.',
  bitrate: 'Choosing the bitrate needs Pro.',
  signature: 'Removing the signature needs Pro.',
};

/** `reason` comes from the URL, so it can be any value. */
export function describeReason(reason: unknown, hasTrial: boolean): string {
  const entry = Object.entries(REASON_TEXTS).find(([key]) => key === reason);
  if (!entry) return 'Longer stories, in sharper video.';
  const [key, text] = entry;
  return hasTrial && key !== 'photoLimit' ? `${text} The trial doesn’t include it.` : text;
}

export function describePrice({ trialDayCount, priceText, period }: Product): string {
  const price = `${priceText} a ${period}`;
  const offer = trialDayCount ? `${formatCount(trialDayCount, 'day')} free, then ${price}` : price;
  return `${offer}. Renews automatically until you cancel.`;
}
