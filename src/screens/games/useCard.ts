import Play from 'lucide-react-native/icons/play';
import Pointer from 'lucide-react-native/icons/pointer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ComponentProps } from 'react';
import { useStore } from 'zustand';
import type { ExpressionTag } from '@/character/tags';
import type { Arcade } from '@/companion/arcade';
import type { Button } from '@/components/Button';
import type { ColorName } from '@/components/theme/tokens';
import { useCompanion } from '@/components/useCompanion';

export interface Intro {
  title: string;
  message: string;
}

interface Card extends Intro {
  face: ExpressionTag;
  /** The main one first. */
  actions: ComponentProps<typeof Button>[];
  score?: { value: number; color: ColorName };
}

function resultOf(score: number, toBeat: number): Omit<Card, 'actions'> {
  if (score > toBeat)
    return {
      face: 'game:best',
      title: 'New best!',
      score: { value: score, color: 'gold' },
      message: toBeat > 0 ? `That beats ${toBeat}.` : 'That’s the one to beat.',
    };
  return {
    face: 'game:over',
    title: 'Game over',
    score: { value: score, color: 'accent' },
    message: `Your best is ${toBeat}.`,
  };
}

/** What to say and offer while the game stands still. */
export function useCard(arcade: Arcade, intro: Intro): Card | undefined {
  const { permissions } = useCompanion().services;
  const { phase, control, toBeat } = useStore(arcade.status);
  const score = useStore(arcade.game, (game) => game.score);
  const onPress = () => arcade.play();
  const byDrag = { icon: Pointer, label: 'Steer by dragging', onPress: () => arcade.play('drag') };
  const byHead = { icon: ScanFace, label: 'Steer by head', onPress: () => arcade.play('head') };

  switch (phase) {
    case 'countdown':
    case 'playing':
      return undefined;
    case 'ready':
      return { ...intro, face: 'game:ready', actions: [{ icon: Play, label: 'Play', onPress }] };
    case 'noCamera':
      return {
        face: 'curious',
        title: 'No camera',
        message: 'I need the camera to see your head turn. A finger works too!',
        actions: [byDrag, { label: 'Allow the camera', onPress: permissions.openSystemSettings }],
      };
    case 'faceLost':
      return {
        face: 'confused',
        title: 'I can’t see you',
        message: 'Face the screen in good light, and we’ll carry on.',
        actions: [byDrag],
      };
    case 'paused':
      return {
        face: 'calm',
        title: 'Paused',
        message: 'Ready when you are.',
        actions: [{ icon: Play, label: 'Go on', onPress }, control === 'head' ? byDrag : byHead],
      };
    case 'over':
      return {
        ...resultOf(score, toBeat),
        actions: [{ icon: RotateCcw, label: 'Play again', onPress }],
      };
  }
}
