import { pick, shuffled } from '@/lib/random';
import type { Question } from './question';
import { questionsBySubject } from './questions';

export const ROUND_LENGTH = 5;
/** This many other questions come before one is asked again. */
export const QUESTIONS_REMEMBERED = 120;

export interface RoundQuestion {
  text: string;
  options: string[];
  rightIndex: number;
}

export interface Round {
  questions: RoundQuestion[];
  /** The option chosen for each question so far. */
  choices: number[];
  /** The question on screen; past the last one, the score is. */
  index: number;
}

function withShuffledOptions([text, right, ...wrong]: Question): RoundQuestion {
  const options = shuffled([right, ...wrong]);
  return { text, options, rightIndex: options.indexOf(right) };
}

/** Five questions from five subjects, none of them asked lately, with their options shuffled. */
export function newRound(askedLately: readonly string[]): Round {
  const subjects = Object.values(questionsBySubject).map((questions) => {
    const fresh = questions.filter(([text]) => !askedLately.includes(text));
    return fresh.length > 0 ? fresh : questions;
  });
  // The subjects with the most left go first, so that none runs out early.
  const fullest = shuffled(subjects)
    .sort((a, b) => b.length - a.length)
    .slice(0, ROUND_LENGTH);
  return { questions: shuffled(fullest).map(pick).map(withShuffledOptions), choices: [], index: 0 };
}

export function scoreOf({ questions, choices }: Round): number {
  return choices.filter((choice, index) => choice === questions[index]?.rightIndex).length;
}
