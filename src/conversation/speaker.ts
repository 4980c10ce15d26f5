import { createStore } from 'zustand/vanilla';
import { createTimer } from '@/lib/time';
import type { Voice, VoiceStyle } from '@/services/voice';
import type { Hearing } from './hearing';

const OWN_VOICE: VoiceStyle = { pitch: 1.25, rate: 1.02 };
const MS_PER_LETTER = 65;
const VOICE_START_MS = 300;
const WATCHDOG_SLACK_MS = 3000;
const PAUSE_FOR_WORDS_MS = 1000;

function speakingMs(text: string, { rate }: VoiceStyle): number {
  // A digit takes as long to say as a whole word.
  return (text.replace(/\d/g, 'seventy').length * MS_PER_LETTER) / rate;
}

/** Speaks one line at a time, and makes sure that each one ends exactly once. */
export function createSpeaker(voice: Voice, hearing: Hearing) {
  /** The word on its lips, for the mouth to follow. */
  const lips = createStore<{ word?: string }>(() => ({}));
  const watchdog = createTimer();
  const pacing = createTimer();
  const resuming = createTimer();
  let current: { onEnd(): void; hasPaused: boolean } | undefined;

  function closeLips() {
    pacing.cancel();
    lips.setState({ word: undefined });
  }

  function finish() {
    const line = current;
    current = undefined;
    watchdog.cancel();
    resuming.cancel();
    closeLips();
    hearing.speechEnded();
    line?.onEnd();
  }

  function stop() {
    if (!current) return;
    finish();
    voice.stop();
  }

  // Moves the lips at a guessed pace, until the voice reports a word of its own.
  function pace([word, ...rest]: string[], style: VoiceStyle) {
    if (word === undefined) return;
    lips.setState({ word });
    pacing.start(speakingMs(`${word} `, style), () => pace(rest, style));
  }

  function begin(text: string, style: VoiceStyle, onEnd: () => void) {
    const line = { onEnd, hasPaused: false };
    current = line;
    hearing.speechStarted(text);
    watchdog.start(2 * speakingMs(text, style) + WATCHDOG_SLACK_MS, stop);
    pacing.start(VOICE_START_MS, () => pace(text.split(' '), style));
    voice.speak(text, style, {
      onWord(word) {
        if (current !== line) return;
        pacing.cancel();
        lips.setState({ word });
      },
      onEnd() {
        if (current === line) finish();
      },
    });
  }

  return {
    lips,
    stop,

    /** Resolves when the line ends or is stopped. */
    speak: (text: string, style = OWN_VOICE) =>
      new Promise<void>((onEnd) => begin(text, style, onEnd)),

    /** Only once a line, so that a noisy room cannot make it stammer. */
    pauseForWords() {
      if (!current || current.hasPaused) return;
      current.hasPaused = true;
      closeLips();
      voice.pause();
      resuming.start(PAUSE_FOR_WORDS_MS, () => voice.resume());
    },
  };
}
