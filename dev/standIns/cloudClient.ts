import { createStore } from 'zustand/vanilla';
import { wait } from '@/lib/time';
import type { CloudClient, CloudReply } from '@/services/cloudClient';

const REPLY_MS = 400;
const LATE_REPLY_MS = 20_000;

export function createCloudClientStandIn(reachNetwork: () => void) {
  const controls = createStore<{ behaviour: 'works' | 'hangs' | 'refuses' }>(() => ({
    behaviour: 'works',
  }));
  const received: (string | Uint8Array)[] = [];

  async function answer(payload: string | Uint8Array, text: string): Promise<CloudReply> {
    reachNetwork();
    received.push(payload);
    const { behaviour } = controls.getState();
    await wait(behaviour === 'hangs' ? LATE_REPLY_MS : REPLY_MS);
    return behaviour === 'refuses' ? { status: 402 } : { status: 200, text };
  }

  const client: CloudClient = {
    chat: (text) => answer(text, 'Hello from the stand-in cloud!'),
    describe: (image) => answer(image, 'The stand-in cloud thinks that is a teapot.'),
    search: (text) => answer(text, 'The stand-in web says it is on Friday.'),
  };
  return { ...client, controls, received };
}
