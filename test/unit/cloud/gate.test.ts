import { expect, test } from 'vitest';
import { openDesk, pass } from '../desk';

const SEARCH = 'search the web for the next full moon';

async function openSubscribedDesk() {
  const desk = await openDesk();
  desk.subscription.purchase();
  await pass(1000);
  return {
    ...desk,
    sheet: desk.consent.question.getState,
    received: desk.phone.cloudClient.received,
    async tap(choice) {
      const from = desk.spoken().length;
      desk.consent.question.getState().answer(choice);
      return desk.reply(from);
    },
  };
}

test('without a subscription, chat stays on the device and never advertises', async () => {
  const desk = await openDesk();
  expect(await desk.ask('I baked some bread')).not.toMatch(/subscription/i);
  expect([desk.phone.cloudClient.received, desk.places]).toEqual([[], []]);
});

test.each([SEARCH, 'suggest a present for Ana'])(
  'for "%s" the cloud receives exactly the text that the sheet showed',
  async (request) => {
    const desk = await openSubscribedDesk();
    await desk.ask('remember Ana likes lilies', request);
    const shown = desk.sheet().request.text;
    await desk.tap('once');
    expect(desk.received).toEqual([shown]);
  },
);

test('the cloud receives exactly the still that the sheet showed', async () => {
  const desk = await openSubscribedDesk();
  await desk.ask('what is this?');
  const shown = await desk.phone.photoFiles.read(desk.sheet().request.stillUri);
  await desk.tap('once');
  expect(desk.received).toEqual([shown]);
});

test.each(['once', 'cancel'])('the still is deleted after "%s"', async (choice) => {
  const desk = await openSubscribedDesk();
  await desk.ask('what is this?');
  await desk.tap(choice);
  expect(desk.phone.photoFiles.onDisk.size).toBe(0);
});

test('"always allow" holds for that type alone', async () => {
  const desk = await openSubscribedDesk();
  await desk.ask(SEARCH);
  await desk.tap('always');
  await desk.ask(SEARCH, 'I baked some bread');
  expect(desk.received).toHaveLength(2);
  expect(desk.sheet().request.type).toBe('chat');
});

test('a cancelled chat is answered on the device, and so is the rest of it', async () => {
  const desk = await openSubscribedDesk();
  await desk.ask('I baked some bread');
  expect(await desk.tap('cancel')).toContain('stand-in brain');
  expect(await desk.ask('it came out flat')).toContain('stand-in brain');
});

test('leaving the app closes the sheet and sends nothing', async () => {
  const desk = await openSubscribedDesk();
  await desk.ask(SEARCH);
  desk.phone.device.controls.setState({ inForeground: false });
  await pass(1000);
  expect([desk.sheet(), desk.received]).toEqual([undefined, []]);
});

test('offline, it falls back to the local engine and says so', async () => {
  const desk = await openSubscribedDesk();
  desk.phone.device.controls.setState({ connection: 'offline' });
  expect(await desk.ask('I baked some bread')).toMatch(/can't reach the cloud.*stand-in brain/);
});

test('after 15 s it apologises, and the late reply is never spoken', async () => {
  const desk = await openSubscribedDesk();
  desk.phone.cloudClient.controls.setState({ behaviour: 'hangs' });
  await desk.ask(SEARCH);
  await desk.tap('once');
  await pass(20_000);
  expect(desk.spoken()).toEqual([expect.stringMatching(/taking too long/)]);
});

test('a 402 checks the subscription again', async () => {
  const desk = await openSubscribedDesk();
  desk.phone.cloudClient.controls.setState({ behaviour: 'refuses' });
  desk.phone.billing.controls.setState({ status: 'expired' });
  await desk.ask(SEARCH);
  await desk.tap('once');
  expect(desk.stores.subscription.getState().status).toBe('expired');
});
