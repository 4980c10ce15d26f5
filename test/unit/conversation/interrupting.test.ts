import { expect, test } from 'vitest';
import { openDesk, pass } from '../desk';

const WEATHER = 'It is four degrees in Oslo, and rather wet.';

/** A desk at which the character has just begun to say this line. */
async function openSpeakingDesk(line = WEATHER) {
  const desk = await openDesk();
  desk.phone.engines.controls.setState({ reply: line });
  await desk.utter('Hey Pistachio, I baked some bread');
  while (desk.state().phase !== 'speaking') await pass(10);
  return { ...desk, isSounding: desk.phone.voice.isSounding };
}

test.each(['it is four degrees', 'its 4 degrees in also'])(
  'its echo "%s" starts no turn',
  async (echo) => {
    const desk = await openSpeakingDesk();
    await desk.utter(echo);
    expect(desk.isSounding()).toBe(true);
    await pass(15_000);
    expect(desk.spoken()).toEqual([WEATHER]);
  },
);

test('an echo 300 ms after the reply earns no bond point', async () => {
  const desk = await openSpeakingDesk();
  while (desk.isSounding()) await pass(10);
  await pass(300);
  await desk.utter('it is four degrees');
  await pass(15_000);
  expect(desk.stores.bond.getState().points).toBe(1);
});

test('the wake phrase in its own reply does not wake it', async () => {
  const desk = await openSpeakingDesk('Try: Hey Pistachio, what time is it?');
  await desk.utter('try hey pistachio what time is it');
  await pass(15_000);
  expect(desk.spoken()).toHaveLength(1);
});

test('a stop word after its own echo stops the speech at once', async () => {
  const desk = await openSpeakingDesk();
  desk.phone.recogniser.report('it is four degrees wait');
  expect(desk.isSounding()).toBe(false);
});

test('the transcript of an interruption leaves the echo out', async () => {
  const desk = await openSpeakingDesk();
  await desk.utter('it is four degrees wait, stop');
  expect(desk.state()).toEqual({ phase: 'listening', transcript: 'wait, stop' });
});

test('a request that shares words with the reply is heard whole', async () => {
  const desk = await openSpeakingDesk();
  expect(await desk.answer('what time is it')).toBe("It's 2 pm.");
});

test.each(['mm-hm', 'yeah'])('"%s" does not interrupt', async (murmur) => {
  const desk = await openSpeakingDesk();
  await desk.utter(murmur);
  expect(desk.isSounding()).toBe(true);
});

test('"mm-hm" while it thinks does not cancel the reply', async () => {
  const desk = await openDesk();
  await desk.utter('Hey Pistachio, I baked some bread');
  while (desk.state().phase !== 'thinking') await pass(10);
  expect(await desk.answer('mm-hm')).toMatch(/a real model answers you/);
});

test('the sound of a voice pauses the speech, which goes on when no words follow', async () => {
  const desk = await openSpeakingDesk();
  desk.phone.recogniser.run.getState().events.onVoice();
  expect(desk.isSounding()).toBe(false);
  await pass(1000);
  expect(desk.isSounding()).toBe(true);
});

test('interrupted twice running, it goes quiet', async () => {
  const desk = await openSpeakingDesk();
  await desk.utter('tell me a joke');
  await pass(800);
  await desk.utter('anyway Maria pass those reports');
  await pass(3000);
  expect(desk.state().phase).toBe('waiting');
  expect(desk.spoken()).toHaveLength(2);
});

test('an answer stops the question that it answers', async () => {
  const desk = await openDesk();
  await desk.ask('remember my locker is 218');
  await desk.utter('forget my locker');
  await pass(900);
  await desk.utter('yes');
  expect(desk.phone.voice.isSounding()).toBe(false);
});

test('an answer may repeat the words of a question that was heard back', async () => {
  const desk = await openDesk();
  await desk.utter('Hey Pistachio, call Sam');
  await pass(800);
  await desk.answer('which one Sam Lee or Sam Park');
  expect(await desk.answer('Sam Lee')).toBe("I'll open the dialer for Sam Lee.");
});

test('a misheard word of its own open question is not learnt as the answer', async () => {
  const desk = await openDesk();
  await desk.utter("Hey Pistachio, what's my dog's name");
  await pass(800);
  await desk.answer("I don't know your docks");
  expect(desk.facts()).toEqual([]);
});
