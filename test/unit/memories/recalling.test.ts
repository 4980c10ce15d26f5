import { expect, test } from 'vitest';
import { MINUTE_MS } from '@/lib/time';
import { openDesk, pass } from '../desk';

test.each([
  [
    'my mother’s birthday is 22 April',
    "when's mum's birthday",
    "Your mother's birthday is 22 April.",
  ],
  [
    'my mothers birthday is 22 April',
    'when is my mom’s birthday',
    'Your mothers birthday is 22 April.',
  ],
  ['I parked on level 3', 'where did I park', 'You parked on level 3.'],
  ['I parked on level 3', "where's my car", 'You parked on level 3.'],
  [
    'the batteries are in the hall drawer',
    'where are the batteries',
    'The batteries are in the hall drawer.',
  ],
  ['Ana likes lilies', 'what does Ana like', 'Ana likes lilies.'],
  ['Ana likes lilies', 'who likes lilies', 'Ana likes lilies.'],
  ['Ana likes lilies', 'what do you know about Ana', 'Ana likes lilies.'],
  ['Ana likes lilies', 'what do you remember', 'Ana likes lilies.'],
  ['I lent my drill to Tom', 'who has my drill', 'You lent your drill to Tom.'],
  [
    "Tom's kids are called Al and Jo",
    "what are Tom's kids called",
    "Tom's kids are called Al and Jo.",
  ],
  [
    'my passport is on the desk this week',
    'where is my passport',
    'Your passport is on the desk this week.',
  ],
  ['to buy stamps', 'what do I need to do', 'You need to buy stamps.'],
])('told "%s" and asked "%s", it says "%s"', async (fact, question, answer) => {
  const desk = await openDesk();
  expect(await desk.ask(`remember ${fact}`, question)).toBe(answer);
});

test("with my birthday and my sister's stored, mine is the answer", async () => {
  const desk = await openDesk();
  await desk.ask('remember my birthday is 4 May', "remember my sister's birthday is 3 June");
  expect(await desk.ask('when is my birthday')).toBe('Your birthday is 4 May.');
});

test.each([
  ["my sister's birthday is 3 June", 'when is my birthday'],
  ['my birthday is 4 May', "when is May's birthday"],
  ["my husband's sister is Bea", "who is my sister's husband"],
  ['Ben likes Ana', 'what does Ana like'],
  ['my car is blue', 'where is my car'],
])('told only "%s", it does not know "%s"', async (fact, question) => {
  const desk = await openDesk();
  expect(await desk.ask(`remember ${fact}`, question)).toMatch(/^I don't know/);
});

test('it asks which when two memories fit', async () => {
  const desk = await openDesk();
  await desk.ask('remember my wifi password is acorn', 'remember my email password is walnut');
  expect(await desk.ask("what's my password")).toBe(
    'Which one: your wifi password or your email password?',
  );
  expect(await desk.answer('the email one')).toBe('Your email password is walnut.');
});

test('it learns the answer that it did not know', async () => {
  const desk = await openDesk();
  await desk.ask('when is my birthday');
  await desk.answer("it's the fourth of May");
  expect(desk.facts()).toEqual(['birthday: 4 May']);
});

test.each(['no thanks', "I'll tell you later", 'who was Marie Curie'])(
  '"%s" is not learnt as the answer',
  async (words) => {
    const desk = await openDesk();
    await desk.ask('when is my birthday');
    await desk.answer(words);
    expect(desk.facts()).toEqual([]);
  },
);

test('a stored word does not hijack a question about the world', async () => {
  const desk = await openDesk();
  expect(await desk.ask('remember I live in Paris', 'where is Paris')).toMatch(/France/);
});

test("greetings use the owner's name", async () => {
  const desk = await openDesk();
  expect(await desk.ask('call me Sam', 'hello')).toMatch(/, Sam!/);
});

test('a birthday is greeted once that day, across a restart', async () => {
  const desk = await openDesk();
  await desk.ask('call me Sam', 'remember my birthday is 7 January');
  await pass(MINUTE_MS);
  await desk.restart();
  await pass(MINUTE_MS);
  expect(desk.spoken().filter((line) => line === 'Happy birthday, Sam!')).toHaveLength(1);
});

test.each([
  ['when is my birthday', 'my birthday is 4 May', 'birthday: 4 May'],
  ['what does Ana like', 'she likes lilies', 'Ana likes: lilies'],
  ["what's my name", "I'm Sam", 'name: Sam'],
])('asked "%s", it learns from the whole sentence "%s"', async (question, answer, fact) => {
  const desk = await openDesk();
  await desk.ask(question);
  await desk.answer(answer);
  expect(desk.facts()).toEqual([fact]);
});

test('a person is found by their name or by who they are', async () => {
  const desk = await openDesk();
  await desk.ask('remember my wife is Sarah', "remember Sarah's birthday is 3 June");
  expect(await desk.ask("when is my wife's birthday")).toBe("Sarah's birthday is 3 June.");
});

test("the owner's allergy is no answer about someone called Will", async () => {
  const desk = await openDesk();
  expect(await desk.ask("remember I'm allergic to nuts", 'is Will allergic to nuts')).not.toContain(
    'nuts',
  );
});

test('what the owner owes is no answer to what they are owed', async () => {
  const desk = await openDesk();
  expect(
    await desk.ask('remember I owe Dave 20 pounds', 'how much does Dave owe me'),
  ).not.toContain('20');
});
