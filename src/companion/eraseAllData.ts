import type { Companion } from './createCompanion';

/** Tries every part, and resolves to the names of those that could not be erased. */
export async function eraseAllData(companion: Companion): Promise<string[]> {
  const { conversation, history, stores, services } = companion;
  conversation.hush();
  companion.forgetLastTurn();
  history.erase();

  const parts = {
    memories: stores.memories.erase(),
    notes: stores.notes.erase(),
    photos: services.photoFiles.removeAll().then(stores.photos.erase),
    'game bests': stores.bests.erase(),
    'your bond': Promise.all([stores.bond.erase(), stores.alreadySaid.erase()]),
    'your city': stores.settings.save((settings) => ({ ...settings, city: null })),
    alarms: companion.alarmClock.erase(),
    'saved lookups': companion.lookups.erase(),
    'cloud permissions': stores.consentRules.erase(),
  };
  const results = await Promise.allSettled(Object.values(parts));
  return Object.keys(parts).filter((_, index) => results[index]?.status === 'rejected');
}
