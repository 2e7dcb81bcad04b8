import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { VideoPlayer } from '@/components/video-player';
import { RADIUS } from '@/constants/theme';
import { fitRect } from '@/core/geometry/size';

const VIDEO_ASPECT = { width: 4, height: 5 };

export function WelcomeVideo(): ReactElement {
  const [stageSize, setStageSize] = useState(VIDEO_ASPECT);
  const { width, height } = fitRect(VIDEO_ASPECT, stageSize, 'contain');
  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}>
      <VideoPlayer
        source={require('@/assets/videos/welcome.mp4')}
        label="A cat and a café sign hold still while the photos around them change"
        hasControls={false}
        style={[styles.video, { width, height }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    minHeight: 160,
    maxHeight: 600,
    alignItems: 'center',
    justifyContent: 'center',
  },
  video: { position: 'absolute', borderRadius: RADIUS.dialog },
});
