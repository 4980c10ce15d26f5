import { matchContacts, spokenName } from '@/calls/matchContacts';
import type { Talk } from '@/conversation/talk';
import { withDigits } from '@/lib/numbers';
import { captured, containing, exactly, startingWith } from '@/lib/phrases';
import type { Services } from '@/services';
import { choose } from '../choose';
import type { Command } from '../command';
import { hear } from '../heard';

const LONGEST_NAME_WORDS = 4;

// Whatever leads up to the verb: "I need to", "do me a favour and".
const WISH =
  /^.*?\b(to|and|must|should|(can|that) i|us|me) (?=call|phone|ring|dial|make|place|give)/;
const NOT_ASKING = containing(
  '(not|never|forgot|tried|had|used|what|when|who|why|how|where|if)',
  '(told|said|later|tonight|tomorrow)',
);
const CALL = exactly(
  '[make|place|start|initiate|get|put in] [a] [phone|telephone|quick] call (to|with) *',
  '[phone] (call|phonecall|phone|ring|dial|telephone) [up] *',
  'give * a [phone] (call|ring)',
  'get * on the (phone|line)',
  '(talk|speak) (to|with) * on the phone',
  '(connect me to|connect me with|put me through to|get a hold of|get hold of) *',
);
const CALL_ANYONE = exactly(
  '(make|place) a [phone] call [for me]',
  '(call|phone|ring) (someone|somebody|a friend|a contact) [for me]',
);
const AROUND_THE_NAME = /^(my|the) | (for me|now|right now|back|up|again)$/g;
const WHICH_PHONE = / on .+$| at (home|work)$|s? (mobile|cell|phone|number)( phone| number)?$/;
const NOT_A_PERSON = startingWith(
  '(me|you|us|it|this|that|a|an|phone|someone|off|out|in|of|for|is|number|calls?|history|battery|settings)',
);
const EMERGENCY = containing('(ambulance|police|emergency|fire brigade|fire department)');
const A_RIDE = containing('(taxi|cab|uber|lyft)');
const PHONE_NUMBER = /^\d[\d ]{2,}$/;

function nameIn(words = ''): string {
  return hear(words).plain.replace(WHICH_PHONE, '').replace(AROUND_THE_NAME, '');
}

async function findContact(name: string, talk: Talk, { permissions, phoneBook }: Services) {
  if (!(await permissions.request('contacts'))) {
    return talk.say(
      "I'm not allowed to see your contacts. You can change that in the phone's settings.",
      'sorry',
    );
  }
  const matches = matchContacts(await phoneBook.contacts(), name);
  if (matches.length === 0) return talk.say(`I can't find ${name} in your contacts.`, 'confused');
  const chosen = await choose(talk, matches, spokenName);
  return chosen.length === 1 ? chosen[0] : talk.say("I won't call anyone, then.", 'calm');
}

export const call: Command<{ name?: string }> = {
  kind: 'call',
  help: [
    {
      group: 'Calls',
      title: 'Call a contact',
      face: 'calling',
      examples: ['Call Mum', 'Give Sam Lee a ring'],
    },
  ],
  match({ plain }) {
    if (NOT_ASKING.test(plain)) return undefined;
    const request = plain.replace(WISH, '');
    if (CALL_ANYONE.test(request)) return {};
    const name = nameIn(captured(CALL, request)[0]);
    if (EMERGENCY.test(name)) return { name };
    const isPerson =
      name &&
      name.split(' ').length <= LONGEST_NAME_WORDS &&
      !NOT_A_PERSON.test(name) &&
      !A_RIDE.test(name);
    return isPerson ? { name } : undefined;
  },
  async run(details, talk, { services }) {
    const name = details.name ?? nameIn(await talk.askOpenly('Who shall I call?'));
    if (!name) return;
    if (EMERGENCY.test(name))
      return talk.say(
        "I can't call them for you. Please dial your emergency number now.",
        'worried',
      );
    const digits = withDigits(name);
    const contact = PHONE_NUMBER.test(digits)
      ? { name: digits, number: digits }
      : await findContact(name, talk, services);
    if (!contact) return;
    if (!contact.number)
      return talk.say(`${spokenName(contact)} has no phone number in your contacts.`, 'sorry');

    await talk.say(`I'll open the dialer for ${spokenName(contact)}.`, 'calling');
    await services.phoneBook.dial(contact.number);
    talk.signOff();
  },
};
