import { createStore } from 'zustand/vanilla';
import { createTimer } from '@/lib/time';
import type { SpeechEvents, Voice } from '@/services/voice';

const MS_PER_LETTER = 65;

/** Speaks on a timer, so that it keeps its pace even where `aloud` has no voice to speak with. */
export function createVoiceStandIn(aloud?: Voice) {
  const spoken = createStore<string[]>(() => []);
  const nextWord = createTimer();
  let line: { words: string[]; events: SpeechEvents } | undefined;
  let isSounding = false;

  function sayNextWord() {
    const word = line?.words.shift();
    isSounding = word !== undefined;
    if (word === undefined) return line?.events.onEnd();
    line?.events.onWord(word);
    nextWord.start((word.length + 1) * MS_PER_LETTER, sayNextWord);
  }

  function fallSilent() {
    isSounding = false;
    nextWord.cancel();
    aloud?.stop();
  }

  const voice: Voice = {
    speak(text, style, events) {
      spoken.setState((lines) => [...lines, text], true);
      aloud?.speak(text, style, { onWord() {}, onEnd() {} });
      line = { words: text.split(' '), events };
      sayNextWord();
    },
    pause: fallSilent,
    resume: sayNextWord,
    stop: fallSilent,
  };
  return { ...voice, spoken, isSounding: () => isSounding };
}
