import type { IconName } from '@/components/icon';
import type { ThemeColor } from '@/constants/theme';
import type { AlignStatus, ProjectPhoto } from '@/core/project/schema';
import type { AvailabilityMap } from '@/hooks/use-asset-availability';

export interface PhotoStatus {
  readonly label: string;
  readonly hint?: string;
  readonly icon: IconName;
  readonly fill: ThemeColor;
  readonly isExcluded?: boolean;
}

const STATUSES: Record<AlignStatus | 'missing' | 'inaccessible', PhotoStatus> = {
  pending: { label: 'Aligning', icon: 'clock', fill: 'onMedia' },
  auto: { label: 'Aligned', icon: 'check', fill: 'success' },
  manual: { label: 'Aligned by you', icon: 'edit', fill: 'success' },
  needsReview: {
    label: 'Needs a look',
    hint: 'Tap Adjust to check the markers.',
    icon: 'warning',
    fill: 'warning',
  },
  failed: {
    label: 'Not aligned',
    hint: 'Tap Adjust and place the markers to include it.',
    icon: 'close',
    fill: 'danger',
    isExcluded: true,
  },
  skipped: { label: 'Skipped', icon: 'eyeOff', fill: 'onMedia', isExcluded: true },
  missing: {
    label: 'Missing',
    hint: 'This photo is no longer in your library.',
    icon: 'missingPhoto',
    fill: 'danger',
    isExcluded: true,
  },
  inaccessible: {
    label: 'Unavailable',
    hint: 'Allow Beatlock to use this photo in Settings.',
    icon: 'lock',
    fill: 'warning',
    isExcluded: true,
  },
};

export function getPhotoStatus(photo: ProjectPhoto, availability: AvailabilityMap): PhotoStatus {
  const value = availability.get(photo.assetId);
  return STATUSES[value === 'missing' || value === 'inaccessible' ? value : photo.alignStatus];
}
