import { jest } from '@jest/globals';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { CompanionProvider } from '@/components/CompanionProvider';
import { createStores } from '@/state/stores';
import { createStandIns } from '../../dev/standIns';
import { createCameraStandIn } from '../../dev/standIns/camera';
import { MS_PER_HEARD_WORD } from '../../dev/standIns/recogniser';

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function tap(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(100);
}

export async function visit(path) {
  act(() => router.push(path));
  await pass(100);
}

/** Starts the real routes on a phone of stand-ins, exactly as its storage stands. */
export async function launch(phone = createStandIns()) {
  const services = { ...phone, camera: createCameraStandIn(phone.photoFiles) };
  const wrapper = ({ children }) => (
    <CompanionProvider services={services}>{children}</CompanionProvider>
  );
  renderRouter('app', { wrapper });
  await pass(100);

  /** Resolves as the last word is heard. */
  async function utter(words) {
    act(() => void phone.recogniser.say(words));
    await pass(MS_PER_HEARD_WORD * (words.split(' ').length - 1));
  }

  return {
    phone,
    utter,
    /** Says the wake phrase and the request, and returns what is spoken in the next few seconds. */
    async ask(request, waitMs = 4000) {
      const from = phone.voice.spoken.getState().length;
      await utter(`Hey Pistachio, ${request}`);
      await pass(waitMs);
      return phone.voice.spoken.getState().slice(from).join(' ');
    },
    restart() {
      screen.unmount();
      return launch(phone);
    },
  };
}

/** Starts the app on a Thursday afternoon, with onboarding done. */
export async function openApp(phone = createStandIns()) {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 14, 0) });
  const { settings } = createStores(phone.storage, () => {});
  await settings.load();
  await settings.save((before) => ({ ...before, onboarded: true }));
  return launch(phone);
}
