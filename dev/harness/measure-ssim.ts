import type { Page } from '@playwright/test';

import type { ExportJob } from '@/core/export/job';

import { runFfmpeg } from '../testing/video-file';

/** Returns the luma SSIM of each slot's first frame in `videoPath` against its rendered still. */
export async function measureFirstFrameSsim(
  page: Page,
  job: ExportJob,
  videoPath: string,
): Promise<number[]> {
  const stills = await page.evaluate((exportedJob) => harness.renderStills(exportedJob), job);
  let endFrame = 0;
  const selection = stills.map(
    ({ frameCount }) => `eq(n,${(endFrame += frameCount) - frameCount})`,
  );
  const retiming = 'settb=1/30,setpts=N';
  const filter = `[0]select='${selection.join('+')}',${retiming}[a];[1]${retiming}[b];[a][b]ssim=stats_file=-`;
  const reference = `-f rawvideo -pix_fmt yuv420p -s ${job.width}x${job.height} -i -`.split(' ');
  const statistics = runFfmpeg(
    ['-i', videoPath, ...reference, '-lavfi', filter, '-f', 'null', '-'],
    Buffer.concat(stills.map(({ planes }) => Buffer.from(planes, 'base64'))),
  );
  return [...statistics.toString().matchAll(/Y:([\d.]+)/g)].map((match) => Number(match[1]));
}
