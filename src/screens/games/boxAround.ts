import type { Point } from '@/lib/point';

/** The style of a box that is centred on a spot, with its contents centred too. */
export function boxAround({ x, y }: Point, width: number, height = width) {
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
