import { expect, jest, test } from '@jest/globals';
import { act, screen } from 'expo-router/testing-library';
import { anySeed } from '@/games/dice';
import { dodger } from '@/games/dodger';
import { advance, FIELD } from '@/games/game';
import { openApp, pass, tap, visit } from './openApp';

const COUNTDOWN_MS = 2500;

/** Taps Play with the luck that makes a run down the right-hand side end on this score. */
async function startDodgerWorth(score) {
  const random = jest.spyOn(Math, 'random');
  const isFound = Array.from({ length: 1000 }).some((_, luck) => {
    random.mockReturnValue(luck / 1000);
    return advance(dodger, dodger.begin(anySeed()), FIELD.width, 60_000).score === score;
  });
  expect(isFound).toBe(true);
  await tap('Play');
  random.mockRestore();
}

test('acceptance 11: a Dodger game that ends on 120 is still the best after a restart', async () => {
  const app = await openApp();
  await app.ask("let's play Dodger", 1500);
  expect(screen.getByText('Best 0', { includeHiddenElements: true })).toBeOnTheScreen();

  await startDodgerWorth(120);
  await pass(COUNTDOWN_MS);
  app.phone.faceTracker.show({ x: 0, y: 0, yaw: 22 });
  while (!screen.queryByRole('heading')) await pass(1000);
  expect(screen.getByRole('heading', { name: 'New best!' })).toBeOnTheScreen();
  expect(screen.getByText('120')).toBeOnTheScreen();

  await app.restart();
  await visit('/games/dodger');
  await tap('Play');
  expect(screen.getByText('Best 120')).toBeOnTheScreen();
});

test('without the camera, a game offers dragging', async () => {
  const app = await openApp();
  app.phone.permissions.controls.setState({ camera: false });
  await visit('/games/bricks');
  await tap('Play');
  await tap('Steer by dragging');
  expect(screen.getByText('Drag left and right')).toBeOnTheScreen();
});

test('leaving the app pauses the game and stops the camera', async () => {
  const { phone } = await openApp();
  await visit('/games/bricks');
  await tap('Play');
  await pass(COUNTDOWN_MS);

  act(() => phone.device.controls.setState({ inForeground: false }));
  expect(phone.faceTracker.isWatching()).toBe(false);
  act(() => phone.device.controls.setState({ inForeground: true }));
  await pass(100);
  expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
});
