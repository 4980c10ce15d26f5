import { Camera } from 'expo-camera';
import * as Contacts from 'expo-contacts';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { quietly } from '@/lib/async';
import type { Permission, Permissions } from '@/services/permissions';
import { whilePrompting } from './foreground';

type Question = () => Promise<{ granted: boolean }>;

const system: Record<Permission, { check: Question; prompt: Question }> = {
  // On iOS these cover speech recognition as well.
  microphone: {
    check: () => ExpoSpeechRecognitionModule.getPermissionsAsync(),
    prompt: () => ExpoSpeechRecognitionModule.requestPermissionsAsync(),
  },
  camera: { check: Camera.getCameraPermissionsAsync, prompt: Camera.requestCameraPermissionsAsync },
  // Access to only some contacts is reported as granted.
  contacts: { check: Contacts.getPermissionsAsync, prompt: Contacts.requestPermissionsAsync },
  notifications: {
    check: Notifications.getPermissionsAsync,
    prompt: () =>
      Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  },
};

async function isGranted(question: Question) {
  try {
    return (await question()).granted;
  } catch {
    return false;
  }
}

export const permissions: Permissions = {
  has: (permission) => isGranted(system[permission].check),

  async request(permission) {
    const { check, prompt } = system[permission];
    return (await isGranted(check)) || whilePrompting(() => isGranted(prompt));
  },

  openSystemSettings: () => quietly(openSettings()),
};
