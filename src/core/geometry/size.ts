import type { Rect, Size } from './types';

export function getShortSide({ width, height }: Size): number {
  return Math.min(width, height);
}

/** Reduces `size` to whole pixels with a long side of at most `maxSize`. Never enlarges. */
export function limitSize({ width, height }: Size, maxSize: number): Size {
  const scale = Math.min(1, maxSize / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Scales `content` to fit inside or to cover `container`, and centres it. */
export function fitRect(content: Size, container: Size, mode: 'contain' | 'cover'): Rect {
  const selectScale = mode === 'contain' ? Math.min : Math.max;
  const scale = selectScale(container.width / content.width, container.height / content.height);
  const [width, height] = [content.width * scale, content.height * scale];
  return { x: (container.width - width) / 2, y: (container.height - height) / 2, width, height };
}
