import { Skia, SkiaPictureView, type SkPicture } from '@shopify/react-native-skia';
import { type ComponentType, useEffect, useState } from 'react';
import { View } from 'react-native';

import type { SceneViewProps } from '@/services/services';

import { drawScene, getLayerImages } from './draw-scene';
import type { Typefaces } from './types';

/** The picture retains its images, so their owner may dispose them while it is on screen. */
function recordPicture({ scene, getImage, size }: SceneViewProps, typefaces: Typefaces): SkPicture {
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording(Skia.XYWHRect(0, 0, size.width, size.height));
  canvas.scale(size.width / scene.width, size.height / scene.height);
  drawScene(Skia, canvas, scene, { typefaces, layerImages: getLayerImages(scene, getImage) });
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** The JavaScript thread records a few commands, and the UI thread draws them on the GPU. */
export function createSceneView(
  getTypefaces: () => Promise<Typefaces>,
): ComponentType<SceneViewProps> {
  return function SceneView(props) {
    return <PictureView {...props} getTypefaces={getTypefaces} />;
  };
}

interface PictureViewProps extends SceneViewProps {
  readonly getTypefaces: () => Promise<Typefaces>;
}

function PictureView({ scene, getImage, size, getTypefaces }: PictureViewProps) {
  const [typefaces, setTypefaces] = useState<Typefaces>();
  const picture = typefaces && recordPicture({ scene, getImage, size }, typefaces);
  const style = { width: size.width, height: size.height };

  useEffect(() => {
    getTypefaces().then(setTypefaces, console.error);
  }, [getTypefaces]);

  // The native view holds its own reference to the current picture.
  useEffect(() => () => picture?.dispose(), [picture]);

  return (
    <View aria-hidden style={[style, { pointerEvents: 'none' }]}>
      {picture && <SkiaPictureView picture={picture} style={style} />}
    </View>
  );
}
