import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Glyph } from './Glyph';
import { colors, radius, sizes } from './theme/tokens';

export function IconTile({ icon }: { icon: LucideIcon | string }) {
  return (
    <View style={styles.tile}>
      <Glyph icon={icon} size={sizes.icon} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.accentWash,
  },
});
