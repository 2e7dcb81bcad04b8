import type { ExportPlan } from './types';

type Slots = ExportPlan['slots'];

export function getFrameCount(slots: Slots): number {
  return slots.reduce((sum, { frameCount }) => sum + frameCount, 0);
}

/** Returns, by scene index, the index of the last slot that shows the scene. */
export function getLastSlotIndexes(slots: Slots): Map<number, number> {
  return new Map(slots.map(({ sceneIndex }, slotIndex) => [sceneIndex, slotIndex]));
}
