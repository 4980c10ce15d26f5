import type { Loudspeaker, Playback } from '@/services/loudspeaker';
import type { SoundName } from '@assets/sounds';

const SILENT_CLIP_MS = 1000;

function playSilently(loop: boolean): Playback {
  let stop = () => {};
  const finished = new Promise<void>((resolve) => (stop = resolve));
  if (!loop) setTimeout(stop, SILENT_CLIP_MS);
  return { finished, stop };
}

export function createLoudspeakerStandIn(aloud?: Loudspeaker) {
  const played: SoundName[] = [];
  const running = new Map<Playback, SoundName>();

  const loudspeaker: Loudspeaker = {
    play(sound, options) {
      const playback = aloud?.play(sound, options) ?? playSilently(options?.loop ?? false);
      played.push(sound);
      running.set(playback, sound);
      void playback.finished.then(() => running.delete(playback));
      return playback;
    },
  };
  return { ...loudspeaker, played, playing: () => [...running.values()] };
}
