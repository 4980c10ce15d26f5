import { EventEmitter } from 'node:events';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createMicrophone } from '@/conversation/microphone';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { createPermissionsStandIn } from '../../../dev/standIns/permissions';

const IPHONE = { OS: 'ios', Version: '18.0' };
const ANDROID_12 = { OS: 'android', Version: '32' };
const ANDROID_13 = { OS: 'android', Version: '33' };

function createLibrary(installedLocales: string[]) {
  const events = new EventEmitter();
  let volumeReports: NodeJS.Timeout | undefined;
  const stopReporting = () => clearInterval(volumeReports);

  const native = {
    addListener(name: string, listener: () => void) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    start: vi.fn(({ lang, volumeChangeEventOptions }) => {
      setTimeout(() => {
        if (volumeChangeEventOptions.enabled)
          volumeReports = setInterval(() => events.emit('volumechange', { value: -2 }), 100);
        events.emit('start');
        if (!installedLocales.includes(lang)) fail('service-not-allowed');
      });
    }),
    abort: stopReporting,
    setCategoryIOS: vi.fn(),
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({ installedLocales }),
  };
  const fail = (error: string) => events.emit('error', { error });
  const languagesTried = () => native.start.mock.calls.map(([{ lang }]) => lang);
  const categoriesSet = () => native.setCategoryIOS.mock.calls.map(([{ category }]) => category);
  return { native, fail, stopReporting, languagesTried, categoriesSet };
}

async function phoneInIndia(Platform: typeof IPHONE, installedLocales = ['en-IN']) {
  const library = createLibrary(installedLocales);
  vi.resetModules();
  vi.doMock('react-native', () => ({ Platform }));
  vi.doMock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: library.native }));
  const { createRecogniser } = await import('@/phone/recogniser');

  const permissions = { ...createPermissionsStandIn(), has: async () => true };
  const microphone = createMicrophone(
    { recogniser: createRecogniser(), permissions },
    { onWords() {}, onVoice() {} },
  );
  async function listenFor(ms: number) {
    await microphone.open();
    vi.advanceTimersByTime(ms);
  }
  return { ...library, microphone, listenFor };
}

vi.mock('expo-audio', () => ({}));
vi.mock('expo-file-system', () => ({ Paths: { cache: { list: () => [] } } }));
vi.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'IN' }] }));

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test.each([IPHONE, ANDROID_13])('every run on $OS is asked to stay on the device', async (os) => {
  const { native, listenFor, fail } = await phoneInIndia(os);
  await listenFor(MINUTE_MS);
  fail('network');
  vi.advanceTimersByTime(MINUTE_MS);
  const requests = native.start.mock.calls.map(([options]) => options.requiresOnDeviceRecognition);
  expect(requests).toEqual([true, true]);
});

test.each([
  ['before 13', ANDROID_12, ['en-IN'], 'unsupported'],
  ['without an English pack', ANDROID_13, ['hi-IN'], 'needsLanguagePack'],
])('Android %s never starts', async (_, os, installed, status) => {
  const { microphone, listenFor, languagesTried } = await phoneInIndia(os, installed);
  await listenFor(MINUTE_MS);
  expect(languagesTried()).toEqual([]);
  expect(microphone.status.getState()).toBe(status);
});

test('an iPhone without its own English moves on to one that it has', async () => {
  const { microphone, listenFor, languagesTried } = await phoneInIndia(IPHONE, ['en-US']);
  await listenFor(MINUTE_MS);
  expect(languagesTried()).toEqual(['en-IN', 'en-US']);
  expect(microphone.status.getState()).toBe('on');
});

test('an iPhone asks for a pack only when every English has failed in a row', async () => {
  const { microphone, listenFor, languagesTried } = await phoneInIndia(IPHONE, []);
  await listenFor(MINUTE_MS);
  expect(languagesTried()).toEqual(['en-IN', 'en-US', 'en-GB', 'en-AU', 'en-CA', 'en-IN']);
  expect(microphone.status.getState()).toBe('needsLanguagePack');
});

test('passing refusals of its only English do not leave an iPhone deaf', async () => {
  const { microphone, listenFor, fail } = await phoneInIndia(IPHONE, ['en-US']);
  await listenFor(MINUTE_MS);
  for (let refusal = 0; refusal < 3; refusal++) {
    fail('service-not-allowed');
    vi.advanceTimersByTime(MINUTE_MS);
  }
  expect(microphone.status.getState()).toBe('on');
});

test.each([IPHONE, ANDROID_13])('a run that never starts on $OS is tried again', async (os) => {
  const { native, listenFor } = await phoneInIndia(os);
  native.start.mockImplementationOnce(() => {});
  await listenFor(4.9 * SECOND_MS);
  expect(native.start).toHaveBeenCalledOnce();
  vi.advanceTimersByTime(SECOND_MS);
  expect(native.start).toHaveBeenCalledTimes(2);
});

test('an iPhone that stops reporting the volume is started again', async () => {
  const { native, listenFor, stopReporting } = await phoneInIndia(IPHONE);
  await listenFor(MINUTE_MS);
  stopReporting();
  vi.advanceTimersByTime(4 * SECOND_MS);
  expect(native.start).toHaveBeenCalledTimes(2);
});

test('an iPhone goes back to playback when listening is switched off, not between runs', async () => {
  const { microphone, listenFor, fail, categoriesSet } = await phoneInIndia(IPHONE, ['en-CA']);
  await listenFor(MINUTE_MS);
  fail('service-not-allowed');
  vi.advanceTimersByTime(2 * MINUTE_MS);
  expect(categoriesSet()).toEqual([]);
  microphone.close();
  vi.advanceTimersByTime(SECOND_MS);
  expect(categoriesSet()).toEqual(['playback']);
});

test('switching off between two runs also ends in playback', async () => {
  const { microphone, listenFor, fail, categoriesSet } = await phoneInIndia(IPHONE);
  await listenFor(SECOND_MS);
  fail('no-speech');
  microphone.close();
  vi.advanceTimersByTime(MINUTE_MS);
  expect(categoriesSet()).toEqual(['playback']);
});
