import { AppState, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Stop } from '@/lib/async';
import { watchAll } from '@/lib/runWhile';

const openPrompts = createStore(() => 0);

const appState = {
  subscribe(listener: () => void): Stop {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};

/** Behind a system prompt iOS says "inactive", but Android says "background", as when it is left. */
const mayBeBehindPrompt = () => Platform.OS === 'android' && openPrompts.getState() > 0;

/** Shows a system prompt without it counting as leaving the app. */
export async function whilePrompting<T>(prompt: () => Promise<T>): Promise<T> {
  openPrompts.setState((count) => count + 1);
  try {
    return await prompt();
  } finally {
    openPrompts.setState((count) => count - 1);
  }
}

export function watchForeground(listener: (inForeground: boolean) => void): Stop {
  let reported: boolean | undefined;
  return watchAll([appState, openPrompts], () => {
    const inForeground = AppState.currentState !== 'background';
    if (inForeground === reported || (reported && mayBeBehindPrompt())) return;
    reported = inForeground;
    listener(inForeground);
  });
}
