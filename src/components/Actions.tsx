import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from './theme/tokens';
import { useIsOnItsSide } from './useIsOnItsSide';

/** Buttons one above another, or side by side when the phone is on its side. */
export function Actions({ children }: { children: ReactNode }) {
  const isOnItsSide = useIsOnItsSide();
  return (
    <View style={[styles.actions, isOnItsSide && styles.row]}>
      {Children.map(
        children,
        (action) => action && <View style={isOnItsSide && styles.share}>{action}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  share: { flex: 1 },
});
