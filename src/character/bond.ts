import { z } from 'zod';
import { localDay } from '@/lib/time';

export const TOP_LEVEL = 10;
const POINTS_FOR_SECOND_LEVEL = 20;
const MOST_POINTS_A_DAY = 50;

// Any other attention earns nothing, but still keeps boredom away.
const POINTS = { stroke: 1, cuddle: 2, turn: 1, game: 2, attention: 0 };

export type Interaction = keyof typeof POINTS;

const LEVEL_NAMES = [
  'Just met',
  'Getting to know you',
  'Desk mates',
  'Good friends',
  'Firm friends',
  'Close friends',
  'Dear friends',
  'Best friends',
  'Inseparable',
  'In full bloom',
];

export const bondSchema = z.object({
  points: z.int().min(0),
  pointsThatDay: z.int().min(0),
  lastInteraction: z.iso.datetime().nullable(),
});

type Bond = z.infer<typeof bondSchema>;

export const NEW_BOND: Bond = { points: 0, pointsThatDay: 0, lastInteraction: null };

export function levelFor(points: number): number {
  return Math.min(TOP_LEVEL, 1 + Math.floor(Math.sqrt(points / POINTS_FOR_SECOND_LEVEL)));
}

export function bondAfter(bond: Bond, interaction: Interaction, now: Date): Bond {
  const isSameDay = bond.lastInteraction && localDay(bond.lastInteraction) === localDay(now);
  const earlierToday = isSameDay ? bond.pointsThatDay : 0;
  const earned = Math.min(POINTS[interaction], MOST_POINTS_A_DAY - earlierToday);
  return {
    points: bond.points + earned,
    pointsThatDay: earlierToday + earned,
    lastInteraction: now.toISOString(),
  };
}

export function standingAt(points: number) {
  const level = levelFor(points);
  const start = POINTS_FOR_SECOND_LEVEL * (level - 1) ** 2;
  const end = POINTS_FOR_SECOND_LEVEL * level ** 2;
  return {
    level,
    name: LEVEL_NAMES[level - 1],
    pointsToNext: end - points,
    progress: level === TOP_LEVEL ? 1 : (points - start) / (end - start),
  };
}
