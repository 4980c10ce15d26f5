import Heart from 'lucide-react-native/icons/heart';
import Pause from 'lucide-react-native/icons/pause';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Arcade } from '@/companion/arcade';
import { TopBar } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { colors, sizes, space } from '@/components/theme/tokens';
import { LIVES } from '@/games/game';
import { counted } from '@/lib/text';

/** Above the field, or on either side of it when the phone is on its side. */
export function Scoreboard({ arcade, isOnItsSide }: { arcade: Arcade; isOnItsSide: boolean }) {
  const pause = <IconButton icon={Pause} label="Pause" onPress={arcade.pause} />;
  if (isOnItsSide)
    return (
      <>
        <View style={[styles.beside, { left: space.lg }]}>{pause}</View>
        <View style={[styles.beside, { right: space.lg }]}>
          <Score arcade={arcade} />
          <Lives arcade={arcade} />
        </View>
      </>
    );
  return (
    <TopBar>
      <View style={styles.end}>{pause}</View>
      <View style={styles.middle}>
        <Score arcade={arcade} />
      </View>
      <Lives arcade={arcade} />
    </TopBar>
  );
}

function Score({ arcade }: { arcade: Arcade }) {
  const score = useStore(arcade.game, (game) => game.score);
  const toBeat = useStore(arcade.status, (status) => status.toBeat);
  const isRecord = toBeat > 0 && score > toBeat;
  return (
    <View>
      <Text type="title" aria-label={`Score: ${score}`} centred>
        {score}
      </Text>
      <Text type="caption" color={isRecord ? 'gold' : 'softText'} centred>
        Best {Math.max(score, toBeat)}
      </Text>
    </View>
  );
}

function Lives({ arcade }: { arcade: Arcade }) {
  const lives = useStore(arcade.game, (game) => game.lives);
  return (
    <View accessible role="img" aria-label={counted(lives, 'life', 'lives')} style={styles.end}>
      {Array.from({ length: LIVES }, (_, life) => (
        <Heart
          key={life}
          size={sizes.icon}
          color={life < lives ? colors.blush : colors.border}
          fill={life < lives ? colors.blush : 'none'}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  end: { width: 66, flexDirection: 'row', justifyContent: 'space-between' },
  middle: { flex: 1 },
  beside: { position: 'absolute', top: space.lg, zIndex: 1, alignItems: 'center', gap: space.md },
});
