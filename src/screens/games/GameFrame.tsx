import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Arcade } from '@/companion/arcade';
import { Screen } from '@/components/Screen';
import { useSize } from '@/components/useSize';
import { useStage } from '@/components/useStage';
import { FIELD } from '@/games/game';
import { DragSurface } from './DragSurface';
import { Field } from './Field';
import { Interlude } from './Interlude';
import { Scoreboard } from './Scoreboard';
import type { Intro } from './useCard';

interface Props {
  arcade: Arcade;
  intro: Intro;
  /** The game's pieces, placed in the field's own units. */
  children: ReactNode;
}

export function GameFrame({ arcade, intro, children }: Props) {
  const isOnStage = useStage(arcade.start);
  const { width, height, onLayout } = useSize();
  const isOnItsSide = width > height;
  const room = useSize();
  const scale = Math.min(room.width / FIELD.width, room.height / FIELD.height);

  return (
    <View onLayout={onLayout} style={styles.frame}>
      {/* On iOS, dragging to the right would otherwise go back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <DragSurface arcade={arcade} scale={scale}>
        <Screen>
          <Scoreboard arcade={arcade} isOnItsSide={isOnItsSide} />
          <Field arcade={arcade} scale={scale} onLayout={room.onLayout}>
            {children}
          </Field>
        </Screen>
      </DragSurface>
      <Interlude arcade={arcade} intro={intro} isOnStage={isOnStage} hasFace={!isOnItsSide} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
