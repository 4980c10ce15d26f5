import Mic from 'lucide-react-native/icons/mic';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { colors, radius, sizes, space } from './theme/tokens';

/** Words for the owner to say aloud. */
export function Phrase({ children, large }: { children: string; large?: boolean }) {
  return (
    <View style={styles.phrase}>
      <Mic size={sizes.icon} color={colors.accent} style={styles.icon} />
      <Text type={large ? 'heading' : 'strong'} color="accent" style={styles.words}>
        “{children}”
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  phrase: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 20,
    paddingVertical: space.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.accentWash,
  },
  icon: { flexShrink: 0 },
  words: { flexShrink: 1 },
});
