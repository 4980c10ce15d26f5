import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useState } from 'react';
import { suggestCities } from '@/lookup/cities';
import type { City } from '@/services/lookup';
import { Card } from './Card';
import { Row } from './Row';
import { Text } from './Text';
import { TextField } from './TextField';
import { useCompanion } from './useCompanion';

export function whereabouts({ region, country }: City): string {
  return region ? `${region}, ${country}` : country;
}

/** Suggests cities as the owner types, and saves the one that they pick. */
export function CityPicker({ onPicked }: { onPicked(): void }) {
  const { stores } = useCompanion();
  const [typed, setTyped] = useState('');
  const [found, setFound] = useState<{ typed: string; cities: City[] }>({ typed: '', cities: [] });

  useEffect(() => {
    let isLatest = true;
    void suggestCities(typed).then((cities) => isLatest && setFound({ typed, cities }));
    return () => void (isLatest = false);
  }, [typed]);

  function pick(city: City) {
    stores.settings.update((settings) => ({ ...settings, city }));
    onPicked();
  }

  return (
    <>
      <TextField
        label="City"
        icon={Search}
        placeholder="Type your city"
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
        autoCapitalize="words"
        enterKeyHint="search"
      />
      {found.cities.length > 0 && (
        <Card>
          {found.cities.map((city) => (
            <Row
              key={`${city.name} ${city.lat} ${city.lon}`}
              icon={MapPin}
              title={city.name}
              detail={whereabouts(city)}
              onPress={() => pick(city)}
            />
          ))}
        </Card>
      )}
      {found.cities.length === 0 && found.typed.trim().length > 1 && (
        <Text color="softText" centred>
          I don’t know that one. Try the nearest large town.
        </Text>
      )}
    </>
  );
}
