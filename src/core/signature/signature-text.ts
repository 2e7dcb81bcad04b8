import { format } from 'date-fns/format';

import { formatCount } from '../format-count';
import { getCaptureRange, parseCaptureDay } from '../project/capture-date';
import type { Project, ProjectPhoto } from '../project/schema';
import type { TextRun } from '../scene/rasterizer';
import { getPhotoDurationMs } from '../timeline/timing';
import type { LabelLine } from './label';

export const DAY_FORMAT = 'd MMM yyyy';
const MAX_PLACE_COUNT = 3;
const SEPARATOR = ' · ';

function formatDateRange(photos: readonly ProjectPhoto[]): string | null {
  const range = getCaptureRange(photos);
  if (!range) return null;
  const [start, end] = [parseCaptureDay(range.earliest), parseCaptureDay(range.latest)];
  if (start.getTime() === end.getTime()) return format(end, DAY_FORMAT);
  const startFormat = start.getFullYear() === end.getFullYear() ? 'd MMM' : DAY_FORMAT;
  return `${format(start, startFormat)} – ${format(end, DAY_FORMAT)}`;
}

/** Returns the most photographed places, in order of first appearance. */
function selectPlaceNames(photos: readonly ProjectPhoto[]): string[] {
  const counts = new Map<string, number>();
  for (const { placeName } of photos) {
    if (placeName) counts.set(placeName, (counts.get(placeName) ?? 0) + 1);
  }
  const topNames = [...counts]
    .sort((first, second) => second[1] - first[1])
    .slice(0, MAX_PLACE_COUNT)
    .map(([name]) => name);
  return [...counts.keys()].filter((name) => topNames.includes(name));
}

/** Returns the places and the dates as up to two lines, or none without metadata. */
export function getPhotoStory(photos: readonly ProjectPhoto[]): string[] {
  return [
    selectPlaceNames(photos).join(SEPARATOR).normalize(),
    formatDateRange(photos) ?? '',
  ].filter(Boolean);
}

function getAppDetails(project: Project, photoCount: number): string {
  return [
    formatCount(photoCount, 'photo'),
    formatCount(project.repeatCount, 'cycle'),
    `${Math.round(getPhotoDurationMs(project))} ms`,
  ].join(SEPARATOR);
}

export function getSignatureLines(project: Project, photos: readonly ProjectPhoto[]): LabelLine[] {
  if (project.signatureKind === 'none') return [];
  const story = project.signatureKind === 'photoStory' ? getPhotoStory(photos) : [];
  const brandRuns: TextRun[] = [
    { text: 'Beatlock', fontWeight: 'bold' },
    {
      text: SEPARATOR + (story.pop() ?? getAppDetails(project, photos.length)),
      fontWeight: 'medium',
    },
  ];
  return [
    ...story.map((text): LabelLine => ({ runs: [{ text, fontWeight: 'bold' }], fontScale: 1.3 })),
    { runs: brandRuns, fontScale: 1 },
  ];
}
