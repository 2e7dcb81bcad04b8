import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { Size } from '../geometry/types';

const MAX_PHOTO_PIXEL_COUNT = 250_000_000;

export function exceedsPixelLimit(size: Size | null): boolean {
  return size !== null && size.width * size.height > MAX_PHOTO_PIXEL_COUNT;
}

export interface Coordinates {
  readonly latitude: number;
  readonly longitude: number;
}

/** EXIF (`2024:05:31 23:30:00`), XMP and IPTC dates. Fractions and the UTC offset are not captured. */
const DATE_TIME_PATTERN = /^([12]\d{3})[:-](\d\d)[:-](\d\d)(?:[ T](\d\d:\d\d)(:\d\d)?)?/;

/**
 * Returns the first valid date among `tagValues` as wall-clock time: `2024-05-31T23:30:00`.
 * The text is never converted to an instant, so the device's time zone cannot change the date.
 */
export function parseCaptureTime(...tagValues: unknown[]): string | null {
  for (const value of tagValues) {
    const match = typeof value === 'string' && DATE_TIME_PATTERN.exec(value.trim());
    if (!match) continue;
    const [, year, month, day, hoursAndMinutes = '00:00', seconds = ':00'] = match;
    const takenAt = `${year}-${month}-${day}T${hoursAndMinutes}${seconds}`;
    if (isValid(parseISO(takenAt))) return takenAt;
  }
  return null;
}

/** Formats an instant as wall-clock time in the device's time zone. */
export function formatLocalTime(timeMs: number): string {
  return lightFormat(timeMs, "yyyy-MM-dd'T'HH:mm:ss");
}

/** Converts wall-clock time to the library's sort key, in the device's time zone. */
export function getCaptureTimeMs(takenAt: string | null): number | null {
  return takenAt === null ? null : parseISO(takenAt).getTime();
}

/** Validates signed degrees. Cameras without a position fix write NaN or (0, 0). */
export function toCoordinates(latitude: unknown, longitude: unknown): Coordinates | null {
  if (typeof latitude !== 'number' || typeof longitude !== 'number') return null;
  const isInRange = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
  return isInRange && (latitude !== 0 || longitude !== 0) ? { latitude, longitude } : null;
}
