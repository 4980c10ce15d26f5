import { getLocales } from 'expo-localization';
import * as Speech from 'expo-speech';
import { quietly } from '@/lib/async';
import type { Voice } from '@/services/voice';

// Android does not flag the voices that speak over the network, except in their names.
const OVER_NETWORK = /network/i;
const BEST_FIRST = [/premium/i, /enhanced/i, /-local$/, /siri/i, /compact/i];

/** The best English voice that runs on the phone, in the owner's own accent among equals. */
export function bestVoice(voices: Speech.Voice[], region: string | null): string | undefined {
  function rank({ identifier, language }: Speech.Voice) {
    const tier = BEST_FIRST.findIndex((kind) => kind.test(identifier));
    return 2 * (tier < 0 ? BEST_FIRST.length : tier) + (language === `en-${region}` ? 0 : 1);
  }
  const usable = voices.filter(
    ({ language, identifier }) => language.startsWith('en') && !OVER_NETWORK.test(identifier),
  );
  return usable.sort((a, b) => rank(a) - rank(b))[0]?.identifier;
}

export function createVoice(): Voice {
  let voice: string | undefined;
  quietly(
    Speech.getAvailableVoicesAsync().then(
      (voices) => (voice = bestVoice(voices, getLocales()[0].regionCode)),
    ),
  );

  return {
    speak(text, { pitch, rate }, { onWord, onEnd }) {
      Speech.speak(text, {
        language: 'en',
        voice,
        pitch,
        rate,
        useApplicationAudioSession: true,
        onBoundary: ({ charIndex, charLength }: { charIndex: number; charLength: number }) =>
          onWord(text.slice(charIndex, charIndex + charLength)),
        onDone: onEnd,
        onStopped: onEnd,
        onError: onEnd,
      });
    },
    pause: () => quietly(Speech.pause()),
    resume: () => quietly(Speech.resume()),
    stop: () => quietly(Speech.stop()),
  };
}
