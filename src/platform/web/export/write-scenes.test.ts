import { setImmediate } from 'node:timers/promises';

import type { Remote } from 'comlink';
import pLimit from 'p-limit';

import type { ExportPlan } from '@/core/export/types';
import { createImageScene } from '@/core/scene/image-scene';

import type { EncoderApi } from './encoder.worker';
import type { RendererPool } from './renderer-pool';
import { writeScenes } from './write-scenes';

test('an abort releases the renderer when the encoder never replies', async () => {
  const size = { width: 16, height: 16 };
  const scenes = Array.from({ length: 8 }, () => createImageScene(size));
  const plan: ExportPlan = {
    scenes,
    slots: scenes.map((_, sceneIndex) => ({ sceneIndex, frameCount: 1 })),
    settings: { ...size, fps: 30, bitrateMbps: 1 },
  };
  const runLimited = pLimit(1);
  const renderer = { renderStill: async () => ({ close: jest.fn() }) };
  const pool = {
    size: 1,
    runTask: (task: (api: unknown) => Promise<void>) => runLimited(task, renderer),
  } as unknown as RendererPool;
  const encoder = {
    prepareEncoder: async () => undefined,
    addStill: () => new Promise(() => undefined),
  } as unknown as Remote<EncoderApi>;
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: jest.fn() };

  const result = writeScenes(plan, pool, encoder, options);
  await setImmediate();
  expect(runLimited.activeCount).toBe(1);
  controller.abort();
  await expect(result).rejects.toMatchObject({ code: 'aborted' });
  await setImmediate();
  expect(runLimited.activeCount).toBe(0);
});
