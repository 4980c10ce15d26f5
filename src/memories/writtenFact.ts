import type { Fact } from './memory';
import { readFact } from './readFact';
import { leadFor } from './wording';

/** A fact from the form, kept exactly as it was typed. */
export function writtenFact(typedKey: string, typedValue: string, edited: Fact | undefined): Fact {
  const key = typedKey.trim();
  const value = typedValue.trim();
  if (edited?.key === key) return { key, value, lead: edited.lead, form: edited.form };
  // A key such as "Ana likes" is said back as it would be had it been spoken.
  const spoken = readFact(`${key} ${value}`, new Date());
  if (spoken.key === key && spoken.form === 'list') return { ...spoken, value };
  return { key, value, lead: leadFor(key), form: 'named' };
}
