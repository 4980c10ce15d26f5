import type { Talk } from '@/conversation/talk';
import { wait } from '@/lib/time';
import type { CommandContext } from '../context';

const BEAT_MS = 800;

/** Counts down and takes a still. Resolves to its temporary URI, or says why there is none. */
export async function takeStill(
  opening: string,
  talk: Talk,
  { services, booth, goTo }: CommandContext,
): Promise<string | undefined> {
  if (!(await services.permissions.request('camera'))) {
    await talk.say(
      "I'm not allowed to use the camera. You can change that in the phone's settings.",
      'sorry',
    );
    return undefined;
  }

  async function countDown() {
    await talk.say(opening, 'posing');
    for (const count of ['3', '2', '1'])
      await Promise.all([talk.say(count, 'posing'), wait(BEAT_MS)]);
    talk.show('posing');
    services.loudspeaker.play('shutter');
  }

  talk.show('posing');
  goTo('/');
  const uri = await booth.takeStill(countDown, talk.signal).catch(() => undefined);
  if (uri && !talk.signal.aborted) return uri;

  if (uri) await services.photoFiles.remove(uri);
  else await talk.say("Sorry, the camera didn't work that time.", 'sorry');
  return undefined;
}
