import type { Rasterizer } from '@/core/scene/rasterizer';
import type { Services } from '@/services/services';

import { videoEncoder } from '../../../../modules/video-encoder';
import { reportInterruption } from './report-interruption';
import { createVideoFileStore, getVideoFile } from './video-file-store';
import { createVideoWriter } from './video-writer';

export function createVideoServices(
  rasterizer: Rasterizer,
): Pick<Services, 'videoWriter' | 'videoFileStore'> {
  const { canEncode, writeVideo } = createVideoWriter({
    encoder: videoEncoder,
    rasterizer,
    getOutputUri: (fileName) => getVideoFile(fileName).uri,
  });
  return {
    videoFileStore: createVideoFileStore(),
    videoWriter: {
      canEncode,
      writeVideo: (plan, options) => reportInterruption(() => writeVideo(plan, options)),
    },
  };
}
