import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { Arcade } from '@/companion/arcade';
import type { Gaze } from '@/components/face/life';
import { LivingFace } from '@/components/LivingFace';
import { useCompanion } from '@/components/useCompanion';
import { boxAround } from './boxAround';
import { useMotion } from './useMotion';

const FACE_SIZE = 96;

interface Props {
  arcade: Arcade;
  y: number;
  gaze?: Gaze;
  /** What it carries, placed as if the player were at an x of 0. */
  children?: ReactNode;
}

/** The character on the field. It keeps its game face on, except to react to the game. */
export function Player({ arcade, y, gaze, children }: Props) {
  const isReacting = useStore(
    useCompanion().face.expression,
    ({ tags }) => tags.includes('game:scored') || tags.includes('game:hit'),
  );
  const isPlaying = useStore(arcade.status, ({ phase }) => phase === 'playing');
  const x = useMotion(arcade.game, (game) => game.playerX);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));

  return (
    <Animated.View testID="player" style={[StyleSheet.absoluteFill, slide]}>
      <LivingFace
        isActive={isPlaying}
        wearing={isReacting ? undefined : 'game:playing'}
        gaze={gaze}
        style={boxAround({ x: 0, y }, FACE_SIZE)}
      />
      {children}
    </Animated.View>
  );
}
