import { format } from 'date-fns/format';

import { truncateProjectName } from '@/core/project/name';
import type { Selection } from '@/stores/selection-store';

function formatDateRange(startMs: number, endMs: number): string {
  const isEqualAs = (pattern: string): boolean =>
    format(startMs, pattern) === format(endMs, pattern);
  if (isEqualAs('yyyy-MM-dd')) return format(startMs, 'd MMMM yyyy');
  if (isEqualAs('yyyy-MM')) return format(startMs, 'MMMM yyyy');
  if (isEqualAs('yyyy')) return `${format(startMs, 'MMM')}–${format(endMs, 'MMM yyyy')}`;
  return `${format(startMs, 'yyyy')}–${format(endMs, 'yyyy')}`;
}

/** Names a new project after its word, else its album, else the dates of its photos. */
export function suggestProjectName(
  subjectText: string | null,
  { album, assets }: Pick<Selection, 'album' | 'assets'>,
): string {
  const title = subjectText ?? album?.title.trim();
  if (title) return truncateProjectName(title);
  const timesMs = assets.flatMap(({ captureTimeMs }) => captureTimeMs ?? []);
  return timesMs.length > 0
    ? formatDateRange(Math.min(...timesMs), Math.max(...timesMs))
    : 'New video';
}

/** Returns `name`, with the lowest numeric suffix from 2 if it is in `existingNames`. */
export function createUniqueName(name: string, existingNames: readonly string[]): string {
  let uniqueName = name;
  for (let ordinal = 2; existingNames.includes(uniqueName); ordinal++) {
    uniqueName = truncateProjectName(name, ` ${ordinal}`);
  }
  return uniqueName;
}
