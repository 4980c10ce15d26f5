import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { standingAt, TOP_LEVEL } from '@/character/bond';
import { Card } from '@/components/Card';
import { StillFace } from '@/components/face/StillFace';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { space } from '@/components/theme/tokens';
import { useCompanion } from '@/components/useCompanion';
import { counted } from '@/lib/text';

export function BondCard() {
  const { points } = useStore(useCompanion().stores.bond);
  const { level, name, pointsToNext, progress } = standingAt(points);
  const outlook =
    level === TOP_LEVEL
      ? 'as close as can be'
      : `${counted(pointsToNext, 'point')} to the next leaf`;
  return (
    <Card>
      <View style={styles.bond}>
        <StillFace tag="rest:cheerful" level={level} width={72} />
        <View style={styles.words}>
          <Text type="strong">{name}</Text>
          <Text type="caption" color="softText" style={styles.outlook}>
            Level {level} · {outlook}
          </Text>
          <ProgressBar label="Bond" progress={progress} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bond: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.row,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
  outlook: { marginBottom: 6 },
});
