import { expect, test } from 'vitest';
import { openDesk, pass } from '../desk';

async function openListeningDesk() {
  const desk = await openDesk();
  await desk.utter('Hey Pistachio');
  return { ...desk, report: desk.phone.recogniser.report };
}

test('growing partial results make one transcript', async () => {
  const desk = await openListeningDesk();
  ['tell', 'tell me', 'tell me a story'].forEach((partial) => desk.report(partial));
  expect(desk.state().transcript).toBe('tell me a story');
});

test('a turn ends 700 ms after the last new word, with no final result', async () => {
  const desk = await openListeningDesk();
  desk.report('what time is it');
  await pass(699);
  expect(desk.spoken()).toEqual([]);
  await pass(1);
  expect(desk.spoken()).toEqual(["It's 2 pm."]);
});

test('a late, rewritten final result does not run the turn again', async () => {
  const desk = await openListeningDesk();
  desk.report('set a timer for twenty five minutes');
  await pass(1200);
  desk.report('Set a timer for 25 minutes.', true);
  await pass(10_000);
  expect(desk.spoken()).toEqual(['Timer set for 25 minutes.']);
});

test('a transcript that only ever grows still gives separate turns', async () => {
  const desk = await openDesk();
  desk.phone.recogniser.report('hey Pistachio how are you');
  await desk.reply();
  desk.phone.recogniser.report('hey Pistachio how are you what time is it');
  expect(await desk.reply()).toBe("It's 2 pm.");
});

test('a plainly unfinished sentence survives a pause of 1.5 s', async () => {
  const desk = await openListeningDesk();
  await desk.utter('remember my birthday is');
  await pass(1500);
  await desk.answer('4 May');
  expect(desk.facts()).toEqual(['birthday: 4 May']);
});

test('a partial result that starts afresh keeps the half before it', async () => {
  const desk = await openListeningDesk();
  desk.report('set a timer for');
  await pass(1000);
  desk.report('ten minutes');
  expect(desk.state().transcript).toBe('set a timer for ten minutes');
});

test('a yes that it asked for ends the turn after 350 ms', async () => {
  const desk = await openDesk();
  await desk.ask('remember my locker is 218', 'forget my locker');
  await desk.utter('yes');
  await pass(350);
  expect(desk.spoken().at(-1)).toBe("It's forgotten.");
});

test('asking it to repeat a question keeps the question open', async () => {
  const desk = await openDesk();
  await desk.ask('set a timer');
  expect(await desk.answer('say that again')).toBe('For how long?');
  expect(await desk.answer('5 minutes')).toBe('Timer set for 5 minutes.');
});

test('"say that again" repeats the last reply', async () => {
  const desk = await openDesk();
  const joke = await desk.ask('tell me a joke');
  expect(await desk.answer('say that again')).toBe(joke);
});

test('listening returns even if the voice never reports its end', async () => {
  const desk = await openDesk();
  desk.phone.voice.speak = () => {};
  await desk.ask('what time is it');
  expect(desk.state().phase).toBe('listening');
});

test('a voice that reports its end twice does not cut the next line short', async () => {
  const desk = await openDesk();
  const ends = [];
  desk.phone.voice.speak = (_text, _style, { onEnd }) => ends.push(onEnd);
  await desk.utter('Hey Pistachio, I baked some bread');
  await pass(3000);
  ends[0]();
  await pass(10);
  ends[0]();
  await pass(10);
  expect(ends).toHaveLength(2);
});

test('a turn that is far too long is refused', async () => {
  const desk = await openListeningDesk();
  desk.report('remember this '.repeat(50));
  expect(await desk.reply()).toMatch(/more than I can take in/);
});

test('a final result that starts afresh keeps the half before it', async () => {
  const desk = await openListeningDesk();
  desk.report('remember my locker is');
  await pass(1200);
  desk.report('218', true);
  expect(desk.state().transcript).toBe('remember my locker is 218');
});

test('the same words a minute later are a new request, with no final between them', async () => {
  const desk = await openDesk();
  for (let time = 0; time < 2; time += 1) {
    desk.phone.recogniser.report('hey Pistachio what time is it');
    await pass(60_000);
  }
  expect(desk.spoken()).toEqual(["It's 2 pm.", "It's 2:01 pm."]);
});
