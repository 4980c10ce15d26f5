import { dismissAllNotificationsAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import type { AlarmScheduler, SystemAlarm } from '@/services/alarmScheduler';
import { showCountdowns } from './countdowns';
import { isExact, openExactSettings } from './exactness';
import { scheduleRinging } from './ringing';

async function refreshLockScreen(alarms: SystemAlarm[]) {
  try {
    // Clears what has rung. On Android the old countdowns go with it, so it must come first.
    await dismissAllNotificationsAsync();
    await showCountdowns(alarms);
  } catch {
    // The owner can switch countdowns off, and the alarms still ring.
  }
}

export const alarmScheduler: AlarmScheduler = {
  sync: (alarms) => scheduleRinging(alarms).finally(() => refreshLockScreen(alarms)),
  isExact,
  openExactSettings,
  hasSilentSwitch: Platform.OS === 'ios',
};
