import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { createArcade, type GameStore } from '@/companion/arcade';
import { Appear } from '@/components/motion/Appear';
import { colors, radius, sizes } from '@/components/theme/tokens';
import { useCompanion } from '@/components/useCompanion';
import { BALL_RADIUS, bricks, PADDLE, type Ball, type Bricks } from '@/games/bricks';
import { clamp, MIDDLE } from '@/games/game';
import { BRICK, type Brick } from '@/games/walls';
import type { Point } from '@/lib/point';
import { boxAround } from './boxAround';
import { GameFrame } from './GameFrame';
import { Player } from './Player';
import { useMotion } from './useMotion';

const INTRO = {
  title: 'Bricks',
  message: 'Turn your head to move my paddle. Sparkly bricks go off with a bang!',
};

const FACE_Y = PADDLE.top + 60;
const ROW_COLORS = [colors.blush, colors.gold, colors.accent, colors.sky, colors.leaf];
const MORTAR = 6;
/** The ball itself, and then its trail. */
const BALL_DOTS = [
  { behind: 0, scale: 1, opacity: 1 },
  { behind: 18, scale: 0.7, opacity: 0.3 },
  { behind: 35, scale: 0.5, opacity: 0.2 },
  { behind: 50, scale: 0.3, opacity: 0.12 },
];

function lookAtBall({ ball, playerX }: Bricks): Point | null {
  return { x: clamp((ball.x - playerX) / MIDDLE, -1, 1), y: ball.y / FACE_Y - 1 };
}

export function BricksScreen() {
  const companion = useCompanion();
  const [arcade] = useState(() => createArcade(companion, bricks));
  const ball = useMotion(arcade.game, (game) => game.ball);
  const gaze = useMotion(arcade.game, lookAtBall);

  return (
    <GameFrame arcade={arcade} intro={INTRO}>
      <Wall game={arcade.game} />
      <Player arcade={arcade} y={FACE_Y} gaze={gaze}>
        <View style={styles.paddle} />
      </Player>
      {BALL_DOTS.map((dot) => (
        <BallDot key={dot.behind} ball={ball} {...dot} />
      ))}
    </GameFrame>
  );
}

function Wall({ game }: { game: GameStore<Bricks> }) {
  const standing = useStore(game, (now) => now.bricks);
  const wallsCleared = useStore(game, (now) => now.wallsCleared);
  return (
    <Appear key={wallsCleared} style={StyleSheet.absoluteFill}>
      {standing.map((brick) => (
        <WallBrick key={`${brick.x} ${brick.y}`} brick={brick} />
      ))}
    </Appear>
  );
}

const WallBrick = memo(function WallBrick({ brick }: { brick: Brick }) {
  const box = boxAround(brick, BRICK.width - MORTAR, BRICK.height - MORTAR);
  const backgroundColor = ROW_COLORS[brick.row];
  return (
    <View style={[box, styles.brick, { backgroundColor }, brick.isTough && styles.tough]}>
      {brick.isBlast && <Sparkles size={sizes.icon} color={colors.ink} fill={colors.ink} />}
    </View>
  );
});

type DotProps = (typeof BALL_DOTS)[number] & { ball: SharedValue<Ball> };

function BallDot({ ball, behind, scale, opacity }: DotProps) {
  const fly = useAnimatedStyle(() => {
    const { x, y, dx, dy, flown } = ball.get();
    const back = Math.min(behind, flown);
    return { transform: [{ translateX: x - dx * back }, { translateY: y - dy * back }, { scale }] };
  });
  return <Animated.View style={[styles.ball, { opacity }, fly]} />;
}

const styles = StyleSheet.create({
  brick: { borderRadius: 8 },
  tough: { borderWidth: 4, borderColor: colors.text },
  paddle: {
    ...PADDLE,
    position: 'absolute',
    left: -PADDLE.width / 2,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  ball: {
    ...boxAround({ x: 0, y: 0 }, 2 * BALL_RADIUS),
    borderRadius: radius.round,
    backgroundColor: colors.text,
  },
});
