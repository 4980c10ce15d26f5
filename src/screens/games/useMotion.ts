import { useEffect, useEffectEvent } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { GameStore } from '@/companion/arcade';

/** Follows something that changes with every frame, without rendering. */
export function useMotion<G, Value>(game: GameStore<G>, read: (game: G) => Value) {
  const value = useSharedValue(read(game.getState()));
  const follow = useEffectEvent((now: G) => value.set(read(now)));
  useEffect(() => game.subscribe((now) => follow(now)), [game]);
  return value;
}
