export function pick<T>(choices: readonly T[]): T {
  const choice = choices[Math.floor(Math.random() * choices.length)];
  if (choice === undefined) throw new Error('There is nothing to pick from.');
  return choice;
}

/** Never the same twice running, unless there is only one choice. */
export function pickAnother<T>(choices: readonly T[], last: T | undefined): T {
  const others = choices.filter((choice) => choice !== last);
  return pick(others.length > 0 ? others : choices);
}

export function shuffled<T>(items: readonly T[]): T[] {
  return items
    .map((item) => ({ item, place: Math.random() }))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item);
}

export function between(least: number, most: number): number {
  return least + Math.random() * (most - least);
}
