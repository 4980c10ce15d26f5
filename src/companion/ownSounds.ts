import type { Loudspeaker } from '@/services/loudspeaker';

interface OwnSounds extends Loudspeaker {
  isPlaying(): boolean;
}

/** The loudspeaker, keeping count of what it plays so that the character does not react to it. */
export function createOwnSounds(loudspeaker: Loudspeaker): OwnSounds {
  let playing = 0;
  return {
    isPlaying: () => playing > 0,
    play(sound, options) {
      const playback = loudspeaker.play(sound, options);
      playing += 1;
      void playback.finished.then(() => (playing -= 1));
      return playback;
    },
  };
}
