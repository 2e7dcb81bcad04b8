// Kills the page's process at seeded random moments, and checks what survives.
// Usage: npm run stress -- [--kills 200] [--seed 1]
import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import type { Page } from '@playwright/test';
import fc from 'fast-check';

import { runInBrowser } from '../dev/harness/run-in-browser';
import { openApp, setTier } from '../e2e/support/open-app';
import { createSampleProject } from '../e2e/support/samples';
import { ACTIVITIES } from './stress/activities';

const MAX_LOST_EDIT_MS = 1000;

const { values } = parseArgs({
  options: { kills: { type: 'string', default: '200' }, seed: { type: 'string', default: '1' } },
});

/** No unload handler runs. Returns the time of the kill. */
async function killPage(page: Page): Promise<number> {
  const crash = page.waitForEvent('crash');
  const killTimeMs = Date.now();
  // The navigation ends the page's process, so it always rejects.
  await assert.rejects(page.goto('chrome://kill'));
  await crash;
  return killTimeMs;
}

/** Opens every project, decodes and removes every imported photo, and waits until no partial video is left. */
async function checkStorage(page: Page): Promise<void> {
  const unreadableIds = await page.evaluate(async () => {
    const { photoLibrary, rasterizer } = harness.services;
    const assetIds = await photoLibrary.importer!.listAssetIds();
    for (const assetId of assetIds) (await rasterizer.decodePhoto(assetId, 64)).dispose();
    await photoLibrary.importer!.removeAssets(assetIds);
    const ids = Object.keys(localStorage).flatMap((key) => /^project:(.*)/.exec(key)?.[1] ?? []);
    const projects = await Promise.all(ids.map(harness.stores.projects.getState().loadProject));
    return ids.filter((_, index) => !projects[index]);
  });
  assert.deepEqual(unreadableIds, []);
  await page.waitForFunction(() => harness.stores.exports.getState().isLoaded);
  const [actualNames, expectedNames] = await page.evaluate(async () =>
    [
      await harness.services.videoFileStore.listFiles(),
      harness.stores.exports.getState().videos,
    ].map((files) => files.map(({ fileName }) => fileName).sort()),
  );
  assert.deepEqual(actualNames, expectedNames);
}

void runInBrowser(async (firstPage) => {
  let page = firstPage;
  await setTier(page, 'pro');
  const projectId = await createSampleProject(page, { photoCount: 8 });
  const fractions = fc.sample(fc.noBias(fc.nat(1000)), {
    seed: Number(values.seed),
    numRuns: Number(values.kills),
  });
  let maxLostMs = 0;
  for (const [killIndex, fraction] of fractions.entries()) {
    const { name, durationMs, startActivity } = ACTIVITIES[killIndex % ACTIVITIES.length]!;
    const startTimeMs = Date.now();
    await startActivity(page, projectId);
    await setTimeout((durationMs * fraction) / 1000);
    const killTimeMs = await killPage(page);
    const killedPage = page;
    page = await page.context().newPage();
    await killedPage.close();
    await openApp(page, '/settings');
    await checkStorage(page);
    const project = await page.evaluate(
      (id) => harness.stores.projects.getState().projects[id],
      projectId,
    );
    assert.equal(project?.photos.filter(({ alignStatus }) => alignStatus === 'manual').length, 8);
    if (name === 'editing') {
      // No edit precedes `startTimeMs`, so an older name means that all of this round were lost.
      const savedTimeMs = Math.max(startTimeMs, Number(project.name) || 0);
      maxLostMs = Math.max(maxLostMs, killTimeMs - savedTimeMs);
    }
    assert.ok(maxLostMs <= MAX_LOST_EDIT_MS, `kill ${killIndex} lost ${maxLostMs} ms of edits`);
    await page.evaluate(async (keptId) => {
      const { summaries, deleteProject } = harness.stores.projects.getState();
      for (const { id } of summaries) if (id !== keptId) await deleteProject(id);
    }, projectId);
  }
  console.log(
    `${fractions.length} kills: every project opened, and at most ${maxLostMs} ms of edits were lost`,
  );
});
