import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { createTimer, SECOND_MS } from '@/lib/time';
import type { Loudspeaker } from '@/services/loudspeaker';
import { sounds, type SoundName } from '@assets/sounds';

// A clip reports twice a second. One that a call or unplugged headphones paused may never end.
const STALLED_MS = 3 * SECOND_MS;
const KEEP_SPARES_MS = 20 * SECOND_MS;
const LOADING_MS = SECOND_MS;

type Ending = 'playedThrough' | 'cutShort';

// Making a player holds up JavaScript on Android, so a game's effects use theirs again.
const spares = new Map<SoundName, AudioPlayer[]>();
const sparesExpiry = createTimer();

function release(player: AudioPlayer) {
  // On Android the first only unlists the player, and the second only frees it.
  player.remove();
  player.release();
}

function releaseSpares() {
  spares.forEach((players) => players.forEach(release));
  spares.clear();
}

async function keepAsSpare(sound: SoundName, player: AudioPlayer) {
  // Android would play on from the start.
  player.pause();
  await player.seekTo(0);
  spares.set(sound, [...(spares.get(sound) ?? []), player]);
  sparesExpiry.start(KEEP_SPARES_MS, releaseSpares);
}

/** Silent at once but released later, since a browser throws if a clip is halted as it loads. */
function discard(player: AudioPlayer) {
  player.muted = true;
  setTimeout(() => release(player), LOADING_MS);
}

function playerFor(sound: SoundName) {
  // Without the option, the end of a clip would switch the microphone off on iOS.
  return (
    spares.get(sound)?.pop() ?? createAudioPlayer(sounds[sound], { keepAudioSessionActive: true })
  );
}

export const loudspeaker: Loudspeaker = {
  play(sound, { loop = false, volume = 1 } = {}) {
    const player = playerFor(sound);
    let end: (ending: Ending) => void;
    const ended = new Promise<Ending>((resolve) => (end = resolve));
    const stop = () => end('cutShort');

    const stall = createTimer();
    function expectProgress() {
      if (!loop) stall.start(STALLED_MS, stop);
    }

    const updates = player.addListener('playbackStatusUpdate', (status) => {
      if (status.didJustFinish) end('playedThrough');
      else if (status.error) stop();
      else if (status.playing) expectProgress();
    });

    try {
      player.loop = loop;
      player.volume = volume;
      player.play();
      expectProgress();
    } catch {
      // iOS refuses to play during a call.
      stop();
    }

    const finished = ended.then((ending) => {
      updates.remove();
      stall.cancel();
      if (ending === 'cutShort') discard(player);
      else keepAsSpare(sound, player).catch(() => release(player));
    });
    return { finished, stop };
  },
};
