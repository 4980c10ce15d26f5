import { expect, onTestFinished, test, vi } from 'vitest';
import { watchForeground, whilePrompting } from '@/phone/foreground';

const { AppState, Platform, moveTo } = vi.hoisted(() => {
  const listeners = new Set<() => void>();
  const AppState = {
    currentState: 'active',
    addEventListener(_: string, listener: () => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  function moveTo(...states: string[]) {
    for (const state of states) {
      AppState.currentState = state;
      listeners.forEach((listener) => listener());
    }
  }
  return { AppState, Platform: { OS: 'ios' }, moveTo };
});

vi.mock('react-native', () => ({ AppState, Platform }));

function watchOn(os: string) {
  Platform.OS = os;
  moveTo('active');
  const reports: boolean[] = [];
  onTestFinished(watchForeground((inForeground) => reports.push(inForeground)));
  return reports;
}

test('it reports the present state, and then each change once', () => {
  const reports = watchOn('ios');
  moveTo('inactive', 'background', 'inactive', 'active');
  expect(reports).toEqual([true, false, true]);
});

test.each([
  ['ios', 'inactive'],
  ['android', 'background'],
])('a prompt on %s is not leaving', async (os, stateBehindPrompt) => {
  const reports = watchOn(os);
  await whilePrompting(async () => moveTo(stateBehindPrompt, 'active'));
  expect(reports).toEqual([true]);
});

test('leaving during an Android prompt is reported when the prompt ends', async () => {
  const reports = watchOn('android');
  const prompt = whilePrompting(async () => moveTo('background'));
  expect(reports).toEqual([true]);
  await prompt;
  expect(reports).toEqual([true, false]);
});

test('leaving during an iOS prompt is reported at once', async () => {
  const reports = watchOn('ios');
  const prompt = whilePrompting(async () => moveTo('inactive', 'background'));
  expect(reports).toEqual([true, false]);
  await prompt;
});
