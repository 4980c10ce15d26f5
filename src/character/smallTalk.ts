import { exactly } from '@/lib/phrases';
import { addressed, hellos, HOW_IT_FEELS, type Acquaintance } from './greetings';
import { JOKES } from './jokes';
import type { ExpressionTag } from './tags';

export interface Topic {
  phrases: RegExp;
  face: ExpressionTag;
  replies(owner: Acquaintance): string[];
  endsConversation?: boolean;
}

/** What the character can say with no language model at all. */
export const SMALL_TALK: Topic[] = [
  {
    phrases: exactly(
      '(hello|hi|hiya|hey|howdy|yo) [there|again]',
      '[good] (morning|afternoon|evening)',
      'i am (back|home)',
      'are you (there|awake|listening)',
    ),
    face: 'greeting',
    replies: hellos,
  },
  {
    phrases: exactly(
      '[hi|hello|good morning] how (are you|is it going|are things|do you feel) [doing|feeling] [today]',
      'how (is|was) your day [going]',
      'what (is up|is new|are you doing|are you up to)',
      'are you (ok|okay|all right|alright|happy|tired|bored)',
    ),
    face: 'talking',
    replies: ({ mood }) => HOW_IT_FEELS[mood],
  },
  {
    phrases: exactly(
      'i am [doing|feeling] [very|pretty|really] (fine|good|great|well|ok|okay|happy) [too]',
      '(not bad|pretty good|very well)',
    ),
    face: 'happy',
    replies: () => ["That's what I like to hear!", 'Good. That makes two of us.'],
  },
  {
    phrases: exactly(
      '(who|what) are you',
      'what is your name',
      '(tell me about|introduce) yourself',
      'are you (real|alive|a robot|a nut|a plant|human|an ai)',
    ),
    face: 'proud',
    replies: () => [
      "I'm Pistachio, a little digital seedling. I live on your desk and keep you company.",
      'Pistachio! Part seedling, part software, and all yours.',
    ],
  },
  {
    phrases: exactly(
      '[great|perfect|lovely|cool|no] (thanks|thank you|cheers|many thanks) [a lot|so much|very much|anyway]',
    ),
    face: 'happy',
    endsConversation: true,
    replies: () => ['Any time!', "You're welcome!", 'My pleasure.'],
  },
  {
    phrases: exactly(
      '(good night|goodnight|night night|sleep well|sweet dreams)',
      'i am (going|off) to (bed|sleep)',
    ),
    face: 'drowsy',
    endsConversation: true,
    replies: (owner) => [
      `${addressed('Good night', owner)}. I'll mind the desk.`,
      `${addressed('Sleep well', owner)}.`,
    ],
  },
  {
    phrases: exactly(
      '(bye|goodbye|good bye|bye bye) [for now]',
      '(see|talk to) you [later|soon|tomorrow]',
      'i (am off|have to go|am leaving)',
    ),
    face: 'goodbye',
    endsConversation: true,
    replies: (owner) => [
      `${addressed('Bye for now', owner)}!`,
      "See you soon. I'll be right here.",
    ],
  },
  {
    phrases: exactly(
      '[tell|tell me|give me|do you know|got|i want to hear] [a|any|another|one more] [good|funny] jokes?',
      '(make me laugh|say something funny|tell me something funny|cheer me up)',
    ),
    face: 'cheeky',
    replies: () => JOKES,
  },
  {
    phrases: exactly('i [really] (love|like|missed|miss) you [too]', 'you are my [best] friend'),
    face: 'loving',
    replies: () => ["Oh! You'll make me blossom.", "I'm very fond of you too."],
  },
  {
    phrases: exactly(
      'you are [so|very|really] (cute|sweet|funny|clever|smart|great|awesome|the best)',
      '(good job|well done|nice one|good one)',
    ),
    face: 'shy',
    replies: () => ["Stop it, I'm going pink.", 'Thank you! I grew it all myself.'],
  },
];
