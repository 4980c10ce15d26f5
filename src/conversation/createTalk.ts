import type { AskOptions, Line, Responder, Talk } from './talk';
import { yesOrNo } from './yesOrNo';

const MOST_RETRIES = 2;

export interface Question {
  isYesOrNo: boolean;
  isAnsweredBy(text: string): boolean;
  /** Whether these words go to the script that asked, instead of starting a new turn. */
  takes(text: string): boolean;
}

/** What the conversation does for a turn. */
export interface Stage {
  signal: AbortSignal;
  previousReply: Line[];
  show(line: Line): void;
  speak(line: Line): Promise<void>;
  /** Speaks the line, and resolves to the words that the question takes, or to '' on silence. */
  ask(line: Line, question: Question): Promise<string>;
  signOff(): void;
}

export function createTalk(stage: Stage, classify: Responder['classify']): Talk {
  const { signal, previousReply, signOff } = stage;

  function endIfInterrupted() {
    if (signal.aborted) throw new Error('The turn was interrupted.');
  }

  async function uninterrupted<T>(step: () => Promise<T>): Promise<T> {
    endIfInterrupted();
    const result = await step();
    endIfInterrupted();
    return result;
  }

  async function ask<T>(
    wording: string,
    understand: (answer: string) => T | undefined,
    { face = 'curious', retry }: AskOptions = {},
  ): Promise<T | undefined> {
    const isAnsweredBy = (text: string) => understand(text) !== undefined;
    const isRepeat = (text: string) => classify(text) === 'repeat';
    const isUnclear = (text: string) => retry !== undefined && classify(text) === 'other';
    const question: Question = {
      isYesOrNo: understand === yesOrNo,
      isAnsweredBy,
      takes: (text) => isAnsweredBy(text) || isRepeat(text) || isUnclear(text),
    };

    async function put(text: string, retriesLeft: number): Promise<T | undefined> {
      const answer = await uninterrupted(() => stage.ask({ text, face }, question));
      if (!answer) return undefined;
      if (isAnsweredBy(answer)) return understand(answer);
      if (isRepeat(answer)) return put(wording, retriesLeft);
      return retry && retriesLeft > 0 ? put(retry, retriesLeft - 1) : undefined;
    }
    return put(wording, MOST_RETRIES);
  }

  return {
    signal,
    previousReply,
    signOff,
    ask,
    say: (text, face = 'talking', voice) => uninterrupted(() => stage.speak({ text, face, voice })),
    show(face) {
      endIfInterrupted();
      stage.show({ text: '', face });
    },
    async askOpenly(question) {
      const isAnswer = (text: string) => yesOrNo(text) !== undefined || classify(text) === 'other';
      const answer = await ask(question, (text) => (isAnswer(text) ? text : undefined));
      return answer && yesOrNo(answer) === undefined ? answer : undefined;
    },
    confirm: async (question) => (await ask(question, yesOrNo)) === true,
  };
}
