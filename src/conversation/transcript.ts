import { withDigits } from '@/lib/numbers';
import { wordsOf } from '@/lib/text';

const PAUSE_MS = 500;
const LATEST_FINAL_MS = 2000;
const LONG_SILENCE_MS = 5000;
const FILLER = /^(m+-?h*m+|h+m+|u+[mh]+|uh-?huh|erm?|a+h+)\W*$/i;

function sameWord(a = '', b = ''): boolean {
  return a === b || wordsOf(a).join() === wordsOf(b).join();
}

/** Recognisers rewrite an utterance as it grows, and may also start a new one without a word. */
function isRewrite(before: string[], after: string[], isFinal: boolean, pauseMs: number): boolean {
  const earlier = wordsOf(withDigits(before.join(' ')));
  const later = wordsOf(withDigits(after.join(' ')));
  const shared = earlier.filter((word) => later.includes(word)).length;
  if (pauseMs < (isFinal ? LATEST_FINAL_MS : PAUSE_MS)) return shared > 0 || earlier.length < 2;
  // After a long silence, only a transcript that has grown can still be the same one.
  const couldContinue = pauseMs < LONG_SILENCE_MS || later.length > earlier.length;
  return couldContinue && shared > earlier.length / 2;
}

/** Turns a recogniser's overlapping results into the words that have not been dealt with yet. */
export function createTranscript() {
  let carried: string[] = [];
  let utterance: string[] = [];
  let usedCount = 0;
  let heardAt = 0;

  const words = () => [...carried, ...utterance.slice(usedCount)];

  function closeUtterance() {
    carried = words();
    utterance = [];
    usedCount = 0;
  }

  // A rewrite can join or split words ("twenty five" to "25"), which moves the last used one.
  function usedCountIn(rewritten: string[]): number {
    if (usedCount === 0) return 0;
    const lastUsed = utterance[usedCount - 1];
    const shift = [0, -1, 1, -2, 2].find((by) => sameWord(rewritten[usedCount - 1 + by], lastUsed));
    return Math.min(usedCount + (shift ?? 0), rewritten.length);
  }

  return {
    words,
    add(text: string, isFinal: boolean) {
      const result = text.split(/\s+/).filter((word) => word && !FILLER.test(word));
      if (result.length > 0) {
        if (!isRewrite(utterance, result, isFinal, Date.now() - heardAt)) closeUtterance();
        usedCount = usedCountIn(result);
        utterance = result;
        heardAt = Date.now();
      }
      if (isFinal) closeUtterance();
    },
    drop(count = words().length) {
      usedCount += Math.max(0, count - carried.length);
      carried = carried.slice(count);
    },
  };
}
