import { Image } from 'expo-image';
import type { ReactElement } from 'react';

export function AppLogo({ size }: { readonly size: number }): ReactElement {
  return (
    <Image
      source={require('@/assets/images/logo.png')}
      accessibilityLabel=""
      style={{ width: size, height: size }}
    />
  );
}
