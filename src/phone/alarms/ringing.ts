import { isFuture } from 'date-fns/isFuture';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { SECOND_MS } from '@/lib/time';
import type { SystemAlarm } from '@/services/alarmScheduler';

// Android fixes a channel's sound when it is first made, so another sound needs another id.
const CHANNEL_ID = 'alarms';
const CHIME = 'chime.wav';

// In the foreground the character does the ringing.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldPlaySound: false,
    shouldSetBadge: false,
    shouldShowBanner: false,
    shouldShowList: false,
  }),
});

function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Alarms and timers',
    importance: Notifications.AndroidImportance.HIGH,
    sound: CHIME,
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
    showBadge: false,
  });
}

async function schedule({ id, title, message, fireAt }: SystemAlarm) {
  // iOS drops the fraction of a second, which would ring early.
  const date = Math.ceil(fireAt.getTime() / SECOND_MS) * SECOND_MS;
  try {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body: message, sound: CHIME, interruptionLevel: 'timeSensitive' },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  } catch (error) {
    // iOS refuses a time that has passed, even one that passed on the way there.
    if (isFuture(date)) throw error;
  }
}

async function cancelAllBut(alarms: SystemAlarm[]) {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (alarms.some(({ id }) => id === identifier)) continue;
    await Notifications.cancelScheduledNotificationAsync(identifier);
  }
}

/**
 * Every alarm is scheduled afresh, replacing the one with its id. Android still lists those that a
 * force stop has dropped, and leaves one inexact that was set before exact alarms were allowed.
 */
export async function scheduleRinging(alarms: SystemAlarm[]): Promise<void> {
  if (Platform.OS === 'android') await createChannel();
  await cancelAllBut(alarms);
  await Promise.all(alarms.map(schedule));
}
