import { expect, test } from '@jest/globals';
import { fireEvent, screen } from 'expo-router/testing-library';
import { openApp, tap, visit } from './openApp';

const typeKey = (text) => fireEvent.changeText(screen.getByLabelText('What it’s about'), text);
const typeValue = (text) => fireEvent.changeText(screen.getByLabelText('What to remember'), text);

async function openMemoriesWithALocker() {
  const app = await openApp();
  await visit('/memories');
  await app.ask('remember my locker is 218');
  return app;
}

test('acceptance 2: a remembered birthday appears in Memories, and is spoken when asked for', async () => {
  const app = await openApp();
  await visit('/memories');
  await app.ask('remember my birthday is 4 May');
  expect(screen.getByText('Birthday')).toBeOnTheScreen();
  expect(await app.ask('when is my birthday')).toContain('4 May');
});

test('acceptance 3: an edited memory keeps its new value after a restart', async () => {
  const app = await openMemoriesWithALocker();
  await tap(/Locker/);
  typeValue('305');
  await tap('Save');
  await app.restart();
  await visit('/memories');
  expect(screen.getByText('305')).toBeOnTheScreen();
});

test('acceptance 3: a deleted memory is still gone after a restart', async () => {
  const app = await openMemoriesWithALocker();
  await tap(/Locker/);
  await tap('Delete memory');
  await tap('Delete');
  await app.restart();
  await visit('/memories');
  expect(screen.getByText('No memories yet')).toBeOnTheScreen();
});

test.each([
  ['  ', 'This can’t be blank.'],
  ['x'.repeat(201), 'That’s 1 character too many.'],
])('the form refuses a value that is blank or too long (%#)', async (value, refusal) => {
  await openMemoriesWithALocker();
  await tap(/Locker/);
  typeValue(value);
  await tap('Save');
  expect(screen.getByText(refusal)).toBeOnTheScreen();
});

test('the form asks before a duplicate key replaces a memory', async () => {
  await openMemoriesWithALocker();
  await tap('Add a memory');
  typeKey('LOCKER');
  typeValue('9');
  await tap('Save');
  await tap('Replace');
  expect(screen.getByPlaceholderText('Search 1 memory')).toBeOnTheScreen();
});

test('the form asks before it drops unsaved changes', async () => {
  await openMemoriesWithALocker();
  await tap(/Locker/);
  typeValue('305');
  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByDisplayValue('305')).toBeOnTheScreen();
});

test('a failed save is shown, and the typed text stays', async () => {
  const { phone } = await openMemoriesWithALocker();
  await tap(/Locker/);
  typeValue('305');
  phone.storage.controls.setState({ canWrite: false });
  await tap('Save');
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('305')).toBeOnTheScreen();
});

test('search ignores accents and case', async () => {
  const app = await openMemoriesWithALocker();
  await app.ask('remember my café is Zoë');
  fireEvent.changeText(screen.getByLabelText('Search memories'), 'CAFE');
  expect(screen.getByText('Zoë')).toBeOnTheScreen();
  expect(screen.queryByText('218')).toBeNull();
});
