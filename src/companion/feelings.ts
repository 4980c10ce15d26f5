import { bondAfter, type Interaction } from '@/character/bond';
import { MOOD_CHECK_MS, moodAt } from '@/character/mood';
import type { Device } from '@/services/device';
import type { Stores } from '@/state/stores';

/** Keeps the bond and the mood up to date with what happens. */
export function createFeelings({ bond, mood }: Stores, device: Device) {
  let interactedAt = Date.now();
  let playedAt = -Infinity;

  async function checkMood() {
    const battery = await device.batteryLevel().catch(() => undefined);
    const now = new Date();
    const current = moodAt(now, {
      battery,
      sinceInteractionMs: now.getTime() - interactedAt,
      sincePlayMs: now.getTime() - playedAt,
    });
    if (current !== mood.getState().current)
      mood.update(() => ({ current, updatedAt: now.toISOString() }));
  }

  return {
    checkMood,
    record(interaction: Interaction) {
      interactedAt = Date.now();
      if (interaction === 'game') playedAt = interactedAt;
      bond.update((before) => bondAfter(before, interaction, new Date()));
      void checkMood();
    },
    start() {
      // Opening the app is attention too.
      interactedAt = Date.now();
      void checkMood();
      const checks = setInterval(checkMood, MOOD_CHECK_MS);
      return () => clearInterval(checks);
    },
  };
}

export type Feelings = ReturnType<typeof createFeelings>;
