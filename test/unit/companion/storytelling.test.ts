import { expect, test } from 'vitest';
import { createStorytelling } from '@/companion/storytelling';
import { MINUTE_MS } from '@/lib/time';
import { chooseStory } from '@/stories/chooseStory';
import { stories } from '@/stories/library';
import { openDesk, pass } from '../desk';

const [story] = stories;

async function openDeskInAStory() {
  const desk = await openDesk();
  const leave = createStorytelling(story, desk).start();
  await pass(20_000);
  return { ...desk, leave };
}

test('a story is told to its end, and then returns to the Face', async () => {
  const desk = await openDeskInAStory();
  await pass(4 * MINUTE_MS);
  expect(desk.spoken()).toEqual(story.lines.map(([, , text]) => text));
  expect(desk.places).toEqual(['/']);
});

test('"go on" resumes at the line that was talked over', async () => {
  const desk = await openDeskInAStory();
  await desk.answer('pause');
  await desk.utter('go on');
  await pass(1000);
  expect(desk.spoken().at(-1)).toBe(desk.spoken().at(-2));
});

test('leaving a story stops its speech and its music', async () => {
  const { phone, leave } = await openDeskInAStory();
  expect(phone.loudspeaker.playing()).toEqual([story.music]);
  leave();
  await pass(0);
  expect([phone.voice.isSounding(), phone.loudspeaker.playing()]).toEqual([false, []]);
});

test.each(stories)('"$title" can be asked for by name', async ({ id, title }) => {
  const desk = await openDesk();
  await desk.ask(`tell me ${title}`);
  expect(desk.places).toEqual([`/stories/${id}`]);
});

test('a story can be asked for by subject', () => {
  expect(chooseStory('tell me a story about dragons', null).subjects).toContain('dragon');
});

test('the last story is not told again', () => {
  const chosen = Array.from({ length: 100 }, () => chooseStory('tell me a story', story.id));
  expect(chosen).not.toContain(story);
});
