import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { createArcade, type GameStore } from '@/companion/arcade';
import { Picture } from '@/components/face/Picture';
import { useCompanion } from '@/components/useCompanion';
import { dodger, PLAYER_Y, THING_RADIUS, type Dodger, type Thing } from '@/games/dodger';
import { boxAround } from './boxAround';
import { THING_DRAWINGS, THING_VIEW_BOX } from './fallingThings';
import { GameFrame } from './GameFrame';
import { Player } from './Player';
import { useMotion } from './useMotion';

const INTRO = {
  title: 'Dodger',
  message: 'Turn your head to steer me past the prickles. Stars in a row score more!',
};

export function DodgerScreen() {
  const companion = useCompanion();
  const [arcade] = useState(() => createArcade(companion, dodger));
  return (
    <GameFrame arcade={arcade} intro={INTRO}>
      <Sky game={arcade.game} />
      <Player arcade={arcade} y={PLAYER_Y} />
    </GameFrame>
  );
}

/** Everything falls together, so one view moves and its contents keep still. */
function Sky({ game }: { game: GameStore<Dodger> }) {
  const things = useStore(game, (now) => now.things);
  const fallen = useMotion(game, (now) => now.fallen);
  const fall = useAnimatedStyle(() => ({ transform: [{ translateY: fallen.get() }] }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fall]}>
      {things.map((thing) => (
        <FallingThing key={`${thing.x} ${thing.y}`} thing={thing} />
      ))}
    </Animated.View>
  );
}

const FallingThing = memo(function FallingThing({ thing }: { thing: Thing }) {
  return (
    <View style={boxAround(thing, 2 * THING_RADIUS)}>
      <Picture drawing={THING_DRAWINGS[thing.kind]} viewBox={THING_VIEW_BOX} />
    </View>
  );
});
