import { createStore } from 'zustand/vanilla';
import type { Place } from '@/commands/context';
import { createResponder } from '@/commands/respond';
import { createConversation } from '@/conversation/conversation';
import { createMicrophone } from '@/conversation/microphone';
import type { Talk } from '@/conversation/talk';
import type { Services } from '@/services';
import { createStores } from '@/state/stores';
import { createAbilities } from './createAbilities';
import { createFace } from './face';
import { createFeelings } from './feelings';
import { createOwnSounds } from './ownSounds';
import { createReactions } from './reactions';

const STORAGE_NOTICES = {
  unreadable: 'Some saved data couldn’t be read. It has been kept, and nothing will overwrite it.',
  unsaved: 'That couldn’t be saved. Check that the phone has some free space.',
};

/** Builds the character from the services handed in. Nothing runs until `bringToLife`. */
export function createCompanion(outside: Services, goTo: (place: Place) => void) {
  const services = { ...outside, loudspeaker: createOwnSounds(outside.loudspeaker) };
  /** A short message for the owner, shown over whatever screen is open. */
  const notice = createStore<string | undefined>(() => undefined);
  const stores = createStores(services.storage, (trouble) =>
    notice.setState(STORAGE_NOTICES[trouble]),
  );
  const abilities = createAbilities(services, stores);
  const feelings = createFeelings(stores, services.device);
  const responder = createResponder({ ...abilities, goTo });

  function respond(text: string, talk: Talk) {
    feelings.record('turn');
    return responder.respond(text, talk);
  }

  const canHear = (): boolean => microphone.status.getState() === 'on';
  const conversation = createConversation(services.voice, { ...responder, respond }, canHear);
  const microphone = createMicrophone(services, conversation.ears);
  const face = createFace(conversation.state, stores.mood);

  return {
    ...abilities,
    services,
    goTo,
    notice,
    isLoaded: createStore(() => false),
    foreground: createStore(() => false),
    conversation,
    microphone,
    face,
    feelings,
    reactTo: createReactions(face, feelings, services.device),
    forgetLastTurn() {
      conversation.forgetLastReply();
      responder.dropThread();
    },
  };
}

export type Companion = ReturnType<typeof createCompanion>;
