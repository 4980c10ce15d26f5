export const colors = {
  background: '#0b0e0a',
  surface: '#141912',
  raised: '#1c2319',
  border: '#2c3627',
  scrim: 'rgba(0, 0, 0, 0.6)',
  text: '#f3efdf',
  softText: '#b4bba3',
  accent: '#b7e36b',
  accentWash: '#232f17',
  leaf: '#6fbf5a',
  ink: '#17210c',
  blush: '#f291ad',
  gold: '#f6cd5b',
  sky: '#7cc7f2',
  danger: '#f27d72',
} as const;

export type ColorName = keyof typeof colors;

export const fonts = {
  medium: 'Nunito_500Medium',
  bold: 'Nunito_700Bold',
  heavy: 'Nunito_800ExtraBold',
} as const;

export const typeStyles = {
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.heavy, fontSize: 16, lineHeight: 22 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 30 },
  title: { fontFamily: fonts.heavy, fontSize: 24, lineHeight: 30 },
  display: { fontFamily: fonts.heavy, fontSize: 32, lineHeight: 40 },
} as const;

export const space = { xs: 4, sm: 8, md: 12, row: 14, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { tile: 12, card: 16, sheet: 28, round: 999 } as const;

export const sizes = { icon: 20, tile: 40, touch: 44, button: 52, column: 560 } as const;

export const durations = { flick: 80, quick: 140, normal: 220, gentle: 320 } as const;
