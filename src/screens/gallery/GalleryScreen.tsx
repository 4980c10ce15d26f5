import { FlashList } from '@shopify/flash-list';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Header } from '@/components/Header';
import { Squeezable } from '@/components/motion/Squeezable';
import { Portrait } from '@/components/Portrait';
import { Screen } from '@/components/Screen';
import { colors, radius, space } from '@/components/theme/tokens';
import { useCompanion } from '@/components/useCompanion';
import { writtenMoment } from '@/lib/time';

export function GalleryScreen() {
  const { stores, gallery } = useCompanion();
  const photos = useStore(stores.photos);
  return (
    <Screen>
      <Header title="Gallery" />
      {photos.length === 0 ? (
        <Portrait face="cheeky" title="No photos yet" message="Ask me to take a photo." />
      ) : (
        <FlashList
          data={[...photos].reverse()}
          numColumns={3}
          keyExtractor={(photo) => photo.id}
          contentContainerStyle={styles.grid}
          renderItem={({ item: photo }) => (
            <Squeezable
              aria-label={`Photo, ${writtenMoment(photo.takenAt)}`}
              onPress={() => router.push(`/gallery/${photo.id}`)}
              style={styles.cell}
            >
              {/* A disk cache would keep a copy after the photo is deleted. */}
              <Image
                source={gallery.uriOf(photo)}
                recyclingKey={photo.id}
                cachePolicy="memory"
                style={styles.photo}
              />
            </Squeezable>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.md, paddingBottom: space.lg },
  cell: { padding: space.xs },
  photo: { aspectRatio: 1, borderRadius: radius.tile, backgroundColor: colors.surface },
});
