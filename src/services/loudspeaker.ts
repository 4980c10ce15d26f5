import type { SoundName } from '@assets/sounds';

export interface Playback {
  /** Resolves when the sound ends, fails or is stopped. */
  finished: Promise<void>;
  stop(): void;
}

export interface Loudspeaker {
  play(sound: SoundName, options?: { loop?: boolean; volume?: number }): Playback;
}
