import { chosenIndex } from '@/conversation/choice';
import type { Talk } from '@/conversation/talk';
import { exactly } from '@/lib/phrases';
import { listed, plainSpeech } from '@/lib/text';

const MOST_READ_OUT = 4;
const ALL = exactly('(all|both) [of them]', 'everything');

function questionAbout(labels: string[]): string {
  if (labels.length <= MOST_READ_OUT) return `Which one: ${listed(labels, 'or')}?`;
  return `${labels.length} fit, such as ${listed(labels.slice(0, 2))}. Which one exactly?`;
}

/** Asks which is meant, unless there is only one. "Both" chooses them all, and silence none. */
export async function choose<T>(
  talk: Talk,
  options: T[],
  labelOf: (option: T) => string,
): Promise<T[]> {
  if (options.length < 2) return options;
  const labels = options.map(labelOf);
  const understand = (answer: string) => {
    if (ALL.test(plainSpeech(answer))) return options;
    const index = chosenIndex(answer, labels);
    return index === undefined ? undefined : options.slice(index, index + 1);
  };
  return (await talk.ask(questionAbout(labels), understand, { retry: 'Sorry, which one?' })) ?? [];
}
