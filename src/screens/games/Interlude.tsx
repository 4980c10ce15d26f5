import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import type { Arcade } from '@/companion/arcade';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { LivingFace } from '@/components/LivingFace';
import { goBack } from '@/components/navigation';
import { Overlay } from '@/components/Overlay';
import { Text } from '@/components/Text';
import { space, typeStyles } from '@/components/theme/tokens';
import { useCaption } from '@/components/useCaption';
import { BigNumber } from './BigNumber';
import { useCard, type Intro } from './useCard';

interface Props {
  arcade: Arcade;
  intro: Intro;
  isOnStage: boolean;
  hasFace: boolean;
}

/** The card over the field before a game, after it, and whenever it is held up. */
export function Interlude({ arcade, intro, isOnStage, hasFace }: Props) {
  const card = useCard(arcade, intro);
  const { isListening, words } = useCaption();
  if (!card) return null;
  const isTalking = isListening || words !== '';

  return (
    <Overlay>
      {hasFace && (
        <LivingFace
          isActive={isOnStage}
          wearing={isTalking ? undefined : card.face}
          style={styles.face}
        />
      )}
      <View style={styles.words}>
        <Text role="heading" type="title" centred>
          {card.title}
        </Text>
        {card.score && <BigNumber {...card.score} />}
        <Text color={isTalking ? 'accent' : 'softText'} centred style={styles.message}>
          {isTalking ? words || 'I’m listening…' : card.message}
        </Text>
      </View>
      {card.actions.map((action, index) => (
        <Button key={action.label} look={index === 0 ? 'primary' : 'secondary'} {...action} />
      ))}
      <View style={styles.close}>
        <IconButton icon={X} label="Close" onPress={goBack} />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  face: { height: 170 },
  words: { gap: space.sm },
  // Room for two lines, so that the buttons keep still as captions come and go.
  message: { minHeight: 2 * typeStyles.body.lineHeight },
  close: { position: 'absolute', top: space.md, left: space.md },
});
