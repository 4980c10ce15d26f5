import { createStore } from 'zustand/vanilla';
import { wait } from '@/lib/time';
import type { Recogniser, RecogniserSupport, RecognitionEvents } from '@/services/recogniser';

export const MS_PER_HEARD_WORD = 90;

export function createRecogniserStandIn() {
  const controls = createStore<{ support: RecogniserSupport }>(() => ({ support: 'ready' }));
  /** `events` is set for as long as the microphone is on. */
  const run = createStore<{ events?: RecognitionEvents; starts: number }>(() => ({ starts: 0 }));

  const recogniser: Recogniser = {
    support: async () => controls.getState().support,
    fetchLanguagePack: async () => controls.setState({ support: 'ready' }),
    start(_expectedPhrases, events) {
      run.setState(({ starts }) => ({ events, starts: starts + 1 }));
      return () => run.setState({ events: undefined });
    },
  };

  const report = (text: string, isFinal = false) => run.getState().events?.onWords(text, isFinal);

  return {
    ...recogniser,
    controls,
    run,
    report,
    isOn: () => run.getState().events !== undefined,
    /** Delivers a sentence as a recogniser does: partial by partial, then a final. */
    async say(sentence: string) {
      const words = sentence.split(' ');
      for (let count = 1; count < words.length; count += 1) {
        report(words.slice(0, count).join(' '));
        await wait(MS_PER_HEARD_WORD);
      }
      report(sentence, true);
    },
  };
}
