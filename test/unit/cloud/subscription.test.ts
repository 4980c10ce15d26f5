import { expect, test } from 'vitest';
import { openDesk, pass } from '../desk';

test('a double tap buys once', async () => {
  const desk = await openDesk();
  desk.subscription.purchase();
  desk.subscription.purchase();
  await pass(1000);
  expect(desk.phone.billing.purchases).toHaveLength(1);
});

test('a refusal leaves the status as it was', async () => {
  const desk = await openDesk();
  desk.phone.billing.controls.setState({ behaviour: 'refuses' });
  desk.subscription.purchase();
  await pass(1000);
  expect(desk.stores.subscription.getState().status).toBe('none');
});

test('a slow store gives "unknown" and keeps the last known status', async () => {
  const desk = await openDesk();
  desk.subscription.purchase();
  await pass(1000);
  desk.phone.billing.controls.setState({ behaviour: 'hangs' });
  desk.subscription.refresh();
  await pass(10_000);
  expect(desk.stores.subscription.getState()).toMatchObject({
    status: 'unknown',
    lastKnown: 'active',
  });
});
