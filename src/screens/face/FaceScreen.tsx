import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Caption } from '@/components/Caption';
import { IconButton } from '@/components/IconButton';
import { LivingFace } from '@/components/LivingFace';
import { openSettings } from '@/components/navigation';
import { space } from '@/components/theme/tokens';
import { useCompanion } from '@/components/useCompanion';
import { useIsOnItsSide } from '@/components/useIsOnItsSide';
import { useStage } from '@/components/useStage';
import { CountdownChips } from './CountdownChips';
import { MicrophoneBanner } from './MicrophoneBanner';
import { PhotoBooth } from './PhotoBooth';
import { TouchSurface } from './TouchSurface';
import { useDeskStyles } from './useDeskStyles';
import { useGaze } from './useGaze';

export function FaceScreen() {
  const isOnStage = useStage(useCompanion().face.fidget);
  const isOnItsSide = useIsOnItsSide();
  const gaze = useGaze(isOnStage);
  const { drift, dimming } = useDeskStyles(isOnStage);

  return (
    <SafeAreaView style={styles.screen}>
      <Animated.View testID="drift" style={[styles.fill, drift]}>
        <TouchSurface gaze={gaze} />
        <View style={[styles.top, isOnItsSide && styles.topOverFace]}>
          <CountdownChips isTicking={isOnStage} />
          <IconButton
            icon="?"
            label="Things to say"
            onPress={() => router.push('/things-to-say')}
            onLongPress={openSettings}
          />
        </View>
        <View style={styles.middle}>
          <Animated.View testID="dimming" style={[styles.fill, dimming]}>
            <LivingFace isActive={isOnStage} gaze={gaze} style={styles.fill} />
          </Animated.View>
          <PhotoBooth />
          <View style={isOnItsSide ? styles.captionOnItsSide : styles.caption}>
            <Caption />
          </View>
        </View>
        <MicrophoneBanner />
      </Animated.View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', userSelect: 'none' },
  fill: { flex: 1 },
  top: {
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    pointerEvents: 'box-none',
  },
  topOverFace: { position: 'absolute', width: '100%' },
  middle: { flex: 1, paddingHorizontal: space.lg, pointerEvents: 'none' },
  caption: { minHeight: '28%', paddingHorizontal: space.sm, paddingBottom: space.lg },
  captionOnItsSide: { minHeight: 76, justifyContent: 'center', paddingBottom: space.md },
});
