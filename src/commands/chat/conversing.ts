import { notesAbout } from '@/chat/notes';
import { chatPrompt } from '@/chat/prompt';
import { speakableSentences } from '@/chat/reply';
import type { Turn } from '@/chat/turn';
import type { Talk } from '@/conversation/talk';
import { memoriesBearingOn, memoriesWithKey } from '@/memories/find';
import { sentenceFor } from '@/memories/wording';
import type { CommandContext } from '../context';

export const TOO_SLOW = 'Sorry, the cloud is taking too long. Try me again in a bit.';

/** Speaks a model's reply sentence by sentence. The turn keeps only the sentences that were heard. */
export async function speakReply(
  chunks: AsyncIterable<string> | string[],
  talk: Talk,
  turn: Pick<Turn, 'reply'> = { reply: '' },
) {
  for await (const { text, feeling } of speakableSentences(chunks)) {
    await talk.say(text, feeling);
    turn.reply = `${turn.reply} ${text}`.trim();
  }
  if (!turn.reply)
    await talk.say("I'm lost for words. Could you put that another way?", 'confused');
}

/** Resolves to false when the device should answer instead. */
async function converseInCloud(text: string, talk: Talk, { askCloud, history }: CommandContext) {
  if (history.staysOnDevice()) return false;
  const answer = await askCloud({ type: 'chat', text }, talk.signal);
  if (answer === 'declined' || answer === 'offline') history.keepOnDevice();
  if (talk.signal.aborted) return true;
  if (answer === 'offline')
    await talk.say("I can't reach the cloud, so I'll use my own brain.", 'determined');
  if (answer === 'tooSlow') await talk.say(TOO_SLOW, 'sorry');
  if (typeof answer === 'string') return answer === 'tooSlow';

  await speakReply(
    [answer.text],
    talk,
    history.add({ kind: 'talk', said: text, reply: '', sourceIds: [] }),
  );
  return true;
}

export async function converseOnDevice(
  text: string,
  talk: Talk,
  { brain, history, stores, goTo }: CommandContext,
) {
  const memories = stores.memories.getState();
  const known = [
    ...new Set([...memoriesWithKey(memories, 'name'), ...memoriesBearingOn(memories, text)]),
  ];
  const notes = stores.notes.getState();
  const prompt = chatPrompt({
    now: new Date(),
    facts: known.map(sentenceFor),
    notes,
    turns: history.turns(),
    question: text,
  });
  const turn = history.add({
    kind: 'talk',
    said: text,
    reply: '',
    sourceIds: [...known, ...notesAbout(notes, text)].map(({ id }) => id),
  });

  if (brain.state() === 'missing') {
    if (await talk.confirm('For that I need my brain downloaded. Shall I open Settings?'))
      goTo('/settings');
    return talk.signOff();
  }
  try {
    await speakReply(brain.write(prompt, talk.signal), talk, turn);
  } catch {
    const apology =
      brain.state() === 'broken'
        ? "Sorry, my brain won't load. The phone may be short of memory, but my commands all work."
        : 'Sorry, I lost my train of thought. Could you try that again?';
    await talk.say(apology, 'sorry');
  }
}

export async function converse(text: string, talk: Talk, context: CommandContext) {
  if (!(await converseInCloud(text, talk, context))) await converseOnDevice(text, talk, context);
}
