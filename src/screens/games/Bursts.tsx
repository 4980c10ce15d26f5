import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { GameStore } from '@/companion/arcade';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/components/theme/tokens';
import type { Game, Moment } from '@/games/game';
import { boxAround } from './boxAround';

const BURST_MS = 700;
const REACH = 44;
const SPARK_ANGLES = [20, 65, 110, 155, 200, 245, 290, 335];

const LOOKS = {
  bounce: { color: 'softText', size: 0.5 },
  score: { color: 'text', size: 1 },
  feat: { color: 'gold', size: 2 },
  hit: { color: 'danger', size: 2.4 },
} as const;

/** Sparks and points, where something has just happened. */
export function Bursts({ game }: { game: GameStore<Game> }) {
  const moments = useStore(game, (now) => now.moments);
  return moments.map((moment) => <Burst key={moment.id} moment={moment} />);
}

const Burst = memo(function Burst({ moment }: { moment: Moment }) {
  const { color, size } = LOOKS[moment.kind];
  const spread = useSharedValue(0);
  useEffect(() => {
    spread.set(withTiming(1, { duration: BURST_MS, easing: Easing.out(Easing.quad) }));
  }, [spread]);
  const fly = useAnimatedStyle(() => ({
    opacity: 1 - spread.get() ** 2,
    transform: [{ scale: size * spread.get() }],
  }));
  const rise = useAnimatedStyle(() => ({
    opacity: 1 - spread.get() ** 8,
    transform: [{ translateY: -space.xxl * spread.get() }],
  }));

  return (
    <View style={boxAround(moment, 2 * REACH)}>
      <Animated.View style={[styles.sparks, fly]}>
        {SPARK_ANGLES.map((angle) => {
          const transform = [{ rotate: `${angle}deg` }, { translateX: REACH }];
          return (
            <View
              key={angle}
              style={[styles.spark, { backgroundColor: colors[color], transform }]}
            />
          );
        })}
      </Animated.View>
      {moment.points > 0 && (
        <Animated.View style={[styles.points, rise]}>
          <Text type="strong" color={color} allowFontScaling={false}>
            +{moment.points}
          </Text>
        </Animated.View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  sparks: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  points: {
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  spark: { position: 'absolute', width: 12, height: 5, borderRadius: radius.round },
});
