import { geocodeCity } from '@/lookup/cities';
import { answerFact } from '@/lookup/facts';
import type { Services } from '@/services';

const unreachable = () => Promise.reject(new Error('No provider is connected.'));

/** The sources that lie beyond the phone. See docs/providers.md for connecting one. */
export const providers: Pick<Services, 'lookup' | 'billing' | 'cloudClient'> = {
  lookup: { fact: answerFact, geocode: geocodeCity, weather: unreachable },
  billing: {
    getPrice: unreachable,
    purchase: unreachable,
    restore: unreachable,
    status: unreachable,
  },
  cloudClient: { chat: unreachable, describe: unreachable, search: unreachable },
};
