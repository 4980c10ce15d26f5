import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { createArcade } from '@/companion/arcade';
import { createQuiz } from '@/companion/quiz';
import { createStorytelling } from '@/companion/storytelling';
import { dodger } from '@/games/dodger';
import { MINUTE_MS } from '@/lib/time';
import { stories } from '@/stories/library';
import { openDesk, pass } from '../desk';

const REQUESTS = [
  'set a timer for 20 seconds',
  'set a timer',
  'remember my desk is 7',
  'forget my desk',
  'I baked some bread',
  'search the web for bread',
  'what is this',
  'take a photo',
  'call Sam',
  'what does a cow say',
];
const ASIDES = ['yes', 'no', 'stop', 'snooze', 'B', 'go on', 'pass me the stapler'];

const either = (roll, ...choices) => choices[roll % choices.length];

const EVENTS = [
  ...REQUESTS.map((request) => (desk) => desk.utter(`Hey Pistachio, ${request}`)),
  ...ASIDES.map((aside) => (desk) => desk.utter(aside)),
  (desk, roll) => desk.reactTo(either(roll, 'tap', 'stroke', 'tickle', 'cuddle')),
  (desk, roll) => desk.consent.question.getState()?.answer(either(roll, 'once', 'cancel')),
  (desk, roll) =>
    desk.stores.settings.update((settings) => ({ ...settings, listeningOn: roll % 5 > 0 })),
  ({ phone }, roll) => phone.device.controls.setState({ inForeground: roll % 5 > 0 }),
  ({ phone }, roll) =>
    phone.device.controls.setState({ connection: either(roll, 'wifi', 'offline') }),
  ({ phone }, roll) => phone.storage.controls.setState({ canWrite: roll % 5 > 0 }),
  ({ phone }, roll) =>
    phone.engines.controls.setState({ behaviour: either(roll, 'works', 'fails', 'hangs') }),
  ({ phone }, roll) =>
    phone.cloudClient.controls.setState({ behaviour: either(roll, 'works', 'hangs', 'refuses') }),
  ({ phone }) => phone.recogniser.run.getState().events?.onEnd('interrupted'),
  ({ phone }) => phone.soundClassifier.make('knock'),
  (desk) => setTimeout(createStorytelling(stories[0], desk).start(), 30_000),
  (desk) => setTimeout(createQuiz(desk).start(), 30_000),
  (desk) => {
    const arcade = createArcade(desk, dodger);
    setTimeout(arcade.start(), 15_000);
    return arcade.play();
  },
];

const PAUSES_MS = [0, 300, 900, 2500, 9000];
const STEPS = 480;
const STEPS_AN_HOUR = STEPS / 24;

/** Twenty-four busy spells an hour apart, and then a few quiet minutes. */
async function liveADay(seed, afterEachEvent = () => {}) {
  const desk = await openDesk();
  desk.subscription.purchase();
  desk.downloads.ears.start();
  await desk.ask('remember my locker is 218', 'alarm for Monday at 7 am');

  const steps = fc.sample(
    fc.tuple(fc.constantFrom(...EVENTS), fc.nat(), fc.constantFrom(...PAUSES_MS)),
    { seed, numRuns: STEPS },
  );
  for (const [index, [event, roll, pauseMs]] of steps.entries()) {
    if (index % STEPS_AN_HOUR === 0) vi.setSystemTime(Date.now() + 59 * MINUTE_MS);
    await event(desk, roll);
    await pass(pauseMs);
    afterEachEvent(desk);
  }
  await pass(10 * MINUTE_MS);
  return desk;
}

test('a busy day ends at rest, with the camera and every sound off', async () => {
  const desk = await liveADay(1);
  expect(desk.state().phase).toBe('waiting');
  expect(desk.booth.view.getState().stage).toBe('closed');
  expect(desk.phone.faceTracker.isWatching()).toBe(false);
  expect(desk.phone.loudspeaker.playing()).toEqual([]);
});

test('a busy day loses no memory and no alarm', async () => {
  const desk = await (await liveADay(2)).restart();
  expect(desk.facts()).toContain('locker: 218');
  expect(desk.stores.alarms.getState()).toMatchObject([{ kind: 'alarm' }]);
});

test('all day, the microphone is off whenever it should be', async () => {
  const whileUnwanted = new Set();
  await liveADay(3, ({ phone, foreground, stores }) => {
    const isWanted = foreground.getState() && stores.settings.getState().listeningOn;
    if (!isWanted)
      whileUnwanted.add(phone.recogniser.isOn() || phone.soundClassifier.isListening());
  });
  expect([...whileUnwanted]).toEqual([false]);
});

test('a busy day leaks no timer or listener', async () => {
  const desk = await liveADay(4);
  desk.close();
  await pass(0);
  expect(vi.getTimerCount()).toBe(0);
  expect(desk.phone.device.held).toEqual({ wakeLocks: 0, sensors: 0 });
});

test('a timer that rings during a story pauses it, and "go on" resumes it', async () => {
  const desk = await openDesk();
  await desk.ask('set a timer for 20 seconds');
  const telling = createStorytelling(stories[0], desk);
  telling.start();
  await pass(25_000);
  expect(telling.progress.getState().isTelling).toBe(false);
  await desk.answer('stop');
  await desk.answer('go on');
  expect(telling.progress.getState().isTelling).toBe(true);
});

test('a timer that rings over the consent sheet closes it unsent', async () => {
  const desk = await openDesk();
  desk.subscription.purchase();
  await desk.ask('set a timer for 20 seconds', 'search the web for bread');
  await pass(20_000);
  expect([desk.consent.question.getState(), desk.phone.cloudClient.received]).toEqual([
    undefined,
    [],
  ]);
});
