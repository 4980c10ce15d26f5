import { EXPRESSION_TAGS, type ExpressionTag } from '../tags';
import { compose, type Expression, type Frame } from './compose';

export type { Expression };

export const expressions: Expression[] = [
  compose(1, ['listening'], 'listening', [{ eyes: 'wide', mouth: 'little', tilt: -6, droop: 30 }]),
  compose(2, ['thinking'], 'thinking', [{ look: [1, -1], mouth: 'smirk', prop: 'dots', lean: 14 }]),
  compose(3, ['talking'], 'talking', [{ eyes: 'smiling', mouth: 'open' }]),
  compose(4, ['greeting', 'happy'], 'delighted', [
    { eyes: 'happy', mouth: 'grin', cheeks: 'rosy' },
  ]),
  compose(5, ['cheeky'], 'winking', [{ eyes: ['round', 'happy'], mouth: 'smirk', prop: 'note' }]),
  compose(6, ['sorry'], 'sorry', [{ eyes: 'sad', mouth: 'frown', cheeks: 'tear', droop: 120 }]),
  compose(7, ['game:playing'], 'game face', [{ eyes: 'keen', mouth: 'smirk', cheeks: null }]),
  compose(8, [...EXPRESSION_TAGS], 'content', [{}]),
];

/** The first is the tag's usual face, and the one for still pictures. */
export function expressionsTagged(tag: ExpressionTag): [Expression, ...Expression[]] {
  const [usual, ...others] = expressions.filter(({ tags }) => tags.includes(tag));
  if (!usual) throw new Error(`No expression is tagged ${tag}.`);
  return [usual, ...others];
}

/** How long its frames take. The face then holds the last one. */
export function playTimeMs({ frames }: Expression): number {
  return frames.reduce((total, { ms }) => total + ms, 0);
}

/** The frame that is held longest stands for the expression where nothing moves. */
export function keyFrame({ frames }: Expression): Frame {
  return frames.reduce((longest, frame) => (frame.ms > longest.ms ? frame : longest));
}
