import { exactly } from '@/lib/phrases';
import { pick } from '@/lib/random';
import { whenSaid, type Command } from '../command';
import { takeStill } from './posing';

const PHOTO = '(photo|photograph|picture|pic|selfie|snapshot)';

const TAKE_A_PHOTO = exactly(
  `[let us|can we|i want to|i would like to] (take|snap|shoot|grab) [a|my|our|another|one more] [quick|nice] ${PHOTO} [of me|of us|for me|together|now]`,
  '(say cheese|selfie|selfie time)',
);

export const photo: Command = {
  kind: 'photo',
  help: [
    {
      group: 'Camera',
      title: 'Take a photo',
      face: 'posing',
      isMain: true,
      examples: ['Take a photo', "Let's take a selfie"],
      canStart: true,
    },
  ],
  match: whenSaid(TAKE_A_PHOTO),
  async run(_, talk, context) {
    const still = await takeStill(pick(['Smile!', 'Say cheese!']), talk, context);
    if (!still) return;
    const { gallery, booth } = context;
    booth.show(gallery.uriOf(await gallery.keep(still)));
    await talk.say("Got it! It's in the gallery.", 'proud');
  },
};
