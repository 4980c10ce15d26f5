import { onTestFinished, vi } from 'vitest';
import { bringToLife } from '@/companion/bringToLife';
import { createCompanion } from '@/companion/createCompanion';
import { createStandIns } from '../../dev/standIns';

vi.stubGlobal('requestAnimationFrame', (frame) => setTimeout(() => frame(Date.now()), 16));
vi.stubGlobal('cancelAnimationFrame', (request) => clearTimeout(request));

/** A Thursday afternoon. */
export const NOW = new Date(2027, 0, 7, 14, 0);

export const pass = (ms) => vi.advanceTimersByTimeAsync(ms);

/** The whole character without its screens, on stand-ins and a fake clock. */
export async function openDesk({ now = NOW, phone = createStandIns() } = {}) {
  vi.useFakeTimers({ now });
  const places = [];
  const companion = createCompanion(phone, (place) => places.push(place));
  const close = bringToLife(companion);
  companion.booth.view.subscribe((view) => view.viewfinder?.onReady(phone.photoFiles.shutter));
  onTestFinished(() => {
    close();
    vi.useRealTimers();
  });
  await pass(0);
  companion.stores.settings.update((settings) => ({ ...settings, onboarded: true }));
  await pass(0);

  const state = companion.conversation.state.getState;
  const spoken = phone.voice.spoken.getState;

  /** Resolves as the last word is heard, before the turn ends. */
  async function utter(words) {
    let isSaid = false;
    phone.recogniser.say(words).then(() => (isSaid = true));
    await pass(0);
    while (!isSaid) await pass(10);
  }

  /** Waits for the character to finish, and returns all that it said from this line on. */
  async function reply(from = spoken().length) {
    const isBusy = () => state().phase !== 'waiting' && state().transcript !== '';
    do {
      await pass(100);
      if (state().phase === 'thinking') await vi.dynamicImportSettled();
    } while (isBusy() && !companion.consent.question.getState());
    await pass(600);
    return spoken().slice(from).join(' ');
  }

  async function answer(words) {
    const from = spoken().length;
    await utter(words);
    return reply(from);
  }

  return {
    ...companion,
    phone,
    places,
    state,
    spoken,
    utter,
    reply,
    /** Says the words without the wake phrase, and returns the reply. */
    answer,
    /** Says each after the wake phrase, and returns the last reply. */
    async ask(...requests) {
      let last;
      for (const request of requests) last = await answer(`Hey Pistachio, ${request}`);
      return last;
    },
    facts: () => companion.stores.memories.getState().map(({ key, value }) => `${key}: ${value}`),
    stored: () => [...phone.storage.entries.values()].join('\n'),
    close,
    async restart() {
      await pass(0);
      close();
      return openDesk({ now: new Date(), phone });
    },
  };
}
