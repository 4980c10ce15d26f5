import { commands } from './commands';
import { hear } from './heard';

/** The kind of a request, with the details that its command found in the words. */
interface Request {
  kind: string;
}

export function parseCommand(text: string, now: Date): Request {
  const heard = hear(text);
  for (const command of commands) {
    const details = command.match(heard, now);
    if (details) return { ...details, kind: command.kind };
  }
  throw new Error('The last command takes whatever the others leave.');
}
