import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Squeezable } from './motion/Squeezable';
import { Text } from './Text';
import { colors, radius, sizes, space } from './theme/tokens';

const LOOKS = {
  primary: { fill: colors.accent, edge: colors.accent, ink: 'ink' },
  secondary: { fill: colors.raised, edge: colors.border, ink: 'text' },
  danger: { fill: colors.raised, edge: colors.border, ink: 'danger' },
  plain: { fill: 'transparent', edge: 'transparent', ink: 'text' },
} as const;

interface Props {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  icon?: LucideIcon;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, look = 'primary', icon: Icon, disabled, style }: Props) {
  const { fill, edge, ink } = LOOKS[look];
  return (
    <Squeezable
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: edge },
        disabled && styles.disabled,
        style,
      ]}
    >
      {Icon && <Icon size={sizes.icon} color={colors[ink]} />}
      <Text type="strong" color={ink} centred style={styles.label}>
        {label}
      </Text>
    </Squeezable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
