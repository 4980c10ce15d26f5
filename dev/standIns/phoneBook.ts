import { createStore } from 'zustand/vanilla';
import type { Contact, PhoneBook } from '@/services/phoneBook';

// From the range of numbers that the UK keeps for fiction.
const CONTACTS: Contact[] = [
  { name: 'Mom ❤️', number: '07700 900001' },
  { name: 'Sam Lee', number: '07700 900002' },
  { name: 'Sam Park', number: '07700 900003' },
  { name: 'MaryAnn', number: '07700 900004' },
  { name: 'José', number: '07700 900005' },
  { name: 'Ann Lee', nickname: 'Nan', number: '07700 900006' },
  { name: 'Priya Shah' },
];

export function createPhoneBookStandIn() {
  const dialled = createStore<string | undefined>(() => undefined);
  const phoneBook: PhoneBook = {
    contacts: async () => CONTACTS,
    dial: async (number) => dialled.setState(number),
  };
  return { ...phoneBook, dialled };
}
