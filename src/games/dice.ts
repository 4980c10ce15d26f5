const SEEDS = 2 ** 32;

export const anySeed = () => Math.floor(Math.random() * SEEDS);

/** A linear congruential generator. Keep `dice.seed` to go on from where it left off. */
export function createDice(seed: number) {
  const dice = {
    seed,
    roll(least: number, most: number): number {
      dice.seed = (dice.seed * 1664525 + 1013904223) % SEEDS;
      return least + (dice.seed / SEEDS) * (most - least);
    },
  };
  return dice;
}
