import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CANVAS } from '@/character/parts/drawing';

/** The room that a face takes. Touches and screen readers pass it by. */
export function FaceBox({ width, children }: { width: number; children: ReactNode }) {
  const height = (width * CANVAS.height) / CANVAS.width;
  return (
    <View aria-hidden style={{ width, height, pointerEvents: 'none' }}>
      {children}
    </View>
  );
}
