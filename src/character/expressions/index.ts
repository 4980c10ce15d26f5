import type { ExpressionTag } from '../tags';
import { ALARMS } from './alarms';
import { ANIMAL_FACES } from './animals';
import { BRIGHT_FEELINGS } from './brightFeelings';
import type { Expression, Frame } from './compose';
import { CONVERSATION } from './conversation';
import { HEAVY_FEELINGS } from './heavyFeelings';
import { LIVELY_MOODS } from './livelyMoods';
import { MOTION } from './motion';
import { OCCASIONS } from './occasions';
import { PLAY } from './play';
import { QUIET_MOODS } from './quietMoods';
import { SOUNDS } from './sounds';
import { TOUCH } from './touch';
import { WEATHER } from './weather';

export type { Expression };

export const expressions: Expression[] = [
  ...CONVERSATION,
  ...OCCASIONS,
  ...BRIGHT_FEELINGS,
  ...HEAVY_FEELINGS,
  ...LIVELY_MOODS,
  ...QUIET_MOODS,
  ...TOUCH,
  ...MOTION,
  ...SOUNDS,
  ...WEATHER,
  ...ALARMS,
  ...PLAY,
  ...ANIMAL_FACES,
];

/** The first is the tag's usual face, and the one for still pictures. */
export function expressionsTagged(tag: ExpressionTag): [Expression, ...Expression[]] {
  const [usual, ...others] = expressions.filter(({ tags }) => tags.includes(tag));
  if (!usual) throw new Error(`No expression is tagged ${tag}.`);
  return [usual, ...others];
}

/** How long its frames take. The face then holds the last one. */
export function playTimeMs({ frames }: Expression): number {
  return frames.reduce((total, { ms }) => total + ms, 0);
}

/** The frame that is held longest stands for the expression where nothing moves. */
export function keyFrame({ frames }: Expression): Frame {
  return frames.reduce((longest, frame) => (frame.ms > longest.ms ? frame : longest));
}
