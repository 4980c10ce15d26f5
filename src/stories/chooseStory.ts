import { pickAnother } from '@/lib/random';
import { singular, wordsOf } from '@/lib/text';
import { stories } from './library';
import type { Story } from './story';

const NOT_A_SUBJECT = new Set(
  (
    'tell read play start hear want like would love have need know give let can could do i me us you it is to of in for ' +
    'with about and a an the another any one some new different good nice short little quick called who time story tale my'
  ).split(' '),
);

/** The story that fits the request best, and not the last one again unless only that one fits. */
export function chooseStory(request: string, lastId: string | null): Story | undefined {
  const wanted = wordsOf(request)
    .map(singular)
    .filter((word) => !NOT_A_SUBJECT.has(word));
  const scoreOf = ({ title, subjects }: Story) => {
    const own = [...wordsOf(title), ...subjects].map(singular);
    return wanted.filter((word) => own.includes(word)).length;
  };
  const bestScore = Math.max(...stories.map(scoreOf));
  if (wanted.length > 0 && bestScore === 0) return undefined;

  const fitting = stories.filter((story) => scoreOf(story) === bestScore);
  return pickAnother(
    fitting,
    stories.find(({ id }) => id === lastId),
  );
}
