import type { ExpressionTag } from '@/character/tags';
import type { VoiceStyle } from '@/services/voice';

export interface Line {
  text: string;
  face: ExpressionTag;
  voice?: VoiceStyle;
}

export interface AskOptions {
  face?: ExpressionTag;
  /** Said after an unclear answer. Without it, an unclear answer is a change of subject. */
  retry?: string;
  /** A yes or no ends the turn sooner. Where any words would do, a stray one does not interrupt. */
  answers?: 'yesOrNo' | 'anyWords';
}

/**
 * The character's side of one turn. When the owner interrupts or changes the subject, the signal
 * aborts and the pending call rejects, so that a script simply ends where it stands.
 */
export interface Talk {
  signal: AbortSignal;
  /** What it said before the owner last spoke. */
  previousReply: Line[];
  /** Resolves once the line has been heard to its end. */
  say(text: string, face?: ExpressionTag, voice?: VoiceStyle): Promise<void>;
  /** Wears a face without speaking. */
  show(face: ExpressionTag): void;
  /** Resolves to what `understand` made of the answer, or to undefined when none came. */
  ask<T>(
    question: string,
    understand: (answer: string) => T | undefined,
    options?: AskOptions,
  ): Promise<T | undefined>;
  /** Takes any words for an answer, except a no or another request. */
  askOpenly(question: string): Promise<string | undefined>;
  /** True only after a spoken yes. */
  confirm(question: string): Promise<boolean>;
  /** Ends the conversation with this turn, instead of listening for a follow-up. */
  signOff(): void;
}

export type Script = (talk: Talk) => Promise<void>;

/** The script for words that need no wake phrase just now, such as "snooze" while an alarm rings. */
export type Cue = (text: string) => Script | undefined;

/** Something that leads the talk for a while: a story, a quiz, a ringing alarm. */
export interface Scene {
  /** Speaks at once, over whatever was being said. */
  perform(script: Script): void;
  /** Stops its speech, and stops listening for its cue. */
  close(): void;
}

/** What the conversation needs to know of the commands. */
export interface Responder {
  respond(text: string, talk: Talk): Promise<void>;
  classify(text: string): 'repeat' | 'request' | 'other';
}
