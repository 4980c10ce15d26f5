import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Appear } from './motion/Appear';
import { colors, radius, space } from './theme/tokens';

/** A card in the middle of a dimmed screen. */
export function Overlay({ children }: { children: ReactNode }) {
  return (
    <SafeAreaView
      role="dialog"
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <ScrollView contentContainerStyle={styles.centre}>
        <Appear style={styles.card}>{children}</Appear>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  card: {
    width: '100%',
    maxWidth: 360,
    gap: space.md,
    padding: 20,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
