import { setAudioModeAsync } from 'expo-audio';
import { ExpoSpeechRecognitionModule, type SetCategoryOptions } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { quietly } from '@/lib/async';

// This module alone chooses the iOS audio category. Both are heard with the silent switch on.
export const WHILE_LISTENING: SetCategoryOptions = {
  category: 'playAndRecord',
  categoryOptions: ['defaultToSpeaker', 'allowBluetoothA2DP', 'mixWithOthers'],
  mode: 'default',
};

const WHILE_DEAF: SetCategoryOptions = {
  category: 'playback',
  categoryOptions: ['mixWithOthers'],
  mode: 'default',
};

export function setPlaybackCategory(): void {
  try {
    ExpoSpeechRecognitionModule.setCategoryIOS(WHILE_DEAF);
  } catch {
    // iOS may refuse during a call, and sound still plays in the category that it keeps.
  }
}

export function prepareAudioSession(): void {
  // With listening off, the recogniser never gets to set the category.
  if (Platform.OS === 'ios') setPlaybackCategory();
  // Or Android's clips would fight the recogniser, and the owner's music, for audio focus.
  else quietly(setAudioModeAsync({ interruptionMode: 'mixWithOthers' }));
}
