import { Contact as SystemContact, ContactField, type PartialContactDetails } from 'expo-contacts';
import { openURL } from 'expo-linking';
import type { Contact, PhoneBook } from '@/services/phoneBook';

// A nickname is a field of its own on iOS, and an extra name on Android. Each ignores the other's.
const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.NICKNAME,
  ContactField.EXTRA_NAMES,
  ContactField.PHONES,
] as const;

const MOBILE_LABEL = /^(mobile|cell|iphone)$/i;
// Pasted numbers often carry invisible marks of writing direction.
const NUMBER_LAYOUT = /[\s().\u200e-\u2015\u202a-\u202e-]/g;

function toContact(details: Partial<PartialContactDetails<typeof FIELDS>>): Contact {
  const { fullName, company, extraNames, phones } = details;
  const nickname = details.nickname || extraNames?.find(({ name }) => name)?.name;
  const numbered = phones?.filter(({ number }) => number) ?? [];
  const phone = numbered.find(({ label }) => label && MOBILE_LABEL.test(label)) ?? numbered[0];
  return { name: fullName || company || nickname || '', nickname, number: phone?.number };
}

export const phoneBook: PhoneBook = {
  async contacts() {
    const everyone = await SystemContact.getAllDetails(FIELDS);
    return everyone.map(toContact).filter(({ name }) => name);
  },

  async dial(number) {
    const encoded = encodeURIComponent(number.replace(NUMBER_LAYOUT, ''));
    await openURL(`tel:${encoded.replace('%2B', '+')}`);
  },
};
