import type { Spot } from '@/games/game';

/** The style of a box that is centred on a spot, with its contents centred too. */
export function boxAround({ x, y }: Spot, width: number, height = width) {
  return {
    position: 'absolute',
    left: x - width / 2,
    top: y - height / 2,
    width,
    height,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
}
