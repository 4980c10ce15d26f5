import { z } from 'zod';
import type { Saved } from '@/lib/saved';
import { fold } from '@/lib/text';
import { MINUTE_MS, SECOND_MS, within } from '@/lib/time';
import type { City, Lookup, Weather } from '@/services/lookup';

const FACT_CACHE_MS = 10 * MINUTE_MS;
const WEATHER_CACHE_MS = 30 * MINUTE_MS;
const TOO_SLOW_MS = 6 * SECOND_MS;

export const weatherCacheSchema = z.array(
  z.object({
    city: z.string(),
    tempC: z.number(),
    condition: z.string(),
    fetchedAt: z.iso.datetime(),
  }),
);

export class OutOfReachError extends Error {}

function reach<T>(call: Promise<T>): Promise<T> {
  return within(TOO_SLOW_MS, call).catch((cause) => {
    throw new OutOfReachError('A lookup source is slow, offline or refusing.', { cause });
  });
}

/** The Lookup service behind its caches. Each call rejects with an OutOfReachError on failure. */
export function createLookups(
  lookup: Lookup,
  weatherCache: Saved<z.infer<typeof weatherCacheSchema>>,
) {
  let facts: { question: string; answer: string; fetchedAt: number }[] = [];

  return {
    geocode: (city: string) => reach(lookup.geocode(city)),

    async fact(question: string): Promise<string | undefined> {
      facts = facts.filter(({ fetchedAt }) => Date.now() - fetchedAt < FACT_CACHE_MS);
      const cached = facts.find((fact) => fact.question === fold(question));
      if (cached) return cached.answer;
      const answer = await reach(lookup.fact(question));
      if (answer) facts.push({ question: fold(question), answer, fetchedAt: Date.now() });
      return answer;
    },

    async weather({ name, region, country, lat, lon }: City): Promise<Weather> {
      const city = [name, region, country].join(', ');
      const fresh = weatherCache
        .getState()
        .filter(({ fetchedAt }) => Date.now() - Date.parse(fetchedAt) < WEATHER_CACHE_MS);
      const cached = fresh.find((report) => report.city === city);
      if (cached) return cached;
      const { tempC, condition } = await reach(lookup.weather(lat, lon));
      weatherCache.update(() => [
        ...fresh,
        { city, tempC, condition, fetchedAt: new Date().toISOString() },
      ]);
      return { tempC, condition };
    },

    erase() {
      facts = [];
      return weatherCache.erase();
    },
  };
}

export type Lookups = ReturnType<typeof createLookups>;
