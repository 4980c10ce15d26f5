import { expect, test } from 'vitest';
import { MINUTE_MS } from '@/lib/time';
import { openDesk, pass } from '../desk';

async function openRingingDesk() {
  const desk = await openDesk();
  await desk.ask('a pasta timer for 20 minutes', 'a tea timer for 1 minute');
  await pass(MINUTE_MS + 2000);
  return { ...desk, isChiming: () => desk.phone.loudspeaker.playing().includes('chime') };
}

test('a timer that is done says which it is', async () => {
  const desk = await openRingingDesk();
  expect(desk.spoken().at(-1)).toBe('Your tea timer is done!');
});

test('a bare "stop" ends the ringing and leaves the other timer', async () => {
  const desk = await openRingingDesk();
  await desk.answer('stop');
  expect(desk.isChiming()).toBe(false);
  expect(desk.stores.alarms.getState()).toMatchObject([{ label: 'pasta' }]);
});

test('other talk in the room does not stop the ringing', async () => {
  const desk = await openRingingDesk();
  await desk.answer('can someone get the door');
  expect(desk.isChiming()).toBe(true);
});

test('a snoozed timer rings again five minutes later', async () => {
  const desk = await openRingingDesk();
  await desk.answer('snooze');
  await pass(4 * MINUTE_MS);
  expect(desk.isChiming()).toBe(false);
  await pass(MINUTE_MS);
  expect(desk.isChiming()).toBe(true);
});

test('left alone, it gives up', async () => {
  const desk = await openRingingDesk();
  await pass(2 * MINUTE_MS);
  expect(desk.isChiming()).toBe(false);
});

test('a timer that the system rang while the app was closed does not chime again', async () => {
  const desk = await openDesk();
  await desk.ask('set a timer for 1 minute');
  desk.close();
  await pass(MINUTE_MS);
  await desk.restart();
  expect(desk.phone.loudspeaker.played).not.toContain('chime');
});

test('after a restart the system is given the stored alarms again', async () => {
  const desk = await openDesk();
  const { lockScreen } = desk.phone.alarmScheduler;
  await desk.ask('alarm for 7 am');
  lockScreen.setState([], true);
  await desk.restart();
  expect(lockScreen.getState()).toMatchObject([{ title: '7 am alarm' }]);
});

test('a timer that nobody answered is kept as missed', async () => {
  const desk = await openRingingDesk();
  await pass(2 * MINUTE_MS);
  expect(desk.alarmClock.missed.getState()).toMatchObject([{ label: 'tea' }]);
});

test('"turn the alarm off" silences a ringing timer, and spares tomorrow\'s alarm', async () => {
  const desk = await openDesk();
  await desk.ask('alarm for 7 am', 'set a timer for 10 seconds');
  await pass(15_000);
  await desk.answer('turn the alarm off');
  expect(desk.stores.alarms.getState()).toMatchObject([{ kind: 'alarm' }]);
});
