import { expect, test } from 'vitest';
import { openDesk } from '../desk';

test.each([
  ['Call mom.', 'Mom'],
  ['phone my mother', 'Mom'],
  ['call Mary Ann', 'MaryAnn'],
  ['call Jose', 'José'],
  ['call nan', 'Ann Lee'],
  ['ring Sam Parks', 'Sam Park'],
])('"%s" finds %s', async (request, name) => {
  const desk = await openDesk();
  expect(await desk.ask(request)).toBe(`I'll open the dialer for ${name}.`);
});

test('with several matches it asks which, and dials that one', async () => {
  const desk = await openDesk();
  expect(await desk.ask('call Sam')).toBe('Which one: Sam Lee or Sam Park?');
  await desk.answer('the second one');
  expect(desk.phone.phoneBook.dialled.getState()).toBe('07700 900003');
});

test.each(['call me Sam', "don't call Sam Lee", 'call Zebedee', 'call Priya'])(
  '"%s" never opens the dialer',
  async (request) => {
    const desk = await openDesk();
    await desk.ask(request);
    expect(desk.phone.phoneBook.dialled.getState()).toBeUndefined();
  },
);

test('with contacts denied, it explains', async () => {
  const desk = await openDesk();
  desk.phone.permissions.controls.setState({ contacts: false });
  expect(await desk.ask('call mum')).toMatch(/not allowed to see your contacts/);
});
