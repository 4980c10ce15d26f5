import type { LucideIcon } from 'lucide-react-native';
import { Text } from './Text';
import { colors, type ColorName } from './theme/tokens';

/** An icon, or a single character drawn as one. */
export function Glyph({
  icon: Icon,
  size,
  color,
}: {
  icon: LucideIcon | string;
  size: number;
  color: ColorName;
}) {
  if (typeof Icon !== 'string') return <Icon size={size} color={colors[color]} />;
  return (
    <Text type="title" color={color} allowFontScaling={false} style={{ fontSize: size - 2 }}>
      {Icon}
    </Text>
  );
}
