import { Image } from 'expo-image';
import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/Confirm';
import { Header } from '@/components/Header';
import { goBack } from '@/components/navigation';
import { Screen, ScreenFooter } from '@/components/Screen';
import { Text } from '@/components/Text';
import { space } from '@/components/theme/tokens';
import { useCompanion } from '@/components/useCompanion';
import { writtenMoment } from '@/lib/time';
import { NotFoundScreen } from '../NotFoundScreen';

const DELETE = {
  title: 'Delete this photo?',
  message: 'It will be gone from this phone for good.',
  action: 'Delete photo',
};

export function PhotoScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { stores, gallery, services, notice } = useCompanion();
  const confirm = useConfirm();
  const [photo] = useState(() => stores.photos.getState().find((stored) => stored.id === id));
  const [isSharing, setSharing] = useState(false);
  if (!photo) return <NotFoundScreen />;

  const share = async () => {
    setSharing(true);
    await services.photoFiles
      .share(gallery.uriOf(photo))
      .catch(() => notice.setState('That photo couldn’t be shared.'));
    setSharing(false);
  };

  const remove = async () => {
    if (await confirm(DELETE))
      await gallery
        .remove(photo)
        .then(goBack, () => notice.setState('That photo couldn’t be deleted.'));
  };

  return (
    <Screen>
      <Header title="Photo" />
      <Image
        source={gallery.uriOf(photo)}
        alt="Your photo"
        contentFit="contain"
        cachePolicy="memory"
        style={styles.fill}
      />
      <ScreenFooter>
        <Text type="caption" color="softText" centred>
          {writtenMoment(photo.takenAt)}
        </Text>
        <View style={styles.actions}>
          <Button look="danger" icon={Trash} label="Delete" onPress={remove} style={styles.fill} />
          <Button
            icon={Share}
            label="Share"
            onPress={share}
            disabled={isSharing}
            style={styles.fill}
          />
        </View>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: { flexDirection: 'row', gap: space.md },
});
