import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ExpressionTag } from '@/character/tags';
import { LivingFace } from '@/components/LivingFace';
import { ScreenBody } from '@/components/Screen';
import { Text } from '@/components/Text';
import { space } from '@/components/theme/tokens';
import { useIsOnItsSide } from '@/components/useIsOnItsSide';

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
  const isOnItsSide = useIsOnItsSide();
  return (
    <ScreenBody>
      <View style={[styles.step, isOnItsSide && styles.row]}>
        <LivingFace isActive wearing={face} style={isOnItsSide ? styles.faceBeside : styles.face} />
        <View style={[styles.content, isOnItsSide && styles.contentBeside]}>
          <StepWords title={title} message={message} />
          {children}
        </View>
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
  step: { flexGrow: 1, justifyContent: 'center', gap: space.md },
  row: { flexDirection: 'row' },
  faceBeside: { width: 160 },
  content: { alignItems: 'center', justifyContent: 'center', gap: space.md },
  contentBeside: { flex: 1 },
  face: { flexGrow: 1, minHeight: 120, maxHeight: 280, alignSelf: 'stretch' },
  words: { gap: space.md },
});
