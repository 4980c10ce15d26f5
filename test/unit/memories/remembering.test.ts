import { expect, test } from 'vitest';
import { MAX_MEMORIES } from '@/memories/memory';
import { writtenFact } from '@/memories/writtenFact';
import { openDesk } from '../desk';

test.each([
  ['remember that the spare key is under the pot', 'spare key: under the pot'],
  ['remember I parked on level three', 'car: on level 3'],
  ["don't forget that Ana likes lilies", 'Ana likes: lilies'],
  ["remember I'm allergic to nuts", 'allergic to: nuts'],
  ['remember to buy stamps', 'to do: buy stamps'],
  ['call me sam', 'name: Sam'],
  ['remember my dog is called Waffles', "dog's name: Waffles"],
  ['remember my motto is less is more', 'motto: less is more'],
  ["don't forget my locker is two one eight", 'locker: 218'],
  ['remember I have a haircut tomorrow', 'haircut: on 8 January'],
  ['remember I took my pills this morning', 'I took: my pills on 7 January in the morning'],
  ['remember to say thank you', 'to do: say thank you'],
  ['remember my café is 東京 Zoë 🍣', 'café: 東京 Zoë 🍣'],
])('"%s" is stored as "%s"', async (request, fact) => {
  const desk = await openDesk();
  await desk.ask(request);
  expect(desk.facts()).toEqual([fact]);
});

test.each(['4 May', 'May 4th', 'the fourth of May', 'on may the 4th'])(
  'the date "%s" is stored as 4 May',
  async (date) => {
    const desk = await openDesk();
    await desk.ask(`remember my birthday is ${date}`);
    expect(desk.facts()).toEqual(['birthday: 4 May']);
  },
);

test('a duplicate key replaces the old value, and it says what that was', async () => {
  const desk = await openDesk();
  const reply = await desk.ask('remember my birthday is 4 May', 'remember my birthday is 5 May');
  expect(reply).toBe('Your birthday is 5 May. Before, it was 4 May.');
  expect(desk.facts()).toEqual(['birthday: 5 May']);
});

test('case, punctuation and spelling do not make a new key', async () => {
  const desk = await openDesk();
  await desk.ask('remember my favourite colour is red', 'Remember my Favorite Color is blue.');
  expect(desk.facts()).toEqual(['Favorite Color: blue']);
});

test('names that are nearly alike are different keys', async () => {
  const desk = await openDesk();
  await desk.ask("remember Jan's birthday is 1 June", "remember Jane's birthday is 2 June");
  expect(desk.facts()).toHaveLength(2);
});

test('a second allergy is kept beside the first', async () => {
  const desk = await openDesk();
  await desk.ask("remember I'm allergic to nuts", "remember I'm allergic to penicillin");
  expect(await desk.ask('what am I allergic to')).toBe("You're allergic to nuts and penicillin.");
});

test('a denial replaces the fact that it denies', async () => {
  const desk = await openDesk();
  await desk.ask('remember Ana likes roses', "remember Ana doesn't like roses any more");
  expect(desk.facts()).toEqual(['Ana does not like: roses']);
});

test.each([
  ['as well', ['I work: in Oslo', 'I work: in Bergen']],
  ['instead', ['I work: in Bergen']],
  ['tell me a joke', ['I work: in Oslo', 'I work: in Bergen']],
])('asked "as well, or instead?", the answer "%s" leaves %j', async (answer, facts) => {
  const desk = await openDesk();
  await desk.ask('remember I work in Oslo', 'remember I work in Bergen');
  await desk.answer(answer);
  expect(desk.facts()).toEqual(facts);
});

test('two facts in one breath are two memories', async () => {
  const desk = await openDesk();
  await desk.ask('remember my keys are on the table and my wallet is in the car');
  expect(desk.facts()).toEqual(['keys: on the table', 'wallet: in the car']);
});

test('it offers to keep a replaced value that could still be true', async () => {
  const desk = await openDesk();
  await desk.ask('remember my flight is BA249', 'remember my flight is on Friday', 'yes');
  expect(desk.facts()).toEqual(['flight: on Friday', 'flight: BA249']);
});

test("a visitor's hello does not replace the owner's name", async () => {
  const desk = await openDesk();
  await desk.ask('call me Sam');
  expect(await desk.answer("hi, I'm John")).toMatch(/Shall I call you John/);
  expect(desk.facts()).toEqual(['name: Sam']);
});

test.each([
  ['key', `remember my ${'very '.repeat(9)}long thing is here`, /over 40 characters/],
  ['value', `remember my plan is ${'onwards '.repeat(26)}`, /over 200 characters/],
])('an overlong %s is refused, not cut', async (_, request, refusal) => {
  const desk = await openDesk();
  expect(await desk.ask(request.trim())).toMatch(refusal);
  expect(desk.facts()).toEqual([]);
});

test('one memory over the limit is refused', async () => {
  const desk = await openDesk();
  await desk.ask('remember my locker is 218');
  desk.stores.memories.update(([memory]) =>
    Array.from({ length: MAX_MEMORIES }, (_, id) => ({ ...memory, id: `${id}` })),
  );
  expect(await desk.ask('remember my birthday is 4 May')).toMatch(/memory is full/);
});

test('a memory that could not be saved is not confirmed', async () => {
  const desk = await openDesk();
  desk.phone.storage.controls.setState({ canWrite: false });
  expect(await desk.ask('remember my locker is 218')).toMatch(/^I couldn't save that/);
  expect(desk.facts()).toEqual([]);
});

test('a typed value that is kept too stays word for word', async () => {
  const desk = await openDesk();
  await desk.memoryBook.write(writtenFact('flight', 'gate two, seat nine'), []);
  await desk.ask('remember my flight is on Friday', 'yes');
  expect(desk.facts()).toContain('flight: gate two, seat nine');
});
