import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Saved } from '@/lib/saved';
import { MINUTE_MS, SECOND_MS, within } from '@/lib/time';
import type { Billing } from '@/services/billing';

const SLOW_STORE_MS = 10 * SECOND_MS;
// A purchase waits for the owner as well as for the store.
const SLOW_PURCHASE_MS = 2 * MINUTE_MS;

export const subscriptionSchema = z.object({
  status: z.enum(['none', 'active', 'expired', 'unknown']),
  /** What the store last said, which still holds while the status is unknown. */
  lastKnown: z.enum(['none', 'active', 'expired']),
  expiresAt: z.string().nullable(),
  checkedAt: z.iso.datetime().nullable(),
  /** Random, made on first contact with the store, and given to nothing else. */
  installId: z.string().nullable(),
});

export type SubscriptionRecord = z.infer<typeof subscriptionSchema>;

export const NO_SUBSCRIPTION: SubscriptionRecord = {
  status: 'none',
  lastKnown: 'none',
  expiresAt: null,
  checkedAt: null,
  installId: null,
};

export function createSubscription(
  record: Saved<SubscriptionRecord>,
  billing: Billing,
  newId: () => string,
) {
  const isBusy = createStore(() => false);
  let latestCall = 0;

  async function askStore(action: 'status' | 'purchase' | 'restore', patienceMs: number) {
    const call = ++latestCall;
    const installId = record.getState().installId ?? newId();
    record.update((before) => ({ ...before, installId }));
    const answer = await within(patienceMs, billing[action](installId)).catch(() => undefined);
    if (answer === 'refused') return answer;
    // A slow check must not overwrite the purchase that overtook it.
    const isStale = action === 'status' && call !== latestCall;
    const known =
      answer && answer.status !== 'unknown' ? { ...answer, lastKnown: answer.status } : undefined;
    if (!isStale)
      record.update((before) => ({
        ...before,
        status: 'unknown',
        ...known,
        checkedAt: new Date().toISOString(),
      }));
    return record.getState().status;
  }

  async function oneAtATime(action: 'purchase' | 'restore', patienceMs: number) {
    if (isBusy.getState()) return undefined;
    isBusy.setState(true);
    return askStore(action, patienceMs).finally(() => isBusy.setState(false));
  }

  return {
    isBusy,
    isActive(): boolean {
      const { status, lastKnown, expiresAt } = record.getState();
      const isPaidUp = expiresAt === null || Date.parse(expiresAt) > Date.now();
      return status === 'active' || (lastKnown === 'active' && isPaidUp);
    },
    price: () => within(SLOW_STORE_MS, billing.getPrice()),
    refresh: () => askStore('status', SLOW_STORE_MS),
    purchase: () => oneAtATime('purchase', SLOW_PURCHASE_MS),
    restore: () => oneAtATime('restore', SLOW_STORE_MS),
  };
}

export type Subscription = ReturnType<typeof createSubscription>;
