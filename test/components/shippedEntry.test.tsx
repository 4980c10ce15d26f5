import { expect, jest, test } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import './nativeLibraries';

// Jest has no require.context.
jest.mock('@/routes', () => ({
  routes: jest.requireActual('expo-router/testing-library').getMockContext('app'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

test('the shipped entry starts on its real adapters, and shows onboarding', async () => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  await import('../../index');
  const App = register.mock.calls[0][1]();
  render(<App />);
  await act(async () => {});
  expect(await screen.findByText('Hi, I’m Pistachio')).toBeOnTheScreen();
});
