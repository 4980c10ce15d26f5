import type { Stop } from '@/lib/async';

export type RecogniserSupport = 'ready' | 'needsLanguagePack' | 'unsupported';

/** "interrupted" is any end that starting again may cure. */
export type RecognitionEnd = 'interrupted' | 'denied' | 'needsLanguagePack';

export interface RecognitionEvents {
  /** The whole utterance so far. A final one closes it, but may never come. */
  onWords(text: string, isFinal: boolean): void;
  /** A voice began, before any words. Reported only where the phone cancels its own echo. */
  onVoice(): void;
  /** Recognition ended by itself. Not called after a stop. */
  onEnd(reason: RecognitionEnd): void;
}

/** Speech recognition that runs on the device, or not at all. */
export interface Recogniser {
  support(): Promise<RecogniserSupport>;
  /** Present where an app may ask the system for the pack. */
  fetchLanguagePack?(): Promise<void>;
  start(expectedPhrases: string[], events: RecognitionEvents): Stop;
}
