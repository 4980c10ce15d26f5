import { expect, test } from 'vitest';
import { MAX_NOTES } from '@/chat/notes';
import { MINUTE_MS } from '@/lib/time';
import { openDesk, pass } from '../desk';

const TALK = "I'm planning a trip to Lisbon";

const goQuiet = () => pass(2.5 * MINUTE_MS);

test('a note is written two minutes after the talk goes quiet', async () => {
  const desk = await openDesk();
  await desk.ask(TALK);
  await pass(2 * MINUTE_MS);
  expect(desk.stores.notes.getState()).toEqual([]);
  await pass(15_000);
  expect(desk.stores.notes.getState()).toMatchObject([
    { summary: 'You talked about a trip to Lisbon.' },
  ]);
});

test('going to the background writes the note at once', async () => {
  const desk = await openDesk();
  await desk.ask(TALK);
  desk.phone.device.controls.setState({ inForeground: false });
  await pass(0);
  expect(desk.stored()).toContain('Lisbon');
});

test.each(['set a timer for an hour', 'what is the capital of Peru'])(
  '"%s" alone makes no note',
  async (command) => {
    const desk = await openDesk();
    await desk.ask(command);
    await goQuiet();
    expect(desk.stores.notes.getState()).toEqual([]);
  },
);

test('a memory stays out of the note', async () => {
  const desk = await openDesk();
  await desk.ask('remember my password is Marzipan', "what's my password", TALK);
  await goQuiet();
  expect(JSON.stringify(desk.stores.notes.getState())).not.toMatch(/password|marzipan/i);
});

test('after a conversation the storage holds no transcript', async () => {
  const desk = await openDesk();
  await desk.ask(TALK, 'do you think it will be expensive');
  await goQuiet();
  expect(desk.stored()).not.toMatch(/I'm planning|do you think|lovely thing/);
});

test('the oldest note makes way for the fifty-first', async () => {
  const desk = await openDesk();
  const old = {
    summary: 'You talked about cheese.',
    topicTags: [],
    createdAt: new Date(0).toISOString(),
  };
  desk.stores.notes.update(() =>
    Array.from({ length: MAX_NOTES }, (_, id) => ({ ...old, id: `${id}` })),
  );
  await desk.ask(TALK);
  await goQuiet();
  const notes = desk.stores.notes.getState();
  expect([notes.length, notes[0].id]).toEqual([MAX_NOTES, '1']);
});

test.each(['what were we talking about?', "let's go back to my trip"])(
  '"%s" resumes the topic after a restart',
  async (request) => {
    const desk = await openDesk();
    await desk.ask(TALK);
    await goQuiet();
    const later = await desk.restart();
    expect(await later.ask(request)).toContain('trip to Lisbon');
  },
);
