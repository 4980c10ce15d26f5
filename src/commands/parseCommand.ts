import { commands } from './commands';
import { hear } from './heard';

/** The kind of a request, with the details that its command found in the words. */
interface Request {
  kind: string;
}

const REASON = /^.+(?:[,.?!]| so) (?=\S)/;
const REPORTED_SPEECH = /\b(if|when|said|says|told|asked)\b/i;

function requestIn(text: string, now: Date): Request {
  const heard = hear(text);
  for (const command of commands) {
    const details = command.match(heard, now);
    if (details) return { ...details, kind: command.kind };
  }
  throw new Error('The last command takes whatever the others leave.');
}

/** Whether the words asked for nothing in particular. */
export function isLooseTalk({ kind }: Request): boolean {
  return kind === 'question' || kind === 'correct';
}

export function parseCommand(text: string, now: Date): Request {
  const whole = requestIn(text, now);
  // People often give their reason first: "the pasta's in, so set a timer".
  const [reason] = REASON.exec(hear(text).text) ?? [];
  if (!isLooseTalk(whole) || !reason || REPORTED_SPEECH.test(reason)) return whole;
  const afterReason = requestIn(hear(text).text.slice(reason.length), now);
  return isLooseTalk(afterReason) ? whole : afterReason;
}
