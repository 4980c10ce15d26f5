import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import {
  ExpoSpeechRecognitionModule as native,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { createTimer, SECOND_MS } from '@/lib/time';
import type { Recogniser, RecognitionEnd } from '@/services/recogniser';
import { WHILE_LISTENING } from './audioSession';

const ANDROID_13 = 33;
const ENGLISHES = ['en-US', 'en-GB', 'en-AU', 'en-CA', 'en-IN'];
// On the library's scale of -2 to 10.
const VOICE_VOLUME = 4;
// iOS 17 never closes an utterance, so only a new run makes it let go of what it overheard.
const STALE_WORDS_MS = 30 * SECOND_MS;

const LASTING_ERRORS: Partial<Record<ExpoSpeechRecognitionErrorCode, RecognitionEnd>> = {
  'not-allowed': 'denied',
  'service-not-allowed': 'needsLanguagePack',
  'language-not-supported': 'needsLanguagePack',
};

const isIos = Platform.OS === 'ios';
const ownEnglish = ENGLISHES.find((tag) => tag === `en-${getLocales()[0].regionCode}`) ?? 'en-US';

// Android leaves an empty file behind for each run.
function removeLeftoverFiles() {
  for (const entry of Paths.cache.list()) {
    if (entry instanceof File && entry.extension === '.pcm') entry.delete();
  }
}

export function createRecogniser(): Recogniser {
  let language = ownEnglish;
  let isWanted = false;
  if (!isIos) removeLeftoverFiles();
  // Starting takes a moment, and an abort in that moment would otherwise leave the microphone on.
  native.addListener('start', () => isWanted || native.abort());

  return {
    async support() {
      // iOS can only tell by trying, and the patched library then fails rather than use a server.
      if (isIos) return 'ready';
      // Before Android 13, offline recognition is only a preference.
      if (Number(Platform.Version) < ANDROID_13 || !native.supportsOnDeviceRecognition())
        return 'unsupported';
      const { installedLocales } = await native.getSupportedLocales({});
      const installed =
        installedLocales.find((tag) => tag === ownEnglish) ??
        installedLocales.find((tag) => tag.startsWith('en'));
      language = installed ?? ownEnglish;
      return installed ? 'ready' : 'needsLanguagePack';
    },

    fetchLanguagePack: isIos
      ? undefined
      : async () => void (await native.androidTriggerOfflineModelDownload({ locale: ownEnglish })),

    start(expectedPhrases, { onWords, onVoice, onEnd }) {
      const staleWords = createTimer();
      // The end of an aborted run can arrive after the next one was asked for.
      let hasStarted = false;
      const subscriptions = [
        native.addListener('start', () => (hasStarted = true)),
        native.addListener('end', () => hasStarted && onEnd('interrupted')),
        native.addListener(
          'error',
          ({ error }) => error !== 'aborted' && onEnd(LASTING_ERRORS[error] ?? 'interrupted'),
        ),
        native.addListener('volumechange', ({ value }) => value > VOICE_VOLUME && onVoice()),
        native.addListener('result', ({ results, isFinal }) => {
          if (isFinal) staleWords.cancel();
          else staleWords.start(STALE_WORDS_MS, () => onEnd('interrupted'));
          onWords(results[0]?.transcript ?? '', isFinal);
        }),
      ];

      isWanted = true;
      native.start({
        lang: language,
        requiresOnDeviceRecognition: true,
        continuous: true,
        interimResults: true,
        maxAlternatives: 1,
        contextualStrings: expectedPhrases,
        iosCategory: WHILE_LISTENING,
        iosVoiceProcessingEnabled: true,
        // Android cancels no echo, so there a loud moment may be the character's own voice.
        volumeChangeEventOptions: { enabled: isIos, intervalMillis: 100 },
      });

      return () => {
        isWanted = false;
        staleWords.cancel();
        subscriptions.forEach((subscription) => subscription.remove());
        native.abort();
      };
    },
  };
}
