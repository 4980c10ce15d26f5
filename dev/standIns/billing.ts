import { addMonths } from 'date-fns/addMonths';
import { createStore } from 'zustand/vanilla';
import { wait } from '@/lib/time';
import type { Billing, Entitlement } from '@/services/billing';

const REPLY_MS = 300;

interface Controls {
  status: Entitlement['status'];
  behaviour: 'works' | 'hangs' | 'refuses';
}

export function createBillingStandIn(reachNetwork: () => void) {
  const controls = createStore<Controls>(() => ({ status: 'none', behaviour: 'works' }));
  const purchases: string[] = [];

  async function reachStore() {
    reachNetwork();
    await (controls.getState().behaviour === 'hangs' ? new Promise(() => {}) : wait(REPLY_MS));
  }

  async function answer(change = () => {}): Promise<Entitlement | 'refused'> {
    await reachStore();
    if (controls.getState().behaviour === 'refuses') return 'refused';
    change();
    const { status } = controls.getState();
    const expiresAt = addMonths(Date.now(), status === 'active' ? 1 : -1).toISOString();
    return { status, expiresAt: status === 'none' ? null : expiresAt };
  }

  const billing: Billing = {
    getPrice: () => reachStore().then(() => '£2.99'),
    status: () => answer(),
    restore: () => answer(),
    purchase: (installId) =>
      answer(() => {
        purchases.push(installId);
        controls.setState({ status: 'active' });
      }),
  };
  return { ...billing, controls, purchases };
}
