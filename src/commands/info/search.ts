import { hasStopWord } from '@/conversation/turnTaking';
import { captured, exactly } from '@/lib/phrases';
import { converseOnDevice } from '../chat/conversing';
import type { Command } from '../command';
import { offerSubscription, speakCloudAnswer } from './cloudAnswers';

const THE_WEB = '(the web|the internet|online|google)';
const SEARCH_FOR = exactly(
  `(search|check|ask|look) [on] ${THE_WEB} [for|about|to see|to find] *`,
  `(search for|search|look up|find|find out|look) * [up] [on] ${THE_WEB}`,
  '[do a] (web|internet|google) search [for|on] *',
);
const SEARCH = exactly(`search ${THE_WEB}`, '[do a] web search');

export const search: Command<{ query?: string }> = {
  kind: 'search',
  help: [
    {
      group: 'Info',
      title: 'Search the web (subscription)',
      face: 'amazed',
      examples: ['Search the web for the next full moon', 'Look up train times online'],
    },
  ],
  match({ text, plain }) {
    if (SEARCH.test(plain)) return {};
    const [query] = captured(SEARCH_FOR, text.replace(/[:,] /, ' '));
    return query ? { query } : undefined;
  },
  async run({ query }, talk, context) {
    if (!context.subscription.isActive()) return offerSubscription('search', talk, context);
    const text =
      query ??
      (await talk.ask(
        'What shall I search for?',
        (answer) => (hasStopWord(answer) ? undefined : answer),
        { answers: 'anyWords' },
      ));
    if (!text) return;

    const answer = await context.askCloud({ type: 'search', text }, talk.signal);
    if (answer !== 'offline') return speakCloudAnswer(answer, 'search', talk, context);
    await talk.say("I can't reach the web, so I'll use my own brain.", 'determined');
    await converseOnDevice(text, talk, context);
  },
};
