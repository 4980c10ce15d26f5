import Ear from 'lucide-react-native/icons/ear';
import { StyleSheet, View } from 'react-native';
import { Appear } from './motion/Appear';
import { Text } from './Text';
import { colors, radius, space } from './theme/tokens';
import { useCaption } from './useCaption';
import { useIsOnItsSide } from './useIsOnItsSide';

const LONGEST_IN_LARGE_TYPE = 70;
const LONGEST_TRANSCRIPT = 110;

/** The ear and the live transcript while it listens; what it is saying while it speaks. */
export function Caption() {
  const isInline = useIsOnItsSide();
  const { isListening, words } = useCaption();
  const isOverflowing = isListening && words.length > LONGEST_TRANSCRIPT;
  return (
    <View style={[styles.caption, isInline && styles.inline]}>
      {isListening && (
        <Appear accessible role="img" aria-label="Listening" style={styles.ear}>
          <Ear size={26} color={colors.accent} />
        </Appear>
      )}
      <Text
        testID="caption"
        type={words.length > LONGEST_IN_LARGE_TYPE ? 'strong' : 'heading'}
        maxFontSizeMultiplier={1.3}
        centred
        style={styles.words}
      >
        {isOverflowing
          ? `…${words.slice(words.indexOf(' ', words.length - LONGEST_TRANSCRIPT) + 1)}`
          : words}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { alignItems: 'center', gap: space.md },
  inline: { flexDirection: 'row', justifyContent: 'center' },
  words: { flexShrink: 1, maxWidth: '100%' },
  ear: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentWash,
  },
});
