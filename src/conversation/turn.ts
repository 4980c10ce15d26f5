import type { AskOptions, Cue, Line, Responder, Talk } from './talk';
import { yesOrNo } from './yesOrNo';

const MOST_RETRIES = 2;

/** A reply to the owner, a passing remark, or a part of the scene that has this cue. */
export type Cause = 'reply' | 'remark' | Cue;

interface Question {
  isYesOrNo: boolean;
  /** Whether the words are plainly an answer, and so may cut the question short. */
  expects(text: string): boolean;
  /** Whether the words go to the script that asked, instead of starting a new turn. */
  takes(text: string): boolean;
  /** Hands over the answer, or '' for silence. */
  settle(text: string): void;
}

/** What the conversation does for a turn. */
interface Host {
  previousReply: Line[];
  classify: Responder['classify'];
  show(line: Line): void;
  speak(line: Line, beginsReply: boolean): Promise<void>;
  listenForAnswer(): void;
}

/** One run of a script: the Talk that it is given, and the question that it is waiting on. */
export function createTurn(cause: Cause, host: Host) {
  const control = new AbortController();
  let question: Question | undefined;
  let listensAfter = cause === 'reply';
  let beginsReply = true;

  function endIfInterrupted() {
    if (control.signal.aborted) throw new Error('The turn was interrupted.');
  }

  async function speak(line: Line) {
    endIfInterrupted();
    await host.speak(line, beginsReply);
    beginsReply = false;
    endIfInterrupted();
  }

  async function put(line: Line, asked: Omit<Question, 'settle'>): Promise<string> {
    const answered = new Promise<string>((settle) => (question = { ...asked, settle }));
    await speak(line);
    host.listenForAnswer();
    const answer = await answered;
    question = undefined;
    beginsReply = true;
    if (!answer) listensAfter = false;
    endIfInterrupted();
    return answer;
  }

  function ask<T>(
    wording: string,
    understand: (answer: string) => T | undefined,
    { face = 'curious', retry, answers }: AskOptions = {},
  ) {
    const isUnderstood = (text: string) => understand(text) !== undefined;
    const isRepeat = (text: string) => host.classify(text) === 'repeat';
    const isUnclear = (text: string) =>
      retry !== undefined && yesOrNo(text) !== false && host.classify(text) === 'other';
    const asked = {
      isYesOrNo: answers === 'yesOrNo',
      expects: (text: string) => answers !== 'anyWords' && isUnderstood(text),
      takes: (text: string) => isUnderstood(text) || isRepeat(text) || isUnclear(text),
    };

    async function attempt(text: string, retriesLeft: number): Promise<T | undefined> {
      const answer = await put({ text, face }, asked);
      if (!answer) return undefined;
      if (isUnderstood(answer)) return understand(answer);
      if (isRepeat(answer)) return attempt(wording, retriesLeft);
      return retry && retriesLeft > 0 ? attempt(retry, retriesLeft - 1) : undefined;
    }
    return attempt(wording, MOST_RETRIES);
  }

  const talk: Talk = {
    signal: control.signal,
    previousReply: host.previousReply,
    ask,
    say: (text, face = 'talking', voice) => speak({ text, face, voice }),
    confirm: async (wording) => (await ask(wording, yesOrNo, { answers: 'yesOrNo' })) === true,
    async askOpenly(wording) {
      const isAnswer = (text: string) =>
        yesOrNo(text) !== undefined || host.classify(text) === 'other';
      const answer = await ask(wording, (text) => (isAnswer(text) ? text : undefined), {
        answers: 'anyWords',
      });
      if (!answer || yesOrNo(answer) === undefined) return answer;
      return yesOrNo(answer) ? talk.askOpenly('Go ahead.') : undefined;
    },
    show(face) {
      endIfInterrupted();
      host.show({ text: '', face });
    },
    signOff() {
      listensAfter = false;
    },
  };

  return {
    cause,
    talk,
    question: () => question,
    listensAfter: () => listensAfter,
    cancel() {
      control.abort();
      question?.settle('');
    },
  };
}

export type Turn = ReturnType<typeof createTurn>;
