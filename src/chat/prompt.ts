import { format } from 'date-fns/format';
import type { ChatMessage } from '@/services/engine';
import { type Note, notesAbout } from './notes';
import { fitting, promptText, tokensIn } from './promptText';
import type { Turn } from './turn';

/**
 * Half of the smaller context. The rest holds the reply and covers a wrong guess at the count, and
 * a short prompt starts the reply sooner: both engines read all of it again at every turn.
 */
export const MAX_PROMPT_TOKENS = 1024;
const MAX_MESSAGE_TOKENS = 200;
const MAX_LIST_TOKENS = 200;
const TEMPLATE_TOKENS_PER_MESSAGE = 6;
const MAX_NOTES_SHOWN = 2;

const PERSONALITY = [
  "You are Pistachio, a small seedling who lives in a phone on your friend's desk.",
  'You are warm, curious and a little cheeky.',
  'Your words are spoken aloud, so answer in one or two short sentences of plain British English,',
  'with no lists, emoji or stage directions.',
  'In this chat you can only talk. You cannot set alarms, save things, call, send, play, see or',
  'look anything up, so never say that you have or that you will.',
  'If you do not know something, say so. Never make up facts about your friend.',
].join(' ');

interface ChatContext {
  now: Date | number;
  /** Whole sentences addressed to the owner, the most relevant first. */
  facts: readonly string[];
  notes: readonly Note[];
  turns: readonly Turn[];
  question: string;
}

function costOf(messages: ChatMessage[]): number {
  return messages.reduce(
    (total, { content }) => total + tokensIn(content) + TEMPLATE_TOKENS_PER_MESSAGE,
    0,
  );
}

function section(heading: string, items: readonly string[]): string {
  const lines = items.map((item) => promptText(`- ${item}`, MAX_LIST_TOKENS));
  if (lines.length === 0) return '';
  return [heading, ...fitting(lines, MAX_LIST_TOKENS, tokensIn)].join('\n');
}

function instructions({ now, facts, notes, question }: ChatContext): ChatMessage {
  const summaries = notesAbout(notes, question)
    .slice(0, MAX_NOTES_SHOWN)
    .map((note) => note.summary);
  const parts = [
    PERSONALITY,
    `It is ${format(now, 'EEEE d MMMM yyyy, h:mm aaa')}.`,
    section('What you know about your friend, as you would say it to them:', facts),
    section('Your notes of earlier chats, as you would say them to your friend:', summaries),
  ];
  return { role: 'system', content: parts.filter(Boolean).join('\n\n') };
}

function message(role: ChatMessage['role'], text: string): ChatMessage {
  return { role, content: promptText(text, MAX_MESSAGE_TOKENS) };
}

function messagesOf({ said, reply }: Turn): ChatMessage[] {
  return reply ? [message('user', said), message('assistant', reply)] : [message('user', said)];
}

/** Models expect the speakers to alternate, so words that got no reply join the next ones. */
function alternating(messages: ChatMessage[]): ChatMessage[] {
  const joined: ChatMessage[] = [];
  for (const { role, content } of messages) {
    const last = joined.at(-1);
    if (last?.role === role) last.content += `\n${content}`;
    else joined.push({ role, content });
  }
  return joined;
}

/** The one prompt for both engines. The oldest turns are dropped until it fits. */
export function chatPrompt(context: ChatContext): ChatMessage[] {
  const system = instructions(context);
  const question = message('user', context.question);
  const room = MAX_PROMPT_TOKENS - costOf([system, question]);
  const newestFirst = [...context.turns].reverse();
  const recent = fitting(newestFirst, room, (turn) => costOf(messagesOf(turn))).reverse();
  return alternating([system, ...recent.flatMap(messagesOf), question]);
}
