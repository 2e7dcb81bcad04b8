import type { ReactElement } from 'react';

import { type IconGlyphProps, ICONS } from './icon-table';

export function IconGlyph({ name, size, color }: IconGlyphProps): ReactElement {
  const [, Glyph] = ICONS[name];
  // Lucide scales its stroke with the size; this keeps the apparent weight even.
  const strokeWidth = size <= 14 ? 2.5 : size >= 40 ? 1.5 : 2;
  return <Glyph size={size} color={color} strokeWidth={strokeWidth} />;
}
