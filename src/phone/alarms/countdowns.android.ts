import notifyKit, { AndroidImportance, AndroidVisibility } from 'react-native-notify-kit';
import type { SystemAlarm } from '@/services/alarmScheduler';

const CHANNEL_ID = 'countdowns';
// The icon and colour that app.config.ts gives expo-notifications.
const ICON = 'notification_icon';
const ACCENT = '#b7e36b';

// A tap only opens the app, but the library warns when nothing listens.
notifyKit.onBackgroundEvent(async () => {});

async function show({ id, title, fireAt }: SystemAlarm) {
  const msLeft = fireAt.getTime() - Date.now();
  if (msLeft <= 0) return;
  await notifyKit.displayNotification({
    id,
    // The library reads a title as HTML.
    title: title.replaceAll('&', '&amp;').replaceAll('<', '&lt;'),
    android: {
      channelId: CHANNEL_ID,
      smallIcon: ICON,
      color: ACCENT,
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
      timestamp: fireAt.getTime(),
      showTimestamp: true,
      showChronometer: true,
      chronometerDirection: 'down',
      timeoutAfter: msLeft,
    },
  });
}

/** Gives each alarm a notification that counts down, and goes away by itself at zero. */
export async function showCountdowns(alarms: SystemAlarm[]): Promise<void> {
  await notifyKit.createChannel({
    id: CHANNEL_ID,
    name: 'Countdowns',
    // Any lower, and many lock screens would hide it. With no sound named, it is still silent.
    importance: AndroidImportance.DEFAULT,
    vibration: false,
    lights: false,
    badge: false,
  });
  await Promise.all(alarms.map(show));
}
