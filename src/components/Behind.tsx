import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Hides its content from screen readers while something covers it. */
export function Behind({ isCovered, children }: { isCovered: boolean; children: ReactNode }) {
  // A view that could be flattened would rebuild the native screens inside it on each change.
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.behind}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ behind: { flex: 1 } });
