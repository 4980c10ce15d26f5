import type { StoreApi } from 'zustand/vanilla';
import type { Stop } from '@/lib/async';
import type { Loudspeaker } from '@/services/loudspeaker';
import type { Status } from './status';

const COUNT_MS = 800;
// After a stall the game goes on from where it was seen, instead of leaping ahead.
const LONGEST_FRAME_MS = 100;

export function countDown(status: StoreApi<Status>, loudspeaker: Loudspeaker): Stop {
  loudspeaker.play('count');
  const counting = setInterval(() => {
    const count = status.getState().count - 1;
    loudspeaker.play(count > 0 ? 'count' : 'collect');
    status.setState(count > 0 ? { count } : { phase: 'playing' });
  }, COUNT_MS);
  return () => clearInterval(counting);
}

/** Reports the time since the frame before. */
export function eachFrame(onFrame: (ms: number) => void): Stop {
  let lastAt: number | undefined;
  let request = requestAnimationFrame(function frame(at) {
    request = requestAnimationFrame(frame);
    onFrame(Math.min(LONGEST_FRAME_MS, at - (lastAt ?? at)));
    lastAt = at;
  });
  return () => cancelAnimationFrame(request);
}
