import { runWhile, stopAll } from '@/lib/runWhile';
import { createTimer, MINUTE_MS } from '@/lib/time';
import type { Companion } from './createCompanion';

const NOTE_AFTER_QUIET_MS = 2 * MINUTE_MS;

/** Lets go of the running conversation when it has gone quiet, and of whatever is deleted from it. */
export function tidyAfterTalk({ conversation, history, stores, dropThread }: Companion) {
  const quiet = createTimer();

  function forgetLastTurn() {
    conversation.forgetLastReply();
    dropThread();
  }

  function awaitQuiet() {
    quiet.start(NOTE_AFTER_QUIET_MS, () => {
      forgetLastTurn();
      void history.close();
    });
    return quiet.cancel;
  }

  function forgetDeleted(now: { id: string }[], before: { id: string }[]) {
    const kept = new Set(now);
    for (const record of before.filter((earlier) => !kept.has(earlier))) {
      history.forget(record.id);
      conversation.forgetLastReply();
    }
  }

  return stopAll(
    runWhile(
      [conversation.state],
      () => conversation.state.getState().phase === 'waiting',
      awaitQuiet,
    ),
    stores.memories.subscribe(forgetDeleted),
    stores.notes.subscribe(forgetDeleted),
    forgetLastTurn,
    history.closeAtOnce,
  );
}
