import { startingWith } from '@/lib/phrases';

export const ALARM =
  /(?<!(smoke|fire|car|burglar|false) )\balarms?\b(?! (code|pin|password|system))/;
export const TIMER = /\b(timers?|countdowns?)\b/;
export const ALARM_OR_TIMER = new RegExp(`${ALARM.source}|${TIMER.source}|\\breminders?\\b`);

const TELLS_OR_ASKS = startingWith(
  '(my|the|that|his|her|your|he|she|they|it|we had|why|who|where|what|did|is|remind me)',
  '(thanks|thank you|i set)',
  'i (hate|love|like|slept|missed|forgot|bought|heard|had|have a|have an|was|did|could|never|always)',
);
const DENIES = /\b(not|never)\b(?! forget)/;

/** False for talk that only mentions one: "my alarm goes off at 6", "don't set a timer". */
export function asksToSet(plain: string): boolean {
  return !TELLS_OR_ASKS.test(plain) && !DENIES.test(plain);
}
