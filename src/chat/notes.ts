import { z } from 'zod';
import { listed } from '@/lib/text';
import type { Brain } from './brain';
import { keywordsOf } from './keywords';
import { topicsOf } from './topics';
import { MAX_SUMMARY_LENGTH, writtenSummary } from './writtenSummary';

export const MAX_NOTES = 50;

export const noteSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  summary: z.string().min(1).max(MAX_SUMMARY_LENGTH),
  topicTags: z.array(z.string()),
});

export type Note = z.infer<typeof noteSchema>;

type Summary = Pick<Note, 'summary' | 'topicTags'>;

/** Names the topics and quotes no sentence, since what the owner said is never stored. */
export function plainSummary(ownerLines: readonly string[]): Summary {
  const topics = topicsOf(ownerLines);
  if (topics.length === 0) return { summary: 'You stopped by for a little chat.', topicTags: [] };
  return {
    summary: `You talked about ${listed(topics.map((topic) => topic.phrase))}.`,
    topicTags: topics.map((topic) => topic.tag),
  };
}

/** The engine's summary if it writes a faithful one, or else the plain one. Never rejects. */
export async function summarise(
  ownerLines: readonly string[],
  brain: Brain,
  signal: AbortSignal,
): Promise<Summary> {
  const plain = plainSummary(ownerLines);
  if (plain.topicTags.length === 0 || brain.state() !== 'ready') return plain;
  const summary = await writtenSummary(ownerLines, brain, signal).catch(() => undefined);
  return summary ? { ...plain, summary } : plain;
}

/** The notes that share words with the text: the closest first, and the newest among equals. */
export function notesAbout<T extends Summary>(notes: readonly T[], text: string): T[] {
  const wanted = keywordsOf(text);
  const sharedWith = (other: string) => keywordsOf(other).filter((word) => wanted.includes(word));
  return notes
    .map((note) => ({ note, shared: sharedWith([note.summary, ...note.topicTags].join(' ')) }))
    .filter(({ shared }) => shared.length > 0)
    .reverse()
    .sort((a, b) => b.shared.length - a.shared.length)
    .map(({ note }) => note);
}

export function findNote<T extends Summary>(notes: readonly T[], topic: string): T | undefined {
  return notesAbout(notes, topic)[0];
}
