import { expect, test } from 'vitest';
import { MINUTE_MS } from '@/lib/time';
import { openDesk, pass } from '../desk';

const tagsOf = (desk) => desk.face.expression.getState().tags;

async function openDeskWithEars() {
  const desk = await openDesk();
  desk.downloads.ears.start();
  await pass(10_000);
  async function make(sound) {
    desk.phone.soundClassifier.make(sound);
    await pass(10);
  }
  return { ...desk, make };
}

test('a draining battery changes the resting face within five minutes', async () => {
  const desk = await openDesk();
  desk.phone.device.controls.setState({ battery: 0.1 });
  await pass(5 * MINUTE_MS);
  expect(tagsOf(desk)).toContain('rest:low-battery');
});

test('the mood colours "how are you"', async () => {
  const desk = await openDesk({ now: new Date(2027, 0, 7, 23, 30) });
  expect(await desk.ask('how are you')).toMatch(/asleep|yawny/);
});

test('a reaction passes, and the resting face returns', async () => {
  const desk = await openDesk();
  desk.phone.device.shake();
  await pass(100);
  expect(tagsOf(desk)).toContain('motion:shake');
  await pass(10_000);
  expect(tagsOf(desk)).toContain('rest:cheerful');
});

test('a new bond level is celebrated', async () => {
  const desk = await openDesk();
  for (let cuddles = 0; cuddles < 10; cuddles += 1) desk.reactTo('cuddle');
  await pass(3000);
  expect(desk.spoken()).toEqual([expect.stringContaining('level 2')]);
});

test('a sneeze is blessed, and opens no window for a follow-up', async () => {
  const desk = await openDeskWithEars();
  await desk.make('sneeze');
  expect(await desk.reply(0)).toMatch(/bless you/i);
  expect(desk.state().phase).toBe('waiting');
});

test.each([
  [9, 1],
  [10, 2],
])('two sounds %i s apart get %i reaction(s)', async (seconds, reactions) => {
  const desk = await openDeskWithEars();
  await desk.make('knock');
  await pass(seconds * 1000);
  await desk.make('dog');
  expect(desk.spoken()).toHaveLength(reactions);
});

test('it does not react to a sound over a conversation', async () => {
  const desk = await openDeskWithEars();
  await desk.utter('Hey Pistachio');
  await desk.make('dog');
  expect(desk.spoken()).toEqual([]);
});

test('it does not react to its own sounds', async () => {
  const desk = await openDeskWithEars();
  desk.services.loudspeaker.play('dog');
  await desk.make('dog');
  expect(desk.spoken()).toEqual([]);
});

test('with listening off, the classifier lets go of the microphone too', async () => {
  const desk = await openDeskWithEars();
  await desk.ask('stop listening');
  expect(desk.phone.soundClassifier.isListening()).toBe(false);
});
