import type { Saved } from '@/lib/saved';
import type { Brain } from './brain';
import { MAX_NOTES, summarise, type Note } from './notes';
import type { Turn } from './turn';

interface PastTurn extends Turn {
  /** Open talk makes a note, and so do two looked-up facts. A recollection stays out of notes. */
  kind: 'talk' | 'fact' | 'recollection';
  /** The memories and notes that the reply could have drawn on. */
  sourceIds: string[];
}

const isTopic = (turn: PastTurn) => turn.kind !== 'recollection';

/** The running conversation. It lives only in memory, and ends as a note. */
export function createHistory(brain: Brain, notes: Saved<Note[]>, newId: () => string) {
  let turns: PastTurn[] = [];
  let staysOnDevice = false;
  let writing = new AbortController();
  let erasures = 0;

  function end(): PastTurn[] {
    const ended = turns;
    turns = [];
    staysOnDevice = false;
    return ended;
  }

  async function writeNote(signal: AbortSignal) {
    const topics = end().filter(isTopic);
    if (topics.length < 2 && topics[0]?.kind !== 'talk') return;
    const erasuresBefore = erasures;
    const summary = await summarise(
      topics.map((turn) => turn.said),
      brain,
      signal,
    );
    if (erasures !== erasuresBefore || summary.topicTags.length === 0) return;
    const note = { ...summary, id: newId(), createdAt: new Date().toISOString() };
    notes.update((earlier) => [...earlier, note].slice(-MAX_NOTES));
  }

  return {
    turns: () => turns,
    topics: () => turns.filter(isTopic).map((turn) => turn.said),

    /** Returns the turn, so that its reply can grow as each sentence is heard. */
    add(turn: PastTurn): Turn {
      // The engine reads the earlier turns, so it can repeat whatever they drew on.
      const inherited = turn.kind === 'talk' ? turns.flatMap((earlier) => earlier.sourceIds) : [];
      const added = { ...turn, sourceIds: [...new Set([...turn.sourceIds, ...inherited])] };
      turns = [...turns, added];
      return added;
    },

    /** Drops the turns that drew on a memory or a note that is gone. */
    forget(sourceId: string) {
      turns = turns.filter((turn) => !turn.sourceIds.includes(sourceId));
    },

    staysOnDevice: () => staysOnDevice,
    keepOnDevice() {
      staysOnDevice = true;
    },

    close() {
      writing = new AbortController();
      return writeNote(writing.signal);
    },

    /** Without the engine, as there is no time for it on the way to the background. */
    closeAtOnce() {
      writing.abort();
      return writeNote(writing.signal);
    },

    erase() {
      erasures += 1;
      writing.abort();
      end();
    },
  };
}

export type History = ReturnType<typeof createHistory>;
