import { expect, test } from '@jest/globals';
import { act, screen } from 'expo-router/testing-library';
import { createStandIns } from '../../dev/standIns';
import { openApp, pass, tap, visit } from './openApp';

test('the wake phrase shows the ear and the live transcript', async () => {
  const app = await openApp();
  await app.utter('Hey Pistachio, tell me');
  expect(screen.getByLabelText('Listening')).toBeOnTheScreen();
  expect(screen.getByTestId('caption')).toHaveTextContent('tell me');
});

test('what it says is shown as a caption', async () => {
  const app = await openApp();
  await app.ask('what time is it', 800);
  expect(screen.getByTestId('caption')).toHaveTextContent("It's 2 pm.");
});

test('acceptance 4: speech stops within 300 ms of the owner talking, and it listens', async () => {
  const app = await openApp();
  await app.ask('who are you', 1000);
  expect(app.phone.voice.isSounding()).toBe(true);

  act(() => void app.phone.recogniser.say('what time is it now'));
  await pass(300);
  expect(app.phone.voice.isSounding()).toBe(false);
  expect(screen.getByLabelText('Listening')).toBeOnTheScreen();
});

test('acceptance 5: with listening off the microphone is off and the wake phrase does nothing', async () => {
  const app = await openApp();
  await visit('/settings');
  await tap(/Listening/, 'switch');
  expect(await app.ask('what time is it')).toBe('');
  expect(app.phone.recogniser.isOn()).toBe(false);
});

async function openWithoutMicrophone() {
  const phone = createStandIns();
  phone.permissions.controls.setState({ microphone: false });
  return openApp(phone);
}

test('a denied microphone shows a banner that opens the system settings', async () => {
  const { phone } = await openWithoutMicrophone();
  await tap(/I can’t hear you yet/);
  expect(phone.permissions.shown).toContain('system settings');
});

test('the permission is checked again on return', async () => {
  const { phone } = await openWithoutMicrophone();
  act(() => phone.device.controls.setState({ inForeground: false }));
  phone.permissions.controls.setState({ microphone: true });
  act(() => phone.device.controls.setState({ inForeground: true }));
  await pass(100);
  expect(screen.queryByText('I can’t hear you yet')).toBeNull();
  expect(phone.recogniser.isOn()).toBe(true);
});

test('a missing language pack shows a banner that fetches it', async () => {
  const phone = createStandIns();
  phone.recogniser.controls.setState({ support: 'needsLanguagePack' });
  await openApp(phone);
  await tap(/I need offline English/);
  expect(phone.recogniser.isOn()).toBe(true);
});

test('a row in Things to Say opens to show its examples', async () => {
  await openApp();
  await tap('Things to say');
  await tap('Set a timer');
  expect(screen.getByText('“A tea timer for 3 minutes”')).toBeOnTheScreen();
});
