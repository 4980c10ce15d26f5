import type { ExpressionTag } from '@/character/tags';
import type { Script } from '@/conversation/talk';
import type { Moment } from '@/games/game';
import { pick } from '@/lib/random';
import type { Buzz } from '@/services/device';
import type { SoundName } from '@assets/sounds';
import type { Companion } from '../createCompanion';

const EFFECTS: Record<Moment['kind'], { sound: SoundName; buzz: Buzz; face?: ExpressionTag }> = {
  bounce: { sound: 'bounce', buzz: 'soft' },
  score: { sound: 'collect', buzz: 'tick' },
  feat: { sound: 'right', buzz: 'bump', face: 'game:scored' },
  hit: { sound: 'hit', buzz: 'thud', face: 'game:hit' },
};

export function cheerOn({ services, face }: Companion, { kind }: Moment) {
  const effect = EFFECTS[kind];
  services.loudspeaker.play(effect.sound);
  services.device.buzz(effect.buzz);
  if (effect.face) face.react(effect.face);
}

export function tellResult({ services }: Companion, score: number, toBeat: number): Script {
  const isBest = score > toBeat;
  const remark = isBest
    ? pick(["That's a new best!", 'A new best! My leaves are trembling.', 'Your best yet!'])
    : pick(['Good game!', 'Nicely steered!', 'Phew, that was fun!']);

  return (talk) => {
    const jingle = services.loudspeaker.play(isBest ? 'fanfare' : 'game-over');
    talk.signal.addEventListener('abort', jingle.stop);
    if (isBest) services.device.buzz('cheer');
    return talk.say(`${score} points. ${remark}`, isBest ? 'game:best' : 'game:over');
  };
}
