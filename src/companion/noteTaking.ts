import { runWhile, stopAll } from '@/lib/runWhile';
import { createTimer, MINUTE_MS } from '@/lib/time';
import type { Companion } from './createCompanion';

const NOTE_AFTER_QUIET_MS = 2 * MINUTE_MS;

/** Ends the running conversation with a note, when it has gone quiet or the app is left. */
export function takeNotes({ conversation, history, forgetLastTurn }: Companion) {
  const quiet = createTimer();
  const isWaiting = () => conversation.state.getState().phase === 'waiting';

  function awaitQuiet() {
    quiet.start(NOTE_AFTER_QUIET_MS, () => {
      forgetLastTurn();
      void history.close();
    });
    return quiet.cancel;
  }

  return stopAll(
    runWhile([conversation.state], isWaiting, awaitQuiet),
    forgetLastTurn,
    history.closeAtOnce,
  );
}
