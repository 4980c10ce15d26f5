import { isRinging } from '@/alarms/alarm';
import { announcementOf } from '@/alarms/wording';
import { hear } from '@/commands/heard';
import { parseCommand } from '@/commands/parseCommand';
import type { Cue } from '@/conversation/talk';
import { exactly } from '@/lib/phrases';
import { runWhile, stopAll, watchAll } from '@/lib/runWhile';
import type { Companion } from './createCompanion';

// Low enough for the recogniser to hear "stop" over it.
const CHIME_VOLUME = 0.6;

const HEARD_IT = exactly(
  '(ok|okay|thanks|thank you|got it|all right|alright|shut up|i am up|i am awake)',
  '[_] [_] (stop|dismiss|silence|quiet|hush|enough) [it|that|ringing|the noise|pistachio]',
  '(turn|shut|switch) (it|that) off',
);
const ANSWERS_A_RING = ['stopAlarm', 'snooze', 'extendTimer'];

/** Announces each alarm that rings, plays the chime, and takes "stop" without the wake phrase. */
export function ringAloud({ stores: { alarms }, services, alarmClock, conversation }: Companion) {
  const ringing = () => alarms.getState().filter(isRinging);

  const cue: Cue = (text) => {
    if (HEARD_IT.test(hear(text).plain)) return async () => alarmClock.stopRinging();
    const { kind } = parseCommand(text, new Date());
    return ANSWERS_A_RING.includes(kind) ? async () => conversation.replyTo(text) : undefined;
  };

  function announce() {
    const scene = conversation.openScene(cue);
    const announced = new Set<string>();
    const stopWatching = watchAll([alarms], () => {
      const fresh = ringing().filter(({ id }) => !announced.has(id));
      fresh.forEach(({ id }) => announced.add(id));
      const now = conversation.state.getState();
      const isOwnerTalking = now.phase === 'listening' && now.transcript !== '';
      if (fresh.length > 0 && !isOwnerTalking)
        scene.perform((talk) => talk.say(fresh.map(announcementOf).join(' '), 'alarm:ringing'));
    });
    return stopAll(stopWatching, scene.close);
  }

  const chime = () => services.loudspeaker.play('chime', { loop: true, volume: CHIME_VOLUME }).stop;

  return stopAll(
    alarmClock.watch(),
    runWhile([alarms], () => ringing().length > 0, announce),
    runWhile([alarms], alarmClock.needsChime, chime),
  );
}
