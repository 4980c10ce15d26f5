import type { Paint, Shape } from '@/character/parts/drawing';
import { colors } from '@/components/theme/tokens';

/** The theme's colours, and a few more that only props and dressing-up need. */
const PAINTS: Record<Paint, string> = {
  accent: colors.accent,
  leaf: colors.leaf,
  ink: colors.ink,
  cream: colors.text,
  grey: colors.softText,
  blush: colors.blush,
  red: colors.danger,
  gold: colors.gold,
  sky: colors.sky,
  moss: '#3f7a3a',
  slate: '#66757f',
  orange: '#f5a04a',
  tan: '#d9b07c',
  brown: '#8a5a36',
  violet: '#a992ee',
};

export function paintOf({ fill, stroke }: Shape) {
  return { fill: fill ? PAINTS[fill] : 'none', stroke: stroke ? PAINTS[stroke] : 'none' };
}
