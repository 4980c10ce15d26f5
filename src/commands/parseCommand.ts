import { commands } from './commands';
import { hear, type Heard } from './heard';

/** The kind of a request, with the details that its command found in the words. */
interface Request {
  kind: string;
}

const REASON = /^.+(?:[,.?!]| so) (?=\S)/;
const REPORTED_SPEECH = /\b(if|when|said|says|told|asked)\b/i;

function requestIn(heard: Heard, now: Date): Request {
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
  const heard = hear(text);
  const whole = requestIn(heard, now);
  if (!isLooseTalk(whole)) return whole;

  // People often give their reason first: "the pasta's in, so set a timer".
  const [reason] = REASON.exec(heard.text) ?? [];
  if (!reason || REPORTED_SPEECH.test(reason)) return whole;
  const afterReason = requestIn(hear(heard.text.slice(reason.length)), now);
  return isLooseTalk(afterReason) ? whole : afterReason;
}
