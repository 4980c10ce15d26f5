import type { CloudRequest } from '@/cloud/consent';
import type { CloudAnswer } from '@/cloud/gate';
import type { Talk } from '@/conversation/talk';
import { speakReply, TOO_SLOW } from '../chat/conversing';
import type { CommandContext } from '../context';

const FEATURES = {
  chat: 'Cloud conversation',
  search: 'Searching the web',
  vision: 'Recognising things',
};

export async function offerSubscription(
  type: CloudRequest['type'],
  talk: Talk,
  { goTo }: CommandContext,
) {
  goTo('/subscription');
  talk.signOff();
  await talk.say(
    `${FEATURES[type]} needs the cloud, which comes with the subscription. Here's what it adds.`,
  );
}

/** Speaks the cloud's answer, or why there is none. What to do offline is left to the caller. */
export async function speakCloudAnswer(
  answer: Exclude<CloudAnswer, 'offline'>,
  type: CloudRequest['type'],
  talk: Talk,
  context: CommandContext,
) {
  if (talk.signal.aborted) return;
  switch (answer) {
    case 'notSubscribed':
      return offerSubscription(type, talk, context);
    case 'declined':
      return talk.say('All right. Nothing was sent.', 'calm');
    case 'tooSlow':
      return talk.say(TOO_SLOW, 'sorry');
    case 'refused':
      return talk.say(
        "Sorry, the cloud didn't recognise your subscription. Try Restore in Settings.",
        'sorry',
      );
    default:
      return speakReply([answer.text], talk);
  }
}
