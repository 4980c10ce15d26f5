import type { EverydaySound } from '@/character/tags';
import { pick } from '@/lib/random';
import { runWhile } from '@/lib/runWhile';
import { SECOND_MS } from '@/lib/time';
import { listenForSounds } from '@/senses/sounds';
import type { Companion } from './createCompanion';

const BETWEEN_REACTIONS_MS = 10 * SECOND_MS;

const REMARKS: Record<EverydaySound, string[]> = {
  doorbell: ['Ooh, was that the doorbell?', 'Ding dong! I think you have a visitor.'],
  knock: ["Who's there?", 'Was that a knock?'],
  sneeze: ['Bless you!', 'Ooh, bless you!'],
  cough: ['Sip of water, maybe?', 'Oh dear. Are you all right?'],
  dog: ['Woof to you too!', 'I hear a very good dog.'],
  cat: ['Here, kitty kitty!', 'A cat! Hide my leaves.'],
  laughter: ["Hee hee! What's so funny?", 'That laugh is catching!'],
  clapping: ['Bravo!', "Thank you, thank you. I'm here all week."],
  baby: ['There, there, little one.', 'Somebody small needs a cuddle.'],
  snoring: ['Sweet dreams.', "Somebody's sleepy."],
};

/** Remarks on everyday sounds, whenever the microphone is on and the sound model is downloaded. */
export function reactToSounds({
  services,
  conversation,
  microphone,
  downloads: { ears },
}: Companion) {
  let reactedAt = -Infinity;
  const isDeaf = () =>
    !conversation.isIdle() ||
    services.loudspeaker.isPlaying() ||
    Date.now() - reactedAt < BETWEEN_REACTIONS_MS;

  function onSound(sound: EverydaySound) {
    if (isDeaf()) return;
    reactedAt = Date.now();
    conversation.remark((talk) => talk.say(pick(REMARKS[sound]), `sound:${sound}`));
  }

  return runWhile(
    [microphone.status, ears.store],
    () => microphone.status.getState() === 'on' && ears.uri() !== undefined,
    () =>
      listenForSounds({
        classifier: services.soundClassifier,
        modelUri: ears.uri() ?? '',
        isDeaf,
        onSound,
      }),
  );
}
