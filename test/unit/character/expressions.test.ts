import { describe, expect, test } from 'vitest';

import { expressions, expressionsTagged, keyFrame, playTimeMs } from '@/character/expressions';
import { compose } from '@/character/expressions/compose';
import { BROWS } from '@/character/parts/brows';
import { CHEEKS } from '@/character/parts/cheeks';
import { EYES, PUPILS } from '@/character/parts/eyes';
import { HANDS } from '@/character/parts/hands';
import { MOUTHS, talkingMouth } from '@/character/parts/mouths';
import { OUTFITS } from '@/character/parts/outfits';
import { PROPS } from '@/character/parts/props';
import { sproutAt } from '@/character/parts/sprout';
import { ANIMALS, EXPRESSION_TAGS, FEELINGS, MOODS } from '@/character/tags';

const repeated = (values: unknown[]) =>
  values.map((value) => JSON.stringify(value)).filter((text, at, all) => all.indexOf(text) !== at);

describe('the expressions', () => {
  test('have the ids 1 to 241', () => {
    expect(expressions.map(({ id }) => id)).toEqual(Array.from({ length: 241 }, (_, at) => at + 1));
  });

  test('each have a name of their own', () => {
    const names = expressions.map(({ name }) => name);
    expect(names).not.toContain('');
    expect(repeated(names)).toEqual([]);
  });

  test('differ in their parts, and not only in how they are placed', () => {
    const parts = expressions
      .map(keyFrame)
      .map(({ eyes, pupils, brows, mouth, cheeks, hands, wears, prop }) =>
        [eyes, pupils, brows, mouth, cheeks, hands, wears, prop].join(' '),
      );
    expect(repeated(parts)).toEqual([]);
  });

  test.each([
    ['eyes', EYES],
    ['pupils', PUPILS],
    ['brows', BROWS],
    ['mouth', MOUTHS],
    ['cheeks', CHEEKS],
    ['hands', HANDS],
    ['wears', OUTFITS],
    ['prop', PROPS],
  ] as const)('use every part drawn for "%s"', (slot, parts) => {
    const used = new Set<unknown>(
      expressions.flatMap(({ frames }) => frames).flatMap((frame) => frame[slot]),
    );
    expect(Object.keys(parts).filter((name) => !used.has(name))).toEqual([]);
  });
});

describe('the tags', () => {
  test('every tag has an expression', () => {
    expect(new Set(expressions.flatMap(({ tags }) => tags))).toEqual(new Set(EXPRESSION_TAGS));
  });

  test('every feeling has three faces or more', () => {
    expect(FEELINGS.filter((feeling) => expressionsTagged(feeling).length < 3)).toEqual([]);
  });

  test('every touch and motion has four reactions or more', () => {
    const handling = EXPRESSION_TAGS.filter(
      (tag) => tag.startsWith('touch:') || tag.startsWith('motion:'),
    );
    expect(handling.filter((tag) => expressionsTagged(tag).length < 4)).toEqual([]);
  });

  test('every mood rests on a single frame', () => {
    const resting = MOODS.flatMap((mood) => expressionsTagged(`rest:${mood}`));
    expect(resting.filter(({ frames }) => frames.length > 1)).toEqual([]);
  });

  test.each(MOODS)('the %s mood has five moving idle acts or more', (mood) => {
    const moving = expressionsTagged(`idle:${mood}`).filter(({ frames }) => frames.length > 1);
    expect(moving.length).toBeGreaterThanOrEqual(5);
  });

  test('every animal has an outfit of its own', () => {
    const outfits = ANIMALS.map(
      (animal) => keyFrame(expressionsTagged(`animal:${animal}`)[0]).wears,
    );
    expect(outfits).not.toContain(null);
    expect(repeated(outfits)).toEqual([]);
  });
});

describe('frames', () => {
  const yawn = compose(1, ['drowsy'], 'yawn', [
    { eyes: 'heavy', ms: 200 },
    { mouth: 'yawn', ms: 900 },
    { mouth: 'little', ms: 300 },
  ]);

  test('a frame keeps what the one before it set', () => {
    expect(yawn.frames[2]).toMatchObject({ eyes: 'heavy', mouth: 'little' });
  });

  test('an expression plays for as long as its frames together', () => {
    expect(playTimeMs(yawn)).toBe(1400);
  });

  test('a still picture shows the frame that is held longest', () => {
    expect(keyFrame(yawn).mouth).toBe('yawn');
  });
});

test('a frowning face does not talk with a smile', () => {
  expect(talkingMouth('frown')).not.toEqual(talkingMouth('smile'));
});

test('the sprout grows from one leaf to a flower', () => {
  expect(sproutAt(1)).toMatchObject({ leftLeaf: null, flower: null });
  expect(sproutAt(10).flower).not.toBeNull();
  expect(sproutAt(10).height).toBeGreaterThan(sproutAt(1).height);
});
