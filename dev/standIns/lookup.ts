import { providers } from '@/providers';
import type { Lookup, Weather } from '@/services/lookup';

const IN_THE_NORTH: Weather = { tempC: 4, condition: 'rain' };

const WEATHER_BY_LATITUDE: [below: number, weather: Weather][] = [
  [15, { tempC: 27, condition: 'thunderstorms' }],
  [33, { tempC: 33, condition: 'sunny' }],
  [42, { tempC: 19, condition: 'clear' }],
  [50, { tempC: 12, condition: 'cloudy' }],
  [54, { tempC: 8, condition: 'fog' }],
  [58, { tempC: 6, condition: 'windy' }],
];

export function createLookupStandIn(reachNetwork: () => void): Lookup {
  return {
    ...providers.lookup,
    async weather(lat) {
      reachNetwork();
      return WEATHER_BY_LATITUDE.find(([below]) => Math.abs(lat) < below)?.[1] ?? IN_THE_NORTH;
    },
  };
}
