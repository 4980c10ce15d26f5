import { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { WHOLE_FACE, type Drawing, type Vector } from '@/character/parts/drawing';
import { PROPS, type PropName } from '@/character/parts/props';

import { useSwap } from './blend';
import { Layer } from './Layer';

type FeatureProps = { drawing?: Drawing | null; at?: Vector; reach?: Vector };

/** A part of the head that fades in and out: brows, cheeks, hands or an outfit. */
export function Feature({ drawing, at, reach = WHOLE_FACE }: FeatureProps) {
  const { shown, style } = usePop(drawing, 0.9);
  return <Layer at={at} reach={reach} drawing={shown} style={style} />;
}

export function FloatingProp({ name }: { name: PropName | null }) {
  const { shown, style } = usePop(name && PROPS[name], 0.4);
  return <Layer reach={WHOLE_FACE} {...shown} style={style} />;
}

function usePop<Part>(part: Part, smallest: number) {
  const { shown, presence } = useSwap(part);
  const style = useAnimatedStyle(() => ({
    opacity: Math.min(1, presence.get()),
    transform: [{ scale: interpolate(presence.get(), [0, 1], [smallest, 1]) }],
  }));
  return { shown, style };
}
