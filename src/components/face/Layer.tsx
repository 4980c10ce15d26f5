import { use, type ComponentProps, type ReactNode } from 'react';
import Animated from 'react-native-reanimated';

import type { Drawing, Vector } from '@/character/parts/drawing';

import { Picture } from './Picture';
import { FaceContext } from './faceContext';

type Props = Pick<ComponentProps<typeof Animated.View>, 'style'> & {
  /** From the middle of its parent. */
  at?: Vector;
  /** Half its width and height. A phone cuts off whatever is drawn beyond. */
  reach: Vector;
  drawing?: Drawing | null;
  children?: ReactNode;
};

/** A view centred on its drawing's origin, so that transforms turn and scale about that point. */
export function Layer({
  at: [x, y] = [0, 0],
  reach: [across, up],
  drawing,
  style,
  children,
}: Props) {
  const { unit } = use(FaceContext);
  const place = {
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: (x - across) * unit,
    marginTop: (y - up) * unit,
    width: 2 * across * unit,
    height: 2 * up * unit,
  } as const;
  return (
    <Animated.View style={[place, style]}>
      {drawing && (
        <Picture drawing={drawing} viewBox={`${-across} ${-up} ${2 * across} ${2 * up}`} />
      )}
      {children}
    </Animated.View>
  );
}
