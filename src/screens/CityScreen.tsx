import House from 'lucide-react-native/icons/house';
import X from 'lucide-react-native/icons/x';
import { useStore } from 'zustand';
import { Card } from '@/components/Card';
import { CityPicker, whereabouts } from '@/components/CityPicker';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { goBack } from '@/components/navigation';
import { Row } from '@/components/Row';
import { Screen, ScreenBody } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useCompanion } from '@/components/useCompanion';

export function CityScreen() {
  const { settings } = useCompanion().stores;
  const { city } = useStore(settings);
  const clear = () => settings.update((before) => ({ ...before, city: null }));
  return (
    <Screen>
      <Header title="City" />
      <ScreenBody>
        <CityPicker onPicked={goBack} />
        {city && (
          <Card heading="Your city">
            <Row
              icon={House}
              title={city.name}
              detail={whereabouts(city)}
              trailing={<IconButton icon={X} label="Remove city" onPress={clear} />}
            />
          </Card>
        )}
        <Text type="caption" color="softText" centred>
          Used only for the weather. I never read your location.
        </Text>
      </ScreenBody>
    </Screen>
  );
}
