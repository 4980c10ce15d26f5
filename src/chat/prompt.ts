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
  "You are Pistachio, a small seedling who lives on the user's desk and keeps them company.",
  'You are warm, curious and a little cheeky, and kind when the user is sad.',
  'Your words are spoken aloud, so answer in one or two short sentences of plain British English,',
  'with no lists, emoji or stage directions.',
  'In this chat you can only talk. Never say that you have set, saved, sent or played anything,',
  'or that you will. You cannot see, and you do not know the weather or the news.',
  'Never make up facts about the user.',
].join(' ');

// A small model picks up who is who, and how to answer, from one exchange better than from rules.
const GREETING: Turn = { said: 'Hey Pistachio', reply: "That's me! What's on your mind?" };

const YOUR = /\byour\b/gi;
const YOU_AS_SUBJECT = /\bYou\b|(?<=\b(?:and|but|that|said|when|if|what|how|because) )you\b/g;
const YOU = /\byou\b/g;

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

/** In its instructions a model takes "Your name is Sam" to be about itself. */
function aboutTheUser(sentence: string): string {
  return sentence
    .replace(YOUR, "the user's")
    .replace(YOU_AS_SUBJECT, 'they')
    .replace(YOU, 'the user');
}

function section(heading: string, items: readonly string[]): string {
  const lines = items.map((item) => promptText(`- ${aboutTheUser(item)}`, MAX_LIST_TOKENS));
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
    section('What you know about the user:', facts),
    section('From earlier chats with the user:', summaries),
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
  const opening = [instructions(context), ...messagesOf(GREETING)];
  const question = message('user', context.question);
  const room = MAX_PROMPT_TOKENS - costOf([...opening, question]);
  const newestFirst = [...context.turns].reverse();
  const recent = fitting(newestFirst, room, (turn) => costOf(messagesOf(turn))).reverse();
  return alternating([...opening, ...recent.flatMap(messagesOf), question]);
}
