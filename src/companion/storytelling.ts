import { createStore } from 'zustand/vanilla';
import { hear } from '@/commands/heard';
import type { Cue, Scene, Script } from '@/conversation/talk';
import { exactly } from '@/lib/phrases';
import { runWhile, stopAll } from '@/lib/runWhile';
import type { Story } from '@/stories/story';
import type { Companion } from './createCompanion';

const MUSIC_VOLUME = 0.3;

const GO_ON = exactly(
  '(go on|carry on|continue|keep going|keep reading|keep telling|resume|then what|what happens next) [with] [the story]',
);
const END_IT = exactly('(stop|end|close|quit) (the|this) story');

/** Performs one story, keeping its place when it is interrupted. */
export function createStorytelling(
  story: Story,
  { conversation, services, stores, feelings, goTo }: Companion,
) {
  const progress = createStore(() => ({ lineIndex: 0, isTelling: false }));
  let scene: Scene | undefined;

  const tell: Script = async (talk) => {
    progress.setState({ isTelling: true });
    talk.signal.addEventListener('abort', () => progress.setState({ isTelling: false }));
    for (const [lineIndex, [speaker, feeling, text]] of story.lines.entries()) {
      if (lineIndex < progress.getState().lineIndex) continue;
      progress.setState({ lineIndex });
      // "Say that again" means this line, not the whole story so far.
      conversation.forgetLastReply();
      await talk.say(text, feeling, story.cast[speaker]);
    }
    feelings.record('attention');
    goTo('/');
  };

  const cue: Cue = (text) => {
    const { plain } = hear(text);
    if (END_IT.test(plain)) return async () => goTo('/');
    return GO_ON.test(plain) ? tell : undefined;
  };

  const playMusic = () =>
    services.loudspeaker.play(story.music, { loop: true, volume: MUSIC_VOLUME }).stop;

  return {
    progress,
    goOn: () => scene?.perform(tell),
    start() {
      stores.alreadySaid.update((said) => ({ ...said, lastStoryId: story.id }));
      scene = conversation.openScene(cue);
      scene.perform(tell);
      return stopAll(
        scene.close,
        runWhile([progress], () => progress.getState().isTelling, playMusic),
      );
    },
  };
}
