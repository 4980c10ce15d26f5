import type { NotificationRequestInput } from 'expo-notifications';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '@/lib/time';
import type { SystemAlarm } from '@/services/alarmScheduler';

const NOW = Date.parse('2027-05-04T09:00:00Z');

const scheduled = new Map<string | undefined, number>();
const activities = new Map<string, { title: string; endsAt: number }>();
const displayNotification = vi.fn();
let mostActivities: number;
let refusesNotifications: boolean;

vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

vi.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler() {},
  async dismissAllNotificationsAsync() {},
  getAllScheduledNotificationsAsync: async () =>
    [...scheduled.keys()].map((identifier) => ({ identifier })),
  cancelScheduledNotificationAsync: async (identifier: string) => scheduled.delete(identifier),
  async scheduleNotificationAsync(
    request: NotificationRequestInput & { trigger: { date: number } },
  ) {
    if (refusesNotifications || request.trigger.date <= Date.now()) throw new Error('Refused');
    scheduled.set(request.identifier, request.trigger.date);
  },
}));

vi.mock('@expo/ui/swift-ui', () => ({}));
vi.mock('@expo/ui/swift-ui/modifiers', () => ({}));
vi.mock('expo-widgets', () => {
  const activity = (id: string) => ({ getId: () => id, end: async () => activities.delete(id) });
  return {
    createLiveActivity: () => ({
      getInstances: () => [...activities.keys()].map(activity),
      start({ title, endsAt }: { title: string; endsAt: number }) {
        if (activities.size >= mostActivities) throw new Error('Too many');
        const id = crypto.randomUUID();
        activities.set(id, { title, endsAt });
        return activity(id);
      },
    }),
  };
});

vi.mock('react-native-notify-kit', () => ({
  default: { onBackgroundEvent() {}, async createChannel() {}, displayNotification },
  AndroidImportance: {},
  AndroidVisibility: {},
}));

function timer(title: string, msLeft: number): SystemAlarm {
  return { id: title, kind: 'timer', title, message: 'Done!', fireAt: new Date(NOW + msLeft) };
}

async function launch() {
  vi.resetModules();
  return (await import('@/phone/alarms')).alarmScheduler;
}

const countdownTitles = () => [...activities.values()].map(({ title }) => title);

beforeEach(() => {
  vi.setSystemTime(NOW);
  scheduled.clear();
  activities.clear();
  displayNotification.mockClear();
  mostActivities = 5;
  refusesNotifications = false;
});

afterEach(() => vi.useRealTimers());

describe('on iOS', () => {
  test('an alarm between two seconds rings on the later one', async () => {
    await (await launch()).sync([timer('Tea', 60_001)]);
    expect(scheduled.get('Tea')).toBe(NOW + 61_000);
  });

  test('syncing again leaves a countdown as it is', async () => {
    const { sync } = await launch();
    await sync([timer('Tea', MINUTE_MS)]);
    const [first] = activities.keys();
    await sync([timer('Tea', MINUTE_MS)]);
    expect([...activities.keys()]).toEqual([first]);
  });

  test('added time moves both the ringing and the countdown', async () => {
    const { sync } = await launch();
    await sync([timer('Tea', MINUTE_MS)]);
    await sync([timer('Tea', HOUR_MS)]);
    expect([...scheduled]).toEqual([['Tea', NOW + HOUR_MS]]);
    expect([...activities.values()]).toEqual([{ title: 'Tea', endsAt: NOW + HOUR_MS }]);
  });

  test('after a restart nothing is doubled or left behind', async () => {
    await (await launch()).sync([timer('Tea', MINUTE_MS), timer('Eggs', HOUR_MS)]);
    await (await launch()).sync([timer('Eggs', HOUR_MS)]);
    expect([...scheduled.keys()]).toEqual(['Eggs']);
    expect(countdownTitles()).toEqual(['Eggs']);
  });

  test('a time that has just passed does not fail the others', async () => {
    await (await launch()).sync([timer('Tea', -5), timer('Eggs', HOUR_MS)]);
    expect([...scheduled.keys()]).toEqual(['Eggs']);
  });

  test('a distant alarm gets its countdown once it is within eight hours', async () => {
    const { sync } = await launch();
    await sync([timer('Dough', 9 * HOUR_MS)]);
    expect(countdownTitles()).toEqual([]);
    vi.setSystemTime(NOW + HOUR_MS);
    await sync([timer('Dough', 9 * HOUR_MS)]);
    expect(countdownTitles()).toEqual(['Dough']);
  });

  test('with room for one countdown the soonest gets it, and all still ring', async () => {
    mostActivities = 1;
    await (await launch()).sync([timer('Eggs', HOUR_MS), timer('Tea', MINUTE_MS)]);
    expect(countdownTitles()).toEqual(['Tea']);
    expect(scheduled.size).toBe(2);
  });

  test('an alarm that cannot be scheduled rejects', async () => {
    refusesNotifications = true;
    await expect((await launch()).sync([timer('Tea', MINUTE_MS)])).rejects.toThrow('Refused');
  });
});

describe('on Android', () => {
  test('a countdown goes away at zero, and none starts past it', async () => {
    const { showCountdowns } = await import('@/phone/alarms/countdowns.android');
    await showCountdowns([timer('Eggs', 0), timer('Tea', MINUTE_MS)]);
    expect(displayNotification.mock.calls).toMatchObject([
      [{ id: 'Tea', android: { timestamp: NOW + MINUTE_MS, timeoutAfter: MINUTE_MS } }],
    ]);
  });

  test('a label is not read as HTML', async () => {
    const { showCountdowns } = await import('@/phone/alarms/countdowns.android');
    await showCountdowns([timer('Fish & <chips>', MINUTE_MS)]);
    expect(displayNotification.mock.calls).toMatchObject([[{ title: 'Fish &amp; &lt;chips>' }]]);
  });
});
