import { isWeekend } from 'date-fns/isWeekend';
import { z } from 'zod';
import { MINUTE_MS } from '@/lib/time';
import { MOODS, type Mood } from './tags';

export const MOOD_CHECK_MS = 5 * MINUTE_MS;
const BORED_AFTER_MS = 30 * MINUTE_MS;
const EXCITED_FOR_MS = 10 * MINUTE_MS;
const LOW_BATTERY = 0.2;
const WAKING_HOUR = 6;
const NOON = 12;
const TIRED_HOUR = 20;
const BEDTIME_HOUR = 23;

export const moodSchema = z.object({
  current: z.enum(MOODS),
  updatedAt: z.iso.datetime().nullable(),
});

interface Circumstances {
  battery: number | undefined;
  sinceInteractionMs: number;
  sincePlayMs: number;
}

export function moodAt(
  now: Date,
  { battery, sinceInteractionMs, sincePlayMs }: Circumstances,
): Mood {
  const hour = now.getHours();
  if (hour >= BEDTIME_HOUR || hour < WAKING_HOUR) return 'sleepy';
  if (battery !== undefined && battery < LOW_BATTERY) return 'low-battery';
  if (sinceInteractionMs >= BORED_AFTER_MS) return 'bored';
  if (hour < NOON && isWeekend(now)) return 'cheerful';
  if (sincePlayMs < EXCITED_FOR_MS) return 'excited';
  if (hour < NOON) return 'curious';
  return hour >= TIRED_HOUR ? 'tired' : 'cheerful';
}
