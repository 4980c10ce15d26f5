import { expect, test } from 'vitest';
import { openDesk, pass } from '../desk';

async function openDeskAskedToForget() {
  const desk = await openDesk();
  await desk.ask('remember my locker is 218', "what's my locker", 'forget my locker');
  return desk;
}

test('it names what it will forget', async () => {
  const desk = await openDeskAskedToForget();
  expect(desk.spoken().at(-1)).toBe('Shall I forget that your locker is 218?');
});

test('a spoken yes deletes the memory', async () => {
  const desk = await openDeskAskedToForget();
  await desk.answer('Yes, please.');
  expect(desk.facts()).toEqual([]);
});

test.each(['no', 'forget it', 'okay what time is it'])(
  'the answer "%s" keeps the memory',
  async (answer) => {
    const desk = await openDeskAskedToForget();
    await desk.answer(answer);
    expect(desk.facts()).toEqual(['locker: 218']);
  },
);

test('a yes after the question has lapsed keeps the memory', async () => {
  const desk = await openDeskAskedToForget();
  await pass(15_000);
  await desk.ask('yes');
  expect(desk.facts()).toEqual(['locker: 218']);
});

test('"forget my birthday" does not offer someone else\'s', async () => {
  const desk = await openDesk();
  expect(await desk.ask("remember Ana's birthday is 3 June", 'forget my birthday')).toMatch(
    /nothing saved/,
  );
});

test('a forgotten memory leaves the running conversation too', async () => {
  const desk = await openDeskAskedToForget();
  await desk.answer('yes');
  await desk.ask('I went swimming today');
  expect(JSON.stringify(desk.phone.engines.prompts.at(-1))).not.toContain('218');
});
