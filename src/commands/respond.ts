import type { Responder, Talk } from '@/conversation/talk';
import { startingWith } from '@/lib/phrases';
import { SaveError } from '@/lib/saved';
import { OutOfReachError } from '@/lookup/lookups';
import { commands } from './commands';
import type { CommandContext, Thread } from './context';
import { hear } from './heard';
import { isLooseTalk, parseCommand } from './parseCommand';

const ASKS_SOMETHING = startingWith(
  '(what|when|where|who|why|how|which|tell|explain|let us)',
  '(is|are|do|does|did|can|should|will) (i|you|it|we|there|the|my)',
);

function apologyFor(error: unknown): string {
  if (error instanceof OutOfReachError) return "I can't reach that right now.";
  if (error instanceof SaveError)
    return "I couldn't save that, so nothing has changed. Is the phone full?";
  return 'Sorry, something went wrong there.';
}

/** Connects the conversation to the commands. */
export function createResponder(
  context: Omit<CommandContext, 'thread'>,
): Responder & { dropThread(): void } {
  let thread: Thread = {};
  const dropThread = () => void (thread = {});

  async function respond(text: string, talk: Talk) {
    const request = parseCommand(text, new Date());
    const command = commands.find(({ kind }) => kind === request.kind);
    if (!command?.keepsThread) dropThread();
    try {
      await command?.run(request, talk, { ...context, thread });
    } catch (error) {
      await talk.say(apologyFor(error), 'sorry');
    }
  }

  return {
    respond,
    dropThread,
    classify(text) {
      const request = parseCommand(text, new Date());
      if (request.kind === 'repeat') return 'repeat';
      return isLooseTalk(request) && !ASKS_SOMETHING.test(hear(text).plain) ? 'other' : 'request';
    },
  };
}
