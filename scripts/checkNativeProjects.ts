// Run after `expo prebuild`. Fails when the native projects ask for more, or less, than is listed.
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'HIGH_SAMPLING_RATE_SENSORS',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'READ_CONTACTS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);

const IOS_USAGES = ['Camera', 'Contacts', 'Microphone', 'PhotoLibraryAdd', 'SpeechRecognition'];
// expo-dev-client takes this out of a release build.
const DEBUG_USAGE = 'LocalNetwork';

const IOS_ENTITLEMENTS = [
  'com.apple.developer.kernel.extended-virtual-addressing',
  'com.apple.developer.kernel.increased-memory-limit',
  'com.apple.developer.usernotifications.time-sensitive',
  'com.apple.security.application-groups',
];

const PERMISSION = /<uses-permission[^>]*android:name="([^"]+)"/g;
const BLOCKED_PERMISSION = /<uses-permission android:name="([^"]+)"[^>]*tools:node="remove"/g;
const USAGE = /<key>NS(\w+)UsageDescription</g;
const USAGE_IN_OWN_WORDS = /<key>NS(\w+)UsageDescription<\/key>\s*<string>Pistachio /g;
const KEY = /<key>([^<]+)</g;

const read = (path: string) => readFileSync(path, 'utf8');
const namesIn = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, name]) => name);

function assertSame(found: unknown[], expected: string[]) {
  assert.deepEqual([...new Set(found)].sort(), [...expected].sort());
}

// Gradle merges each package's manifest into the app's. Those from Maven cannot be seen here.
const libraryManifests = Object.keys(JSON.parse(read('package-lock.json')).packages)
  .map((folder) => `./${folder}/android/src/main/AndroidManifest.xml`)
  .filter(existsSync)
  .map(read);
const manifest = read('android/app/src/main/AndroidManifest.xml');
const asked = [manifest, ...libraryManifests].flatMap((text) => namesIn(text, PERMISSION));
const blocked = namesIn(manifest, BLOCKED_PERMISSION);
const granted = asked.filter((name) => !blocked.includes(name));

assertSame(granted, ANDROID_PERMISSIONS);
assert(!manifest.includes('foregroundServiceType'), 'Android declares a foreground service.');
assert(manifest.includes('android:allowBackup="false"'), 'Android backups are on.');
assert(manifest.includes('android:dataExtractionRules'), 'Android device transfer is on.');

const infoPlist = read('ios/Pistachio/Info.plist');

assertSame(namesIn(infoPlist, USAGE), [...IOS_USAGES, DEBUG_USAGE]);
assertSame(namesIn(infoPlist, USAGE_IN_OWN_WORDS), IOS_USAGES);
assert(!infoPlist.includes('UIBackgroundModes'), 'iOS declares a background mode.');
assertSame(namesIn(read('ios/Pistachio/Pistachio.entitlements'), KEY), IOS_ENTITLEMENTS);

console.log('The native projects ask for exactly what is expected.');
