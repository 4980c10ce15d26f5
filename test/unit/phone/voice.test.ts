import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { wait } from '@/lib/time';
import { createVoice } from '@/phone/voice';

const { AppState, Speech, locale } = vi.hoisted(() => ({
  AppState: { addEventListener: vi.fn() },
  Speech: { getAvailableVoicesAsync: vi.fn(), speak: vi.fn(), stop: async () => {} },
  locale: { regionCode: 'US' },
}));

vi.mock('react-native', () => ({ AppState }));
vi.mock('expo-speech', () => Speech);
vi.mock('expo-localization', () => ({ getLocales: () => [locale] }));

const LINE = 'Your spare key is under the blue flowerpot.';
const LISTING_MS = 100;

function install(...languages: string[]) {
  const voices = languages.map((language) => ({ language, identifier: `${language}-local` }));
  Speech.getAvailableVoicesAsync.mockImplementation(() => wait(LISTING_MS).then(() => voices));
}

function speakLine(voice = createVoice()) {
  const onEnd = vi.fn();
  voice.speak(LINE, { pitch: 1, rate: 1 }, { onWord() {}, onEnd });
  return { voice, onEnd };
}

const voicesUsed = () => Speech.speak.mock.calls.map(([, options]) => options.voice);

beforeEach(() => {
  vi.useFakeTimers();
  vi.resetAllMocks();
});
afterEach(() => void vi.useRealTimers());

test('the first line waits for the list of voices', async () => {
  install('en-US');
  speakLine();
  await vi.advanceTimersByTimeAsync(LISTING_MS - 1);
  expect(voicesUsed()).toEqual([]);
  await vi.runAllTimersAsync();
  expect(voicesUsed()).toEqual(['en-US-local']);
});

test('a line that is stopped while it waits is never spoken', async () => {
  install('en-US');
  speakLine().voice.stop();
  await vi.runAllTimersAsync();
  expect(voicesUsed()).toEqual([]);
});

test.each([
  ['IN', 'en-IN-local'],
  ['US', 'en-US-local'],
  ['NO', 'en-GB-local'],
])('in the region %s it speaks with %s', async (region, expected) => {
  locale.regionCode = region;
  install('nb-NO', 'en-AU', 'en-IN', 'en-US', 'en-GB');
  speakLine();
  await vi.runAllTimersAsync();
  expect(voicesUsed()).toEqual([expected]);
});

test('with no English voice, a line is silent and lasts long enough to be read', async () => {
  install('nb-NO');
  const { onEnd } = speakLine();
  await vi.advanceTimersByTimeAsync(2500);
  expect(onEnd).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(2500);
  expect(onEnd).toHaveBeenCalledOnce();
  expect(voicesUsed()).toEqual([]);
});

test('it is silent while the voices cannot be listed, and speaks once they can', async () => {
  Speech.getAvailableVoicesAsync.mockRejectedValue(new Error('The engine is not ready'));
  const { voice, onEnd } = speakLine();
  await vi.runAllTimersAsync();
  expect(onEnd).toHaveBeenCalledOnce();

  install('en-US');
  speakLine(voice);
  await vi.runAllTimersAsync();
  expect(voicesUsed()).toEqual(['en-US-local']);
});

test('a voice that was uninstalled while the app was away is not used', async () => {
  install('en-US');
  const voice = createVoice();
  install('en-AU');
  const [[, onChange]] = AppState.addEventListener.mock.calls;
  onChange('active');
  speakLine(voice);
  await vi.runAllTimersAsync();
  expect(voicesUsed()).toEqual(['en-AU-local']);
});
