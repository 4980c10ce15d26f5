import { StyleSheet, View, type ViewProps } from 'react-native';
import { useStore } from 'zustand';
import type { Arcade } from '@/companion/arcade';
import { Appear } from '@/components/motion/Appear';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/components/theme/tokens';
import { FIELD } from '@/games/game';
import { BigNumber } from './BigNumber';
import { Bursts } from './Bursts';

const HINTS = { head: 'Look straight at me', drag: 'Drag left and right' };

interface Props extends Pick<ViewProps, 'onLayout' | 'children'> {
  arcade: Arcade;
  scale: number;
}

/** The game in the middle of the room that it is given, with the countdown over it. */
export function Field({ arcade, scale, onLayout, children }: Props) {
  const { phase, control, count } = useStore(arcade.status);
  return (
    <View onLayout={onLayout} style={styles.room}>
      <View aria-hidden style={[styles.field, { direction: 'ltr', transform: [{ scale }] }]}>
        {children}
        <Bursts game={arcade.game} />
      </View>
      {phase === 'countdown' && (
        <View aria-live="polite" style={styles.countdown}>
          <Appear key={count}>
            <BigNumber color="accent" value={count} />
          </Appear>
          <Text type="strong" centred>
            {HINTS[control]}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: space.sm,
    overflow: 'hidden',
  },
  field: {
    ...FIELD,
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  countdown: { padding: space.lg, borderRadius: radius.sheet, backgroundColor: colors.scrim },
});
