import type { Feeling } from '@/character/tags';
import type { VoiceStyle } from '@/services/voice';

export type StoryLine = [speaker: string, feeling: Feeling, text: string];

export interface Story {
  id: string;
  title: string;
  /** Lower-case words that someone might ask for: "a story about a dragon". */
  subjects: string[];
  music: 'music-cosy' | 'music-adventure' | 'music-dreamy';
  /** A voice for each speaker, the narrator included. */
  cast: Record<string, VoiceStyle>;
  lines: StoryLine[];
}
