import type { Story } from '../story';

export const sheepNumberForty: Story = {
  id: 'sheep-number-forty',
  title: 'Sheep Number Forty',
  subjects: ['bedtime', 'sleep', 'sleepy', 'night', 'dream', 'sheep', 'counting', 'calm', 'gentle'],
  music: 'music-dreamy',
  cast: {
    Narrator: { pitch: 1.05, rate: 0.9 },
    Forty: { pitch: 1.3, rate: 0.92 },
    'Old Ram': { pitch: 0.72, rate: 0.85 },
    Winnie: { pitch: 1.55, rate: 1 },
  },
  lines: [
    [
      'Narrator',
      'calm',
      'Every night, when Winnie shut her eyes, forty sheep lined up beside a gate, ready to be counted.',
    ],
    [
      'Narrator',
      'calm',
      'And every night, she was asleep by number twelve. So the sheep at the very back had never had a turn.',
    ],
    ['Forty', 'curious', 'Is it nearly me?'],
    [
      'Narrator',
      'talking',
      'That was Forty. She had been practising her jump for years. The old ram who looked after the gate always told her the same thing.',
    ],
    ['Old Ram', 'calm', 'Not yet, Forty. Keep your knees warm.'],
    [
      'Narrator',
      'curious',
      'But one night, Winnie had a wobbly tooth to think about. Twelve went over the gate, and she was still awake.',
    ],
    [
      'Narrator',
      'surprised',
      'Thirteen went over, looking astonished. Fourteen went over, still holding a cup of tea.',
    ],
    ['Forty', 'happy', 'Is it nearly me?'],
    ['Old Ram', 'calm', 'Not yet, Forty. Keep your knees warm.'],
    [
      'Narrator',
      'cheeky',
      'Nineteen had forgotten how to jump, and went underneath. Twenty simply opened the gate, which had never occurred to anyone.',
    ],
    [
      'Forty',
      'determined',
      "I mustn't miss my turn. I shall watch every single sheep, and keep careful count. Twenty-one. Twenty-two.",
    ],
    [
      'Narrator',
      'calm',
      'Over they floated, soft and slow, like clouds with somewhere pleasant to be.',
    ],
    [
      'Forty',
      'drowsy',
      'Twenty-eight. Twenty-nine. What comfortable grass this is. Is it nearly me?',
    ],
    ['Old Ram', 'loving', 'Very nearly, Forty.'],
    [
      'Narrator',
      'calm',
      'The moon climbed higher. The clover folded its leaves. Thirty-eight went over. Thirty-nine went over.',
    ],
    ['Narrator', 'whispering', 'And then, nobody went over.'],
    ['Winnie', 'confused', "Excuse me. I think I'm missing a sheep."],
    ['Old Ram', 'whispering', "I'm sorry, miss. She's been counting sheep. We do warn them."],
    [
      'Narrator',
      'loving',
      'There lay Forty, fast asleep on the other side of the gate, with her knees tucked under her to keep them warm.',
    ],
    ['Winnie', 'sorry', 'Oh, and it was finally her turn. Does she want a blanket?'],
    ['Old Ram', 'calm', 'She is mostly blanket, miss. But she might like some company.'],
    ['Winnie', 'whispering', "Tomorrow, I'll count backwards. Then she can go first."],
    [
      'Narrator',
      'calm',
      'So Winnie gathered up her dressing gown, took three quiet steps, and jumped.',
    ],
    [
      'Narrator',
      'amazed',
      'It was the slow kind of jump that you only get at the edge of a dream. Up past the hedge. Up past the moths. Over the gate.',
    ],
    [
      'Narrator',
      'drowsy',
      'And down, and down, into the long warm grass, where she rested her head on the softest sheep of all.',
    ],
    [
      'Narrator',
      'drowsy',
      'The old ram turned the moon down low. Somewhere, Fourteen finished her tea.',
    ],
    [
      'Narrator',
      'whispering',
      'And Forty, who had opened one eye just in time to see somebody float over the gate, smiled, and murmured,',
    ],
    ['Forty', 'drowsy', 'One.'],
  ],
};
