import { faded, group, line, oval, pair, solid, type Drawing } from '@/character/parts/drawing';
import type { Thing } from '@/games/dodger';

function spiky(points: number, outer: number, inner: number): string {
  const corners = Array.from({ length: 2 * points }, (_, corner) => {
    const reach = corner % 2 === 0 ? outer : inner;
    const angle = (Math.PI * corner) / points;
    return `${(reach * Math.sin(angle)).toFixed(1)} ${(-reach * Math.cos(angle)).toFixed(1)}`;
  });
  return `M${corners.join('L')}Z`;
}

export const THING_VIEW_BOX = '-26 -26 52 52';

export const THING_DRAWINGS: Record<Thing['kind'], Drawing> = {
  prickle: group(
    solid(spiky(11, 25, 17), 'red', 2),
    pair(solid(oval(6, 0, 2.6), 'ink'), line('M3 -4L10 -8', 'ink', 2.4)),
    line('M-4 9Q0 5 4 9', 'ink', 2.2),
  ),
  star: group(faded(solid(oval(0, 0, 25), 'gold'), 0.12), solid(spiky(5, 15, 7.5), 'gold', 4)),
  heart: group(
    faded(solid(oval(0, 0, 25), 'blush'), 0.16),
    solid('M0 14C-24 -2 -10 -19 0 -6C10 -19 24 -2 0 14Z', 'blush', 3),
  ),
};
