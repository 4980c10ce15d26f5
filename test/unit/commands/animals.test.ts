import { expect, test } from 'vitest';
import { openDesk, pass } from '../desk';

test.each([
  ['what does a cow say', 'cow'],
  ['bark like a dog', 'dog'],
  ['what noise do chickens make', 'hen'],
])('"%s" plays the %s', async (request, animal) => {
  const desk = await openDesk();
  await desk.ask(request);
  expect(desk.phone.loudspeaker.played).toEqual([animal]);
});

test('for an animal that it lacks, it says so and offers another', async () => {
  const desk = await openDesk();
  expect(await desk.ask('what does a walrus say')).toMatch(/^I can't do that one. Want to hear my/);
});

test('the wake phrase still works after a sound has ended', async () => {
  const desk = await openDesk();
  await desk.ask('what does a cow say');
  await pass(10_000);
  expect(await desk.ask('what time is it')).toBe("It's 2 pm.");
});
