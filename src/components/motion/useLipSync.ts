import { useEffect } from 'react';
import { useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { durations } from '../theme/tokens';
import { useCompanion } from '../useCompanion';

const SYLLABLE = /[aeiouy]+|\d/g;
const OPENINGS: Record<string, number> = { a: 1, o: 0.85, e: 0.65 };
const NARROW = 0.5;
const BETWEEN_SYLLABLES = 0.15;

const moveTo = (opening: number) => withTiming(opening, { duration: durations.flick });

function movesFor(word: string) {
  const syllables = word.toLowerCase().match(SYLLABLE) ?? [];
  return syllables.flatMap((vowels) => [
    moveTo(OPENINGS[vowels.charAt(0)] ?? NARROW),
    moveTo(BETWEEN_SYLLABLES),
  ]);
}

/** How open the mouth is: once for each syllable of the spoken word, and closed in a pause. */
export function useLipSync(isActive: boolean) {
  const { lips } = useCompanion().conversation;
  const mouth = useSharedValue(0);
  useEffect(() => {
    if (!isActive) return;
    return lips.subscribe(({ word = '' }) => {
      mouth.set(withSequence(...movesFor(word), withTiming(0, { duration: durations.normal })));
    });
  }, [isActive, lips, mouth]);
  return mouth;
}
