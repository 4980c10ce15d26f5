import { addSeconds } from 'date-fns/addSeconds';
import { createStore } from 'zustand/vanilla';
import { createQueue, quietly } from '@/lib/async';
import { stopAll, watchAll } from '@/lib/runWhile';
import type { Saved } from '@/lib/saved';
import { capitalise } from '@/lib/text';
import { createTimer, MINUTE_MS } from '@/lib/time';
import type { AlarmScheduler } from '@/services/alarmScheduler';
import { isRinging, type Alarm } from './alarm';
import { announcementOf, nameOf } from './wording';

const GIVE_UP_AFTER_MS = 2 * MINUTE_MS;

const lateness = (alarm: Alarm) => Date.now() - Date.parse(alarm.fireAt);
const isDue = (alarm: Alarm) => lateness(alarm) >= 0;

const isMissed = (alarm: Alarm) => lateness(alarm) >= GIVE_UP_AFTER_MS;

/** Keeps the stored alarms, the system's notifications and the ringing in step. */
export function createAlarmClock(store: Saved<Alarm[]>, scheduler: AlarmScheduler) {
  /** Those that rang out with nobody to stop them. */
  const missed = createStore<Alarm[]>(() => []);
  const inOrder = createQueue();
  const nextCheck = createTimer();
  let watchingSince = 0;

  function syncSystem() {
    return inOrder(() => {
      const coming = store.getState().filter((alarm) => !isDue(alarm));
      return scheduler.sync(
        coming.map((alarm) => ({
          id: alarm.id,
          kind: alarm.kind,
          title: capitalise(nameOf(alarm)),
          message: announcementOf(alarm),
          fireAt: new Date(alarm.fireAt),
        })),
      );
    });
  }

  /** Resolves to whether the system took the change too. */
  async function exchange(going: Pick<Alarm, 'id'>[], coming: Alarm[]): Promise<boolean> {
    const stays = (alarm: Alarm) => !going.some(({ id }) => id === alarm.id);
    await store.save((alarms) =>
      [...alarms.filter(stays), ...coming].sort((a, b) => lateness(b) - lateness(a)),
    );
    return syncSystem().then(
      () => true,
      () => false,
    );
  }

  function check() {
    const untilChange = (alarm: Alarm) =>
      (isRinging(alarm) ? GIVE_UP_AFTER_MS : 0) - lateness(alarm);
    const soonestMs = Math.min(...store.getState().map(untilChange));
    if (soonestMs === Infinity) return nextCheck.cancel();
    // At least every minute, in case the phone's clock is changed.
    if (soonestMs > 0) return nextCheck.start(Math.min(soonestMs, MINUTE_MS), check);

    missed.setState((earlier) => [...earlier, ...store.getState().filter(isMissed)], true);
    store.update((alarms) =>
      alarms
        .filter((alarm) => !isMissed(alarm))
        .map((alarm) => (isDue(alarm) ? { ...alarm, state: 'ringing' } : alarm)),
    );
    quietly(syncSystem());
  }

  return {
    missed,

    /** Replaces any alarm with the same id. */
    set: (alarm: Omit<Alarm, 'state'>) => exchange([alarm], [{ ...alarm, state: 'scheduled' }]),

    cancel: (alarms: Pick<Alarm, 'id'>[]) => exchange(alarms, []),

    /** Makes each ring this much later: from now if it is ringing, else from its own time. */
    postpone(alarms: Alarm[], seconds: number) {
      const later = (alarm: Alarm) =>
        addSeconds(isRinging(alarm) ? Date.now() : alarm.fireAt, seconds);
      return exchange(
        alarms,
        alarms.map((alarm) => ({
          ...alarm,
          fireAt: later(alarm).toISOString(),
          state: 'scheduled',
        })),
      );
    },

    stopRinging: () => store.update((alarms) => alarms.filter((alarm) => !isRinging(alarm))),

    /** One that came due while the app was away has had the system's chime already. */
    needsChime: () =>
      store
        .getState()
        .some((alarm) => isRinging(alarm) && Date.parse(alarm.fireAt) >= watchingSince),

    /** Rings for as long as the app is in the foreground. */
    watch() {
      watchingSince = Date.now();
      quietly(syncSystem());
      return stopAll(watchAll([store], check), nextCheck.cancel);
    },

    async erase() {
      missed.setState([], true);
      await store.erase();
      await syncSystem();
    },
  };
}

export type AlarmClock = ReturnType<typeof createAlarmClock>;
