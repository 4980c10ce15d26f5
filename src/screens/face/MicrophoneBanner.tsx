import { router } from 'expo-router';
import MicOff from 'lucide-react-native/icons/mic-off';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/components/Card';
import { Appear } from '@/components/motion/Appear';
import { openSettings } from '@/components/navigation';
import { LinkRow, type RowProps } from '@/components/Row';
import { sizes, space } from '@/components/theme/tokens';
import { useCompanion } from '@/components/useCompanion';
import type { MicrophoneProblem } from '@/conversation/microphone';
import { quietly } from '@/lib/async';

/** Says why the character cannot hear, and leads to the cure. */
export function MicrophoneBanner() {
  const { microphone, services, stores } = useCompanion();
  const status = useStore(microphone.status);
  const isListeningOn = useStore(stores.settings, (settings) => settings.listeningOn);
  const { openSystemSettings } = services.permissions;
  const { fetchLanguagePack } = services.recogniser;

  const banners: Record<MicrophoneProblem | 'off', RowProps> = {
    off: {
      title: 'Listening is off',
      detail: 'Switch it on in Settings to talk to me.',
      onPress: openSettings,
    },
    denied: {
      title: 'I can’t hear you yet',
      detail: 'Allow the microphone and speech recognition in your phone’s settings.',
      onPress: openSystemSettings,
    },
    needsLanguagePack: fetchLanguagePack
      ? {
          title: 'I need offline English',
          detail: 'Tap to download it, so that your voice stays on this phone.',
          onPress: () => quietly(fetchLanguagePack().finally(microphone.open)),
        }
      : {
          title: 'I need offline English',
          detail: 'Switch on English Dictation in your phone’s keyboard settings.',
          onPress: openSystemSettings,
        },
    unsupported: {
      title: 'This phone can’t listen offline',
      detail: 'A system update may fix that. Until then, we can still play.',
      onPress: () => router.push('/things-to-say'),
    },
    failing: {
      title: 'I’m having trouble hearing',
      detail: 'Close any app that is using the microphone, then tap here.',
      onPress: microphone.open,
    },
  };

  if (status === 'on' || (status === 'off' && isListeningOn)) return null;
  return (
    <Appear style={styles.banner}>
      <Card>
        <LinkRow icon={MicOff} {...banners[status]} />
      </Card>
    </Appear>
  );
}

const styles = StyleSheet.create({
  banner: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    padding: space.lg,
    paddingTop: 0,
  },
});
