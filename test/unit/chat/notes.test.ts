import * as fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { findNote, type Note, noteSchema, plainSummary, summarise } from '@/chat/notes';
import { createTestBrain, finished } from './testBrain';

const noteOf = (...lines: string[]): Note => ({
  id: 'note',
  createdAt: '2027-05-04T13:30:00.000Z',
  ...plainSummary(lines),
});

describe('a plain summary', () => {
  it.each([
    [
      ["I'm planning a trip to Lisbon", 'my sister is coming too'],
      'a trip to Lisbon and your sister',
    ],
    [['why is the sky blue', 'what about sunsets'], 'the sky and sunsets'],
    [['how do I make pancakes', 'can I use oat milk instead'], 'pancakes and oat milk'],
    [['My dog Biscuit chewed my slippers.'], 'your dog Biscuit and your slippers'],
    [['my teacher says I should practise scales'], 'your teacher and scales'],
    [['my mum’s birthday is soon', 'she loves gardening'], "your mum's birthday and gardening"],
    [['tell me about black holes', 'how big is a black hole'], 'black holes'],
    [['I feel lonely today'], 'feeling lonely'],
    [['my trip to lisbon', 'we go to sintra too'], 'your trip to lisbon and sintra'],
    [['I went to São Paulo'], 'São Paulo'],
  ])('of %j names %s', (lines, topics) => {
    expect(plainSummary(lines).summary).toBe(`You talked about ${topics}.`);
  });

  it('still reads well when the talk had no topic', () => {
    expect(plainSummary(['how are you', "I'm fine thanks"])).toEqual({
      summary: 'You stopped by for a little chat.',
      topicTags: [],
    });
  });

  it('makes a valid note of any talk', () => {
    const line = fc.oneof(fc.lorem({ maxCount: 200 }), fc.string({ unit: 'grapheme' }));
    fc.assert(
      fc.property(fc.array(line), (lines) => {
        expect(noteSchema.safeParse(noteOf(...lines)).success).toBe(true);
      }),
    );
  });
});

describe("the engine's summary", () => {
  const LINES = [
    "I'm planning a trip to Lisbon on Friday",
    "I don't like flying",
    'do you like jazz',
  ];
  const FAITHFUL =
    "You are planning a trip to Lisbon. You don't like flying, and asked about jazz.";

  function summaryWhenEngineWrites(reply: string, signal = new AbortController().signal) {
    const { brain, engines } = createTestBrain();
    engines.controls.setState({ reply });
    return finished(summarise(LINES, brain, signal));
  }

  beforeEach(() => vi.useFakeTimers());
  afterEach(() => vi.useRealTimers());

  it('is used when it keeps to what the owner said', async () => {
    expect(await summaryWhenEngineWrites(FAITHFUL)).toEqual({
      summary: FAITHFUL,
      topicTags: ['trip to Lisbon', 'flying', 'jazz'],
    });
  });

  it('is cut where it starts to invent', async () => {
    const { summary } = await summaryWhenEngineWrites(`${FAITHFUL} You will take the train.`);
    expect(summary).toBe(FAITHFUL);
  });

  it.each([
    ['is empty', ''],
    ['says nothing', 'You said that.'],
    ['invents a place', 'You are planning a trip to Madrid.'],
    ['changes the day', 'You are planning a trip to Lisbon on Monday.'],
    ['invents a number', 'You are planning 2 trips to Lisbon.'],
    ['drops a "not"', 'You like flying.'],
    ['adds a "not"', "You aren't planning a trip."],
    ['turns a question into a fact', 'You said you like jazz.'],
    ['invents a wish', 'You want a trip to Lisbon.'],
    ['repeats the owner', "I'm planning a trip to Lisbon on Friday."],
    ['breaks off', 'You are planning a trip to'],
  ])('gives way to the plain one when it %s', async (_, reply) => {
    expect(await summaryWhenEngineWrites(reply)).toEqual(plainSummary(LINES));
  });

  it('gives way to the plain one when it is cancelled half way', async () => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 600);
    expect(await summaryWhenEngineWrites(FAITHFUL, controller.signal)).toEqual(plainSummary(LINES));
  });

  it.each(['fails', 'hangs', 'cannotLoad'] as const)(
    'gives way to the plain one when the engine %s',
    async (behaviour) => {
      const { brain, engines } = createTestBrain();
      engines.controls.setState({ behaviour });
      const summary = await finished(summarise(LINES, brain, new AbortController().signal));
      expect(summary).toEqual(plainSummary(LINES));
    },
  );
});

describe('finding a note', () => {
  const lisbon = noteOf('my trip to Lisbon');
  const saoPaulo = noteOf('my trip to São Paulo');
  const baking = noteOf('I love baking', 'and skin care');
  const notes = [lisbon, saoPaulo, baking];

  it('takes the newest of equally good notes', () => {
    expect(findNote(notes, 'my trip')).toBe(saoPaulo);
  });

  it('prefers a closer note to a newer one', () => {
    expect(findNote(notes, 'the LISBON trip!')).toBe(lisbon);
  });

  it('overlooks accents and word endings', () => {
    expect(findNote(notes, 'sao paulo')).toBe(saoPaulo);
    expect(findNote(notes, 'what I bake')).toBe(baking);
  });

  it.each(['my car', 'what we talked about', ''])('finds nothing for %j', (topic) => {
    expect(findNote(notes, topic)).toBeUndefined();
  });
});
