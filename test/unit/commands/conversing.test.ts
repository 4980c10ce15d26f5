import { expect, test } from 'vitest';
import { MINUTE_MS } from '@/lib/time';
import { openDesk, pass } from '../desk';

const TALK = "I'm planning a trip to Lisbon";

async function openDeskWithEngine(controls) {
  const desk = await openDesk();
  desk.phone.engines.controls.setState(controls);
  return { ...desk, lastPrompt: () => JSON.stringify(desk.phone.engines.prompts.at(-1)) };
}

test('the model loads on waking, not at launch', async () => {
  const desk = await openDesk();
  await pass(MINUTE_MS);
  expect(desk.phone.engines.loaded()).toEqual([]);
  await desk.utter('Hey Pistachio');
  expect(desk.phone.engines.loaded()).toEqual(['builtin']);
});

test('with no model ready, it offers to open Settings', async () => {
  const desk = await openDeskWithEngine({ hasBuiltin: false });
  expect(await desk.ask(TALK)).toMatch(/brain downloaded/);
  await desk.answer('yes');
  expect(desk.places).toEqual(['/settings']);
});

test('small talk needs no model', async () => {
  const desk = await openDeskWithEngine({ hasBuiltin: false });
  expect(await desk.ask('who are you')).toContain('Pistachio');
});

test.each(['fails', 'hangs', 'cannotLoad'])(
  'an engine that %s gets a spoken apology',
  async (behaviour) => {
    const desk = await openDeskWithEngine({ behaviour });
    expect(await desk.ask(TALK)).toMatch(/^Sorry/);
  },
);

test.each(['', '  \n', '...', '<think>never closed'])(
  'the reply %j gets a fallback line that stays out of the history',
  async (reply) => {
    const desk = await openDeskWithEngine({ reply });
    expect(await desk.ask(TALK, 'any ideas for it')).toMatch(/lost for words/);
    expect(desk.lastPrompt()).not.toMatch(/lost for words|never closed/);
  },
);

test("a model's claim to have acted is not spoken", async () => {
  const desk = await openDeskWithEngine({ reply: "I've set your alarm." });
  expect(await desk.ask("make sure I'm up by dawn")).not.toContain("I've set");
});

test('the history keeps only what was heard before an interruption', async () => {
  const desk = await openDeskWithEngine({
    reply: 'Lisbon is lovely. The trams are yellow and rattle along.',
  });
  await desk.utter(`Hey Pistachio, ${TALK}`);
  while (desk.spoken().length < 2) await pass(10);
  await desk.answer('my sister lives there');
  expect(desk.lastPrompt()).toContain('Lisbon is lovely.');
  expect(desk.lastPrompt()).not.toContain('trams');
});

test('the prompt holds only the memories that bear on the question', async () => {
  const desk = await openDeskWithEngine({});
  await desk.ask(
    'remember Ana likes lilies',
    'remember my locker is 218',
    'suggest a present for Ana',
  );
  expect(desk.lastPrompt()).toContain('lilies');
  expect(desk.lastPrompt()).not.toContain('218');
});
