import { Image } from 'expo-image';
import { createVideoPlayer, type VideoThumbnail } from 'expo-video';
import pLimit from 'p-limit';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { runWithTimeout } from '@/core/chat/run-with-timeout';

const MAX_FRAME_SIZE = { maxWidth: 480, maxHeight: 480 };

// Each player holds a hardware decoder, and a phone has few.
const runExclusively = pLimit(1);

function readFirstFrame(url: string): Promise<VideoThumbnail | undefined> {
  const player = createVideoPlayer(url);
  player.audioMixingMode = 'mixWithOthers';
  return runWithTimeout(async () => {
    await new Promise<void>((resolve, reject) => {
      player.addListener('statusChange', ({ status, error }) => {
        if (status === 'readyToPlay') resolve();
        if (status === 'error') reject(error);
      });
    });
    return (await player.generateThumbnailsAsync([0], MAX_FRAME_SIZE))[0];
  }).finally(() => player.release());
}

/** Fills its parent with the first frame of a video. A chat stores no separate thumbnail. */
export function VideoFrame({ url }: { readonly url: string }): ReactElement {
  const [frame, setFrame] = useState<VideoThumbnail>();

  useEffect(() => {
    let isMounted = true;
    runExclusively(() => (isMounted ? readFirstFrame(url) : undefined)).then(
      setFrame,
      (error: unknown) => console.warn('failed to read the first frame of a shared video', error),
    );
    return () => {
      isMounted = false;
    };
  }, [url]);

  return <Image source={frame} contentFit="cover" style={StyleSheet.absoluteFill} />;
}
