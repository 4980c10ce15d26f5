import { expect, test } from 'vitest';
import { openDesk } from '../desk';

const onLockScreen = (desk) =>
  desk.phone.alarmScheduler.lockScreen.getState().map(({ title }) => title);

test('a missing length is asked for', async () => {
  const desk = await openDesk();
  expect(await desk.ask('set a timer')).toBe('For how long?');
  await desk.answer('5 minutes');
  expect(desk.stores.alarms.getState()).toMatchObject([{ seconds: 300 }]);
});

test('a garbled time is asked for again, and nothing is set', async () => {
  const desk = await openDesk();
  expect(await desk.ask('alarm for 7:5:40 p.m.')).toBe('For what time?');
  expect(onLockScreen(desk)).toEqual([]);
});

test('the day of the request still holds when the time comes as an answer', async () => {
  const desk = await openDesk();
  await desk.ask('set an alarm for Monday');
  expect(await desk.answer('six')).toBe('Alarm set for Monday at 6 am.');
});

test.each(['0 seconds', '24 hours and 1 second'])('a timer of %s is refused', async (length) => {
  const desk = await openDesk();
  expect(await desk.ask(`set a timer for ${length}`)).toBe(
    'A timer can run from one second to 24 hours.',
  );
});

test('a reminder to call someone sets an alarm and opens no dialer', async () => {
  const desk = await openDesk();
  expect(await desk.ask('remind me to call Sam at 5 pm')).toBe(
    'Alarm set for today at 5 pm: call Sam.',
  );
  expect(desk.phone.phoneBook.dialled.getState()).toBeUndefined();
});

test('asked for a repeating alarm, it sets the next one and says so', async () => {
  const desk = await openDesk();
  expect(await desk.ask('wake me every day at 7')).toBe(
    'I can only set the next one: tomorrow at 7 am.',
  );
});

test('what is counting down is answered from the stored timers', async () => {
  const desk = await openDesk();
  expect(await desk.ask('a tea timer for 3 minutes', 'is anything counting down?')).toMatch(
    /^Your tea timer has 2 minutes/,
  );
});

test('adding time moves the end of the timer', async () => {
  const desk = await openDesk();
  const end = () => desk.phone.alarmScheduler.lockScreen.getState()[0].fireAt;
  await desk.ask('a tea timer for 3 minutes');
  const before = end();
  await desk.ask('add two minutes');
  expect(end() - before).toBe(120_000);
});

test.each([
  ['cancel the tea timer', ['10 minute timer', '7 am alarm']],
  ['cancel my 7 am alarm', ['Tea timer', '10 minute timer']],
  ['cancel all timers', ['7 am alarm']],
  ['cancel the pasta timer', ['Tea timer', '10 minute timer', '7 am alarm']],
  ['stop', ['Tea timer', '10 minute timer', '7 am alarm']],
])('"%s" leaves %j', async (request, left) => {
  const desk = await openDesk();
  await desk.ask('a tea timer for 3 minutes', 'timer for 10 minutes', 'alarm for 7 am', request);
  expect(onLockScreen(desk)).toEqual(left);
});

test('with notifications denied, it warns that it can only ring while open', async () => {
  const desk = await openDesk();
  desk.phone.permissions.controls.setState({ notifications: false });
  expect(await desk.ask('set a timer for 1 minute')).toMatch(/only ring while I'm open/);
});

test('without exact alarms, it warns that it may ring late', async () => {
  const desk = await openDesk();
  desk.phone.alarmScheduler.controls.setState({ isExact: false });
  expect(await desk.ask('set a timer for 1 minute')).toMatch(/may ring late/);
});

test('only the first alarm mentions the silent switch', async () => {
  const desk = await openDesk();
  desk.phone.alarmScheduler.hasSilentSwitch = true;
  await desk.ask('alarm for 7 am', 'alarm for 8 am');
  expect(desk.spoken().filter((line) => line.includes('silent switch'))).toHaveLength(1);
});

test.each([
  'when does my timer end',
  "I don't want to cancel the timer",
  'cancel all timers except the tea',
  'subtract 2 minutes from the timer',
  "don't wake me at 7",
  'my alarm goes off at 6',
])('"%s" neither sets nor cancels anything', async (words) => {
  const desk = await openDesk();
  await desk.ask('a tea timer for 3 minutes', words);
  expect(onLockScreen(desk)).toEqual(['Tea timer']);
});

test('a reminder that shares one word with the request is not cancelled', async () => {
  const desk = await openDesk();
  await desk.ask('remind me to call Sam at 5', 'cancel the reminder to call mum');
  expect(onLockScreen(desk)).toHaveLength(1);
});

test.each([
  ['set a timer for 50 minutes', 'no, 15 minutes', ['15 minute timer']],
  ['set an alarm for 7', 'actually make it 7 am', ['7 am alarm']],
  ['set an alarm for 7', 'cancel that', []],
])('"%s" followed by "%s" leaves %j', async (request, correction, left) => {
  const desk = await openDesk();
  await desk.ask(request, correction);
  expect(onLockScreen(desk)).toEqual(left);
});
