import { Text as NativeText, type TextProps } from 'react-native';
import { colors, typeStyles, type ColorName } from './theme/tokens';

const LARGEST_TEXT_SCALE = 2;

interface Props extends TextProps {
  type?: keyof typeof typeStyles;
  color?: ColorName;
  centred?: boolean;
}

export function Text({ type = 'body', color = 'text', centred, style, ...props }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[
        typeStyles[type],
        { color: colors[color] },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
