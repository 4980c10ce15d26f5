import type { Feeling } from '@/character/tags';
import { truthInsteadOf } from './claims';
import { feelingOf } from './feeling';
import { sentencesOf } from './sentences';

const MAX_SENTENCES = 4;

/**
 * What to say of a model's reply, a sentence at a time while the rest is still being written.
 * Leaving the loop cancels the writing.
 */
export async function* speakableSentences(
  chunks: AsyncIterable<string> | Iterable<string>,
): AsyncIterable<{ text: string; feeling: Feeling }> {
  const said = new Set<string>();
  for await (const text of sentencesOf(chunks)) {
    // Small models repeat themselves.
    if (said.has(text)) continue;
    const truth = truthInsteadOf(text);
    if (truth) {
      yield { text: truth, feeling: 'sorry' };
      return;
    }
    yield { text, feeling: feelingOf(text) };
    said.add(text);
    if (said.size === MAX_SENTENCES) return;
  }
}
