import type { ExpressionTag } from '@/character/tags';
import { counted } from '@/lib/text';
import type { Device } from '@/services/device';
import type { Weather } from '@/services/lookup';

const HOT_C = 28;
const COLD_C = 0;

const CONDITION_FACES: [RegExp, ExpressionTag][] = [
  [/thunder|storm/i, 'weather:storm'],
  [/snow|sleet|hail/i, 'weather:snow'],
  [/rain|drizzle|shower/i, 'weather:rain'],
  [/fog|mist|haz/i, 'weather:fog'],
  [/wind|gale/i, 'weather:wind'],
];
const CLOUDY = /cloud|overcast/i;

export function faceForWeather({ tempC, condition }: Weather): ExpressionTag {
  const [, face] = CONDITION_FACES.find(([words]) => words.test(condition)) ?? [];
  if (face) return face;
  if (tempC >= HOT_C) return 'weather:hot';
  if (tempC <= COLD_C) return 'weather:cold';
  return CLOUDY.test(condition) ? 'weather:cloudy' : 'weather:clear';
}

export function spokenTemperature(
  tempC: number,
  unit: ReturnType<Device['temperatureUnit']>,
): string {
  const degrees = Math.round(unit === 'fahrenheit' ? tempC * 1.8 + 32 : tempC);
  return `${degrees < 0 ? 'minus ' : ''}${counted(Math.abs(degrees), 'degree')}`;
}
