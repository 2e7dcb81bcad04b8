import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

export { formatCount } from '@/core/format-count';

const BYTE_UNITS = ['KB', 'MB', 'GB', 'TB'];

function formatClock(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** `0:08`. Rounds down as video players do, but a duration above zero never reads `0:00`. */
export function formatDuration(durationMs: number): string {
  return formatClock(durationMs > 0 ? Math.max(1, Math.floor(Math.round(durationMs) / 1000)) : 0);
}

/** `0:02.8` */
export function formatPreciseDuration(durationMs: number): string {
  const tenthCount = Math.max(0, Math.round(durationMs / 100));
  return `${formatClock(Math.floor(tenthCount / 10))}.${tenthCount % 10}`;
}

/** `28 Dec 2025` */
export function formatDate(date: Date | string | number): string {
  return format(date, 'd MMM yyyy');
}

/** `Today, 9:41`, `Yesterday`, `28 Dec` or `28 Dec 2025`. */
export function formatRelativeDate(
  date: Date | string | number,
  now: Date | number = Date.now(),
): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) return `Today, ${format(date, 'H:mm')}`;
  if (dayCount === 1) return 'Yesterday';
  return format(date, 'yyyy') === format(now, 'yyyy') ? format(date, 'd MMM') : formatDate(date);
}

/** Decimal units, as the phones' storage settings use: `820 KB`, `1.4 MB`, `16 MB`. */
export function formatByteCount(byteCount: number): string {
  let value = Math.ceil(byteCount / 1000);
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))}\u00A0${BYTE_UNITS[unitIndex]}`;
}
