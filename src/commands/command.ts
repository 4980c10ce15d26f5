import type { ExpressionTag } from '@/character/tags';
import type { Talk } from '@/conversation/talk';
import type { CommandContext } from './context';
import type { Heard } from './heard';

export const GROUPS = ['Chat', 'Memory', 'Time', 'Info', 'Play', 'Camera', 'Calls'] as const;

/** A row in Things to Say. */
export interface Help {
  group: (typeof GROUPS)[number];
  title: string;
  face: ExpressionTag;
  examples: [string, ...string[]];
  /** Puts the row at the top of its group. */
  isMain?: boolean;
  /** Gives the row a Start button, which runs its first example. */
  canStart?: boolean;
}

/** One kind of request: how it is put, and what it does. */
export interface Command<Details extends object = object> {
  kind: string;
  help: Help[];
  /** Set by a command that can refer back to the last one, as "undo that" does. */
  keepsThread?: boolean;
  /** The details of the request, or undefined when the words are not this command's. Pure. */
  match(heard: Heard, now: Date): Details | undefined;
  run(details: Details, talk: Talk, context: CommandContext): Promise<void>;
}

/** A `match` for a command that has no details. */
export function whenSaid(...phrases: RegExp[]) {
  return ({ plain }: Heard) => (phrases.some((phrase) => phrase.test(plain)) ? {} : undefined);
}
