import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createQuiz } from '@/companion/quiz';
import { Button } from '@/components/Button';
import { TopBar } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { LivingFace } from '@/components/LivingFace';
import { Appear } from '@/components/motion/Appear';
import { goBack } from '@/components/navigation';
import { Screen, ScreenBody } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { Text } from '@/components/Text';
import { space, type ColorName } from '@/components/theme/tokens';
import { useCaption } from '@/components/useCaption';
import { useCompanion } from '@/components/useCompanion';
import { useStage } from '@/components/useStage';
import { ROUND_LENGTH, scoreOf, type Round } from '@/trivia/round';
import { Options } from './Options';

function colorsOf({ questions, choices, index }: Round): ColorName[] {
  return questions.map(({ rightIndex }, at) => {
    if (at < choices.length) return choices[at] === rightIndex ? 'accent' : 'danger';
    return at === index ? 'softText' : 'border';
  });
}

export function TriviaScreen() {
  const companion = useCompanion();
  const [quiz] = useState(() => createQuiz(companion));
  const round = useStore(quiz.round);
  const isOnStage = useStage(quiz.start);
  const { isListening, words } = useCaption();
  const question = round.questions[round.index];
  const score = scoreOf(round);

  return (
    <Screen>
      <TopBar>
        <IconButton icon={X} label="Close" onPress={goBack} />
        <Segments
          label={`${round.choices.length} of ${ROUND_LENGTH} answered`}
          colors={colorsOf(round)}
        />
        <Text type="strong" aria-label={`Score: ${score} out of ${ROUND_LENGTH}`}>
          {score} / {ROUND_LENGTH}
        </Text>
      </TopBar>
      <ScreenBody>
        <LivingFace isActive={isOnStage} style={styles.face} />
        {question ? (
          <Appear key={question.text} style={styles.panel}>
            <Text role="heading" type="heading" centred>
              {question.text}
            </Text>
            <Options
              question={question}
              choice={round.choices[round.index]}
              onChoose={quiz.choose}
            />
            <Text type="caption" color="softText" numberOfLines={1} centred>
              {isListening && words ? `“${words}”` : 'Say it or tap it'}
            </Text>
          </Appear>
        ) : (
          <Appear style={styles.panel}>
            <View style={styles.score}>
              <Text color="softText" centred>
                You scored
              </Text>
              <Text role="heading" type="display" centred>
                {score} out of {ROUND_LENGTH}
              </Text>
            </View>
            <Button icon={RotateCcw} label="Play again" onPress={quiz.playAgain} />
            <Button look="plain" label="Done" onPress={goBack} />
          </Appear>
        )}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, minHeight: 64 },
  panel: { gap: space.md },
  score: { paddingBottom: space.xxl },
});
