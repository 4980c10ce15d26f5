import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, sizes, space } from './theme/tokens';

/** A readable column that stays clear of the phone's bars and its keyboard. */
export function Screen({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView style={styles.screen}>
        <View style={styles.column}>{children}</View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

export function ScreenBody({ children }: { children: ReactNode }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
      {children}
    </ScrollView>
  );
}

export function ScreenFooter({ children }: { children: ReactNode }) {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  body: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.lg },
  footer: { gap: space.md, padding: space.lg, paddingTop: space.sm },
});
