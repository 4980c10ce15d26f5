import { compareAsc } from 'date-fns/compareAsc';
import { createLiveActivity } from 'expo-widgets';
import { HOUR_MS } from '@/lib/time';
import type { SystemAlarm } from '@/services/alarmScheduler';
import { countdownLayout } from './countdownLayout';

// iOS ends a Live Activity after this long.
const LONGEST_ACTIVITY_MS = 8 * HOUR_MS;

const activities = createLiveActivity('Countdown', countdownLayout);

// An activity does not tell what it shows, so those of an earlier run are ended and started again.
let activityIds = new Map<string, string>();

const keyOf = ({ id, title, fireAt }: SystemAlarm) => `${id} ${fireAt.getTime()} ${title}`;

function fitsAnActivity({ fireAt }: SystemAlarm) {
  const msLeft = fireAt.getTime() - Date.now();
  return msLeft > 0 && msLeft <= LONGEST_ACTIVITY_MS;
}

function start(alarm: SystemAlarm) {
  const { kind, title, fireAt } = alarm;
  const props = { kind, title, startsAt: Date.now(), endsAt: fireAt.getTime() };
  activityIds.set(keyOf(alarm), activities.start(props, undefined, fireAt).getId());
}

/** Gives each alarm a Live Activity, once: one that the owner has swiped away stays away. */
export async function showCountdowns(alarms: SystemAlarm[]): Promise<void> {
  // Soonest first, because iOS allows only a few at a time.
  const wanted = alarms.filter(fitsAnActivity).sort((a, b) => compareAsc(a.fireAt, b.fireAt));
  const wantedKeys = wanted.map(keyOf);
  activityIds = new Map([...activityIds].filter(([key]) => wantedKeys.includes(key)));

  const keptIds = [...activityIds.values()];
  const others = activities.getInstances().filter((one) => !keptIds.includes(one.getId()));
  await Promise.allSettled(others.map((one) => one.end('immediate')));

  wanted.filter((alarm) => !activityIds.has(keyOf(alarm))).forEach(start);
}
