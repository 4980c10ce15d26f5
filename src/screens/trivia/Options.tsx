import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '@/components/IconTile';
import { Squeezable } from '@/components/motion/Squeezable';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/components/theme/tokens';
import type { RoundQuestion } from '@/trivia/round';

interface Props {
  question: RoundQuestion;
  /** Undefined until the question is answered. */
  choice: number | undefined;
  onChoose(choice: number): void;
}

export function Options({ question, choice, onChoose }: Props) {
  return (
    <View style={styles.options}>
      {question.options.map((option, index) => {
        const letter = 'ABCD'.charAt(index);
        const isRight = choice !== undefined && index === question.rightIndex;
        const isWrong = index === choice && !isRight;
        return (
          <Squeezable
            key={option}
            aria-label={`${letter}: ${option}${isRight ? ', the right answer' : ''}`}
            disabled={choice !== undefined}
            onPress={() => onChoose(index)}
            style={[styles.option, isRight && styles.right, isWrong && styles.wrong]}
          >
            <IconTile icon={letter} />
            <Text type="strong" style={styles.text}>
              {option}
            </Text>
            {isRight && <Check color={colors.accent} />}
            {isWrong && <X color={colors.danger} />}
          </Squeezable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Two to a row when the phone is on its side.
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    flexGrow: 1,
    flexBasis: 240,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  right: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  wrong: { borderColor: colors.danger },
  text: { flex: 1 },
});
