export type Phase = 'ready' | 'noCamera' | 'countdown' | 'playing' | 'faceLost' | 'paused' | 'over';

export type Control = 'head' | 'drag';

export interface Status {
  phase: Phase;
  control: Control;
  /** The number that the countdown shows. */
  count: number;
  /** The best score from before this game. */
  toBeat: number;
}

export const COUNTING_IN = { phase: 'countdown', count: 3 } as const;

/** Whether the game is moving, or will move again without being asked. */
export function isUnderWay(phase: Phase): boolean {
  return phase === 'countdown' || phase === 'playing' || phase === 'faceLost';
}
