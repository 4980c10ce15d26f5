import { createAlarmClock } from '@/alarms/alarmClock';
import { createBrain } from '@/chat/brain';
import { createHistory } from '@/chat/history';
import { createConsent } from '@/cloud/consent';
import { createCloudGate } from '@/cloud/gate';
import { createSubscription } from '@/cloud/subscription';
import { createDownload } from '@/downloads/download';
import { MODELS } from '@/downloads/models';
import { createLookups } from '@/lookup/lookups';
import { createMemoryBook } from '@/memories/memoryBook';
import { createBooth } from '@/photos/booth';
import { createGallery } from '@/photos/gallery';
import type { Services } from '@/services';
import type { Stores } from '@/state/stores';

/** Joins each subject's rules to its stores and services, for commands and screens to share. */
export function createAbilities(services: Services, stores: Stores) {
  const { newId } = services.device;
  const downloads = {
    brain: createDownload(MODELS.brain, services.modelFiles),
    ears: createDownload(MODELS.ears, services.modelFiles),
  };
  const brain = createBrain({
    engines: services.engines,
    preferred: () => stores.settings.getState().engine,
    modelUri: downloads.brain.uri,
  });
  const subscription = createSubscription(stores.subscription, services.billing, newId);
  const consent = createConsent(stores.consentRules);

  return {
    services,
    stores,
    downloads,
    brain,
    subscription,
    consent,
    askCloud: createCloudGate(services, subscription, consent),
    alarmClock: createAlarmClock(stores.alarms, services.alarmScheduler),
    booth: createBooth(),
    gallery: createGallery(stores.photos, services.photoFiles, newId),
    history: createHistory(brain, stores.notes, newId),
    lookups: createLookups(services.lookup, stores.weatherCache),
    memoryBook: createMemoryBook(stores.memories, newId),
  };
}
