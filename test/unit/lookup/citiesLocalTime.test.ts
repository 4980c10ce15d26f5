import { describe, expect, it } from 'vitest';

import { timeIn } from '@/lookup/cities/localTime';

// The tests run in Oslo, where these are 23:05 and 02:30.
const WINTER_NIGHT = new Date('2027-01-15T22:05:00Z');
const SUMMER_NIGHT = new Date('2027-07-15T00:30:00Z');

describe('the time somewhere else', () => {
  it.each([
    ['London', "It's 10:05 pm in London."],
    ['Tokyo', "It's 7:05 am tomorrow in Tokyo."],
    ['mumbai', "It's 3:35 am tomorrow in Mumbai."],
    ['Portland', "It's 2:05 pm in Portland, Oregon."],
    ['washington dc', "It's 5:05 pm in Washington, D.C."],
    ['Australia', "It's 9:05 am tomorrow in Canberra, Australia."],
    ['Singapore', "It's 6:05 am tomorrow in Singapore."],
    ['Texas', "It's 4:05 pm in Houston, Texas."],
    ['the Pacific time zone', "It's 2:05 pm Pacific time."],
    ['EST', "It's 5:05 pm Eastern time."],
    ['UTC', "It's 10:05 pm Universal Time."],
  ])('is told for %s', async (place, sentence) => {
    expect(await timeIn(place, WINTER_NIGHT)).toBe(sentence);
  });

  it('says when it is still yesterday there', async () => {
    expect(await timeIn('Chicago', SUMMER_NIGHT)).toBe("It's 7:30 pm yesterday in Chicago.");
  });

  it('follows summer time in London, but not for GMT', async () => {
    expect(await timeIn('London', SUMMER_NIGHT)).toContain('1:30 am');
    expect(await timeIn('GMT', SUMMER_NIGHT)).toContain('12:30 am');
  });

  it.each(['', 'the morning', 'ten minutes', 'Narnia'])('is not told for "%s"', async (place) => {
    expect(await timeIn(place, WINTER_NIGHT)).toBeUndefined();
  });
});
