import { containing, exactly } from '@/lib/phrases';
import { plainSpeech } from '@/lib/text';
import { chooseStory } from '@/stories/chooseStory';
import { stories } from '@/stories/library';
import type { Command } from '../command';

const ASKS_FOR_A_STORY = containing(
  '(tell|read|play|hear|want|like|have|know) [me|us] (a|an|the|another|any) [_] [_] (story|stories|tale)',
);
const TITLES = stories.map(({ title }) => plainSpeech(title).replace(/^(the|a) /, '')).join('|');
const BY_TITLE = containing(`(tell|read|play|hear) [me|us] [the|a] (${TITLES})`);
const BARE = exactly('[a|another] [bedtime] story [time]', '[a] story about *');
const NEWS = containing('(news|top|headline)');

export const story: Command<{ request: string }> = {
  kind: 'story',
  help: [
    {
      group: 'Play',
      title: 'Hear a story',
      face: 'loving',
      isMain: true,
      examples: ['Tell me a story', 'Tell me a story about a dragon', 'Read me a bedtime story'],
      canStart: true,
    },
  ],
  match({ plain }) {
    const asks = ASKS_FOR_A_STORY.test(plain) || BARE.test(plain) || BY_TITLE.test(plain);
    return asks && !NEWS.test(plain) ? { request: plain } : undefined;
  },
  async run({ request }, talk, { stores, goTo }) {
    const { lastStoryId } = stores.alreadySaid.getState();
    const asked = chooseStory(request, lastStoryId);
    const chosen = asked ?? chooseStory('', lastStoryId);
    if (!chosen) return;
    if (!asked && !(await talk.confirm(`I don't know one like that. How about ${chosen.title}?`)))
      return;
    talk.signOff();
    goTo(`/stories/${chosen.id}`);
  },
};
