import { expect, test, vi } from 'vitest';
import { MINUTE_MS } from '@/lib/time';
import { providers } from '@/providers';
import { createStandIns } from '../../../dev/standIns';
import { openDesk, pass } from '../desk';

const APOLOGY = "I can't reach that right now.";

async function openDeskInOslo() {
  const desk = await openDesk();
  await desk.ask("what's the weather");
  await desk.answer('I live in Oslo');
  return desk;
}

test('with no city set, it asks for one and keeps it', async () => {
  const desk = await openDeskInOslo();
  expect(desk.stores.settings.getState().city).toMatchObject({ name: 'Oslo', country: 'Norway' });
});

test.each([
  ['celsius', "It's 4 degrees in Oslo."],
  ['fahrenheit', "It's 39 degrees in Oslo."],
])('on a phone set to %s it says "%s"', async (temperatureUnit, answer) => {
  const desk = await openDesk();
  desk.phone.device.controls.setState({ temperatureUnit });
  expect(await desk.ask('weather in Oslo')).toContain(answer);
});

test('it names the Portland that it chose, and home stays Oslo', async () => {
  const desk = await openDeskInOslo();
  expect(await desk.ask('weather in Portland')).toContain('Portland, Oregon');
  expect(desk.stores.settings.getState().city.name).toBe('Oslo');
});

test("asked about another day, it says that it only knows today's", async () => {
  const desk = await openDeskInOslo();
  expect(await desk.ask('will it rain tomorrow')).toMatch(/^I only know today's/);
});

test.each([
  [29, '4 degrees'],
  [30, APOLOGY],
])('offline, %i minutes after the last report, it says "%s"', async (minutes, answer) => {
  const desk = await openDeskInOslo();
  desk.phone.device.controls.setState({ connection: 'offline' });
  vi.setSystemTime(Date.now() + minutes * MINUTE_MS);
  expect(await desk.ask("what's the weather")).toContain(answer);
});

test('a slow source gets the apology', async () => {
  const desk = await openDesk();
  desk.phone.lookup.weather = () => new Promise(() => {});
  expect(await desk.ask('weather in Oslo')).toBe(APOLOGY);
});

test("a release build, which has no weather source, never gives a stand-in's record", async () => {
  const desk = await openDesk({ phone: { ...createStandIns(), ...providers } });
  expect(await desk.ask('weather in Oslo')).toBe(APOLOGY);
});

test.each([
  [9, 'Lima'],
  [10, APOLOGY],
])('with its source gone, a fact from %i minutes ago gives "%s"', async (minutes, answer) => {
  const desk = await openDesk();
  await desk.ask('what is the capital of Peru');
  desk.phone.lookup.fact = () => Promise.reject(new Error('Offline'));
  await pass(minutes * MINUTE_MS);
  expect(await desk.ask('what is the capital of Peru')).toContain(answer);
});
