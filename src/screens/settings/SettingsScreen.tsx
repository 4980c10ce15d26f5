import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Heart from 'lucide-react-native/icons/heart-handshake';
import Image from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useStore } from 'zustand';
import { Card } from '@/components/Card';
import { Header } from '@/components/Header';
import { LinkRow } from '@/components/Row';
import { Screen, ScreenBody } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useCompanion } from '@/components/useCompanion';
import { BondCard } from './BondCard';
import { CloudCard } from './CloudCard';
import { EngineCard } from './EngineCard';
import { EraseButton } from './EraseButton';
import { SensesCard } from './SensesCard';

const countOf = (records: unknown[]) => (records.length > 0 ? String(records.length) : undefined);

export function SettingsScreen() {
  const { stores, services } = useCompanion();
  const city = useStore(stores.settings, (settings) => settings.city?.name ?? 'Not set');
  const memories = useStore(stores.memories, countOf);
  const notes = useStore(stores.notes, countOf);
  const photos = useStore(stores.photos, countOf);

  return (
    <Screen>
      <Header title="Settings" />
      <ScreenBody>
        <BondCard />
        <SensesCard />
        <EngineCard />
        <Card heading="Yours">
          <LinkRow icon={MapPin} title="City" value={city} onPress={() => router.push('/city')} />
          <LinkRow
            icon={Bookmark}
            title="Memories"
            value={memories}
            onPress={() => router.push('/memories')}
          />
          <LinkRow
            icon={NotebookText}
            title="Notes"
            value={notes}
            onPress={() => router.push('/notes')}
          />
          <LinkRow
            icon={Image}
            title="Gallery"
            value={photos}
            onPress={() => router.push('/gallery')}
          />
        </Card>
        <CloudCard />
        <Card heading="About">
          <LinkRow icon={Heart} title="Credits" onPress={() => router.push('/credits')} />
        </Card>
        <EraseButton />
        <Text type="caption" color="softText" centred>
          Pistachio {services.device.appVersion}
        </Text>
      </ScreenBody>
    </Screen>
  );
}
