// The libraries whose native halves jest-expo does not stand in for.
import { jest } from '@jest/globals';
import { Platform } from 'react-native';

function linkedOnlyOn(platform, library) {
  return () => {
    if (Platform.OS !== platform) throw new Error(`This library is not linked on ${Platform.OS}.`);
    return library;
  };
}

jest.doMock('@react-native-ai/apple', linkedOnlyOn('ios', {}));
jest.doMock('@expo/ui/swift-ui', linkedOnlyOn('ios', {}));
jest.doMock('@expo/ui/swift-ui/modifiers', linkedOnlyOn('ios', {}));
jest.doMock('expo-widgets', linkedOnlyOn('ios', { createLiveActivity() {} }));
jest.doMock('react-native-notify-kit', linkedOnlyOn('android', { onBackgroundEvent() {} }));

jest.doMock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.doMock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: (name) =>
    name === 'Backups'
      ? { async exclude() {} }
      : jest.requireActual('expo').requireNativeModule(name),
}));
jest.doMock('expo-contacts', () => ({ ContactField: {} }));
jest.doMock('expo-notifications', () => ({ setNotificationHandler() {} }));
jest.doMock('expo-speech', () => ({ getAvailableVoicesAsync: async () => [] }));
jest.doMock('expo-audio', () => ({ async setAudioModeAsync() {} }));
jest.doMock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: { addListener() {}, setCategoryIOS() {} },
}));

for (const unusedAtLaunch of [
  'expo-sensors',
  'llama.rn',
  'react-native-audio-api',
  'react-native-fast-tflite',
  'react-native-vision-camera',
  'react-native-vision-camera-resizer',
  'react-native-vision-camera-worklets',
]) {
  jest.doMock(unusedAtLaunch, () => ({}));
}
