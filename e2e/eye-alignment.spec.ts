import sharp from 'sharp';

import { decodeVideo } from '../dev/testing/video-file';
import { getButton } from './support/editor';
import { exportThroughScreen } from './support/export';
import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';
import { createProjectThroughScreens, getSamplePath, getSamplePhotos } from './support/samples';

const [FRAME_WIDTH, FRAME_HEIGHT] = [270, 480];
const FRAMING = { centerX: 0.5, centerY: 0.4, subjectSize: 0.2 };
const EYE_DISTANCE = FRAMING.subjectSize * FRAME_WIDTH;

const createOffsets = (radius) =>
  Array.from({ length: (2 * radius + 1) ** 2 }, (_, index) => [
    (index % (2 * radius + 1)) - radius,
    Math.floor(index / (2 * radius + 1)) - radius,
  ]);
const PATCH_OFFSETS = createOffsets(12);
const SEARCH_OFFSETS = createOffsets(25);

/** Cuts a levelled patch around each known eye position out of the original photo. */
async function readEyePatches({ id, anchors, width, height }) {
  const pixels = await sharp(getSamplePath(id)).greyscale().raw().toBuffer();
  const eyes = anchors.map(([x, y]) => [x * width, y * height]);
  const [stepX, stepY] = [0, 1].map((axis) => (eyes[1][axis] - eyes[0][axis]) / EYE_DISTANCE);
  return eyes.map(([eyeX, eyeY]) =>
    PATCH_OFFSETS.map(
      ([x, y]) =>
        pixels[
          Math.floor(eyeY + x * stepY + y * stepX) * width +
            Math.floor(eyeX + x * stepX - y * stepY)
        ],
    ),
  );
}

/** Returns the distance in pixels from the target to the best match of `patch`. */
function measureEyeError(frame, patch, targetX, targetY) {
  const costs = SEARCH_OFFSETS.map(([offsetX, offsetY]) =>
    PATCH_OFFSETS.reduce(
      (sum, [x, y], index) =>
        sum +
        (frame[(targetY + offsetY + y) * FRAME_WIDTH + targetX + offsetX + x] - patch[index]) ** 2,
      0,
    ),
  );
  return Math.hypot(...SEARCH_OFFSETS[costs.indexOf(Math.min(...costs))]);
}

test('acceptance 3: the eyes of 5 portraits vary by at most 3% of the width in the exported frames', async ({
  page,
}) => {
  await openApp(page, '/picker');
  const projectId = await createProjectThroughScreens(page, { photoCount: 5 });
  await expect(getButton(page, /^Photo \d, Aligned$/)).toHaveCount(5, { timeout: 120_000 });
  await page.evaluate(
    ([id, framing]) =>
      harness.stores.projects
        .getState()
        .editProject(id, (project) => ({ ...project, framing, repeatCount: 1 })),
    [projectId, FRAMING],
  );
  await getButton(page, 'Export').click();
  const frames = decodeVideo(
    await exportThroughScreen(page),
    `scale=${FRAME_WIDTH}:${FRAME_HEIGHT}`,
    'gray',
  );

  for (const [slotIndex, sample] of getSamplePhotos('person').slice(0, 5).entries()) {
    const frame = frames.subarray(Math.round(slotIndex * 7.5) * FRAME_WIDTH * FRAME_HEIGHT);
    for (const [eyeIndex, patch] of (await readEyePatches(sample)).entries()) {
      const error = measureEyeError(
        frame,
        patch,
        FRAME_WIDTH / 2 + (eyeIndex - 0.5) * EYE_DISTANCE,
        FRAMING.centerY * FRAME_HEIGHT,
      );
      // Two eyes within 1.5% of one target are within 3% of each other.
      expect(error / FRAME_WIDTH, `${sample.id}, eye ${eyeIndex}`).toBeLessThanOrEqual(0.015);
    }
  }
});
