import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';

import { type IconGlyphProps, ICONS } from './icon-table';

export function IconGlyph({ name, size, color }: IconGlyphProps): ReactElement {
  const [symbolName] = ICONS[name];
  return <SymbolView name={symbolName} size={size} tintColor={color} weight="medium" />;
}
