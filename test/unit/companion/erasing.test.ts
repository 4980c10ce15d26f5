import { expect, test } from 'vitest';
import { eraseAllData } from '@/companion/eraseAllData';
import { MINUTE_MS } from '@/lib/time';
import { openDesk, pass } from '../desk';

test('erasing leaves only the switches in storage', async () => {
  const desk = await openDesk();
  await desk.ask('remember my locker is 218', 'take a photo', 'alarm for 7 am', 'weather in Oslo');
  desk.phone.storage.entries.set('unreadable/memories/old/1', 'a damaged secret');
  await eraseAllData(desk);
  expect([...desk.phone.storage.entries.keys()]).toEqual(['settings']);
});

test('erasing removes the photo files', async () => {
  const desk = await openDesk();
  await desk.ask('take a photo');
  await eraseAllData(desk);
  expect(desk.phone.photoFiles.onDisk.size).toBe(0);
});

test("erasing clears the system's alarms", async () => {
  const desk = await openDesk();
  await desk.ask('alarm for 7 am');
  await eraseAllData(desk);
  expect(desk.phone.alarmScheduler.lockScreen.getState()).toEqual([]);
});

test('a note that was being written does not come back', async () => {
  const desk = await openDesk();
  await desk.ask("I'm planning a trip to Lisbon");
  while (desk.phone.engines.prompts.length < 2) await pass(100);
  await eraseAllData(desk);
  await pass(MINUTE_MS);
  expect(desk.stores.notes.getState()).toEqual([]);
});

test('a part that fails is named, and the others are still erased', async () => {
  const desk = await openDesk();
  await desk.ask('remember my locker is 218');
  desk.phone.photoFiles.removeAll = () => Promise.reject(new Error('Locked'));
  expect(await eraseAllData(desk)).toEqual(['photos']);
  expect(desk.facts()).toEqual([]);
});
