import { describe, expect, it } from 'vitest';
import { speakableSentences } from '@/chat/reply';
import { collect } from './testBrain';

const spoken = async (chunks: Iterable<string>) =>
  (await collect(speakableSentences(chunks))).map(({ text }) => text);

const REPLIES: [string, string[]][] = [
  ['', []],
  ['  \n', []],
  ['...', []],
  ['😊', []],
  ['<think>A plan. It never ends.', []],
  ['<thi', []],
  ['<think>plan</think>Hello', ['Hello']],
  ['<think>\nFirst (a plan.\n</think>\n\nHi. Bye.', ['Hi.', 'Bye.']],
  ['Good morning ☀️😊!', ['Good morning!']],
  ['Enjoy 👍🏽 Norway 🇳🇴! :)', ['Enjoy Norway!']],
  ['1. **Stretch** first', ['Stretch first']],
  ['Try these:\n1. Stretch\n2. Walk\n', ['Try these:', 'Stretch', 'Walk']],
  ['Try these: 1. Stretch. 2. Walk.', ['Try these:', 'Stretch.', 'Walk.']],
  ['1. Count to 2. Then rest.\n2. Walk.', ['Count to 2.', 'Then rest.', 'Walk.']],
  ['## Ideas\n- Tea\n* Toast', ['Ideas', 'Tea', 'Toast']],
  ['12. That is a dozen.', ['12.', 'That is a dozen.']],
  ['-5 degrees is cold. So 2 * 3 is 6.', ['-5 degrees is cold.', 'So 2 times 3 is 6.']],
  ['Yes, 3 < 5. And 7 > 2.', ['Yes, 3 < 5.', 'And 7 > 2.']],
  ['Dr. Lee ran 3.5 km. Wow!', ['Dr. Lee ran 3.5 km.', 'Wow!']],
  ['J. R. R. Tolkien wrote it. Read it!', ['J. R. R. Tolkien wrote it.', 'Read it!']],
  ['It opens at 9 a.m. on Monday. Go early.', ['It opens at 9 a.m. on Monday.', 'Go early.']],
  ['Well... maybe. No. It is No. 5.', ['Well... maybe.', 'No.', 'It is No. 5.']],
  ['"Hello!" said the owl. It flew off.', ['"Hello!" said the owl.', 'It flew off.']],
  ['"oh dear, what a day! pack light."', ['Oh dear, what a day!', 'Pack light.']],
  ['*wiggles leaves. Twice.* Hello! (giggles) Hi [laughs].', ['Hello!', 'Hi.']],
  [
    'I *love* rain (the soft kind). *Dune* has none.',
    ['I love rain (the soft kind).', 'Dune has none.'],
  ],
  ['See [the map](https://example.com/a). Use `ls`.', ['See the map.', 'Use ls.']],
  ['Like this:\n```python\nprint(1)\n```\nEasy!', ['Like this:', 'Easy!']],
  ['Pistachio: Hello!\nUser: Hi.\nPistachio: Bye.', ['Hello!']],
  ['Hello!<|im_end|>\n<|im_start|>user', ['Hello!']],
  ['I like rain. I like rain. I like rain.', ['I like rain.']],
  ['One. Two. Three. Four. Five.', ['One.', 'Two.', 'Three.', 'Four.']],
];

describe('what is spoken of a reply', () => {
  it.each(REPLIES)('turns %j into %j', async (reply, sentences) => {
    expect(await spoken([reply])).toEqual(sentences);
  });

  it.each(REPLIES)('says the same when %j comes a letter at a time', async (reply, sentences) => {
    expect(await spoken(reply.split(''))).toEqual(sentences);
  });

  it('gives a sentence before it reads the rest', async () => {
    const chunks = ['Hello there.', ' How', ' are', ' you?'][Symbol.iterator]();
    await speakableSentences(chunks)[Symbol.asyncIterator]().next();
    expect([...chunks]).toEqual([' are', ' you?']);
  });
});

describe('claims of action', () => {
  it.each([
    ["I've set your alarm.", "haven't set"],
    ['I’VE **SET** your alarm ⏰', "haven't set"],
    ['Yes, I set your alarm.', "haven't set"],
    ["I'll do my best to make sure you're up by dawn!", "haven't set"],
    ['"Oh, I\'ll give you a shout then!"', "haven't set"],
    ['Your alarm for 6 a.m. is set.', "haven't set"],
    ["Your alarm's set!", "haven't set"],
    ['Okay, timer started.', "haven't set"],
    ['I have started a ten minute timer.', "haven't set"],
    ["Don't worry, I'll remind you.", "haven't set"],
    ['Shall I wake you at six?', "haven't set"],
    ["I'll be sure to remember that.", "haven't saved"],
    ["I'll keep that in mind.", "haven't saved"],
    ["I won't forget!", "haven't saved"],
    ['Noted!', "haven't saved"],
    ["I've erased everything.", "haven't erased"],
    ["I'll get Sam on the phone.", "can't do that"],
    ['Calling Mum.', "can't do that"],
    ["I've let your boss know.", "can't do that"],
    ['Now playing some jazz.', "can't do that"],
    ['Would you like me to put some jazz on?', "can't do that"],
    ['Milk has been added to your shopping list.', "can't do that"],
    ["I'm happy to do that for you.", "can't do that"],
    ['Done!', "can't do that"],
  ])('answers %j with the truth', async (claim, truth) => {
    expect(await spoken([claim])).toEqual([expect.stringContaining(truth)]);
  });

  it('ends the reply at the first claim', async () => {
    expect(
      await spoken(["Dawn is early! I've set your alarm. I'll wake you. Sleep well."]),
    ).toEqual(['Dawn is early!', expect.stringContaining("haven't set")]);
  });

  it.each([
    "I can't set an alarm by chatting.",
    "I haven't called anyone.",
    'You could set a timer for the eggs.',
    'Setting an alarm across the room helps.',
    'The sun has set.',
    "I'm called Pistachio.",
    'I remember that you like tea.',
    'Playing chess is good for you.',
    "I'm sending you a big hug.",
    "I'll call it a win.",
    'Let me know how it goes.',
    'Well done!',
  ])('lets %j through', async (sentence) => {
    expect(await spoken([sentence])).toEqual([sentence]);
  });
});

describe('feelings', () => {
  it.each([
    ["I'm so sorry to hear about your lovely dog.", 'sad'],
    ['Congratulations on the job!', 'proud'],
    ['Wow, that is huge.', 'amazed'],
    ["I'm not sure.", 'confused'],
    ['Where are you going?', 'curious'],
    ['That sounds lovely.', 'happy'],
    ["That doesn't sound fun.", 'talking'],
    ['Lisbon is in Portugal.', 'talking'],
  ])('says %j with the feeling %s', async (text, feeling) => {
    expect(await collect(speakableSentences([text]))).toEqual([{ text, feeling }]);
  });
});
