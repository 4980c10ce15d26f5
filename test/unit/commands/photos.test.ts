import { expect, test } from 'vitest';
import { openDesk, pass } from '../desk';

const recordsAndFiles = (desk) => [
  desk.stores.photos.getState().length,
  desk.phone.photoFiles.onDisk.size,
];

test('a photo is kept after a spoken countdown', async () => {
  const desk = await openDesk();
  expect(await desk.ask('take a photo')).toContain('3 2 1');
  expect(recordsAndFiles(desk)).toEqual([1, 1]);
});

test('with the camera denied, it says so', async () => {
  const desk = await openDesk();
  desk.phone.permissions.controls.setState({ camera: false });
  expect(await desk.ask('take a photo')).toMatch(/not allowed to use the camera/);
});

test('a failed capture is owned up to', async () => {
  const desk = await openDesk();
  desk.phone.photoFiles.shutter = () => Promise.reject(new Error('Busy'));
  expect(await desk.ask('take a photo')).toMatch(/camera didn't work/);
});

test('a photo whose record cannot be saved leaves no file', async () => {
  const desk = await openDesk();
  desk.phone.storage.controls.setState({ canWrite: false });
  await desk.ask('take a photo');
  expect(recordsAndFiles(desk)).toEqual([0, 0]);
});

test('"stop" during the countdown closes the camera and takes nothing', async () => {
  const desk = await openDesk();
  await desk.utter('Hey Pistachio, take a photo');
  await pass(2000);
  await desk.answer('stop');
  expect(desk.booth.view.getState().stage).toBe('closed');
  expect(recordsAndFiles(desk)).toEqual([0, 0]);
});
