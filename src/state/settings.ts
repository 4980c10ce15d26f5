import { z } from 'zod';

const citySchema = z.object({
  name: z.string(),
  region: z.string(),
  country: z.string(),
  lat: z.number(),
  lon: z.number(),
});

export const settingsSchema = z.object({
  onboarded: z.boolean(),
  listeningOn: z.boolean(),
  gazeOn: z.boolean(),
  engine: z.enum(['builtin', 'downloaded']),
  city: citySchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  onboarded: false,
  listeningOn: true,
  gazeOn: false,
  engine: 'builtin',
  city: null,
};
