import { exactly } from '@/lib/phrases';
import { whenSaid, type Command } from '../command';
import { offerSubscription, speakCloudAnswer } from '../info/cloudAnswers';
import { takeStill } from './posing';

const WHAT_IS_THIS = exactly(
  'what (is this|are these) [thing|object] [called|here|i am holding|in my hand]',
  '(tell me|do you know|guess) what (this is|i am holding)',
  'what (am i holding|do you see|can you see) [up]',
  '(identify|recognise|recognize|look at) this [thing|object]',
);

export const describe: Command = {
  kind: 'describe',
  help: [
    {
      group: 'Camera',
      title: 'Identify an object (subscription)',
      face: 'confused',
      examples: ['What is this?', 'What am I holding?'],
    },
  ],
  match: whenSaid(WHAT_IS_THIS),
  async run(_, talk, context) {
    if (!context.subscription.isActive()) return offerSubscription('vision', talk, context);
    const stillUri = await takeStill('Hold it up for me.', talk, context);
    if (!stillUri) return;

    const answer = await context
      .askCloud({ type: 'vision', stillUri }, talk.signal)
      .finally(() => context.services.photoFiles.remove(stillUri));
    if (answer === 'offline')
      return talk.say("I can't reach the cloud, and I can't recognise things on my own.", 'sorry');
    await speakCloudAnswer(answer, 'vision', talk, context);
  },
};
