import { WEEKDAYS, withoutDates } from '@/lib/dates';
import { withDigits } from '@/lib/numbers';
import { captured, endingWith, exactly } from '@/lib/phrases';
import { plainSpeech, wordsOf } from '@/lib/text';

const MOST_LABEL_WORDS = 4;

const TIME_WORD = exactly(
  '(\\d.*|½|a|an|the|of|and|at|in|on|for|by|past|till|half|quarters?|couple|point|oh|about|around)',
  '(am|pm|oclock|noon|midday|midnight|mornings?|afternoon|evening|night|tonight|today|tomorrow)',
  '(seconds?|secs?|minutes?|mins?|hours?|hrs?|days?|weeks?|weekdays?|weekends?|everyday|daily)',
  `(this|next|every|each|after|${WEEKDAYS.join('s?|')}s?)`,
);
const TIME_OPENING = exactly('(at|in|on|for|by|this|next|every|each|today|tonight|tomorrow)');
const REQUEST_WORD = exactly(
  '(timers?|alarms?|reminders?|countdown|count|counting|down|clock|time|snooze|wake|up|get|alert)',
  '(set|start|create|make|add|put|give|schedule|begin|turn|run|running|go|goes|off|ring|sound|extend)',
  '(cancel|delete|remove|stop|clear|erase|disable|dismiss|end|kill|silence|mute|forget|rid|shut)',
  '(i|me|my|you|your|it|to|that|there|do|does|did|is|are|be|have|has|will|would|can|could|may|let|us)',
  '(need|want|like|must|please|remember|remind|ping|beep|buzz|passed)',
  '(wait|sorry|mean|existing|active|scheduled)',
  '(new|another|more|extra|current|all|any|both|now|right|from|not|no)',
  '(how|what|when|which|long|longer|much|many|left|remaining|until|show|list|tell|check|know|see|got)',
);
const NAMED = endingWith('(called|named|labelled|labeled) *');
const TASK_MARKER = exactly('(to|about|that|of)');
// "Book a table for two", "walk for 30 minutes".
const PART_OF_THE_TASK = /^for (\d+|an)( minutes| hours?)?$/;
const MINUTES_BEFORE = /^(quarter|\d+|minutes)$/;

const plainWords = (text: string) => wordsOf(withDigits(plainSpeech(withoutDates(text))));
const isAllTime = (words: string[]) =>
  plainWords(words.join(' ')).every((word) => TIME_WORD.test(word) || word === 'to');

/** Splits "call Sam at 5 pm" before its closing words of time. */
function splitOffTime(text: string) {
  const words = text.split(' ');
  const at = words.findIndex(
    (word, place) => TIME_OPENING.test(word) && isAllTime(words.slice(place)) && place > 0,
  );
  // In "turn the oven on at 5", the "on" is the oven's.
  const split = words[at] === 'on' && TIME_OPENING.test(words[at + 1] ?? 'at') ? at + 1 : at;
  if (at < 0 || PART_OF_THE_TASK.test(withDigits(words.slice(at).join(' '))))
    return { label: text, time: '' };
  return { label: words.slice(0, split).join(' '), time: words.slice(split).join(' ') };
}

/** What follows "remind me", split into the task and the words of time around it. */
export function readReminder(text: string): { label: string; time: string } {
  const words = text.split(' ');
  const isQuarterTo = (at: number) =>
    MINUTES_BEFORE.test(withDigits(words[at - 1] ?? '')) &&
    /^\d/.test(withDigits(words[at + 1] ?? ''));
  const markerAt = words.findIndex(
    (word, at) => TASK_MARKER.test(word) && !isQuarterTo(at) && (word !== 'of' || at === 0),
  );
  if (markerAt < 0) return { label: '', time: text };
  const { label, time } = splitOffTime(words.slice(markerAt + 1).join(' '));
  return { label, time: [...words.slice(0, markerAt), time].join(' ').trim() };
}

/** What is left of a request without its words of asking and of time: "tea" in "a tea timer". */
export function labelWordsIn(text: string): string[] {
  return plainWords(text).filter((word) => !TIME_WORD.test(word) && !REQUEST_WORD.test(word));
}

export function labelIn(text: string): string {
  const [name] = captured(NAMED, text);
  if (name) return splitOffTime(name).label;
  const words = labelWordsIn(text);
  return words.length <= MOST_LABEL_WORDS ? words.join(' ') : '';
}
