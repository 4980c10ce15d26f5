import { expect, test } from '@jest/globals';
import { screen } from 'expo-router/testing-library';
import { openApp, pass, tap, visit } from './openApp';

const SEARCH = 'search the web for the next full moon';

async function openSubscribed() {
  const app = await openApp();
  await visit('/subscription');
  await pass(500);
  await tap('Subscribe · £2.99 a month');
  await pass(500);
  return app;
}

test('acceptance 9: without a subscription, "what is this?" explains, opens Subscription and sends nothing', async () => {
  const { ask, phone } = await openApp();
  expect(await ask('what is this?')).toContain('comes with the subscription');
  expect(screen.getByText('Not subscribed')).toBeOnTheScreen();
  expect([phone.cloudClient.received, phone.permissions.shown]).toEqual([[], []]);
});

test('acceptance 10: the consent sheet shows the question, and Cancel sends nothing', async () => {
  const { ask, phone } = await openSubscribed();
  await ask(SEARCH);
  expect(screen.getByText('the next full moon')).toBeOnTheScreen();
  await tap('Cancel');
  expect(phone.cloudClient.received).toEqual([]);
});

test('Settings takes "always allow" back', async () => {
  const { ask } = await openSubscribed();
  await ask(SEARCH);
  await tap('Always allow searches');
  await visit('/settings');
  await tap('Ask me');
  await ask(SEARCH);
  expect(screen.getByText('Search the web?')).toBeOnTheScreen();
});

test('an unreachable store shows the last known status, with Restore', async () => {
  const { phone } = await openSubscribed();
  phone.device.controls.setState({ connection: 'offline' });
  await tap('Restore');
  expect(screen.getByText(/Last known status: subscribed/)).toBeOnTheScreen();
});
