import notifyKit, { AndroidNotificationSetting } from 'react-native-notify-kit';

export async function isExact(): Promise<boolean> {
  const { android } = await notifyKit.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

export const openExactSettings = () => notifyKit.openAlarmPermissionSettings();
