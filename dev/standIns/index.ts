import type { Loudspeaker } from '@/services/loudspeaker';
import type { Voice } from '@/services/voice';
import { createAlarmSchedulerStandIn } from './alarmScheduler';
import { createBillingStandIn } from './billing';
import { createCloudClientStandIn } from './cloudClient';
import { createDeviceStandIn } from './device';
import { createEnginesStandIn } from './engines';
import { createFaceTrackerStandIn } from './faceTracker';
import { createLookupStandIn } from './lookup';
import { createLoudspeakerStandIn } from './loudspeaker';
import { createModelFilesStandIn } from './modelFiles';
import { createPermissionsStandIn } from './permissions';
import { createPhoneBookStandIn } from './phoneBook';
import { createPhotoFilesStandIn } from './photoFiles';
import { createRecogniserStandIn } from './recogniser';
import { createSoundClassifierStandIn } from './soundClassifier';
import { createStorageStandIn } from './storage';
import { createVoiceStandIn } from './voice';

/** Every service but the camera, which needs React. With `aloud`, speech and sounds are heard too. */
export function createStandIns(aloud?: { voice: Voice; loudspeaker: Loudspeaker }) {
  const device = createDeviceStandIn();
  return {
    alarmScheduler: createAlarmSchedulerStandIn(),
    billing: createBillingStandIn(device.reachNetwork),
    cloudClient: createCloudClientStandIn(device.reachNetwork),
    device,
    engines: createEnginesStandIn(),
    faceTracker: createFaceTrackerStandIn(),
    lookup: createLookupStandIn(device.reachNetwork),
    loudspeaker: createLoudspeakerStandIn(aloud?.loudspeaker),
    modelFiles: createModelFilesStandIn(),
    permissions: createPermissionsStandIn(),
    phoneBook: createPhoneBookStandIn(),
    photoFiles: createPhotoFilesStandIn(),
    recogniser: createRecogniserStandIn(),
    soundClassifier: createSoundClassifierStandIn(),
    storage: createStorageStandIn(),
    voice: createVoiceStandIn(aloud?.voice),
  };
}

export type StandIns = ReturnType<typeof createStandIns>;
