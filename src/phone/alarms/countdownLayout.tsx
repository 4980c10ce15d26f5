import {
  Ellipse,
  HStack,
  Image,
  Spacer,
  Text,
  UnevenRoundedRectangle,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  offset,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { SystemAlarm } from '@/services/alarmScheduler';

interface Countdown extends Pick<SystemAlarm, 'kind' | 'title'> {
  startsAt: number;
  endsAt: number;
}

/**
 * Runs as text in the widget extension, where only @expo/ui is in scope: it can use nothing else
 * from outside its own body, not even the theme's colours.
 */
export function countdownLayout(
  { kind, title, startsAt, endsAt }: Countdown,
  { isStale: hasRung }: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const colors = {
    background: '#0b0e0a',
    text: '#f3efdf',
    softText: '#b4bba3',
    accent: '#b7e36b',
    leaf: '#6fbf5a',
    ink: '#17210c',
    blush: '#f291ad',
  };

  const oval = (color: string, width: number, height: number, x: number, y: number) => (
    <Ellipse modifiers={[foregroundStyle(color), frame({ width, height }), offset({ x, y })]} />
  );

  const face = (
    <VStack spacing={0} modifiers={[accessibilityHidden()]}>
      <Image systemName="leaf.fill" size={13} color={colors.leaf} />
      <ZStack modifiers={[frame({ width: 54, height: 32 })]}>
        {oval(colors.accent, 20, 24, -15, -3)}
        {oval(colors.accent, 20, 24, 15, -3)}
        {oval(colors.ink, 11, 14, -14, -3)}
        {oval(colors.ink, 11, 14, 14, -3)}
        {oval(colors.text, 4, 4, -12, -6)}
        {oval(colors.text, 4, 4, 16, -6)}
        {oval(colors.blush, 9, 5, -22, 12)}
        {oval(colors.blush, 9, 5, 22, 12)}
        <UnevenRoundedRectangle
          bottomLeadingRadius={5}
          bottomTrailingRadius={5}
          modifiers={[
            foregroundStyle(colors.accent),
            frame({ width: 10, height: 5 }),
            offset({ y: 13 }),
          ]}
        />
      </ZStack>
    </VStack>
  );

  const symbol = (size: number) => (
    <Image
      systemName={kind === 'timer' ? 'timer' : 'alarm.fill'}
      size={size}
      color={colors.accent}
    />
  );

  // A ticking text takes all the width there is, unless it is given one.
  const timeLeft = (size: number, width: number) => (
    <Text
      timerInterval={{ lower: new Date(startsAt), upper: new Date(endsAt) }}
      modifiers={[
        font({ size, weight: 'heavy', design: 'rounded' }),
        monospacedDigit(),
        foregroundStyle(colors.accent),
        multilineTextAlignment('trailing'),
        lineLimit(1),
        minimumScaleFactor(0.6),
        frame({ width, alignment: 'trailing' }),
      ]}
    />
  );

  const heading = [
    font({ textStyle: 'headline', weight: 'bold', design: 'rounded' }),
    foregroundStyle(colors.text),
    lineLimit(2),
  ];
  const caption = [
    font({ textStyle: 'footnote', weight: 'medium', design: 'rounded' }),
    foregroundStyle(colors.softText),
    lineLimit(1),
  ];

  const label = (
    <VStack alignment="leading" spacing={2}>
      <Text modifiers={heading}>{title}</Text>
      <HStack spacing={4}>
        {symbol(12)}
        {hasRung ? (
          <Text modifiers={caption}>Time’s up!</Text>
        ) : (
          <Text date={new Date(endsAt)} dateStyle="time" modifiers={caption} />
        )}
      </HStack>
    </VStack>
  );

  const card = [padding({ all: 16 }), activityBackgroundTint(colors.background)];

  return {
    banner: (
      <HStack spacing={12} modifiers={card}>
        {face}
        {label}
        <Spacer minLength={0} />
        {timeLeft(34, 112)}
      </HStack>
    ),
    bannerSmall: (
      <HStack modifiers={card}>
        {face}
        {timeLeft(24, 72)}
      </HStack>
    ),
    compactLeading: symbol(16),
    compactTrailing: timeLeft(15, 52),
    minimal: symbol(16),
    expandedLeading: face,
    expandedCenter: label,
    expandedTrailing: timeLeft(28, 92),
  };
}
