import AsyncStorage from '@react-native-async-storage/async-storage';
import { alarmScheduler } from '@/phone/alarms';
import { prepareAudioSession } from '@/phone/audioSession';
import { keepOutOfBackups } from '@/phone/backups';
import { camera } from '@/phone/camera';
import { device } from '@/phone/device';
import { engines } from '@/phone/engines';
import { faceTracker } from '@/phone/faceTracker';
import { loudspeaker } from '@/phone/loudspeaker';
import { modelFiles } from '@/phone/modelFiles';
import { permissions } from '@/phone/permissions';
import { phoneBook } from '@/phone/phoneBook';
import { photoFiles } from '@/phone/photoFiles';
import { createRecogniser } from '@/phone/recogniser';
import { soundClassifier } from '@/phone/soundClassifier';
import { createVoice } from '@/phone/voice';
import { providers } from '@/providers';
import { startApp } from '@/startApp';

keepOutOfBackups();
prepareAudioSession();

startApp({
  ...providers,
  alarmScheduler,
  camera,
  device,
  engines,
  faceTracker,
  loudspeaker,
  modelFiles,
  permissions,
  phoneBook,
  photoFiles,
  recogniser: createRecogniser(),
  soundClassifier,
  storage: AsyncStorage,
  voice: createVoice(),
});
