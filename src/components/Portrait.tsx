import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ExpressionTag } from '@/character/tags';
import { StillFace } from './face/StillFace';
import { ScreenBody } from './Screen';
import { Text } from './Text';
import { space } from './theme/tokens';

const PORTRAIT_LEVEL = 3;

interface Props {
  face: ExpressionTag;
  title: string;
  message: string;
  children?: ReactNode;
}

/** The character with a few words: what a screen shows when it is empty or has failed. */
export function Portrait({ face, title, message, children }: Props) {
  return (
    <ScreenBody>
      <View style={styles.portrait}>
        <StillFace tag={face} level={PORTRAIT_LEVEL} width={190} />
        <Text role="heading" type="heading" centred>
          {title}
        </Text>
        <Text color="softText" centred>
          {message}
        </Text>
        {children}
      </View>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  portrait: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingBottom: 2 * space.xxl,
  },
});
