import { StyleSheet } from 'react-native';
import { Text } from '@/components/Text';
import type { ColorName } from '@/components/theme/tokens';

export function BigNumber({ value, color }: { value: number; color: ColorName }) {
  return (
    <Text type="display" color={color} allowFontScaling={false} centred style={styles.number}>
      {value}
    </Text>
  );
}

const styles = StyleSheet.create({ number: { fontSize: 64, lineHeight: 76 } });
