import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ExpressionTag } from '@/character/tags';
import { LivingFace } from '@/components/LivingFace';
import { ScreenBody } from '@/components/Screen';
import { Text } from '@/components/Text';
import { space } from '@/components/theme/tokens';

export interface StepProps {
  onNext(): void;
}

interface Props {
  face: ExpressionTag;
  title: string;
  message: string;
  children?: ReactNode;
}

export function Step({ face, title, message, children }: Props) {
  return (
    <ScreenBody>
      <View style={styles.step}>
        <LivingFace isActive wearing={face} style={styles.face} />
        <StepWords title={title} message={message} />
        {children}
      </View>
    </ScreenBody>
  );
}

export function StepWords({ title, message }: Pick<Props, 'title' | 'message'>) {
  return (
    <View style={styles.words}>
      <Text role="heading" type="display" centred>
        {title}
      </Text>
      <Text color="softText" centred>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
  face: { flexGrow: 1, minHeight: 120, maxHeight: 280, alignSelf: 'stretch' },
  words: { gap: space.md },
});
