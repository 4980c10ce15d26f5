import { exactly } from '@/lib/phrases';
import { choose } from '../choose';
import type { Command } from '../command';
import type { Place } from '../context';

const LET_US = '[let us|can we|shall we|can i|i want to|i would like to|do you want to|want to]';
const PLAY = `${LET_US} [play|start|open|do|have] [a|an|the|some|another] [game of|round of]`;

interface Game {
  name: string;
  place: Place;
  phrases: RegExp;
}

const GAMES: Game[] = [
  {
    name: 'Trivia',
    place: '/trivia',
    phrases: exactly(
      `${PLAY} (trivia|quiz) [quiz|game|time] [again]`,
      '(quiz|test) me',
      '(ask|give) me [a|some] (trivia|quiz) [questions?]',
    ),
  },
  {
    name: 'Dodger',
    place: '/games/dodger',
    phrases: exactly(`${PLAY} (dodgers?|dodge|dodging) [game] [again]`),
  },
  {
    name: 'Bricks',
    place: '/games/bricks',
    phrases: exactly(`${PLAY} (bricks?|brix|brick breaker|breakout) [game] [again]`),
  },
];
const ANY_GAME = exactly(
  `${LET_US} (play|start) [a|another] (game|games|something) [with me]`,
  `${LET_US} play [with me]`,
);

export const game: Command<{ choices: Game[] }> = {
  kind: 'game',
  help: [
    {
      group: 'Play',
      title: 'Trivia',
      face: 'trivia:asking',
      examples: ["Let's play trivia", 'Quiz me'],
      canStart: true,
    },
    {
      group: 'Play',
      title: 'Dodger',
      face: 'game:playing',
      examples: ["Let's play Dodger"],
      canStart: true,
    },
    {
      group: 'Play',
      title: 'Bricks',
      face: 'game:ready',
      examples: ["Let's play Bricks"],
      canStart: true,
    },
  ],
  match({ plain }) {
    const choices = ANY_GAME.test(plain)
      ? GAMES
      : GAMES.filter(({ phrases }) => phrases.test(plain));
    return choices.length > 0 ? { choices } : undefined;
  },
  async run({ choices }, talk, { goTo }) {
    const [chosen] = await choose(talk, choices, ({ name }) => name);
    talk.signOff();
    if (chosen) goTo(chosen.place);
  },
};
