import { createStore } from 'zustand/vanilla';
import { hear } from '@/commands/heard';
import { bareAnswer, chosenIndex } from '@/conversation/choice';
import type { Cue, Scene, Script, Talk } from '@/conversation/talk';
import { exactly } from '@/lib/phrases';
import { pick } from '@/lib/random';
import { listed } from '@/lib/text';
import { wait } from '@/lib/time';
import {
  newRound,
  QUESTIONS_REMEMBERED,
  ROUND_LENGTH,
  scoreOf,
  type RoundQuestion,
} from '@/trivia/round';
import type { Companion } from './createCompanion';

const REVEAL_MS = 1600;

const LETTERS = ['a|ay|eh|hey|1|one', 'b|be|bee|2|two', 'c|see|sea|3|three', 'd|dee|4|four'].map(
  (heardAs) => exactly(`[the] [letter|option|answer|number] [is] (${heardAs})`),
);
const AGAIN = exactly('[yes] [let us] (play again|again|another round|one more)');
const QUIT = exactly('(stop|end|quit|close) [the] (quiz|trivia|game|playing)', 'i am done');
const GO_ON = exactly('(go on|carry on|continue)');
const PASS = exactly(
  '(pass|skip|next) [it|this one|question]',
  '(i do not know|no idea|i give up)',
);
const NO_OPTION = -1;

function optionSaid(answer: string, { options }: RoundQuestion): number | undefined {
  if (PASS.test(bareAnswer(answer))) return NO_OPTION;
  const letter = LETTERS.findIndex((heardAs) => heardAs.test(bareAnswer(answer)));
  return letter >= 0 ? letter : chosenIndex(answer, options);
}

/** Runs rounds of trivia, answered by voice or by tap. */
export function createQuiz({ conversation, services, stores, feelings, goTo }: Companion) {
  const deal = () => newRound(stores.alreadySaid.getState().triviaQuestions);
  const round = createStore(deal);
  let scene: Scene | undefined;

  function openQuestion(): RoundQuestion | undefined {
    const { questions, choices, index } = round.getState();
    return choices.length === index ? questions[index] : undefined;
  }

  const askNext: Script = async (talk) => {
    round.setState(({ choices }) => ({ index: choices.length }));
    const question = openQuestion();
    if (!question) return tellScore(talk);
    conversation.forgetLastReply();
    const choice = await talk.ask(
      `${question.text} ${listed(question.options, 'or')}?`,
      (answer) => optionSaid(answer, question),
      {
        face: 'trivia:asking',
        retry: "I didn't catch that. Which one?",
      },
    );
    if (choice !== undefined) await mark(choice, question, talk);
  };

  async function mark(choice: number, { text, options, rightIndex }: RoundQuestion, talk: Talk) {
    const isRight = choice === rightIndex;
    round.setState(({ choices }) => ({ choices: [...choices, choice] }));
    stores.alreadySaid.update((said) => ({
      ...said,
      triviaQuestions: [...said.triviaQuestions, text].slice(-QUESTIONS_REMEMBERED),
    }));
    if (round.getState().choices.length === ROUND_LENGTH) feelings.record('game');
    services.loudspeaker.play(isRight ? 'right' : 'wrong');
    services.device.buzz(isRight ? 'cheer' : 'oops');

    const verdict = isRight
      ? pick(["That's right!", 'Spot on!', 'You got it!'])
      : `${pick(['Not quite.', 'Good guess.'])} It's ${options[rightIndex]}.`;
    await Promise.all([
      talk.say(verdict, isRight ? 'trivia:right' : 'trivia:wrong'),
      wait(REVEAL_MS),
    ]).finally(() => {
      // Even when it is talked over, the next question appears.
      round.setState(({ choices }) => ({ index: choices.length }));
    });
    await askNext(talk);
  }

  function tellScore(talk: Talk) {
    const score = scoreOf(round.getState());
    const didWell = score > ROUND_LENGTH / 2;
    return talk.say(
      `You got ${score} out of ${ROUND_LENGTH}. ${didWell ? 'Well played!' : 'Those were tricky!'}`,
      didWell ? 'celebrating' : 'happy',
    );
  }

  const playAgain: Script = (talk) => {
    round.setState(deal());
    return askNext(talk);
  };

  function answering(choice: number | undefined): Script | undefined {
    const question = openQuestion();
    return question && choice !== undefined ? (talk) => mark(choice, question, talk) : undefined;
  }

  const cue: Cue = (text) => {
    const { plain } = hear(text);
    const question = openQuestion();
    if (QUIT.test(plain)) return async () => goTo('/');
    if (GO_ON.test(plain)) return askNext;
    if (question) return answering(optionSaid(text, question));
    return round.getState().index === ROUND_LENGTH && AGAIN.test(plain) ? playAgain : undefined;
  };

  return {
    round,
    choose(choice: number) {
      const script = answering(choice);
      if (script) scene?.perform(script);
    },
    playAgain: () => scene?.perform(playAgain),
    start() {
      scene = conversation.openScene(cue);
      scene.perform(askNext);
      return scene.close;
    },
  };
}
