import type { Command } from '../command';

const LONGEST_TURN = 600;

export const tooLong: Command = {
  kind: 'tooLong',
  help: [],
  match: ({ text }) => (text.length > LONGEST_TURN ? {} : undefined),
  run: (_, talk) =>
    talk.say(
      "That's more than I can take in at once. Could you say it in smaller pieces?",
      'confused',
    ),
};
