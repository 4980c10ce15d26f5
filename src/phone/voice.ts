import { getLocales } from 'expo-localization';
import * as Speech from 'expo-speech';
import { AppState } from 'react-native';
import { quietly } from '@/lib/async';
import { createTimer, SECOND_MS } from '@/lib/time';
import type { SpeechEvents, Voice, VoiceStyle } from '@/services/voice';

const BEST_FIRST = [/premium/i, /enhanced/i, /-local$/, /siri/i, /compact/i];
const FAMILIAR_ACCENTS = ['en-GB', 'en-US'];
const NOTICING_MS = SECOND_MS;
const READING_MS_PER_LETTER = 60;

function placeIn<T>(list: T[], matches: (item: T) => boolean): number {
  const place = list.findIndex(matches);
  return place < 0 ? list.length : place;
}

/** The best English voice that runs on the phone, in the owner's own accent among equals. */
async function findBestVoice(): Promise<string | undefined> {
  const accents = [`en-${getLocales()[0].regionCode}`, ...FAMILIAR_ACCENTS];
  const quality = (voice: Speech.Voice) =>
    placeIn(BEST_FIRST, (kind) => kind.test(voice.identifier));
  const accent = (voice: Speech.Voice) => placeIn(accents, (tag) => tag === voice.language);

  // The patched library lists only the voices that are installed and need no network.
  const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
  return voices
    .filter(({ language }) => language.startsWith('en'))
    .sort((a, b) => quality(a) - quality(b) || accent(a) - accent(b))[0]?.identifier;
}

export function createVoice(): Voice {
  const reading = createTimer();
  let bestVoice = findBestVoice();
  let stops = 0;
  // A voice can be uninstalled while the app is away, and Android would then use its default.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') bestVoice = findBestVoice();
  });

  async function speak(text: string, { pitch, rate }: VoiceStyle, { onWord, onEnd }: SpeechEvents) {
    const stopsBefore = stops;
    // A phone that had no voice may have been given one since.
    bestVoice = bestVoice.then((found) => found ?? findBestVoice());
    const voice = await bestVoice;
    if (stops !== stopsBefore) return;
    // The engine's default voice may send the text to a server, so the caption stands alone.
    if (!voice) return reading.start(NOTICING_MS + text.length * READING_MS_PER_LETTER, onEnd);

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
  }

  return {
    speak: (text, style, events) => quietly(speak(text, style, events)),
    pause: () => quietly(Speech.pause()),
    resume: () => quietly(Speech.resume()),
    stop() {
      stops += 1;
      reading.cancel();
      quietly(Speech.stop());
    },
  };
}
