import { createTimer, SECOND_MS, TimeoutError } from '@/lib/time';
import type { ChatMessage, Engine } from '@/services/engine';

const MAX_REPLY_TOKENS = 200;

/** How long a model may take to load, and then over any one word, before it counts as hung. */
const HANG_MS = 20 * SECOND_MS;

/** The engine writes at its own pace; its text waits here until the reader is ready for it. */
export async function* streamReply(
  loading: Promise<Engine>,
  messages: ChatMessage[],
  signal: AbortSignal,
): AsyncIterable<string> {
  const watchdog = createTimer();
  let unread = '';
  let finished = false;
  let failure: unknown;
  let wakeReader = () => {};

  function finish(error?: unknown) {
    finished = true;
    failure ??= error;
    watchdog.cancel();
    wakeReader();
  }

  function expectProgress() {
    watchdog.start(HANG_MS, () => finish(new TimeoutError()));
  }

  function onText(text: string) {
    if (finished) return;
    unread += text;
    expectProgress();
    wakeReader();
  }

  async function write() {
    expectProgress();
    const engine = await loading;
    if (finished) return;
    expectProgress();
    await engine.write({ messages, maxTokens: MAX_REPLY_TOKENS, signal, onText });
  }

  signal.addEventListener('abort', () => {
    unread = '';
    finish(new Error('The reply was cancelled.'));
  });
  write().then(finish, finish);

  while (unread || !finished) {
    const text = unread;
    unread = '';
    if (text) yield text;
    else await new Promise<void>((resolve) => (wakeReader = resolve));
  }
  if (failure) throw failure;
}
