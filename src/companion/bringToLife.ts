import type { Stop } from '@/lib/async';
import { runWhile, stopAll } from '@/lib/runWhile';
import { createMotionReader } from '@/senses/motion';
import { celebrate } from './celebrations';
import type { Companion } from './createCompanion';
import { forgetWhatIsDeleted } from './forgetting';
import { takeNotes } from './noteTaking';
import { ringAloud } from './ringing';
import { reactToSounds } from './soundReactions';

function listenWhileAllowed({ stores, microphone, conversation }: Companion): Stop {
  return runWhile(
    [stores.settings],
    () => stores.settings.getState().listeningOn,
    () => {
      void microphone.open();
      return () => {
        microphone.close();
        if (conversation.state.getState().phase === 'listening') conversation.hush();
      };
    },
  );
}

function loadBrainOnWaking({ conversation, brain, downloads }: Companion): Stop {
  const stopWatchingFile = downloads.brain.store.subscribe((_, before) => {
    if (before.state === 'ready') brain.release();
  });
  const stopWatching = conversation.state.subscribe((now, before) => {
    if (now.phase === 'listening' && before.phase !== 'listening') brain.warmUp();
  });
  return stopAll(stopWatching, stopWatchingFile, brain.release);
}

// A locked phone would suspend the download.
function stayAwakeForDownload({ downloads: { brain }, services }: Companion): Stop {
  return runWhile(
    [brain.store],
    () => brain.store.getState().state === 'downloading',
    services.device.keepScreenAwake,
  );
}

/** Everything that runs in the foreground. In the background, none of it does. */
function beAwake(companion: Companion): Stop {
  const { services, stores, subscription, conversation, face, feelings, reactTo } = companion;
  // Someone who never subscribed is never made known to the store.
  if (stores.subscription.getState().lastKnown !== 'none') void subscription.refresh();
  return stopAll(
    conversation.hush,
    face.start(),
    feelings.start(),
    services.device.watchAcceleration(createMotionReader(reactTo)),
    listenWhileAllowed(companion),
    reactToSounds(companion),
    ringAloud(companion),
    celebrate(companion),
    takeNotes(companion),
    forgetWhatIsDeleted(companion),
    loadBrainOnWaking(companion),
    stayAwakeForDownload(companion),
  );
}

export function bringToLife(companion: Companion): Stop {
  const { services, stores, isLoaded, foreground } = companion;
  void Promise.all(Object.values(stores).map((store) => store.load())).then(() =>
    isLoaded.setState(true),
  );
  return stopAll(
    services.device.watchForeground((inForeground) => foreground.setState(inForeground)),
    runWhile(
      [isLoaded, foreground, stores.settings],
      () => isLoaded.getState() && foreground.getState() && stores.settings.getState().onboarded,
      () => beAwake(companion),
    ),
  );
}
