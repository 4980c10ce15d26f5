import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Glyph } from './Glyph';
import { Squeezable } from './motion/Squeezable';
import { colors, radius, sizes } from './theme/tokens';

interface Props {
  /** An icon, or a single character. */
  icon: LucideIcon | string;
  label: string;
  onPress(): void;
  onLongPress?(): void;
  primary?: boolean;
}

export function IconButton({ icon, label, primary, ...presses }: Props) {
  return (
    <Squeezable aria-label={label} {...presses} style={[styles.button, primary && styles.primary]}>
      <Glyph icon={icon} size={22} color={primary ? 'ink' : 'text'} />
    </Squeezable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  primary: { borderColor: colors.accent, backgroundColor: colors.accent },
});
