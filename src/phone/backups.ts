import { requireNativeModule } from 'expo';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { quietly } from '@/lib/async';

/** The Swift in modules/backups. */
interface BackupsModule {
  exclude(folderUri: string): Promise<void>;
}

/**
 * Keeps the models and photos out of iCloud backups. AsyncStorage does the same for the records,
 * and on Android the app's manifest turns backups off.
 */
export function keepOutOfBackups(): void {
  if (Platform.OS !== 'ios') return;
  quietly(requireNativeModule<BackupsModule>('Backups').exclude(Paths.document.uri));
}
