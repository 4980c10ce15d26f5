import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Appear } from '@/components/motion/Appear';
import { colors, radius, space } from '@/components/theme/tokens';
import { useCompanion } from '@/components/useCompanion';

/** The small viewfinder during a countdown, and then the photo for a moment. */
export function PhotoBooth() {
  const { booth, services } = useCompanion();
  const view = useStore(booth.view);
  if (view.stage === 'closed') return null;
  return (
    <Appear style={[styles.frame, view.stage === 'showing' && styles.print]}>
      {view.stage === 'aiming' ? (
        <services.camera.Viewfinder {...view.viewfinder} />
      ) : (
        <Image
          source={view.uri}
          alt="Your new photo"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
    </Appear>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    aspectRatio: 3 / 4,
    alignSelf: 'center',
    marginBottom: space.lg,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  print: { borderWidth: 6, borderColor: colors.text },
});
