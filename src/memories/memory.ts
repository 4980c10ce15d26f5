import { z } from 'zod';

export const MAX_KEY_LENGTH = 40;
export const MAX_VALUE_LENGTH = 200;
/** With every field full of four-byte characters, this many take half of Android's 6 MB. */
export const MAX_MEMORIES = 2000;

const factSchema = z.object({
  key: z.string().min(1),
  value: z.string().min(1),
  /** The words that come before the value when it is said back: "you parked". */
  lead: z.string(),
  /**
   * named: the owner chose the key ("my birthday is…"). In the other forms the app made it up.
   * state: how something is now ("I parked…"). list: one of many ("Ana likes…"). loose: the rest.
   */
  form: z.enum(['named', 'state', 'list', 'loose']),
});

export const memorySchema = factSchema.extend({
  id: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type Fact = z.infer<typeof factSchema>;
export type Memory = z.infer<typeof memorySchema>;

/** Counts an emoji as one character, where `length` would count two. */
export function lengthOf(text: string): number {
  return [...text].length;
}

export function overlongPart({ key, value }: Fact): 'key' | 'value' | undefined {
  if (lengthOf(key) > MAX_KEY_LENGTH) return 'key';
  return lengthOf(value) > MAX_VALUE_LENGTH ? 'value' : undefined;
}
