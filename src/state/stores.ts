import type { z } from 'zod';
import { alarmSchema } from '@/alarms/alarm';
import { bondSchema, NEW_BOND } from '@/character/bond';
import { moodSchema } from '@/character/mood';
import { noteSchema } from '@/chat/notes';
import { ALWAYS_ASK, consentRulesSchema } from '@/cloud/consent';
import { NO_SUBSCRIPTION, subscriptionSchema } from '@/cloud/subscription';
import { bestsSchema } from '@/games/bests';
import { weatherCacheSchema } from '@/lookup/lookups';
import { memorySchema } from '@/memories/memory';
import { photoSchema } from '@/photos/gallery';
import type { KeyValueStorage } from '@/services/storage';
import { alreadySaidSchema, NOTHING_SAID } from './alreadySaid';
import { createSaved, type StorageTrouble } from './createSaved';
import { DEFAULT_SETTINGS, settingsSchema } from './settings';
import { listShelf, recordShelf } from './shelves';

/** Everything that the app stores, one store for each kind of record. */
export function createStores(storage: KeyValueStorage, report: (trouble: StorageTrouble) => void) {
  function record<T>(name: string, schema: z.ZodType<T>, empty: NoInfer<T>) {
    return createSaved(recordShelf(storage, name, schema, empty), report);
  }

  function list<T extends { id: string }>(
    name: string,
    schema: z.ZodType<T>,
    timeOf: (entry: T) => string,
  ) {
    return createSaved(listShelf(storage, name, schema, timeOf), report);
  }

  return {
    settings: record('settings', settingsSchema, DEFAULT_SETTINGS),
    consentRules: record('consent', consentRulesSchema, ALWAYS_ASK),
    subscription: record('subscription', subscriptionSchema, NO_SUBSCRIPTION),
    bond: record('bond', bondSchema, NEW_BOND),
    mood: record('mood', moodSchema, { current: 'cheerful', updatedAt: null }),
    bests: record('bests', bestsSchema, {}),
    weatherCache: record('weather', weatherCacheSchema, []),
    alreadySaid: record('alreadySaid', alreadySaidSchema, NOTHING_SAID),
    memories: list('memories', memorySchema, (memory) => memory.updatedAt),
    notes: list('notes', noteSchema, (note) => note.createdAt),
    photos: list('photos', photoSchema, (photo) => photo.takenAt),
    alarms: list('alarms', alarmSchema, (alarm) => alarm.fireAt),
  };
}

export type Stores = ReturnType<typeof createStores>;
