import { expect, test, vi } from 'vitest';
import { phoneBook } from '@/phone/phoneBook';

const { getAllDetails, openURL } = vi.hoisted(() => ({ getAllDetails: vi.fn(), openURL: vi.fn() }));

vi.mock('expo-contacts', () => ({ Contact: { getAllDetails }, ContactField: {} }));
vi.mock('expo-linking', () => ({ openURL }));

function contactsFrom(...details: object[]) {
  getAllDetails.mockResolvedValue(details);
  return phoneBook.contacts();
}

const home = { label: 'home', number: '1' };

test.each([
  ['the mobile', [home, { label: 'mobile', number: '2' }], '2'],
  ['the iPhone', [home, { label: 'iPhone', number: '2' }], '2'],
  ['the first, when the mobile is blank', [{ label: 'mobile', number: '' }, home], '1'],
  ['missing, when there is none', [], undefined],
])('the number is %s', async (_, phones, number) => {
  expect(await contactsFrom({ fullName: 'Sam', phones })).toEqual([{ name: 'Sam', number }]);
});

test('a nickname is read from where each platform keeps it', async () => {
  const contacts = await contactsFrom(
    { fullName: 'Ann Lee', nickname: 'Nan' },
    { fullName: 'Bob Lee', extraNames: [{ name: null }, { name: 'Pop' }] },
  );
  expect(contacts.map(({ nickname }) => nickname)).toEqual(['Nan', 'Pop']);
});

test('a business goes by its company, and the nameless are left out', async () => {
  const contacts = await contactsFrom({ fullName: '', company: 'Dentist' }, { fullName: null });
  expect(contacts).toEqual([{ name: 'Dentist' }]);
});

test.each([
  ['\u202a+1 (555) 010\u20114477\u202c', 'tel:+15550104477'],
  ['*31#555', 'tel:*31%23555'],
  ['//555?body=x', 'tel:%2F%2F555%3Fbody%3Dx'],
])('%j is dialled as %s', async (number, url) => {
  await phoneBook.dial(number);
  expect(openURL).toHaveBeenLastCalledWith(url);
});
