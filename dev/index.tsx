import AsyncStorage from '@react-native-async-storage/async-storage';
import { loudspeaker } from '@/phone/loudspeaker';
import { createVoice } from '@/phone/voice';
import { startApp } from '@/startApp';
import { DevFrame } from './panel/DevFrame';
import { createStandIns } from './standIns';
import { createCameraStandIn } from './standIns/camera';
import { underPrefix } from './standIns/storage';

const standIns = createStandIns({ voice: createVoice(), loudspeaker });

startApp(
  {
    ...standIns,
    camera: createCameraStandIn(standIns.photoFiles),
    storage: underPrefix('dev/', AsyncStorage),
  },
  ({ children }) => <DevFrame standIns={standIns}>{children}</DevFrame>,
);
