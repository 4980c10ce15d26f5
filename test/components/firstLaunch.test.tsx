import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from 'expo-router/testing-library';
import { launch, openApp, pass, tap, visit } from './openApp';

async function reachTheCityStep() {
  const app = await launch();
  await tap('Continue');
  await tap('Continue');
  await tap('Not now');
  return app;
}

test('onboarding asks for the microphone alone, and leads to the Face', async () => {
  const { phone } = await reachTheCityStep();
  await tap('Skip');
  await tap('Let’s go');
  expect(phone.permissions.shown).toEqual(['microphone']);
  expect(screen.getByRole('button', { name: 'Pistachio' })).toBeOnTheScreen();
});

test('the city picked in onboarding shows in Settings', async () => {
  await reachTheCityStep();
  fireEvent.changeText(screen.getByLabelText('City'), 'sao paulo');
  await pass(100);
  fireEvent.press(screen.getByText('São Paulo'));
  await tap('Let’s go');
  await visit('/settings');
  expect(screen.getByText('São Paulo')).toBeOnTheScreen();
});

test.each([
  ['Memories', 'No memories yet'],
  ['Notes', 'No notes yet'],
  ['Gallery', 'Ask me to take a photo.'],
])('acceptance 1: on a fresh install, %s shows its empty state', async (list, words) => {
  await openApp();
  await visit('/settings');
  await tap(list);
  expect(screen.getByText(words)).toBeOnTheScreen();
});

test('acceptance 12: on a fresh install, gaze tracking and the camera are off', async () => {
  const { phone } = await openApp();
  expect(phone.faceTracker.isWatching()).toBe(false);
  await visit('/settings');
  expect(screen.getByRole('switch', { name: /Gaze tracking/ })).not.toBeChecked();
});

test('an unknown address offers a way back to the Face', async () => {
  await openApp();
  await visit('/nowhere');
  await tap('Back to Pistachio');
  expect(screen.getByRole('button', { name: 'Pistachio' })).toBeOnTheScreen();
});

test('a screen that crashes shows the character and a way back', async () => {
  const { phone } = await openApp();
  const logging = jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = jest.spyOn(phone.engines, 'hasBuiltin').mockImplementation(() => {
    throw new Error('Broken');
  });
  await visit('/settings');
  fault.mockRestore();
  logging.mockRestore();
  await tap('Back to Pistachio');
  expect(screen.getByRole('button', { name: 'Pistachio' })).toBeOnTheScreen();
});
