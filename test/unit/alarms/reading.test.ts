import { expect, test } from 'vitest';
import { readDuration } from '@/alarms/readDuration';
import { nextAlarmTime } from '@/alarms/readTime';

const THURSDAY_AT_NINE = new Date(2027, 0, 7, 9, 0);

test.each([
  ['half an hour', 1800],
  ['an hour and a half', 5400],
  ['2 and a half minutes', 150],
  ['2½ minutes', 150],
  ['a quarter of an hour', 900],
  ['one hour twenty-five minutes', 5100],
  ['10mins', 600],
])('"%s" is %i seconds', (words, seconds) => {
  expect(readDuration(words)).toBe(seconds);
});

test.each(['5', '5 or 10 minutes', '-5 minutes', 'a third of an hour', '5 minutes 10 minutes'])(
  '"%s" is no clear length of time',
  (words) => {
    expect(readDuration(words)).toBeUndefined();
  },
);

test.each([
  ['745pm', [7, 19, 45]],
  ['seven forty-five P.M.', [7, 19, 45]],
  ['quarter to seven', [7, 18, 45]],
  ['noon', [7, 12, 0]],
  ['12:30 pm', [7, 12, 30]],
  ['midnight', [8, 0, 0]],
  ['12:30 am', [8, 0, 30]],
  ['8 am', [8, 8, 0]],
  ['tomorrow at six', [8, 6, 0]],
  ['wake me at seven', [8, 7, 0]],
  ['2 tonight', [8, 2, 0]],
  ['Monday at 18:05', [11, 18, 5]],
])('at nine on Thursday the 7th, "%s" is [day, hour, minute] %j', (words, moment) => {
  expect(nextAlarmTime(words, THURSDAY_AT_NINE)).toEqual(new Date(2027, 0, ...moment));
});

test.each(['7:5:40 p.m.', '25:00', '7:75', '7 or 8', 'next week at 7', 'an hour before 7'])(
  '"%s" is no clear time',
  (words) => {
    expect(nextAlarmTime(words, THURSDAY_AT_NINE)).toBeUndefined();
  },
);

test('an alarm keeps its hour on the night the clocks change', () => {
  expect(nextAlarmTime('7 am', new Date(2027, 2, 27, 22)).toISOString()).toBe(
    '2027-03-28T05:00:00.000Z',
  );
});

test('at half past midnight, "tomorrow at 7" is the coming morning', () => {
  expect(nextAlarmTime('tomorrow at 7', new Date(2027, 0, 8, 0, 30))).toEqual(
    new Date(2027, 0, 8, 7),
  );
});
