import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The size of the view that is given `onLayout`; zero until it has been laid out. */
export function useSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that is covered by another may report no size at all.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }
  return { ...size, onLayout };
}
