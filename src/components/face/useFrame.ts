import { useEffect, useState } from 'react';

import { keyFrame, type Expression } from '@/character/expressions';
import type { Pose } from '@/character/pose';

/** Steps through the frames and holds the last. When not playing, it gives the key frame. */
export function useFrame(expression: Expression, playing: boolean): Pose {
  const [place, setPlace] = useState({ expression, index: 0 });
  if (place.expression !== expression) setPlace({ expression, index: 0 });

  useEffect(() => {
    const [frame, next] = place.expression.frames.slice(place.index);
    if (!playing || !frame || !next) return;
    const held = setTimeout(() => setPlace({ ...place, index: place.index + 1 }), frame.ms);
    return () => clearTimeout(held);
  }, [place, playing]);

  const frame = expression.frames[place.index];
  return playing && frame ? frame : keyFrame(expression);
}
