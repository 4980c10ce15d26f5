import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import {
  ExpoSpeechRecognitionModule as native,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { createTimer, MINUTE_MS, SECOND_MS } from '@/lib/time';
import type { Recogniser, RecognitionEnd } from '@/services/recogniser';
import { setPlaybackCategory, WHILE_LISTENING } from './audioSession';

const ANDROID_13 = 33;
const ENGLISHES = ['en-US', 'en-GB', 'en-AU', 'en-CA', 'en-IN'];
// On the library's scale of -2 to 10.
const VOICE_VOLUME = 4;
// iOS 17 never closes an utterance, so only a new run makes it let go of what it overheard.
const STALE_WORDS_MS = 30 * SECOND_MS;
const START_WITHIN_MS = 5 * SECOND_MS;
// A working iOS recogniser reports the volume ten times a second, in a silent room too.
const VOLUME_WITHIN_MS = 3 * SECOND_MS;
// iOS may start a run and only then find that its pack is missing.
const REFUSAL_WITHIN_MS = 5 * SECOND_MS;
const ABORTING_MS = SECOND_MS;
// Longer than any wait for a restart. Switching off during that wait is not reported here.
const RESTART_WITHIN_MS = MINUTE_MS;

const isIos = Platform.OS === 'ios';
const ownEnglish = ENGLISHES.find((tag) => tag === `en-${getLocales()[0].regionCode}`) ?? 'en-US';
const ownEnglishFirst = [...new Set([ownEnglish, ...ENGLISHES])];

// Android leaves an empty file behind for each run.
function removeLeftoverFiles() {
  for (const entry of Paths.cache.list()) {
    if (entry instanceof File && entry.extension === '.pcm') entry.delete();
  }
}

export function createRecogniser(): Recogniser {
  let language = ownEnglish;
  let refusalsInARow = 0;
  let isWanted = false;
  const backToPlayback = createTimer();

  function abort(playbackAfterMs: number) {
    native.abort();
    if (isIos) backToPlayback.start(playbackAfterMs, setPlaybackCategory);
  }

  // iOS refuses in the same way for a missing pack as for a passing fault,
  // so the first English gets a second try after all the others.
  function tryNextEnglish(): RecognitionEnd {
    refusalsInARow += 1;
    language = ownEnglishFirst[ownEnglishFirst.indexOf(language) + 1] ?? ownEnglish;
    return refusalsInARow > ENGLISHES.length ? 'needsLanguagePack' : 'interrupted';
  }

  function reasonForEnd(error?: ExpoSpeechRecognitionErrorCode): RecognitionEnd {
    switch (error) {
      case 'not-allowed':
        return 'denied';
      case 'service-not-allowed':
        return isIos ? tryNextEnglish() : 'denied';
      case 'language-not-supported':
        return isIos ? tryNextEnglish() : 'needsLanguagePack';
      default:
        refusalsInARow = 0;
        return 'interrupted';
    }
  }

  if (!isIos) removeLeftoverFiles();
  // Starting takes a moment, and an abort in that moment would otherwise leave the microphone on.
  native.addListener('start', () => isWanted || abort(ABORTING_MS));

  return {
    async support() {
      refusalsInARow = 0;
      // iOS can only tell by trying, and the patched library then fails rather than use a server.
      if (isIos) {
        language = ownEnglish;
        return 'ready';
      }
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
      const accepted = createTimer();
      // The recogniser can die without an error or an end.
      const watchdog = createTimer();
      // The end of an aborted run can arrive after the next one was asked for.
      let hasStarted = false;
      let willRestart = false;

      function end(error?: ExpoSpeechRecognitionErrorCode) {
        const reason = reasonForEnd(error);
        willRestart = reason === 'interrupted';
        onEnd(reason);
      }

      function noteSignOfLife() {
        if (isIos) watchdog.start(VOLUME_WITHIN_MS, end);
        else watchdog.cancel();
      }

      const subscriptions = [
        native.addListener('start', () => {
          hasStarted = true;
          accepted.start(REFUSAL_WITHIN_MS, () => (refusalsInARow = 0));
          noteSignOfLife();
        }),
        native.addListener('end', () => hasStarted && end()),
        native.addListener('error', ({ error }) => error !== 'aborted' && end(error)),
        native.addListener('volumechange', ({ value }) => {
          noteSignOfLife();
          if (value > VOICE_VOLUME) onVoice();
        }),
        native.addListener('result', ({ results, isFinal }) => {
          if (isFinal) staleWords.cancel();
          else staleWords.start(STALE_WORDS_MS, end);
          onWords(results[0]?.transcript ?? '', isFinal);
        }),
      ];

      isWanted = true;
      backToPlayback.cancel();
      watchdog.start(START_WITHIN_MS, end);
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
        [staleWords, accepted, watchdog].forEach((timer) => timer.cancel());
        subscriptions.forEach((subscription) => subscription.remove());
        abort(willRestart ? RESTART_WITHIN_MS : ABORTING_MS);
      };
    },
  };
}
