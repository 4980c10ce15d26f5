import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { openApp, pass, tap, visit } from './openApp';

const TURN_END_MS = 700;

test('acceptance 7: a locked phone holds a countdown that rings 60 s after the timer was set', async () => {
  const { ask, phone } = await openApp();
  await ask('set a timer for 1 minute', TURN_END_MS);
  act(() => phone.device.controls.setState({ inForeground: false }));
  expect(phone.alarmScheduler.lockScreen.getState()).toMatchObject([
    { title: '1 minute timer', fireAt: new Date(Date.now() + 60_000) },
  ]);
});

test('a timer rings on time over whatever screen is open, until Stop is tapped', async () => {
  const { ask, phone } = await openApp();
  await visit('/notes');
  await ask('set a timer for 10 seconds', TURN_END_MS + 9999);
  expect(phone.loudspeaker.playing()).toEqual([]);
  await pass(1);
  expect(phone.loudspeaker.playing()).toEqual(['chime']);
  await tap('Stop');
  expect(phone.loudspeaker.playing()).toEqual([]);
});

test('a tap on a countdown chip cancels the timer', async () => {
  const { ask, phone } = await openApp();
  await ask('a tea timer for 3 minutes');
  await tap(/Tea/);
  await tap('Cancel timer');
  expect(phone.alarmScheduler.lockScreen.getState()).toEqual([]);
});

test('acceptance 8: offline, with a city and no cache, the weather gets a spoken apology', async () => {
  const { ask, phone } = await openApp();
  await visit('/city');
  fireEvent.changeText(screen.getByLabelText('City'), 'Oslo');
  await pass(100);
  await tap(/Oslo/);
  phone.device.controls.setState({ connection: 'offline' });
  expect(await ask("what's the weather")).toBe("I can't reach that right now.");
});

async function openANewPhoto() {
  const app = await openApp();
  await app.ask('take a photo', 1000);
  await pass(6000);
  await visit('/gallery');
  await tap(/^Photo/);
  return app.phone.photoFiles;
}

test('a photo can be shared from the Gallery', async () => {
  const files = await openANewPhoto();
  await tap('Share');
  expect(files.shared).toEqual([...files.onDisk]);
});

test('deleting a photo removes its record and its file', async () => {
  const files = await openANewPhoto();
  await tap('Delete');
  await tap('Delete photo');
  expect(screen.getByText('No photos yet')).toBeOnTheScreen();
  expect(files.onDisk.size).toBe(0);
});

test('trivia starts from Things to Say with listening off', async () => {
  const { ask } = await openApp();
  await ask('stop listening', 8000);
  await tap('Things to say');
  await tap('Trivia');
  await tap('Start');
  expect(screen.getByRole('button', { name: /^A: / })).toBeOnTheScreen();
});
