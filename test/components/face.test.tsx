import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { getAnimatedStyle } from 'react-native-reanimated';
import { openApp, pass, tap, visit } from './openApp';

const surface = () => screen.getByRole('button', { name: 'Pistachio' });

async function holdForASecond(locationX, locationY) {
  fireEvent(surface(), 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
  fireEvent(surface(), 'responderGrant', { nativeEvent: { locationX, locationY } });
  await pass(1000);
}

async function openWithGazeOn() {
  const app = await openApp();
  await visit('/settings');
  await tap(/Gaze tracking/, 'switch');
  await tap('Back');
  return app;
}

test('acceptance 6: a one-second hold plays a cuddle and earns 2 bond points', async () => {
  await openApp();
  await holdForASecond(200, 400);
  expect(screen.getByTestId(/touch:cuddle/)).toBeOnTheScreen();
  await visit('/settings');
  expect(screen.getByText(/18 points to the next leaf/)).toBeOnTheScreen();
});

test('a hold in a corner opens Settings, and is no cuddle', async () => {
  await openApp();
  await holdForASecond(20, 820);
  expect(screen.getByText(/20 points to the next leaf/)).toBeOnTheScreen();
});

test('a screen reader can tickle it', async () => {
  await openApp();
  fireEvent(surface(), 'accessibilityAction', { nativeEvent: { actionName: 'tickle' } });
  expect(screen.getByTestId(/touch:tickle/)).toBeOnTheScreen();
});

test('the Face keeps the screen awake until it is left', async () => {
  const { phone } = await openApp();
  expect(phone.device.held.wakeLocks).toBe(1);
  await visit('/settings');
  expect(phone.device.held.wakeLocks).toBe(0);
});

test.each([
  ['off the Face', () => visit('/settings')],
  [
    'in the background',
    ({ phone }) => act(() => phone.device.controls.setState({ inForeground: false })),
  ],
  ['while a photo is taken', (app) => app.ask('take a photo', 2000)],
])('gaze tracking lets go of the camera %s', async (_, leave) => {
  const app = await openWithGazeOn();
  expect(app.phone.faceTracker.isWatching()).toBe(true);
  await leave(app);
  expect(app.phone.faceTracker.isWatching()).toBe(false);
});

test('a denied camera leaves the gaze switch off, and says why', async () => {
  const { phone } = await openApp();
  phone.permissions.controls.setState({ camera: false });
  await visit('/settings');
  await tap(/Gaze tracking/, 'switch');
  expect(screen.getByText('I can’t use the camera')).toBeOnTheScreen();
  await tap('Cancel');
  expect(screen.getByRole('switch', { name: /Gaze tracking/ })).not.toBeChecked();
});

test('everything on the Face drifts after a minute', async () => {
  await openApp();
  const before = getAnimatedStyle(screen.getByTestId('drift')).transform;
  await pass(61_000);
  expect(getAnimatedStyle(screen.getByTestId('drift')).transform).not.toEqual(before);
});

test('the face dims when it is sleepy', async () => {
  await openApp();
  jest.setSystemTime(new Date(2027, 0, 7, 23, 0));
  fireEvent(surface(), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  await pass(100);
  await pass(1000);
  expect(getAnimatedStyle(screen.getByTestId('dimming')).opacity).toBeLessThan(0.6);
});
