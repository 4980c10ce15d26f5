import { ANIMALS, type Animal } from '@/character/tags';
import { captured, exactly } from '@/lib/phrases';
import { pick } from '@/lib/random';
import type { Command } from '../command';

const A = '[a|an|the]';
const CALLS =
  'bark|woof|meow|miaow|moo|quack|oink|roar|howl|neigh|baa|bleat|hoot|cluck|crow|honk|chirp|trumpet|growl|hiss|squeak|croak';

// These can only be about an animal, so it can say when it lacks that one.
const ASKS_FOR_A_CALL = exactly(
  `what (sound|noise) (does|do) ${A} * make`,
  'what does (a|an|the) * (say|sound like)',
  `(${CALLS}|sound|make a noise|make a sound) like ${A} *`,
  `(make|do|play) (a|an|the) * (sound|noise|impression)`,
);
// These count only when they name an animal that it has.
const MAY_ASK_FOR_A_CALL = exactly(
  `(what|how) (does|do) ${A} * (say|go|sound|sound like)`,
  `(be|do|imitate|make the sound of|play the sound of|what about|how about) ${A} *`,
  '[make|play|do] * (sounds?|noises?)',
);
const ANY_ANIMAL = exactly('[an|another|some|random] animal');

const OTHER_NAMES: Record<string, Animal> = {
  kitten: 'cat',
  kitty: 'cat',
  puppy: 'dog',
  doggy: 'dog',
  chicken: 'hen',
  cockerel: 'rooster',
  lamb: 'sheep',
  pony: 'horse',
  piggy: 'pig',
  geese: 'goose',
  wolves: 'wolf',
};

const spokenName = (animal: Animal) => animal.replace('-', ' ');

function animalNamed(name: string): Animal | undefined {
  const forms = [name, name.replace(/s$/, '')];
  const [, other] =
    Object.entries(OTHER_NAMES).find(([otherName]) => forms.includes(otherName)) ?? [];
  return other ?? ANIMALS.find((animal) => forms.includes(spokenName(animal)));
}

export const animalSound: Command<{ name: string }> = {
  kind: 'animalSound',
  help: [
    {
      group: 'Play',
      title: 'Animal sounds',
      face: 'animal:cow',
      examples: ['Make an animal sound', 'What does a cow say?', 'Bark like a dog'],
      canStart: true,
    },
  ],
  match({ plain }) {
    const [name] = captured(ASKS_FOR_A_CALL, plain);
    if (name) return { name };
    const [maybe = ''] = captured(MAY_ASK_FOR_A_CALL, plain);
    return animalNamed(maybe) || ANY_ANIMAL.test(maybe) ? { name: maybe } : undefined;
  },
  async run({ name }, talk, { services }) {
    const named = animalNamed(name);
    const animal = named ?? pick(ANIMALS);
    const isLacking = !named && !ANY_ANIMAL.test(name);
    if (
      isLacking &&
      !(await talk.confirm(`I can't do that one. Want to hear my ${spokenName(animal)}?`))
    )
      return;

    await talk.say(`The ${spokenName(animal)} goes…`, `animal:${animal}`);
    const playback = services.loudspeaker.play(animal);
    talk.signal.addEventListener('abort', playback.stop);
    await playback.finished;
  },
};
