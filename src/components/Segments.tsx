import { StyleSheet, View } from 'react-native';
import { colors as palette, radius, type ColorName } from './theme/tokens';

/** Progress through a few steps, one coloured bar for each. */
export function Segments({ colors, label }: { colors: ColorName[]; label: string }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.segments}>
      {colors.map((color, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: palette[color] }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flex: 1, flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 6, borderRadius: radius.round },
});
