import type { Timing } from '../project/schema';
import { buildScene } from '../scene/build-scene';
import type { Composition } from '../scene/composition';
import type { Scene } from '../scene/types';
import { buildTimeline } from '../timeline/timeline';
import type { EncoderSettings, ExportPlan } from './types';

export function buildExportPlan(
  composition: Composition,
  timing: Timing,
  settings: EncoderSettings,
): ExportPlan {
  const scenes: Scene[] = [];
  const sceneIndexes = new Map<string, number>();
  const slots = buildTimeline(timing, composition.placements.length, settings.fps).map((slot) => {
    const stillKey = `${slot.photoIndex}:${slot.isAccented}`;
    const sceneIndex = sceneIndexes.get(stillKey) ?? scenes.push(buildScene(composition, slot)) - 1;
    sceneIndexes.set(stillKey, sceneIndex);
    return { sceneIndex, frameCount: slot.frameCount };
  });
  return { scenes, slots, settings };
}
