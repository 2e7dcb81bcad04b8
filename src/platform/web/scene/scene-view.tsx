import { type ReactElement, useLayoutEffect, useRef } from 'react';

import type { SceneViewProps } from '@/services/services';

import { drawScene } from './draw-scene';

/** The preview draws reduced proxies, so more pixels than this add cost and no detail. */
const MAX_PIXEL_RATIO = 2;

export function SceneView({ scene, getImage, size }: SceneViewProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const pixelRatio = Math.min(window.devicePixelRatio, MAX_PIXEL_RATIO);
  const width = Math.round(size.width * pixelRatio);
  const height = Math.round(size.height * pixelRatio);

  useLayoutEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (context) drawScene(context, scene, getImage);
  }, [scene, getImage, width, height]);

  return (
    <canvas
      ref={canvasRef}
      aria-hidden
      width={width}
      height={height}
      style={{ display: 'block', width: size.width, height: size.height }}
    />
  );
}
