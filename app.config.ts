import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.pistachio.companion';
const BACKGROUND = '#0b0e0a';
const ACCENT = '#b7e36b';

const usageTexts = {
  NSMicrophoneUsageDescription:
    'Pistachio listens for your voice and for sounds like a doorbell. Nothing is recorded or sent.',
  NSSpeechRecognitionUsageDescription:
    'Pistachio turns what you say into words on this phone. Your voice never leaves it.',
  NSCameraUsageDescription:
    'Pistachio uses the camera when you ask it to take a photo, look at something, follow you with its eyes or play a game that you steer with your head.',
  NSContactsUsageDescription:
    'Pistachio looks up the person you ask it to call. Your contacts stay on this phone.',
  // For "Save Image" in the share sheet.
  NSPhotoLibraryAddUsageDescription: 'Pistachio adds a photo to your library when you save it.',
};

// The template and the libraries ask for these, for features that the app does not use.
const unusedPermissions = [
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_CONTACTS',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Push, install tracking and the advertising id.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.google.android.gms.permission.AD_ID',
  // Launcher badges.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Pistachio',
  slug: 'pistachio',
  scheme: 'pistachio',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND,
  primaryColor: ACCENT,
  icon: './assets/images/icon.png',

  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: usageTexts,
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      // Room for the downloaded model. llama.rn's plugin adds these only to production builds.
      'com.apple.developer.kernel.extended-virtual-addressing': true,
      'com.apple.developer.kernel.increased-memory-limit': true,
    },
  },

  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BACKGROUND,
    },
    permissions: [
      'android.permission.SCHEDULE_EXACT_ALARM',
      // Without it the accelerometer reports five times a second, and misses a shake.
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
    ],
    blockedPermissions: unusedPermissions,
  },

  plugins: [
    // The first plugin has the last word.
    './plugins/withoutPush',
    './plugins/withoutDeviceTransfer',
    'expo-router',
    'llama.rn',
    ['expo-audio', { enableBackgroundPlayback: false }],
    // The camera's frame resizer needs Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['expo-camera', { barcodeScannerEnabled: false }],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: ACCENT,
        sounds: ['./assets/sounds/chime.wav'],
      },
    ],
    ['expo-sensors', { motionPermission: false }],
    // Android's on-device recogniser.
    ['expo-speech-recognition', { androidSpeechServicePackages: ['com.google.android.as'] }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 200, backgroundColor: BACKGROUND },
    ],
    ['expo-widgets', { bundleIdentifier: `${APP_ID}.widgets`, groupIdentifier: `group.${APP_ID}` }],
    [
      // It only reads the microphone, so it needs no codecs and nothing in the background.
      'react-native-audio-api',
      {
        iosBackgroundMode: false,
        androidForegroundService: false,
        androidPermissions: [],
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
  ],
};

export default config;
