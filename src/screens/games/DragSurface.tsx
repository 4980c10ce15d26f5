import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { Arcade } from '@/companion/arcade';

interface Props {
  arcade: Arcade;
  scale: number;
  children: ReactNode;
}

/** The player moves as far as the finger does, so the finger can stay out of the way. */
export function DragSurface({ arcade, scale, children }: Props) {
  const offset = useRef(0);
  const fingerX = (event: GestureResponderEvent) => event.nativeEvent.pageX / scale;
  return (
    <View
      onStartShouldSetResponder={() => arcade.status.getState().control === 'drag'}
      onResponderGrant={(event) => {
        offset.current = arcade.game.getState().playerX - fingerX(event);
      }}
      onResponderMove={(event) => arcade.aimAt(fingerX(event) + offset.current)}
      style={styles.surface}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, userSelect: 'none' } });
