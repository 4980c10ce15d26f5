import AudioLines from 'lucide-react-native/icons/audio-lines';
import Eye from 'lucide-react-native/icons/eye';
import Mic from 'lucide-react-native/icons/mic';
import { useStore } from 'zustand';
import { Card } from '@/components/Card';
import { useConfirm } from '@/components/Confirm';
import { SwitchRow } from '@/components/SwitchRow';
import { useCompanion } from '@/components/useCompanion';
import { DownloadRow } from './DownloadRow';

const CAMERA_DENIED = {
  title: 'I can’t use the camera',
  message: 'My eyes need it to follow you. Nothing that it sees is stored or sent.',
  action: 'Open phone settings',
  isHarmless: true,
};

export function SensesCard() {
  const { stores, services, downloads } = useCompanion();
  const { listeningOn, gazeOn } = useStore(stores.settings);
  const confirm = useConfirm();

  function setListening(isOn: boolean) {
    stores.settings.update((settings) => ({ ...settings, listeningOn: isOn }));
  }

  async function setGaze(isOn: boolean) {
    if (!isOn || (await services.permissions.request('camera'))) {
      stores.settings.update((settings) => ({ ...settings, gazeOn: isOn }));
    } else if (await confirm(CAMERA_DENIED)) services.permissions.openSystemSettings();
  }

  return (
    <Card heading="Senses">
      <SwitchRow
        icon={Mic}
        title="Listening"
        detail="Wake phrase and everyday sounds"
        isOn={listeningOn}
        onChange={setListening}
      />
      <SwitchRow
        icon={Eye}
        title="Gaze tracking"
        detail="Eyes follow you"
        isOn={gazeOn}
        onChange={setGaze}
      />
      <DownloadRow icon={AudioLines} title="Everyday sounds" download={downloads.ears} />
    </Card>
  );
}
