import { createTimer } from '@/lib/time';
import { echoLength, soundOf, soundsLike } from './echo';
import { createTranscript } from './transcript';

const ECHO_START_MS = 500;
// Once an echo has begun, the recogniser may be this slow to deliver the rest of it.
const ECHO_LAG_MS = 1200;

/** The owner's words that are waiting to be dealt with, without the character's own echo. */
export function createHearing() {
  const transcript = createTranscript();
  const forgetting = createTimer();
  let lastLine: string[] = [];
  let spoken: string[] = [];
  let echoStartsBy = 0;
  let echoEndsBy = 0;

  const sounds = () => transcript.words().map(soundOf);
  const echoCount = () => (spoken.length > 0 ? echoLength(sounds(), spoken) : 0);
  const mayBeEcho = () => Date.now() <= Math.max(echoStartsBy, echoEndsBy);

  function dropEcho() {
    transcript.drop(echoCount());
    spoken = [];
    echoStartsBy = 0;
    echoEndsBy = 0;
  }

  return {
    mayBeEcho,
    dropEcho,
    words: () => transcript.words().slice(echoCount()),

    /** Returns whether the result held anything new. */
    add(text: string, isFinal: boolean): boolean {
      if (!mayBeEcho()) dropEcho();
      const before = sounds().join(' ');
      const echoBefore = echoCount();
      transcript.add(text, isFinal);
      if (sounds().join(' ') === before) return false;
      if (echoCount() > echoBefore) echoEndsBy = Date.now() + ECHO_LAG_MS;
      forgetting.cancel();
      return true;
    },

    /** How many of the words are nowhere in what the character is saying. */
    foreignWordCount(): number {
      const isOwn = (sound: string) =>
        Date.now() <= echoStartsBy && spoken.some((word) => soundsLike(sound, word));
      return sounds()
        .slice(echoCount())
        .filter((sound) => !isOwn(sound)).length;
    },

    drop(count: number) {
      dropEcho();
      transcript.drop(count);
    },

    clear() {
      forgetting.cancel();
      transcript.drop();
    },

    /** Clears the words unless more follow in time. */
    clearAfter: (ms: number) => forgetting.start(ms, () => transcript.drop()),

    speechStarted(text: string) {
      transcript.drop(echoCount());
      const line = text.split(/[\s-]+/).map(soundOf);
      spoken = mayBeEcho() ? [...lastLine, ...line] : line;
      lastLine = line;
      echoStartsBy = Infinity;
    },

    speechEnded() {
      echoStartsBy = Math.min(echoStartsBy, Date.now() + ECHO_START_MS);
    },
  };
}

export type Hearing = ReturnType<typeof createHearing>;
