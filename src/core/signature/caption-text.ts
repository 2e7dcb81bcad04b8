import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';

import { formatCount } from '../format-count';
import { parseCaptureDay } from '../project/capture-date';
import type { Project } from '../project/schema';
import { DAY_FORMAT } from './signature-text';

/** Every character that a caption can contain. */
export const CAPTION_CHARACTERS = ' ,0123456789ADFJMNOSabcdefghijklmnopqrstuvwxyz';

/** `differenceInMonths` ends a month on 28 February in leap years too. */
function countFullMonths(startDay: Date, endDay: Date): number {
  const monthCount = differenceInCalendarMonths(endDay, startDay);
  return addMonths(startDay, monthCount) > endDay ? monthCount - 1 : monthCount;
}

function formatAge(dayCount: number, monthCount: number): string {
  if (dayCount < 14) return formatCount(dayCount, 'day');
  if (monthCount < 3) return formatCount(Math.floor(dayCount / 7), 'week');
  if (monthCount < 12) return formatCount(monthCount, 'month');
  const years = formatCount(Math.floor(monthCount / 12), 'year');
  return monthCount % 12 === 0 ? years : `${years}, ${formatCount(monthCount % 12, 'month')}`;
}

/** `startDate` is day 1 of a day count and the birth date of an age. */
export function formatCaption(
  kind: Exclude<Project['captionKind'], 'none'>,
  takenAt: string,
  startDate: string,
): string {
  const [day, startDay] = [parseCaptureDay(takenAt), parseCaptureDay(startDate)];
  if (kind === 'date') return format(day, DAY_FORMAT);
  const dayCount = differenceInCalendarDays(day, startDay);
  if (dayCount < 0) return `${formatCount(-dayCount, 'day')} to go`;
  return kind === 'age'
    ? formatAge(dayCount, countFullMonths(startDay, day))
    : `Day ${dayCount + 1}`;
}
