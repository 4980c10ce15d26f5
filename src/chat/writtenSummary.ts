import type { ChatMessage } from '@/services/engine';
import type { Brain } from './brain';
import { fitting, promptText, tokensIn } from './promptText';
import { sentencesOf } from './sentences';
import { keywordsOf } from './topics';

export const MAX_SUMMARY_LENGTH = 500;
const MAX_LINE_TOKENS = 150;
const MAX_TALK_TOKENS = 700;

const INSTRUCTIONS = [
  'You write a short note that reminds someone of what they said in a chat.',
  'Write one or two sentences that start with "You". Use their own words and add nothing.',
  'Do not answer their questions or give advice.',
].join(' ');

const ADDRESSES_OWNER = /^Your?\b/;
const REPORTING_WORDS = keywordsOf('asked mentioned discussed shared wondered wanted spoke');

function summaryPrompt(ownerLines: readonly string[]): ChatMessage[] {
  const lines = ownerLines.map((line) => promptText(`- ${line}`, MAX_LINE_TOKENS));
  return [
    { role: 'system', content: INSTRUCTIONS },
    { role: 'user', content: fitting(lines, MAX_TALK_TOKENS, tokensIn).join('\n') },
  ];
}

/** What the engine makes of the owner's lines, up to the first sentence that strays from them. */
export async function writtenSummary(
  ownerLines: readonly string[],
  brain: Brain,
  signal: AbortSignal,
): Promise<string> {
  const allowed = new Set([...keywordsOf(ownerLines.join(' ')), ...REPORTING_WORDS]);
  let summary = '';
  for await (const sentence of sentencesOf(brain.write(summaryPrompt(ownerLines), signal))) {
    const longer = `${summary} ${sentence}`.trim();
    const faithful = keywordsOf(sentence).every((word) => allowed.has(word));
    if (!ADDRESSES_OWNER.test(sentence) || !faithful || longer.length > MAX_SUMMARY_LENGTH) break;
    summary = longer;
  }
  return summary;
}
