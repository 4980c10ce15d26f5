import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CANVAS } from '@/character/parts/drawing';

/** The room that a face takes. Touches and screen readers pass it by. */
export function FaceBox({ width, children }: { width: number; children: ReactNode }) {
  const height = (width * CANVAS.height) / CANVAS.width;
  // A right-to-left layout would swap the eyes, and turn a sad face into a cross one.
  return (
    <View aria-hidden style={{ width, height, pointerEvents: 'none', direction: 'ltr' }}>
      {children}
    </View>
  );
}
