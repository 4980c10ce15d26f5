import type { AlarmClock } from '@/alarms/alarmClock';
import type { Brain } from '@/chat/brain';
import type { History } from '@/chat/history';
import type { CloudGate } from '@/cloud/gate';
import type { Subscription } from '@/cloud/subscription';
import type { Script } from '@/conversation/talk';
import type { GameName } from '@/games/bests';
import type { Lookups } from '@/lookup/lookups';
import type { Memory } from '@/memories/memory';
import type { MemoryBook } from '@/memories/memoryBook';
import type { Booth } from '@/photos/booth';
import type { Gallery } from '@/photos/gallery';
import type { Services } from '@/services';
import type { Stores } from '@/state/stores';

export type Place =
  | '/'
  | '/things-to-say'
  | '/settings'
  | '/memories'
  | '/notes'
  | '/gallery'
  | '/subscription'
  | '/trivia'
  | `/stories/${string}`
  | `/games/${GameName}`;

/** What "that" means in "undo that", and "it" in "no, it's 5 May". Lasts until the next request. */
export interface Thread {
  memory?: Memory;
  /** The script that applies a correction, or undefined when the words are none. */
  amend?(correction: string): Script | undefined;
  undo?: { run(): Promise<unknown>; confirmation: string };
}

/** What a command is given to work with. */
export interface CommandContext {
  services: Services;
  stores: Stores;
  thread: Thread;
  goTo(place: Place): void;
  alarmClock: AlarmClock;
  askCloud: CloudGate;
  booth: Booth;
  brain: Brain;
  gallery: Gallery;
  history: History;
  lookups: Lookups;
  memoryBook: MemoryBook;
  subscription: Subscription;
}
