import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '@/lib/time';
import { createStandIns } from '../../../dev/standIns';
import { openDesk, pass } from '../desk';

async function openDeskWithFailingRecogniser(reason) {
  const phone = createStandIns();
  const tries = [];
  phone.device.watchAcceleration = () => () => {};
  phone.recogniser.start = (_phrases, { onEnd }) => {
    tries.push(Date.now());
    const failure = setTimeout(() => onEnd(reason), 10);
    return () => clearTimeout(failure);
  };
  return { ...(await openDesk({ phone })), tries };
}

test('a recogniser that ends by itself is started again', async () => {
  const desk = await openDesk();
  desk.phone.recogniser.run.getState().events.onEnd('interrupted');
  await pass(100);
  expect(await desk.ask('what time is it')).toBe("It's 2 pm.");
});

test('through eight hours of failures it backs off to one try every 30 s', async () => {
  const { tries } = await openDeskWithFailingRecogniser('interrupted');
  await pass(8 * HOUR_MS);
  expect(tries.at(-1) - tries.at(-2)).toBe(30_010);
});

test('a lasting failure is reported', async () => {
  const desk = await openDeskWithFailingRecogniser('interrupted');
  await pass(MINUTE_MS);
  expect(desk.microphone.status.getState()).toBe('failing');
});

test('a missing language pack causes no restart loop', async () => {
  const { tries } = await openDeskWithFailingRecogniser('needsLanguagePack');
  await pass(MINUTE_MS);
  expect(tries).toHaveLength(1);
});

test('"stop listening" switches the microphone off, and it stays off', async () => {
  const desk = await openDesk();
  await desk.ask('stop listening');
  await pass(MINUTE_MS);
  expect(desk.phone.recogniser.isOn()).toBe(false);
});

test('in the background it holds no microphone, sensor or model', async () => {
  const { ask, phone } = await openDesk();
  await ask('I baked some bread');
  phone.device.controls.setState({ inForeground: false });
  expect(phone.recogniser.isOn()).toBe(false);
  expect(phone.device.held.sensors).toBe(0);
  expect(phone.engines.loaded()).toEqual([]);
});
