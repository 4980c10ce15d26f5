import { expect, test } from 'vitest';
import { openDesk } from '../desk';

test('"no, it\'s 5 May" corrects what was just stored', async () => {
  const desk = await openDesk();
  await desk.ask('remember my birthday is 4 May', "no, it's May 5th");
  expect(desk.facts()).toEqual(['birthday: 5 May']);
});

test('a correction after a change of subject changes nothing', async () => {
  const desk = await openDesk();
  await desk.ask('remember my birthday is 4 May', "what's the date", "no, it's 5 May");
  expect(desk.facts()).toEqual(['birthday: 4 May']);
});

test('"undo that" brings back the value that was replaced', async () => {
  const desk = await openDesk();
  await desk.ask('remember my locker is 218', 'remember my locker is 9', 'undo that');
  expect(desk.facts()).toEqual(['locker: 218']);
});

test.each([
  ['my birthday is 4 May', 'no, the 5th', 'birthday: 5 May'],
  ['my haircut is on Tuesday at 3 pm', 'sorry, Wednesday', 'haircut: on Wednesday at 3 pm'],
  ['my haircut is on 9 May at 3 pm', "no, it's at 4", 'haircut: on 9 May at 4 pm'],
  ['I parked on level 3', 'I meant level four', 'car: on level 4'],
  ['my locker is 218', 'change my locker to 219', 'locker: 219'],
])('after "%s", "%s" changes only that part', async (fact, correction, corrected) => {
  const desk = await openDesk();
  await desk.ask(`remember ${fact}`, correction);
  expect(desk.facts()).toEqual([corrected]);
});

test.each(["actually I'm busy on Friday", 'wait is that a Saturday', "no, it's raining"])(
  '"%s" does not overwrite the birthday',
  async (words) => {
    const desk = await openDesk();
    await desk.ask('remember my birthday is 4 May', words);
    expect(desk.facts()).toEqual(['birthday: 4 May']);
  },
);
