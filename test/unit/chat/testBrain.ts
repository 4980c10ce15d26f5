import { vi } from 'vitest';
import { createBrain } from '@/chat/brain';
import { createEnginesStandIn } from '../../../dev/standIns/engines';

interface Choices {
  preferred: 'builtin' | 'downloaded';
  modelUri?: string;
}

/** A real brain on the stand-in engines, with the owner's choices left open to change. */
export function createTestBrain(choices: Choices = { preferred: 'builtin' }) {
  const engines = createEnginesStandIn();
  const brain = createBrain({
    engines,
    preferred: () => choices.preferred,
    modelUri: () => choices.modelUri,
  });
  return { brain, engines, choices };
}

/** Runs the fake timers out, and gives the result of the work that was waiting on them. */
export async function finished<T>(work: Promise<T>): Promise<T> {
  await Promise.allSettled([work, vi.runAllTimersAsync()]);
  return work;
}

export async function collect<T>(items: AsyncIterable<T>): Promise<T[]> {
  const all: T[] = [];
  for await (const item of items) all.push(item);
  return all;
}
