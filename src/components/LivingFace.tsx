import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { levelFor } from '@/character/bond';
import { expressionsTagged } from '@/character/expressions';
import type { ExpressionTag } from '@/character/tags';
import type { Point } from '@/lib/point';
import { AnimatedFace } from './face/AnimatedFace';
import type { Gaze } from './face/life';
import { useLipSync } from './motion/useLipSync';
import { useCompanion } from './useCompanion';
import { useSize } from './useSize';

interface Props {
  /** While false, nothing moves. */
  isActive: boolean;
  /** A face to keep on, whatever the character is feeling. */
  wearing?: ExpressionTag;
  gaze?: Gaze;
  style: StyleProp<ViewStyle>;
}

/** The character as it is right now, as large as fits the space that `style` gives it. */
export function LivingFace({ isActive, wearing, gaze, style }: Props) {
  const { face, stores } = useCompanion();
  const expression = useStore(
    face.expression,
    (own) => (wearing && expressionsTagged(wearing)[0]) ?? own,
  );
  const level = useStore(stores.bond, (bond) => levelFor(bond.points));
  const mouth = useLipSync(isActive);
  const freeGaze = useSharedValue<Point | null>(null);
  const { width, height, onLayout } = useSize();

  return (
    <View testID={`face ${expression.tags.join(' ')}`} onLayout={onLayout} style={style}>
      <View style={[StyleSheet.absoluteFill, styles.centre]}>
        {width > 0 && (
          <AnimatedFace
            expression={expression}
            level={level}
            width={Math.min(width, height)}
            active={isActive}
            mouth={mouth}
            gaze={gaze ?? freeGaze}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center', justifyContent: 'center' } });
