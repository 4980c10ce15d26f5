import { MAX_ALARMS, type Alarm } from '@/alarms/alarm';
import { readDuration } from '@/alarms/readDuration';
import type { Talk } from '@/conversation/talk';
import type { CommandContext } from '../context';

export const TIMER_LIMITS = 'A timer can run from one second to 24 hours.';

export function askDuration(question: string, talk: Talk) {
  return talk.ask(question, readDuration, { retry: 'Sorry, how many minutes, hours or seconds?' });
}

async function warnOfLimits(
  canRingAway: boolean,
  talk: Talk,
  { services, stores }: CommandContext,
) {
  const { alarmScheduler } = services;
  if (!canRingAway)
    return talk.say("I can't send notifications, so I can only ring while I'm open.", 'worried');
  if (!(await alarmScheduler.isExact())) {
    const question =
      'If the phone is locked it may ring late, unless you allow exact alarms. Shall I open that setting?';
    if (await talk.confirm(question)) await alarmScheduler.openExactSettings();
  } else if (alarmScheduler.hasSilentSwitch && !stores.alreadySaid.getState().silentSwitchTip) {
    await talk.say(
      'One tip: if the phone is locked, the silent switch mutes my chime.',
      'whispering',
    );
    stores.alreadySaid.update((said) => ({ ...said, silentSwitchTip: true }));
  }
}

/** Sets the alarm, confirms it, and owns up to anything that could keep it from being heard. */
export async function schedule(
  alarm: Omit<Alarm, 'state'>,
  confirmation: string,
  talk: Talk,
  context: CommandContext,
) {
  if (context.stores.alarms.getState().length >= MAX_ALARMS) {
    return talk.say(`I can only keep ${MAX_ALARMS} alarms and timers. Cancel one first.`, 'sorry');
  }
  const mayNotify = await context.services.permissions.request('notifications');
  const isWithSystem = await context.alarmClock.set(alarm);
  context.thread.undo = {
    run: () => context.alarmClock.cancel([alarm]),
    confirmation: "I've cancelled it.",
  };
  await talk.say(confirmation, 'alarm:set');
  await warnOfLimits(mayNotify && isWithSystem, talk, context);
}
