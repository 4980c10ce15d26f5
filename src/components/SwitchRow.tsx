import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Row, type RowProps } from './Row';
import { colors, durations, radius } from './theme/tokens';

const THUMB_TRAVEL = 20;

interface Props extends Pick<RowProps, 'icon' | 'title' | 'detail'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...row }: Props) {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.quick }) }],
  }));
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.on]}>
          <Animated.View style={[styles.thumb, slide]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colors.border },
  on: { backgroundColor: colors.leaf },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.text },
});
