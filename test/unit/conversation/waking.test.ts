import { expect, test } from 'vitest';
import { openDesk, pass } from '../desk';

test.each(['Hey, pistachio.', 'hey pistachios', 'Hi Pistachio', 'hay pistachio'])(
  '"%s" wakes it',
  async (words) => {
    const desk = await openDesk();
    await desk.utter(words);
    expect(desk.state()).toEqual({ phase: 'listening', transcript: '' });
  },
);

test.each(['hey, can you pass that', "I'd like a pistachio ice cream"])(
  '"%s" does not wake it',
  async (words) => {
    const desk = await openDesk();
    await desk.utter(words);
    expect(desk.state()).toEqual({ phase: 'waiting' });
  },
);

test('what was said before the wake phrase is no part of the turn', async () => {
  const desk = await openDesk();
  await desk.utter('my secret plan hey Pistachio tell me');
  expect(desk.state().transcript).toBe('tell me');
});

test('a command 200 ms after the wake phrase runs without restarting the recogniser', async () => {
  const desk = await openDesk();
  await desk.utter('Hey Pistachio');
  await pass(200);
  expect(await desk.answer('set a timer for 1 minute')).toBe('Timer set for 1 minute.');
  expect(desk.phone.recogniser.run.getState().starts).toBe(1);
});

test('a follow-up needs no wake phrase', async () => {
  const desk = await openDesk();
  await desk.ask('how are you');
  expect(await desk.answer('what time is it')).toBe("It's 2 pm.");
});

test('after eight quiet seconds it needs the wake phrase again', async () => {
  const desk = await openDesk();
  await desk.ask('how are you');
  await pass(8000);
  expect(await desk.answer('what time is it')).toBe('');
});

test.each(['stop', 'thanks', 'goodbye'])('"%s" opens no window for a follow-up', async (words) => {
  const desk = await openDesk();
  await desk.ask(words);
  expect(desk.state().phase).toBe('waiting');
});
