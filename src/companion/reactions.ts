import type { Interaction } from '@/character/bond';
import type { ExpressionTag } from '@/character/tags';
import type { Motion } from '@/senses/motion';
import type { Touch } from '@/senses/touch';
import type { Buzz, Device } from '@/services/device';
import type { Face } from './face';
import type { Feelings } from './feelings';

const REACTIONS: Record<Touch | Motion, { face: ExpressionTag; buzz: Buzz; counts: Interaction }> =
  {
    tap: { face: 'touch:tap', buzz: 'tick', counts: 'attention' },
    stroke: { face: 'touch:stroke', buzz: 'soft', counts: 'stroke' },
    tickle: { face: 'touch:tickle', buzz: 'bump', counts: 'attention' },
    cuddle: { face: 'touch:cuddle', buzz: 'cheer', counts: 'cuddle' },
    pickup: { face: 'motion:pickup', buzz: 'soft', counts: 'attention' },
    shake: { face: 'motion:shake', buzz: 'thud', counts: 'attention' },
  };

export function createReactions(face: Face, feelings: Feelings, device: Device) {
  return (event: Touch | Motion) => {
    const reaction = REACTIONS[event];
    face.react(reaction.face);
    device.buzz(reaction.buzz);
    feelings.record(reaction.counts);
  };
}
