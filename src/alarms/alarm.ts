import { z } from 'zod';

const SHORTEST_TIMER_S = 1;
const LONGEST_TIMER_S = 24 * 60 * 60;
export const SNOOZE_S = 5 * 60;
/** iOS keeps only 64 scheduled notifications, and drops the rest without a word. */
export const MAX_ALARMS = 50;

/** An alarm or a timer. One that is done or cancelled is removed. Its id names its notification. */
export const alarmSchema = z.object({
  id: z.string(),
  kind: z.enum(['alarm', 'timer']),
  fireAt: z.iso.datetime(),
  label: z.string(),
  /** How long a timer was set for. */
  seconds: z.number().optional(),
  state: z.enum(['scheduled', 'ringing']),
});

export type Alarm = z.infer<typeof alarmSchema>;

export const isRinging = (alarm: Alarm) => alarm.state === 'ringing';

export function secondsLeft(alarm: Alarm, now: Date): number {
  return Math.max(0, Math.ceil((Date.parse(alarm.fireAt) - now.getTime()) / 1000));
}

export function isTimerLength(seconds: number): boolean {
  return seconds >= SHORTEST_TIMER_S && seconds <= LONGEST_TIMER_S;
}
