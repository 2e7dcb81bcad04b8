import { GRID_SIZE, type StatisticsMap } from '../analysis/photo-statistics';
import { throwIfAborted } from '../errors';
import { createTimeSlicer } from '../scheduling';

// Luma levels, for one cell of the grid and for the sum over all cells.
const MAX_CELL_DIFFERENCE = 28;
const MAX_TOTAL_DIFFERENCE = 4 * GRID_SIZE ** 2;

function areGridsSimilar(first: Uint8Array, second: Uint8Array): boolean {
  let totalDifference = 0;
  for (let index = 0; index < first.length; index++) {
    const difference = Math.abs(first[index]! - second[index]!);
    totalDifference += difference;
    if (difference > MAX_CELL_DIFFERENCE || totalDifference > MAX_TOTAL_DIFFERENCE) return false;
  }
  return true;
}

/** Returns, by photo id, the id of the first photo of its group of near-duplicates. */
export async function groupNearDuplicates(
  statistics: StatisticsMap,
  signal?: AbortSignal,
): Promise<Map<string, string>> {
  const yieldIfDue = createTimeSlicer();
  const entries: { id: string; grid: Uint8Array; lumaSum: number }[] = [];
  for (const [id, { lumaGrid }] of statistics) {
    entries.push({ id, grid: lumaGrid, lumaSum: lumaGrid.reduce((sum, luma) => sum + luma, 0) });
    await yieldIfDue();
  }
  // Grids whose sums differ by more than the limit cannot match, so only a window is compared.
  entries.sort((first, second) => first.lumaSum - second.lumaSum);
  const groupIds = new Map<string, string>();
  const representatives: typeof entries = [];
  for (const entry of entries) {
    while (representatives[0] && entry.lumaSum - representatives[0].lumaSum > MAX_TOTAL_DIFFERENCE)
      representatives.shift();
    const representative = representatives.find(({ grid }) => areGridsSimilar(grid, entry.grid));
    if (!representative) representatives.push(entry);
    groupIds.set(entry.id, (representative ?? entry).id);
    await yieldIfDue();
    throwIfAborted(signal);
  }
  return groupIds;
}
