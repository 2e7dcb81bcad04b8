import type { Size } from '../geometry/types';

/** Differs after the system's photo editor has changed an asset, which keeps its id. */
export interface AssetRevision extends Size {
  readonly modificationTimeMs: number;
}

export function formatRevision({ width, height, modificationTimeMs }: AssetRevision): string {
  return `${width}x${height}-${modificationTimeMs.toString(36)}`;
}

/** `formattedRevision` is a result of `formatRevision`. */
export function hasRevisionSize(formattedRevision: string, { width, height }: Size): boolean {
  return formattedRevision.startsWith(`${width}x${height}-`);
}
