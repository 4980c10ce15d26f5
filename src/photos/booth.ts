import { createStore } from 'zustand/vanilla';
import { unlessAborted } from '@/lib/async';
import { createTimer, SECOND_MS, within } from '@/lib/time';
import type { Shutter, ViewfinderProps } from '@/services/camera';

const CAMERA_START_MS = 5 * SECOND_MS;
const SHOWN_FOR_MS = 4 * SECOND_MS;

type BoothView =
  | { stage: 'closed' }
  | { stage: 'aiming'; viewfinder: ViewfinderProps }
  | { stage: 'showing'; uri: string };

/** Asks the Face to mount the viewfinder, since the camera runs only while it is on screen. */
export function createBooth() {
  const view = createStore<BoothView>(() => ({ stage: 'closed' }));
  const showing = createTimer();
  const close = () => view.setState({ stage: 'closed' }, true);

  return {
    view,

    /** Runs the countdown once the camera is ready, and resolves to the still's temporary URI. */
    async takeStill(countDown: () => Promise<void>, signal: AbortSignal): Promise<string> {
      showing.cancel();
      const ready = new Promise<Shutter>((onReady, onError) => {
        view.setState({ stage: 'aiming', viewfinder: { onReady, onError } }, true);
      });
      try {
        const shutter = await within(CAMERA_START_MS, unlessAborted(signal, ready));
        await countDown();
        return await shutter();
      } finally {
        close();
      }
    },

    show(uri: string) {
      view.setState({ stage: 'showing', uri }, true);
      showing.start(SHOWN_FOR_MS, close);
    },
  };
}

export type Booth = ReturnType<typeof createBooth>;
