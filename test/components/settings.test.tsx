import { expect, test } from '@jest/globals';
import { act, screen } from 'expo-router/testing-library';
import { openApp, pass, tap, visit } from './openApp';

async function openSettings() {
  const app = await openApp();
  await visit('/settings');
  return app;
}

test('without Wi-Fi, a download waits for confirmation', async () => {
  const { phone } = await openSettings();
  phone.device.controls.setState({ connection: 'cellular' });
  await tap('Download: Brain');
  await tap('Cancel');
  expect(screen.getByText('Not downloaded · 1.3 GB')).toBeOnTheScreen();
});

test('a failed download can be resumed until it is ready', async () => {
  const { phone } = await openSettings();
  await tap('Download: Brain');
  await pass(1000);
  phone.modelFiles.controls.setState({ fails: true });
  await pass(100);
  phone.modelFiles.controls.setState({ fails: false });
  await tap('Resume: Brain');
  await pass(4000);
  expect(screen.getByText('Ready · 1.3 GB')).toBeOnTheScreen();
});

test('Settings says so when the phone has no built-in model', async () => {
  const { phone } = await openApp();
  phone.engines.controls.setState({ hasBuiltin: false });
  await visit('/settings');
  expect(screen.getByText('This phone has no built-in model')).toBeOnTheScreen();
});

test('a note can be opened and deleted', async () => {
  const { ask, phone } = await openSettings();
  await ask("I'm planning a trip to Lisbon");
  act(() => phone.device.controls.setState({ inForeground: false }));
  await tap(/Notes/);
  await tap(/Lisbon/);
  await tap('Delete note');
  await tap('Delete');
  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
});

test('Erase all data empties Memories once it is confirmed', async () => {
  const { ask } = await openSettings();
  await ask('remember my locker is 218');
  await tap('Erase all data');
  await tap('Erase everything');
  await tap('Memories');
  expect(screen.getByText('No memories yet')).toBeOnTheScreen();
});
