import { SECOND_MS, TimeoutError, within } from '@/lib/time';
import type { Services } from '@/services';
import type { CloudRequest, Consent } from './consent';
import type { Subscription } from './subscription';

const CLOUD_TIMEOUT_MS = 15 * SECOND_MS;

export type CloudAnswer =
  { text: string } | 'notSubscribed' | 'offline' | 'declined' | 'tooSlow' | 'refused';

/** The only way to the cloud: an active subscription first, then the owner's consent. */
export function createCloudGate(
  { cloudClient, device, photoFiles }: Services,
  subscription: Subscription,
  consent: Consent,
) {
  async function call(request: CloudRequest) {
    if (request.type === 'vision')
      return cloudClient.describe(await photoFiles.read(request.stillUri));
    return cloudClient[request.type](request.text);
  }

  return async (request: CloudRequest, signal: AbortSignal): Promise<CloudAnswer> => {
    if (!subscription.isActive()) return 'notSubscribed';
    if ((await device.connection()) === 'offline') return 'offline';
    if (!(await consent.obtain(request, signal)) || signal.aborted) return 'declined';
    try {
      const reply = await within(CLOUD_TIMEOUT_MS, call(request));
      if (reply.status === 200) return reply;
    } catch (error) {
      return error instanceof TimeoutError ? 'tooSlow' : 'offline';
    }
    await subscription.refresh();
    return subscription.isActive() ? 'refused' : 'notSubscribed';
  };
}

export type CloudGate = ReturnType<typeof createCloudGate>;
