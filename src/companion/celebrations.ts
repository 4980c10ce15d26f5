import { levelFor, TOP_LEVEL } from '@/character/bond';
import type { Script } from '@/conversation/talk';
import { stopAll, watchAll } from '@/lib/runWhile';
import { createTimer, localDay, SECOND_MS } from '@/lib/time';
import { greetingsFor } from '@/memories/occasions';
import type { Companion } from './createCompanion';

const QUIET_MOMENT_MS = 2 * SECOND_MS;

/** Celebrates a new bond level, a birthday or an anniversary, at the next quiet moment. */
export function celebrate({ stores, services, conversation }: Companion) {
  const { bond, memories, alreadySaid } = stores;
  const moment = createTimer();
  const openedOn = localDay(new Date());
  let celebratedLevel = levelFor(bond.getState().points);

  function newLevel(): Script | undefined {
    const level = levelFor(bond.getState().points);
    const hasGrown = level > celebratedLevel;
    celebratedLevel = level;
    const cheer =
      level === TOP_LEVEL
        ? "Look, I've blossomed! That's all thanks to you."
        : `Look, my sprout grew! We're at level ${level}.`;
    return hasGrown ? (talk) => talk.say(cheer, 'growing') : undefined;
  }

  function occasion(): Script | undefined {
    const today = localDay(new Date());
    // Or a phone left on overnight would say it at midnight, to an empty room.
    const isOwnerAbout =
      openedOn === today || localDay(bond.getState().lastInteraction ?? new Date(0)) === today;
    if (!isOwnerAbout || alreadySaid.getState().lastGreetingDay === today) return undefined;
    const greetings = greetingsFor(memories.getState(), new Date());
    if (greetings.length === 0) return undefined;
    alreadySaid.update((said) => ({ ...said, lastGreetingDay: today }));
    return (talk) => talk.say(greetings.join(' '), 'celebrating');
  }

  function speakUp() {
    const script = conversation.isIdle() && (newLevel() ?? occasion());
    if (!script) return;
    services.loudspeaker.play('fanfare');
    conversation.remark(script);
  }

  return stopAll(
    watchAll([conversation.state, bond], () => moment.start(QUIET_MOMENT_MS, speakUp)),
    moment.cancel,
  );
}
