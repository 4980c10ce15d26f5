import { getBatteryLevelAsync } from 'expo-battery';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { Accelerometer } from 'expo-sensors';
import { quietly } from '@/lib/async';
import { SECOND_MS } from '@/lib/time';
import type { Buzz, Device } from '@/services/device';
import { watchForeground } from './foreground';

const READINGS_PER_SECOND = 20;

const buzzes: Record<Buzz, () => Promise<void>> = {
  tick: () => Haptics.selectionAsync(),
  soft: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Soft),
  bump: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  thud: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  cheer: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  oops: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const device: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  temperatureUnit: () => getLocales()[0].temperatureUnit ?? 'celsius',
  newId: randomUUID,
  buzz: (kind) => quietly(buzzes[kind]()),
  watchForeground,

  async batteryLevel() {
    const level = await getBatteryLevelAsync();
    return level < 0 ? undefined : level;
  },

  async connection() {
    const { isConnected, type } = await getNetworkStateAsync();
    if (!isConnected) return 'offline';
    // Any other kind may be paid for by the byte.
    const isFree = type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET;
    return isFree ? 'wifi' : 'cellular';
  },

  keepScreenAwake() {
    const tag = randomUUID();
    quietly(activateKeepAwakeAsync(tag));
    return () => quietly(deactivateKeepAwake(tag));
  },

  watchAcceleration(listener) {
    Accelerometer.setUpdateInterval(SECOND_MS / READINGS_PER_SECOND);
    const subscription = Accelerometer.addListener(listener);
    return () => subscription.remove();
  },
};
