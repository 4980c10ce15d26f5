import type { Point } from '@/lib/point';
import { createTimer } from '@/lib/time';

const TAP_MS = 200;
const STILL_PT = 10;
const STROKE_PT_PER_S = 400;
const TICKLE_PT_PER_S = 1200;
const CUDDLE_HOLD_MS = 800;
const CORNER_PT = 72;

export type Touch = 'tap' | 'stroke' | 'tickle' | 'cuddle';

const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

export function isInCorner({ x, y }: Point, width: number, height: number): boolean {
  return Math.min(x, width - x) < CORNER_PT && Math.min(y, height - y) < CORNER_PT;
}

function touchAtSpeed(ptPerSecond: number): Touch | undefined {
  if (ptPerSecond < STROKE_PT_PER_S) return 'stroke';
  return ptPerSecond > TICKLE_PT_PER_S ? 'tickle' : undefined;
}

/** Follows one finger, and reports at most one touch between its landing and its lifting. */
export function createTouchReader(onTouch: (touch: Touch, at: Point) => void) {
  const hold = createTimer();
  let finger:
    { start: Point; last: Point; landedAt: number; travel: number; hasMoved: boolean } | undefined;

  function finish(touch?: Touch) {
    hold.cancel();
    if (finger && touch) onTouch(touch, finger.start);
    finger = undefined;
  }

  return {
    land(at: Point) {
      finger = { start: at, last: at, landedAt: Date.now(), travel: 0, hasMoved: false };
      hold.start(CUDDLE_HOLD_MS + 1, () => finish('cuddle'));
    },
    move(to: Point) {
      if (!finger) return;
      finger.travel += distance(finger.last, to);
      finger.last = to;
      finger.hasMoved ||= distance(finger.start, to) >= STILL_PT;
      if (finger.hasMoved) hold.cancel();
    },
    lift() {
      if (!finger) return;
      const heldMs = Date.now() - finger.landedAt;
      if (finger.hasMoved) finish(touchAtSpeed((finger.travel * 1000) / heldMs));
      else finish(heldMs < TAP_MS ? 'tap' : undefined);
    },
    cancel: () => finish(),
  };
}
