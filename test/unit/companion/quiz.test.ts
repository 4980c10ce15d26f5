import { expect, test } from 'vitest';
import { createQuiz } from '@/companion/quiz';
import { chosenIndex } from '@/conversation/choice';
import { questionsBySubject } from '@/trivia/questions';
import { newRound } from '@/trivia/round';
import { openDesk, pass } from '../desk';

const PLANETS = {
  text: 'Which planet is largest?',
  options: ['Mercury', 'Jupiter', 'Mars', 'Neptune'],
  rightIndex: 1,
};

async function openDeskInAQuiz() {
  const desk = await openDesk();
  const quiz = createQuiz(desk);
  quiz.round.setState({ questions: Array(5).fill(PLANETS) });
  quiz.start();
  return { ...desk, choices: () => quiz.round.getState().choices };
}

test.each(['Jupiter', "I think it's jupiter", 'B', 'bee', 'be', 'the second one', 'option B.'])(
  '"%s" picks the second option',
  async (answer) => {
    const desk = await openDeskInAQuiz();
    await desk.reply();
    await desk.answer(answer);
    expect(desk.choices()).toEqual([1]);
  },
);

test.each(['banana bread', 'Mars or Jupiter'])(
  '"%s" is asked again, not marked wrong',
  async (answer) => {
    const desk = await openDeskInAQuiz();
    await desk.reply();
    expect(await desk.answer(answer)).toMatch(/didn't catch that/);
    expect(desk.choices()).toEqual([]);
  },
);

test('the echo of the options is no answer', async () => {
  const desk = await openDeskInAQuiz();
  await desk.answer('which planet is largest Mercury Jupiter Mars or Neptune');
  expect(desk.choices()).toEqual([]);
});

test('an answer after a long think needs no wake phrase', async () => {
  const desk = await openDeskInAQuiz();
  await pass(30_000);
  await desk.answer('Mars');
  expect(desk.choices()).toEqual([2]);
});

test('a round ends with the score out of 5', async () => {
  const desk = await openDeskInAQuiz();
  await desk.reply();
  for (const answer of ['B', 'B', 'C', 'B', 'D']) await desk.answer(answer);
  expect(desk.spoken().at(-1)).toMatch(/^You got 3 out of 5/);
});

test('twenty rounds bring no repeats', () => {
  const asked = [];
  for (let round = 0; round < 20; round += 1)
    asked.push(...newRound(asked).questions.map(({ text }) => text));
  expect(new Set(asked).size).toBe(100);
});

test('every option of every question is picked by saying it', () => {
  const questions = Object.values(questionsBySubject).flat();
  const missed = questions.flatMap(([, ...options]) =>
    options.filter((option, index) => chosenIndex(option, options) !== index),
  );
  expect(missed).toEqual([]);
});
