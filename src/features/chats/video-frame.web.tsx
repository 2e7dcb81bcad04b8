import type { CSSProperties, ReactElement } from 'react';

const STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  pointerEvents: 'none',
};

export function VideoFrame({ url }: { readonly url: string }): ReactElement {
  // Safari draws a frame before playback only for a URL with a time fragment.
  return (
    <video aria-hidden muted playsInline preload="metadata" src={`${url}#t=0.001`} style={STYLE} />
  );
}
