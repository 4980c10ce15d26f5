import type { AlarmScheduler } from './alarmScheduler';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { CloudClient } from './cloudClient';
import type { Device } from './device';
import type { Engines } from './engine';
import type { FaceTracker } from './faceTracker';
import type { Lookup } from './lookup';
import type { Loudspeaker } from './loudspeaker';
import type { ModelFiles } from './modelFiles';
import type { Permissions } from './permissions';
import type { PhoneBook } from './phoneBook';
import type { PhotoFiles } from './photoFiles';
import type { Recogniser } from './recogniser';
import type { SoundClassifier } from './soundClassifier';
import type { KeyValueStorage } from './storage';
import type { Voice } from './voice';

/** Everything outside the app. An entry hands in the phone's own, or stand-ins. */
export interface Services {
  alarmScheduler: AlarmScheduler;
  billing: Billing;
  camera: Camera;
  cloudClient: CloudClient;
  device: Device;
  engines: Engines;
  faceTracker: FaceTracker;
  lookup: Lookup;
  loudspeaker: Loudspeaker;
  modelFiles: ModelFiles;
  permissions: Permissions;
  phoneBook: PhoneBook;
  photoFiles: PhotoFiles;
  recogniser: Recogniser;
  soundClassifier: SoundClassifier;
  storage: KeyValueStorage;
  voice: Voice;
}
