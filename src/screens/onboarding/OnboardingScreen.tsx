import { useState } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { Appear } from '@/components/motion/Appear';
import { Screen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { space } from '@/components/theme/tokens';
import { useBackButton } from '@/components/useBackButton';
import { useCompanion } from '@/components/useCompanion';
import { STEPS } from './steps';

export function OnboardingScreen() {
  const { settings } = useCompanion().stores;
  const [index, setIndex] = useState(0);
  const CurrentStep = STEPS[index];
  useBackButton(() => (index > 0 ? setIndex(index - 1) : BackHandler.exitApp()));

  function next() {
    if (index + 1 < STEPS.length) setIndex(index + 1);
    else settings.update((before) => ({ ...before, onboarded: true }));
  }

  return (
    <Screen>
      <View style={styles.progress}>
        <Segments
          label={`Step ${index + 1} of ${STEPS.length}`}
          colors={STEPS.map((_, step) => (step <= index ? 'accent' : 'border'))}
        />
      </View>
      <Appear key={index} style={styles.step}>
        {CurrentStep && <CurrentStep onNext={next} />}
      </Appear>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { width: 140, flexDirection: 'row', alignSelf: 'center', paddingVertical: space.lg },
  step: { flex: 1 },
});
