import { stopAll } from '@/lib/runWhile';
import type { Companion } from './createCompanion';

/** Drops a memory or a note from the running conversation as soon as it is changed or deleted. */
export function forgetWhatIsDeleted({ conversation, history, stores }: Companion) {
  function onChange(now: { id: string }[], before: { id: string }[]) {
    const kept = new Set(now);
    for (const record of before.filter((earlier) => !kept.has(earlier))) {
      history.forget(record.id);
      conversation.forgetLastReply();
    }
  }

  return stopAll(stores.memories.subscribe(onChange), stores.notes.subscribe(onChange));
}
