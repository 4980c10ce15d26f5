import { withDigits } from '@/lib/numbers';
import { startingWith } from '@/lib/phrases';

export const ALARM =
  /(?<!(smoke|fire|car|burglar|false) )\balarms?\b(?! (code|pin|password|system))/;
export const TIMER = /\b(timers?|countdowns?|counting down)\b/;
export const ALARM_OR_TIMER = new RegExp(`${ALARM.source}|${TIMER.source}|\\breminders?\\b`);

const WANTS_ONE = startingWith(
  '[_] [_] [_] [_] (set|setting|start|begin|create|make|add|schedule|put|turn on|activate|enable)',
  '[_] [_] [_] [_] (need|want|like|give|get|have|use|new|sound|play|wake|woken|alert|count|time)',
  '[_] [_] [_] (alarm|timer|countdown) (for|at|in|on|of|every|tomorrow|tonight|please|\\d\\S*)',
  '[a|an] [_ seconds?|_ minutes?|_ hours?|_] (alarm|timer|countdown) $',
);
const TELLS_OR_ASKS = startingWith(
  '(my|the|that|his|her|your|he|she|they|it|we had|why|who|where|what|did|is|remind me)',
  '(how does|thanks|thank you|i set)',
  'i (hate|love|like|slept|missed|forgot|bought|heard|had|have a|have an|was|did|could|never|always)',
);
const DENIES = /\b(not|never)\b(?! forget)/;

/** "My alarm goes off at 6", "don't set a timer". */
export function onlyMentions(plain: string): boolean {
  return TELLS_OR_ASKS.test(plain) || DENIES.test(plain);
}

export function asksToSet(plain: string): boolean {
  return WANTS_ONE.test(withDigits(plain)) && !onlyMentions(plain);
}
