import { parseISO } from 'date-fns/parseISO';

import type { ProjectPhoto } from './schema';

/** Returns noon of the capture's calendar day, so the device's time zone never changes the day. */
export function parseCaptureDay(takenAt: string): Date {
  return parseISO(`${takenAt.slice(0, 10)}T12:00:00`);
}

/** Returns the earliest and latest `takenAt`, or null when no photo has one. */
export function getCaptureRange(
  photos: readonly ProjectPhoto[],
): { earliest: string; latest: string } | null {
  let earliest: string | null = null;
  let latest: string | null = null;
  for (const { takenAt } of photos) {
    if (takenAt === null) continue;
    if (earliest === null || takenAt < earliest) earliest = takenAt;
    if (latest === null || takenAt > latest) latest = takenAt;
  }
  return earliest && latest ? { earliest, latest } : null;
}
