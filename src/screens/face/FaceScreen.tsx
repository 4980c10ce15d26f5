import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Caption } from '@/components/Caption';
import { IconButton } from '@/components/IconButton';
import { LivingFace } from '@/components/LivingFace';
import { space } from '@/components/theme/tokens';
import { useCompanion } from '@/components/useCompanion';
import { useStage } from '@/components/useStage';
import { useSize } from '@/components/useSize';
import { CountdownChips } from './CountdownChips';
import { MicrophoneBanner } from './MicrophoneBanner';
import { PhotoBooth } from './PhotoBooth';
import { TouchSurface } from './TouchSurface';
import { useDeskStyle } from './useDeskStyle';
import { useGaze } from './useGaze';

export function FaceScreen() {
  const { face } = useCompanion();
  const isOnStage = useStage(face.fidget);
  const gaze = useGaze(isOnStage);
  const deskStyle = useDeskStyle(isOnStage);
  const { width, height, onLayout } = useSize();
  const isOnItsSide = width > height;

  return (
    <View onLayout={onLayout} style={styles.screen}>
      <Animated.View style={[styles.layer, deskStyle]}>
        <SafeAreaView style={styles.layer}>
          <TouchSurface width={width} height={height} gaze={gaze} />
          <View style={styles.top}>
            <CountdownChips isTicking={isOnStage} />
            <IconButton
              icon="?"
              label="Things to say"
              onPress={() => router.push('/things-to-say')}
            />
          </View>
          <View style={[styles.stage, isOnItsSide && styles.stageOnItsSide]}>
            <LivingFace isActive={isOnStage} gaze={gaze} style={styles.face} />
            <PhotoBooth />
            <View style={isOnItsSide ? styles.captionOnItsSide : styles.caption}>
              <Caption isInline={isOnItsSide} />
            </View>
          </View>
          <MicrophoneBanner />
        </SafeAreaView>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', userSelect: 'none' },
  layer: { flex: 1 },
  top: {
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    pointerEvents: 'box-none',
  },
  stage: { flex: 1, paddingHorizontal: space.lg, pointerEvents: 'none' },
  stageOnItsSide: { marginTop: -48 },
  face: { flex: 1 },
  caption: { minHeight: '28%', paddingHorizontal: space.sm, paddingBottom: space.lg },
  captionOnItsSide: { minHeight: 76, justifyContent: 'center', paddingBottom: space.md },
});
