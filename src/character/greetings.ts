import type { Mood } from './tags';

export interface Acquaintance {
  name: string | undefined;
  level: number;
  mood: Mood;
  hour: number;
}

const FRIENDS_LEVEL = 3;
const DEAR_FRIENDS_LEVEL = 7;

/** "Hello, Sam", or just "Hello" before it knows a name. */
export function addressed(words: string, { name }: Acquaintance): string {
  return name ? `${words}, ${name}` : words;
}

function timeOfDay(hour: number): string {
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

function warmthAt(level: number): string[] {
  if (level >= DEAR_FRIENDS_LEVEL)
    return ["There's my favourite person.", 'You make my leaves perk right up.'];
  if (level >= FRIENDS_LEVEL)
    return ["It's good to hear your voice.", 'The desk is better with you at it.'];
  return ['Nice to see you.', 'What shall we do?'];
}

export function hellos(owner: Acquaintance): string[] {
  const openings = ['Hello', `Good ${timeOfDay(owner.hour)}`];
  return openings.flatMap((opening) =>
    warmthAt(owner.level).map((warmth) => `${addressed(opening, owner)}! ${warmth}`),
  );
}

export const HOW_IT_FEELS: Record<Mood, string[]> = {
  cheerful: [
    'Fresh as a daisy, thank you! And you?',
    'Sunny all the way to my roots. How about you?',
  ],
  curious: [
    "Full of questions! What's the plan today?",
    'Wide awake and nosy. What are you working on?',
  ],
  excited: ['Still buzzing from all that playing!', 'I could bounce right out of my shell!'],
  bored: [
    "Better now you're here. I was counting my leaves.",
    "It's been quiet. I've named all the pixels.",
  ],
  tired: [
    "A bit droopy. It's been a long day of sitting.",
    'Winding down nicely. How was your day?',
  ],
  sleepy: ['Half asleep, to be honest.', 'Very cosy and very yawny.'],
  'low-battery': [
    'A little wilted. The battery is running low.',
    'Running on my last drop of battery, but happy.',
  ],
};
